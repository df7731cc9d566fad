import { app, chat } from '@bsky/sdk/lexicons';

import { matchesLexicon } from '../../../network/lexicon-matching.js';
import { isBlocked } from '../../moderation/actor-decision.js';
import type { ModerationContext } from '../../moderation/moderation-context.js';
import { mapRecordEmbed } from '../../post/record-embed.mapper.js';
import { mapSegments } from '../../rich-text/rich-text.mapper.js';
import { findChatActor } from '../chat-actor.mapper.js';
import type { ChatContext } from '../chat-actor.mapper.js';
import { mapInvite } from '../invite/invite.mapper.js';
import type { ChatItem, ChatMessage } from './message.validation.js';
import { describeNotice } from './notice.mapper.js';

const { messageView, systemMessageView } = chat.bsky.convo.defs;

type MessageView = chat.bsky.convo.defs.MessageView;

/** Returns one line for previews and alerts. */
export function summarizeMessage({ text, invite }: ChatMessage): string {
  return text.replace(/\s+/g, ' ').trim() || (invite ? 'Shared an invite' : 'Shared a post');
}

function mapEmbed(
  { embed }: MessageView,
  moderation: ModerationContext,
): Pick<ChatMessage, 'record' | 'invite'> {
  if (!embed) return {};
  if (app.bsky.embed.record.view.isTypeOf(embed)) {
    return { record: mapRecordEmbed(embed.record, moderation, 'list') };
  }
  if (chat.bsky.embed.joinLink.view.isTypeOf(embed) && 'code' in embed.joinLinkPreview) {
    return { invite: mapInvite(embed.joinLinkPreview.code, embed.joinLinkPreview, moderation) };
  }
  return { record: { type: 'unknown' } };
}

export function mapMessage(view: MessageView, context: ChatContext): ChatMessage {
  const { id, rev, text, facets, sender, reactions = [] } = view;
  const replyTarget = mapChatItem(view.replyTo, context);
  return {
    type: 'message',
    id,
    rev,
    sentAt: new Date(view.sentAt).toISOString(),
    senderDid: sender.did,
    sender: findChatActor(sender.did, context),
    text,
    segments: mapSegments(text, facets),
    ...mapEmbed(view, context.moderation),
    replyToText: replyTarget?.type === 'message' ? summarizeMessage(replyTarget) : undefined,
    reactions: reactions.map(({ value, sender: { did } }) => ({ value, senderDid: did })),
  };
}

/** Returns undefined for a view that is deleted, malformed, unknown or from a blocked account. */
export function mapChatItem(view: unknown, context: ChatContext): ChatItem | undefined {
  if (matchesLexicon(messageView, view)) {
    const sender = context.profilesByDid.get(view.sender.did);
    return sender && isBlocked(sender) ? undefined : mapMessage(view, context);
  }
  if (!matchesLexicon(systemMessageView, view)) return undefined;
  return {
    type: 'notice',
    id: view.id,
    rev: view.rev,
    sentAt: new Date(view.sentAt).toISOString(),
    text: describeNotice(view.data, context),
  };
}
