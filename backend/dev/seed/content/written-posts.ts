import type { SeedPost } from './post.js';
import { ART_POSTS } from './posts/arts.js';
import { BOOK_POSTS } from './posts/books.js';
import { CONVERSATION_POSTS } from './posts/conversations.js';
import { HIKING_POSTS } from './posts/hiking.js';
import { HOME_POSTS } from './posts/home.js';
import { MAP_POSTS } from './posts/maps.js';
import { SCIENCE_POSTS } from './posts/science.js';
import { TRAVEL_POSTS } from './posts/travel.js';

/** The thread roots of the last two days. */
export const WRITTEN_POSTS: SeedPost[] = [
  ...ART_POSTS,
  ...BOOK_POSTS,
  ...CONVERSATION_POSTS,
  ...HIKING_POSTS,
  ...HOME_POSTS,
  ...MAP_POSTS,
  ...SCIENCE_POSTS,
  ...TRAVEL_POSTS,
];
