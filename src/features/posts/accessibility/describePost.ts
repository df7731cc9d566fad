import type {
  MediaEmbed,
  Post,
  PostContent,
  PostModeration,
  RecordEmbed,
} from '@/api/generated/types.gen';
import { formatQuantity } from '@/utils/formatCount';

import { describeHiddenPost, describeModeration } from '../describeModeration';
import {
  describeCollection,
  getLinkHost,
  UNAVAILABLE_TEXTS,
  UNKNOWN_EMBED_TEXT,
} from '../embeds/embedTexts';
import type { PostEngagement } from '../state/toggles';
import type { PostViewState } from '../state/viewState';
import { describeTranslation } from '../translation/describeTranslation';

const AGE_UNITS: Partial<Record<string, string>> = { m: 'minute', h: 'hour', d: 'day' };

/** Joins the parts that apply, with a pause after each. */
export function joinPhrases(phrases: (string | false | undefined)[]): string {
  return phrases.filter(Boolean).join(', ');
}

/** A screen reader would read "5m" as five metres. */
export function expandAge(age: string): string {
  const [, amount, symbol = ''] = /^(\d+)(\w)$/.exec(age) ?? [];
  const unit = AGE_UNITS[symbol];
  return unit ? `${formatQuantity(Number(amount), unit)} ago` : age;
}

function describeMedia(media: MediaEmbed): string {
  switch (media.type) {
    case 'images':
      return joinPhrases([
        formatQuantity(media.images.length, 'image'),
        ...media.images.map(({ alt }) => alt),
      ]);
    case 'video':
      return joinPhrases([media.isGif ? 'GIF' : 'Video', media.alt]);
    case 'link':
      return joinPhrases([`Link to ${getLinkHost(media)}`, media.title]);
    case 'unknown':
      return UNKNOWN_EMBED_TEXT;
  }
}

function describeContent({ text, embed }: PostContent, moderation?: PostModeration): string {
  if (moderation?.action === 'collapse') return describeHiddenPost(moderation);
  if (!embed.media) return text;
  return joinPhrases([
    text,
    moderation ? `Hidden media: ${describeModeration(moderation)}` : describeMedia(embed.media),
  ]);
}

export function describeQuote(
  post: PostContent,
  moderation: PostModeration | undefined,
  prefix = 'Quoting',
): string {
  return `${prefix} ${post.author.displayName}: ${describeContent(post, moderation)}`;
}

export function describeRecord(record: RecordEmbed): string {
  switch (record.type) {
    case 'quote':
      return describeQuote(record.post, record.post.moderation);
    case 'collection':
      return joinPhrases([record.name, describeCollection(record)]);
    case 'unavailable':
      return UNAVAILABLE_TEXTS[record.reason];
    case 'unknown':
      return UNKNOWN_EMBED_TEXT;
  }
}

/** Everything that a card shows, in reading order. `age` is the result of `formatAge`. */
export function describePost(
  post: Post,
  age: string,
  engagement: PostEngagement,
  { moderation, translation }: PostViewState,
): string {
  return joinPhrases([
    post.author.displayName,
    describeContent(post, moderation),
    translation && describeTranslation(translation),
    post.embed.record && describeRecord(post.embed.record),
    expandAge(age),
    post.isEdited && 'Edited',
    engagement.likeCount > 0 && formatQuantity(engagement.likeCount, 'like'),
    engagement.replyCount > 0 && formatQuantity(engagement.replyCount, 'reply', 'replies'),
    engagement.repostCount > 0 && formatQuantity(engagement.repostCount, 'repost'),
    engagement.isLiked && 'Liked',
    engagement.isReposted && 'Reposted',
    engagement.isSaved && 'Saved',
    `@${post.author.handle}`,
  ]);
}
