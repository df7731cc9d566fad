import { chat } from '@bsky/sdk/lexicons';

import { selectValidItems } from '../../../network/lexicon-matching.js';
import type { ModerationContext } from '../../moderation/moderation-context.js';
import { stripBidiControls } from '../../rich-text/bidi-controls.js';
import { mapChatActor } from '../chat-actor.mapper.js';
import type { Invite } from './invite.validation.js';

function getInviteState(view: chat.bsky.group.defs.JoinLinkPreviewView): Invite['state'] {
  if (view.convo) return 'member';
  if (view.viewer?.requestedAt) return 'pending';
  if (view.memberCount >= view.memberLimit) return 'invalid';
  if (view.joinRule === 'followedByOwner' && !view.owner.viewer?.followedBy)
    return 'followRequired';
  return view.requireApproval ? 'approvalRequired' : 'open';
}

/** Every `preview` other than that of an enabled link maps to the `invalid` state. */
export function mapInvite(code: string, preview: unknown, moderation: ModerationContext): Invite {
  const [view] = selectValidItems(chat.bsky.group.defs.joinLinkPreviewView, [preview]);
  const state = view ? getInviteState(view) : 'invalid';
  if (!view || state === 'invalid') return { code, state: 'invalid' };

  return {
    code,
    state,
    convoId: view.convoId,
    name: stripBidiControls(view.name),
    owner: mapChatActor(view.owner, moderation),
    memberCount: view.memberCount,
  };
}
