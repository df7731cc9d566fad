import { definePicture, type Picture } from '../pictures/picture.js';
import type { Username } from './usernames.js';

interface SeedCollection {
  key: string;
  owner: Username;
  name: string;
  description: string;
  picture: Picture;
  members: Username[];
}

/** A feed serves its members' top-level posts. */
export const FEEDS = [
  {
    key: 'landscapes',
    owner: 'atlas',
    name: 'Landscapes',
    description: 'Mountains, coasts and big skies',
    picture: definePicture('mountains', 'dawn', 'thumbnail'),
    members: ['jonas', 'ronan', 'layla', 'astrid'],
  },
  {
    key: 'slow-travel',
    owner: 'ines',
    name: 'Slow travel',
    description: 'Trains, ferries and long walks',
    picture: definePicture('train', 'noon', 'thumbnail'),
    members: ['ines', 'theo', 'atlas', 'felix', 'joy'],
  },
  {
    key: 'deserts',
    owner: 'layla',
    name: 'Deserts',
    description: 'Dunes, rocks and long shadows',
    picture: definePicture('dunes', 'sunset', 'thumbnail'),
    members: ['layla', 'wilhelmina'],
  },
  {
    key: 'books',
    owner: 'bookclub',
    name: 'Books',
    description: 'What everyone is reading, or meaning to',
    picture: definePicture('bookshelf', 'noon', 'thumbnail'),
    members: ['bookclub', 'ruth', 'quietreader'],
  },
  {
    key: 'kitchen-table',
    owner: 'mateo',
    name: 'Kitchen table',
    description: 'Bakers, cooks and what came out of the oven',
    picture: definePicture('tart', 'winter', 'thumbnail'),
    members: ['mateo', 'yuki'],
  },
  {
    key: 'science',
    owner: 'kwame',
    name: 'Science',
    description: 'Researchers on their own work',
    picture: definePicture('saturn', 'night', 'thumbnail'),
    members: ['astrid', 'kwame', 'wilhelmina', 'lena', 'callum'],
  },
  {
    key: 'art',
    owner: 'odile',
    name: 'Art',
    description: 'Prints, photographs and work in progress',
    picture: definePicture('tilePrint', 'noon', 'thumbnail'),
    members: ['odile', 'layla', 'priya'],
  },
  {
    key: 'discover',
    owner: 'priya',
    name: 'Discover',
    description: 'Good posts from beyond your follows',
    picture: definePicture('aurora', 'night', 'thumbnail'),
    members: ['nadia', 'felix', 'callum', 'joy', 'ruth', 'kwame', 'odile', 'ronan'],
  },
] as const satisfies SeedCollection[];

export const LISTS = [
  {
    key: 'close-friends',
    owner: 'maya',
    name: 'Close friends',
    description: 'People who have seen me fold a map badly.',
    picture: definePicture('lake', 'sunset', 'thumbnail'),
    members: ['jonas', 'ines', 'theo', 'priya', 'sam'],
  },
  {
    key: 'sky-watchers',
    owner: 'kwame',
    name: 'Sky watchers',
    description: 'Stiff necks, good company.',
    picture: definePicture('moon', 'night', 'thumbnail'),
    members: ['astrid', 'kwame', 'ronan', 'callum'],
  },
  {
    key: 'hill-people',
    owner: 'jonas',
    name: 'Hill people',
    description: 'Guides, mapmakers and other early risers.',
    picture: definePicture('forest', 'winter', 'thumbnail'),
    members: ['jonas', 'maya', 'atlas', 'joy', 'callum', 'wilhelmina', 'lena'],
  },
] as const satisfies SeedCollection[];

export const STARTER_PACK = {
  key: 'hill-starter-pack',
  listKey: 'hill-people',
  owner: 'jonas',
  name: 'New to the hills',
  description: 'Seven accounts that will get you up there and back down.',
} as const;

export type FeedKey = (typeof FEEDS)[number]['key'] | (typeof LISTS)[number]['key'];
