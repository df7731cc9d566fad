import type { StrongRef } from '../network/seed-target.js';

/** Occurs in every post, message, search and other text of a workload. */
export const WORKLOAD_KEYWORD = 'marmalade';
export const WORKLOAD_PASSWORD = 'workload-password';

/** What a typical account has. A workload multiplies each value by its scale. */
export const USUAL_SIZES = {
  followCount: 50,
  unreadPostCount: 300,
  ownPostCount: 100,
  replyCount: 30,
  /** Of each of likes, reposts, quotes and bookmarks. */
  engagementCount: 10,
  mutedWordCount: 10,
  savedFeedCount: 5,
  conversationCount: 5,
  messageCount: 50,
  groupMemberCount: 4,
  recheckedItemCount: 40,
  publishedPostCount: 2,
  photoPixelCount: 1_200_000,
};

export type WorkloadSizeName = keyof typeof USUAL_SIZES;

export function getSize(name: WorkloadSizeName, scale: number): number {
  return Math.ceil(USUAL_SIZES[name] * scale);
}

export interface TimelinePost extends StrongRef {
  sortedAt: string;
}

/** One account on the fake network, with data for every endpoint. */
export interface Workload {
  scale: number;
  handle: string;
  did: string;
  followedDids: string[];
  /** The first of `followedDids`, who has liked posts. */
  contactDid: string;
  /** Oldest first. */
  unreadPosts: TimelinePost[];
  /** The account's own post below `unreadPosts`, with replies, likes, reposts and quotes. */
  rootPost: TimelinePost;
  feedUris: string[];
  /** The direct chat with `contactDid`. */
  convoId: string;
  /** Of a group that the account can ask to join. */
  inviteCode: string;
  /** Makes `did` ask to join the group `convoId`. */
  addJoinRequest: (convoId: string, did: string) => void;
  webPageUrl: string;
  shortLinkCode: string;
  photo: Blob;
  video: Blob;
}
