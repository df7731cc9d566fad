import { createStore, useStore } from 'zustand';

import type { PostContent, PostModeration } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import type { Translation } from '@/services/translator';
import { memoizeByAccount } from '@/storage/instanceCache';

export type TranslationState =
  { status: 'loading' | 'unsupported' | 'failed' } | ({ status: 'translated' } & Translation);

interface StoredViewState {
  revealedReason?: PostModeration['reason'];
  translation?: TranslationState;
}

export interface PostViewState {
  /** The post's moderation, unless the user has revealed the post. */
  moderation?: PostModeration;
  translation?: TranslationState;
}

/** Keyed by post URI, so that the state survives row recycling and carries over to the thread. */
const getViewStateStore = memoizeByAccount(() =>
  createStore<Record<string, StoredViewState>>(() => ({})),
);

function updateViewState(did: string, postUri: string, changes: StoredViewState): void {
  getViewStateStore(did).setState((state) => ({ [postUri]: { ...state[postUri], ...changes } }));
}

export function revealPost(did: string, post: PostContent): void {
  updateViewState(did, post.uri, { revealedReason: post.moderation?.reason });
}

export function getTranslation(did: string, postUri: string): TranslationState | undefined {
  return getViewStateStore(did).getState()[postUri]?.translation;
}

export function setTranslation(
  did: string,
  postUri: string,
  translation: TranslationState | undefined,
): void {
  updateViewState(did, postUri, { translation });
}

export function usePostViewState(post: PostContent): PostViewState {
  const stored = useStore(getViewStateStore(useAccountScope().did), (state) => state[post.uri]);
  const isRevealed = stored?.revealedReason === post.moderation?.reason;
  return { moderation: isRevealed ? undefined : post.moderation, translation: stored?.translation };
}
