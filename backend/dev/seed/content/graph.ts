import type { Username } from './usernames.js';

/** Followed by every account without an entry in `FOLLOWS`. */
const DEFAULT_FOLLOWS: Username[] = [
  'maya',
  'jonas',
  'ines',
  'theo',
  'sam',
  'priya',
  'atlas',
  'astrid',
  'ronan',
  'ruth',
];

const FOLLOWS: Partial<Record<Username, Username[]>> = {
  maya: [
    'jonas',
    'ines',
    'theo',
    'sam',
    'priya',
    'atlas',
    'bookclub',
    'astrid',
    'kwame',
    'wilhelmina',
    'layla',
    'yuki',
    'lena',
    'mateo',
    'ronan',
    'odile',
    'ruth',
    'brad',
  ],
  jonas: ['maya', 'joy', 'atlas', 'astrid', 'callum', 'lena', 'ronan', 'wilhelmina', 'layla'],
  ines: ['maya', 'theo', 'mateo', 'felix', 'layla', 'yuki', 'odile', 'ronan', 'bookclub'],
  theo: ['maya', 'ines', 'priya', 'sam', 'nadia', 'felix', 'kwame', 'odile'],
  sam: ['maya', 'priya', 'ruth', 'bookclub', 'yuki', 'lena', 'nadia', 'joy'],
  gary: [],
  victor: ['priya', 'theo', 'ruth'],
  prizedraw: [],
};

export function getFollows(username: Username): Username[] {
  return (FOLLOWS[username] ?? DEFAULT_FOLLOWS).filter((subject) => subject !== username);
}

/** Accounts whose follows are recent enough to lead the notifications. */
export const FOLLOW_MINUTES_AGO: Partial<Record<Username, number>> = {
  joy: 20,
  callum: 410,
  quietreader: 1300,
  nadia: 2100,
};

interface Relationship {
  actor: Username;
  subject: Username;
}

export const BLOCKS: Relationship[] = [
  { actor: 'maya', subject: 'gary' },
  { actor: 'victor', subject: 'maya' },
];

export const MUTES: Relationship[] = [{ actor: 'maya', subject: 'brad' }];
