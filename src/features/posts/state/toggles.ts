import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import type { Post } from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import { useAccountScope } from '@/auth/AccountScope';
import { buildCacheKey } from '@/storage/deviceStorage';
import { memoizeByAccount } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

import { useReplyCount } from './replyCounts';

/** About the number of posts in the cached pages of Following. */
export const MAX_TOGGLED_POST_COUNT = 300;
/** A post that is fetched this soon after a write may not reflect the write yet. */
const INDEXING_DELAY_MS = 60_000;

const toggleNameSchema = z.enum(['like', 'repost', 'save', 'threadMute']);
const confirmedTogglesSchema = z.partialRecord(
  toggleNameSchema,
  z.object({ isOn: z.boolean(), recordUri: z.string().optional(), confirmedAtMs: z.number() }),
);

/** A state of a post that the user turns on and off. It lives outside the fetched pages. */
export type ToggleName = z.infer<typeof toggleNameSchema>;
type ConfirmedToggles = z.infer<typeof confirmedTogglesSchema>;
type PendingToggles = Partial<Record<ToggleName, boolean>>;

export interface ToggleValue {
  isOn: boolean;
  /** The like or repost record, which undoing deletes. */
  recordUri?: string;
}

export interface PostEngagement {
  isLiked: boolean;
  isReposted: boolean;
  isSaved: boolean;
  likeCount: number;
  replyCount: number;
  repostCount: number;
}

/** Writes that the backend has accepted, by post URI, least recent first. */
const getConfirmedStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildCacheKey(did, 'postToggles'),
    schema: z.record(z.string(), confirmedTogglesSchema.catch({})),
    initialState: {},
  }),
);

/** The user's latest choices while their writes are in flight, by post URI. */
const getPendingStore = memoizeByAccount(() =>
  createStore<Record<string, PendingToggles>>(() => ({})),
);

/** A thread mute belongs to the thread's root, and every other toggle to the post itself. */
export function getSubjectUri(post: Post, name: ToggleName): string {
  return name === 'threadMute' ? (post.replyRootUri ?? post.uri) : post.uri;
}

function getFetchedValue(post: Post, name: ToggleName): ToggleValue {
  if (name === 'save') return { isOn: post.isSaved };
  if (name === 'threadMute') return { isOn: post.isThreadMuted };
  const recordUri = name === 'like' ? post.viewerLike : post.viewerRepost;
  return { isOn: recordUri !== undefined, recordUri };
}

/** A write overrides only older copies of the post, so a change from another device still shows. */
function selectLatestValue(post: Post, name: ToggleName, toggles?: ConfirmedToggles): ToggleValue {
  const write = toggles?.[name];
  const isLatest = write && write.confirmedAtMs + INDEXING_DELAY_MS > Date.parse(post.fetchedAt);
  return isLatest ? write : getFetchedValue(post, name);
}

export function getConfirmedToggle(did: string, post: Post, name: ToggleName): ToggleValue {
  const toggles = getConfirmedStore(did).getState()[getSubjectUri(post, name)];
  return selectLatestValue(post, name, toggles);
}

export function setConfirmedToggle(
  did: string,
  post: Post,
  name: ToggleName,
  value: ToggleValue,
): void {
  const store = getConfirmedStore(did);
  const uri = getSubjectUri(post, name);
  const { [uri]: toggles, ...otherPosts } = store.getState();
  const entries = Object.entries(otherPosts);
  entries.push([uri, { ...toggles, [name]: { ...value, confirmedAtMs: getServerTime() } }]);
  store.setState(Object.fromEntries(entries.slice(-MAX_TOGGLED_POST_COUNT)), true);
}

export function getPendingToggle(did: string, post: Post, name: ToggleName): boolean | undefined {
  return getPendingStore(did).getState()[getSubjectUri(post, name)]?.[name];
}

export function setPendingToggle(
  did: string,
  post: Post,
  name: ToggleName,
  isOn: boolean | undefined,
): void {
  const uri = getSubjectUri(post, name);
  getPendingStore(did).setState((state) => ({ [uri]: { ...state[uri], [name]: isOn } }));
}

export function isToggleOn(did: string, post: Post, name: ToggleName): boolean {
  return getPendingToggle(did, post, name) ?? getConfirmedToggle(did, post, name).isOn;
}

function computeEngagement(
  post: Post,
  confirmed: ConfirmedToggles | undefined,
  pending: PendingToggles | undefined,
): PostEngagement {
  const isOn = (name: ToggleName): boolean =>
    pending?.[name] ?? selectLatestValue(post, name, confirmed).isOn;
  const adjustCount = (count: number, name: ToggleName): number =>
    Math.max(0, count - Number(getFetchedValue(post, name).isOn)) + Number(isOn(name));

  return {
    isLiked: isOn('like'),
    isReposted: isOn('repost'),
    isSaved: isOn('save'),
    likeCount: adjustCount(post.likeCount, 'like'),
    replyCount: post.replyCount,
    repostCount: adjustCount(post.repostCount, 'repost'),
  };
}

/** Re-renders only when a toggle or the reply count of this post changes. */
export function useEngagement(post: Post): PostEngagement {
  const { did } = useAccountScope();
  const confirmed = useStore(getConfirmedStore(did), (state) => state[post.uri]);
  const pending = useStore(getPendingStore(did), (state) => state[post.uri]);
  const replyCount = useReplyCount(post);
  return { ...computeEngagement(post, confirmed, pending), replyCount };
}

/** For filtering a list. Re-renders when a toggle of any post changes. */
export function useEngagementLookup(): (post: Post) => PostEngagement {
  const { did } = useAccountScope();
  const confirmed = useStore(getConfirmedStore(did));
  const pending = useStore(getPendingStore(did));
  return (post) => computeEngagement(post, confirmed[post.uri], pending[post.uri]);
}
