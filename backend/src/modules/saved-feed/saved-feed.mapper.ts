import { app } from '@bsky/sdk/lexicons';

import { isInCollection } from '../../shared/at-uri.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { mapRecordEmbed } from '../post/record-embed.mapper.js';
import type { FeedSummary } from './saved-feed.validation.js';

export type FeedView = app.bsky.feed.defs.GeneratorView | app.bsky.graph.defs.ListView;

export function getFeedKind(feedUri: string): FeedSummary['kind'] {
  return isInCollection(feedUri, app.bsky.graph.list.$type) ? 'list' : 'feed';
}

/** Moderates a feed as its card in a post is moderated. Returns undefined if it must not show. */
export function mapFeedSummary(
  view: FeedView,
  moderation: ModerationContext,
): FeedSummary | undefined {
  const isGenerator = 'displayName' in view;
  const typedView = isGenerator
    ? app.bsky.feed.defs.generatorView.build(view)
    : app.bsky.graph.defs.listView.build(view);
  const card = mapRecordEmbed(typedView, moderation, 'direct');
  if (card.type !== 'collection') return undefined;

  const { uri, name, description, avatarUrl, creator } = card;
  const likeCount = isGenerator ? view.likeCount : undefined;
  return { uri, kind: getFeedKind(uri), name, description, avatarUrl, creator, likeCount };
}
