import type { FeedKey } from './feeds.js';
import type { Username } from './usernames.js';

/** The private state of a test login. */
export interface SeedViewer {
  username: Username;
  /** Pinned after Following. */
  pinnedFeedKeys: FeedKey[];
  mutedWords: string[];
  /** When false, the `graphic-media` label hides a post instead of blurring it. */
  allowsAdultContent?: boolean;
  bookmarkKeys: string[];
  notificationsSeenMinutesAgo: number;
}

export const VIEWERS: SeedViewer[] = [
  {
    username: 'maya',
    pinnedFeedKeys: ['discover', 'science', 'close-friends', 'art'],
    mutedWords: ['spoilers'],
    allowsAdultContent: true,
    bookmarkKeys: ['auroraTips', 'deletedTimetable', 'orangeTart', 'sleeperTips', 'nightTrains'],
    notificationsSeenMinutesAgo: 30,
  },
  {
    username: 'jonas',
    pinnedFeedKeys: ['landscapes', 'hill-people', 'science'],
    mutedWords: [],
    bookmarkKeys: ['mayaRidgeMap', 'auroraTips'],
    notificationsSeenMinutesAgo: 25,
  },
  {
    username: 'ines',
    pinnedFeedKeys: ['slow-travel', 'kitchen-table', 'books'],
    mutedWords: [],
    bookmarkKeys: ['orangeTart'],
    notificationsSeenMinutesAgo: 30,
  },
  {
    username: 'theo',
    pinnedFeedKeys: ['art', 'slow-travel', 'discover'],
    mutedWords: ['monorail'],
    bookmarkKeys: ['goodMap'],
    notificationsSeenMinutesAgo: 40,
  },
  {
    username: 'sam',
    pinnedFeedKeys: ['books', 'discover'],
    mutedWords: [],
    bookmarkKeys: [],
    notificationsSeenMinutesAgo: 25,
  },
];
