import { chat } from '@bsky/sdk/lexicons';

import type { ViewContext } from '../views/view-context.js';
import { buildMemberView } from './member-views.js';

const { defs } = chat.bsky.group;

/** `convoView` is given when the viewer is a member of the group. */
export function buildJoinLinkPreview(
  context: ViewContext,
  code: string,
  convoView?: chat.bsky.convo.defs.ConvoView,
): chat.bsky.embed.joinLink.View['joinLinkPreview'] {
  const convo = context.state.chat.findGroupByCode(code);
  const joinLink = convo?.group.joinLink;
  if (!joinLink) return defs.invalidJoinLinkPreviewView.build({ code });
  if (joinLink.enabledStatus === 'disabled')
    return defs.disabledJoinLinkPreviewView.build({ code });

  const { name, ownerDid, memberLimit, joinRequestTimesByDid } = convo.group;
  return defs.joinLinkPreviewView.build({
    code,
    convoId: convo.id,
    name,
    owner: buildMemberView(context, convo, ownerDid),
    memberCount: convo.membershipsByDid.size,
    memberLimit,
    joinRule: joinLink.joinRule,
    requireApproval: joinLink.requireApproval,
    viewer: context.viewer && { requestedAt: joinRequestTimesByDid.get(context.viewer.did) },
    convo: convoView,
  });
}
