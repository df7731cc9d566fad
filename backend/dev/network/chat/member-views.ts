import type { DidString } from '@atproto/lex';
import { chat } from '@bsky/sdk/lexicons';

import { buildProfileViewBasic } from '../views/profile-views.js';
import type { ViewContext } from '../views/view-context.js';
import { isMessage, type HistoryEntry, type StoredConvo } from './stored-convo.js';

const { directConvoMember, groupConvoMember, pastGroupConvoMember } = chat.bsky.actor.defs;
const { systemMessageReferredUser } = chat.bsky.convo.defs;

type MemberView = chat.bsky.actor.defs.ProfileViewBasic;

function buildMemberKind(convo: StoredConvo, did: DidString): MemberView['kind'] {
  if (!convo.group) return directConvoMember.build({});
  if (!convo.membershipsByDid.has(did)) return pastGroupConvoMember.build({});
  return groupConvoMember.build({ role: convo.group.ownerDid === did ? 'owner' : 'standard' });
}

export function buildMemberView(
  context: ViewContext,
  convo: StoredConvo,
  did: DidString,
): MemberView {
  const { pronouns, ...profile } = buildProfileViewBasic(context, did);
  return { ...profile, kind: buildMemberKind(convo, did) };
}

/** Lists the sender and reactors of a message, or the users that a notice refers to. */
function listRelatedDids(entry: HistoryEntry): DidString[] {
  if (isMessage(entry)) {
    return [entry.senderDid, ...entry.reactions.map(({ sender }) => sender.did)];
  }
  const fields: unknown[] = Object.values(entry.data);
  return fields.flatMap((field) => systemMessageReferredUser.ifMatches(field)?.did ?? []);
}

export function buildRelatedProfiles(
  context: ViewContext,
  convo: StoredConvo,
  entries: HistoryEntry[],
): MemberView[] {
  const dids = new Set(entries.flatMap(listRelatedDids));
  return [...dids].map((did) => buildMemberView(context, convo, did));
}
