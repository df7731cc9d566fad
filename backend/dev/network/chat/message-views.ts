import type { $Typed } from '@atproto/lex';
import { app, chat } from '@bsky/sdk/lexicons';

import { buildEmbeddedRecordView } from '../views/embed-views.js';
import type { ViewContext } from '../views/view-context.js';
import { buildJoinLinkPreview } from './join-link-views.js';
import { isMessage, type HistoryEntry, type StoredMessage } from './stored-convo.js';

const { defs } = chat.bsky.convo;
const { joinLink } = chat.bsky.embed;

type MessageView = $Typed<chat.bsky.convo.defs.MessageView>;
type DeletedMessageView = $Typed<chat.bsky.convo.defs.DeletedMessageView>;
type NoticeView = $Typed<chat.bsky.convo.defs.SystemMessageView>;

function buildEmbedView(context: ViewContext, { input }: StoredMessage): MessageView['embed'] {
  const { embed } = input;
  if (embed && app.bsky.embed.record.$isTypeOf(embed)) {
    const record = buildEmbeddedRecordView(context, embed.record.uri);
    return app.bsky.embed.record.view.build({ record });
  }
  if (embed && joinLink.$isTypeOf(embed)) {
    return joinLink.view.build({ joinLinkPreview: buildJoinLinkPreview(context, embed.code) });
  }
  return undefined;
}

export function buildDeletedMessageView(message: StoredMessage): DeletedMessageView {
  const { sortKey: id, rev, sentAt, senderDid } = message;
  return defs.deletedMessageView.build({ id, rev, sentAt, sender: { did: senderDid } });
}

/** Only one level of replies is embedded. */
function buildReplyTargetView(context: ViewContext, target: StoredMessage): MessageView['replyTo'] {
  return context.viewer && target.deletedByDids.has(context.viewer.did)
    ? buildDeletedMessageView(target)
    : buildMessageView(context, { ...target, replyTarget: undefined });
}

export function buildMessageView(context: ViewContext, message: StoredMessage): MessageView {
  const { sortKey: id, rev, sentAt, senderDid, input, reactions } = message;
  return defs.messageView.build({
    id,
    rev,
    sentAt,
    sender: { did: senderDid },
    text: input.text,
    facets: input.facets,
    embed: buildEmbedView(context, message),
    replyTo: message.replyTarget && buildReplyTargetView(context, message.replyTarget),
    reactions,
  });
}

export function buildHistoryEntryView(
  context: Required<ViewContext>,
  entry: HistoryEntry,
): MessageView | DeletedMessageView | NoticeView {
  if (!isMessage(entry)) {
    const { sortKey: id, ...fields } = entry;
    return defs.systemMessageView.build({ id, ...fields });
  }
  return entry.deletedByDids.has(context.viewer.did)
    ? buildDeletedMessageView(entry)
    : buildMessageView(context, entry);
}
