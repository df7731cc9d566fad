import type { chat } from '@bsky/sdk/lexicons';

import type { ModerationContext } from '../../moderation/moderation-context.js';
import { stripBidiControls } from '../../rich-text/bidi-controls.js';
import {
  buildChatContext,
  isDeletedAccount,
  isGroupOwner,
  mapChatActor,
} from '../chat-actor.mapper.js';
import type { ChatContext } from '../chat-actor.mapper.js';
import { describeLatestActivity, findGroupView } from './conversation-preview.js';
import type { Conversation } from './conversation.validation.js';

type KindFields = Pick<Conversation, 'name' | 'group' | 'restriction'>;

function mapGroupFields(view: chat.bsky.convo.defs.GroupConvo, context: ChatContext): KindFields {
  const { name, memberCount, memberLimit, lockStatus, joinLink, joinRequestCount } = view;
  const ownerDid = [...context.profilesByDid.values()].find(isGroupOwner)?.did;
  return {
    name: stripBidiControls(name),
    restriction: lockStatus === 'unlocked' ? undefined : 'locked',
    group: {
      memberCount,
      memberLimit,
      ownerDid,
      isOwner: ownerDid === context.moderation.viewerDid,
      inviteCode: joinLink?.enabledStatus === 'enabled' ? joinLink.code : undefined,
      joinRequestCount,
    },
  };
}

function mapDirectFields(
  recipient: chat.bsky.actor.defs.ProfileViewBasic | undefined,
  moderation: ModerationContext,
): KindFields {
  if (!recipient) return { name: 'Chat', restriction: 'recipientUnavailable' };

  const name = mapChatActor(recipient, moderation).displayName;
  if (recipient.viewer?.blocking) return { name, restriction: 'blocking' };
  const isUnavailable =
    recipient.viewer?.blockedBy || recipient.chatDisabled || isDeletedAccount(recipient);
  return { name, restriction: isUnavailable ? 'recipientUnavailable' : undefined };
}

export function mapConversation(
  view: chat.bsky.convo.defs.ConvoView,
  moderation: ModerationContext,
): Conversation {
  const context = buildChatContext(moderation, view.members);
  const otherMembers = view.members.filter(({ did }) => did !== moderation.viewerDid);
  const group = findGroupView(view);
  return {
    id: view.id,
    rev: view.rev,
    members: otherMembers.map((member) => mapChatActor(member, moderation)),
    status: view.status === 'request' ? 'request' : 'accepted',
    unreadCount: view.unreadCount,
    isMuted: view.muted,
    ...(group ? mapGroupFields(group, context) : mapDirectFields(otherMembers[0], moderation)),
    ...(describeLatestActivity(view, context) ?? { preview: '' }),
  };
}
