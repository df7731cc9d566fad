import { chat } from '@bsky/sdk/lexicons';

import { matchesLexicon } from '../../network/lexicon-matching.js';
import { mapActor } from '../actor/actor.mapper.js';
import type { Actor } from '../actor/actor.validation.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { stripBidiControls } from '../rich-text/bidi-controls.js';

type ChatProfile = chat.bsky.actor.defs.ProfileViewBasic;

const DELETED_ACCOUNT_HANDLE = 'missing.invalid';

/** A message names people by DID; their profiles arrive beside it. */
export interface ChatContext {
  moderation: ModerationContext;
  profilesByDid: Map<string, ChatProfile>;
}

export function buildChatContext(
  moderation: ModerationContext,
  profiles: readonly ChatProfile[] = [],
): ChatContext {
  return { moderation, profilesByDid: new Map(profiles.map((view) => [view.did, view])) };
}

export function isDeletedAccount({ handle }: ChatProfile): boolean {
  return handle === DELETED_ACCOUNT_HANDLE;
}

export function isGroupOwner({ kind }: ChatProfile): boolean {
  return matchesLexicon(chat.bsky.actor.defs.groupConvoMember, kind) && kind.role === 'owner';
}

export function mapChatActor(profile: ChatProfile, moderation: ModerationContext): Actor {
  const actor = mapActor(profile, moderation);
  return isDeletedAccount(profile) ? { ...actor, displayName: 'Deleted account' } : actor;
}

export function findChatActor(did: string, context: ChatContext): Actor | undefined {
  const profile = context.profilesByDid.get(did);
  return profile && mapChatActor(profile, context.moderation);
}

/** Isolates `text` after a left-to-right mark, so that it cannot reorder the sentence around it. */
export function isolateText(text: string): string {
  return `\u200E\u2068${stripBidiControls(text)}\u2069`;
}

/** Returns the name of `did` as the subject of a sentence. */
export function describeSubject(did: string, context: ChatContext): string {
  if (did === context.moderation.viewerDid) return 'You';
  return isolateText(findChatActor(did, context)?.displayName ?? 'Someone');
}
