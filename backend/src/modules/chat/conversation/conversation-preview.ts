import { chat } from '@bsky/sdk/lexicons';

import { findChatActor, isolateText } from '../chat-actor.mapper.js';
import type { ChatContext } from '../chat-actor.mapper.js';
import { mapChatItem, summarizeMessage } from '../message/message.mapper.js';

const { groupConvo, messageAndReactionView } = chat.bsky.convo.defs;

type ConvoView = chat.bsky.convo.defs.ConvoView;

interface Activity {
  preview: string;
  updatedAt: string;
}

/** Returns undefined for a direct chat. */
export function findGroupView({ kind }: ConvoView): chat.bsky.convo.defs.GroupConvo | undefined {
  return kind && groupConvo.isTypeOf(kind) ? kind : undefined;
}

/** Returns undefined for the other person of a direct chat, whom the row already names. */
function findShortName(did: string, view: ConvoView, context: ChatContext): string | undefined {
  if (did === context.moderation.viewerDid) return 'You';
  if (!findGroupView(view)) return undefined;
  const words = findChatActor(did, context)?.displayName.split(' ') ?? [];
  const firstName = words.find((word) => !word.endsWith('.')) ?? words[0];
  return firstName && isolateText(firstName);
}

function describeLastMessage(view: ConvoView, context: ChatContext): Activity | undefined {
  const { lastMessage } = view;
  if (!lastMessage || !('sentAt' in lastMessage)) return undefined;

  const updatedAt = lastMessage.sentAt;
  const item = mapChatItem(lastMessage, context);
  if (item?.type !== 'message') return { preview: item?.text ?? 'Message unavailable', updatedAt };

  const name = findShortName(item.senderDid, view, context);
  const summary = summarizeMessage(item);
  return { preview: name ? `${name}: ${summary}` : summary, updatedAt };
}

function describeLastReaction(view: ConvoView, context: ChatContext): Activity | undefined {
  if (!view.lastReaction || !messageAndReactionView.isTypeOf(view.lastReaction)) return undefined;
  const message = mapChatItem(view.lastReaction.message, context);
  if (message?.type !== 'message') return undefined;

  const { value, sender, createdAt } = view.lastReaction.reaction;
  // In a group, reactions among other members would hide the latest message.
  const isViewerInvolved = [sender.did, message.senderDid].includes(context.moderation.viewerDid);
  if (findGroupView(view) && !isViewerInvolved) return undefined;

  const name = findShortName(sender.did, view, context);
  const action = name ? `${name} reacted` : 'Reacted';
  const summary = isolateText(summarizeMessage(message));
  return { preview: `${action} ${value} to “${summary}”`, updatedAt: createdAt };
}

function describeCreation(view: ConvoView): Activity | undefined {
  const group = findGroupView(view);
  return group && { preview: 'No messages yet', updatedAt: group.createdAt };
}

/** Returns undefined for a direct chat without messages. */
export function describeLatestActivity(
  view: ConvoView,
  context: ChatContext,
): Activity | undefined {
  const [latestActivity] = [
    describeLastReaction(view, context),
    describeLastMessage(view, context),
    describeCreation(view),
  ]
    .filter((activity) => activity !== undefined)
    .map((activity) => ({ ...activity, updatedAt: new Date(activity.updatedAt).toISOString() }))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  return latestActivity;
}
