import { getServerTime } from '@/api/serverClock';
import type { Draft, DraftPost } from '@/storage/draftsSchema';
import { createUuid } from '@/utils/uuid';

import { getComposerHistoryStore } from '../composerHistory';

type PostPrefill = Partial<Pick<DraftPost, 'text' | 'quoteUri'>>;

export function createDraftPost({ text = '', quoteUri }: PostPrefill = {}): DraftPost {
  return { id: createUuid(), text, quoteUri, media: [], contentWarnings: [] };
}

export function createDraft(accountDid: string, prefill?: PostPrefill): Draft {
  const createdAt = new Date(getServerTime()).toISOString();
  return {
    id: createUuid(),
    accountDid,
    posts: [createDraftPost(prefill)],
    langs: getComposerHistoryStore(accountDid).getState().langs,
    createdAt,
    updatedAt: createdAt,
  };
}

export function hasContent({ text, media, quoteUri, linkCardUrl }: DraftPost): boolean {
  return text.trim() !== '' || media.length > 0 || Boolean(quoteUri ?? linkCardUrl);
}

/** A content warning covers media or a link card, so without either it is not published. */
export function canHaveContentWarning(post: DraftPost | undefined): boolean {
  return Boolean(post?.media.length || post?.linkCardUrl);
}
