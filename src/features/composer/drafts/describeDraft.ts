import type { Draft } from '@/storage/draftsSchema';
import { formatQuantity } from '@/utils/formatCount';
import { formatTimeOrDay } from '@/utils/formatTime';

import { hasContent } from '../editor/draftModel';
import { MEDIA_KIND_NAMES } from '../media/mediaRules';

const MAX_JUST_NOW_AGE_MS = 60_000;

export function getDraftTitle({ posts }: Draft): string {
  const texts = [
    ...posts.map(({ text }) => text.replace(/\s+/g, ' ').trim()),
    ...posts.map(({ linkCardUrl }) => linkCardUrl),
  ];
  return texts.find(Boolean) ?? 'No text';
}

/** "just now", "Reply to @priya.test", "2 images". */
export function listDraftDetails(draft: Draft, nowMs: number): string[] {
  const { updatedAt, replyToUri, replyToHandle } = draft;
  const posts = draft.posts.filter(hasContent);
  const kinds = posts.flatMap(({ media }) => media.map(({ kind }) => kind));

  const details = [
    nowMs - Date.parse(updatedAt) < MAX_JUST_NOW_AGE_MS
      ? 'just now'
      : formatTimeOrDay(updatedAt, nowMs),
  ];
  if (replyToUri) details.push(replyToHandle ? `Reply to @${replyToHandle}` : 'Reply');
  if (posts.length > 1) details.push(`Thread of ${posts.length} posts`);
  if (posts.some(({ quoteUri }) => quoteUri)) details.push('Quote');
  for (const kind of new Set(kinds)) {
    details.push(
      formatQuantity(kinds.filter((other) => other === kind).length, MEDIA_KIND_NAMES[kind]),
    );
  }
  return details;
}
