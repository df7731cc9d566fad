import type { Username } from './usernames.js';

export interface SeedMessage {
  sender: Username;
  minutesAgo: number;
  text: string;
  postKey?: string;
  inviteCode?: string;
  /** The sender joins the group by its link just before this message. */
  joinsByLink?: boolean;
  /** The senders of each emoji. */
  reactions?: Record<string, Username[]>;
  /** This message and the later ones are unread. */
  isFirstUnread?: boolean;
}

export interface SeedGroup {
  name: string;
  inviteCode: string;
  inviteState?: 'approval' | 'followedOnly' | 'disabled' | 'full' | 'locked';
}

export interface SeedChat {
  /** A group's owner. */
  starter: Username;
  members: [Username, ...Username[]];
  group?: SeedGroup;
  /** The members have not accepted the chat. */
  isRequest?: boolean;
  /** Oldest first. */
  messages: SeedMessage[];
}

const HOUR = 60;
const DAY = 24 * HOUR;

function createMessage(
  sender: Username,
  minutesAgo: number,
  text: string,
  options?: Partial<SeedMessage>,
): SeedMessage {
  return { sender, minutesAgo, text, ...options };
}

/** Every other account accepts messages from anyone. */
export const USERNAMES_WITHOUT_CHAT: Username[] = ['quietreader', 'bookclub'];

const DIRECT_CHATS: SeedChat[] = [
  {
    starter: 'ines',
    members: ['maya'],
    messages: [
      createMessage('ines', DAY + 200, 'Bookings for the spring sleeper open tomorrow at eight'),
      createMessage('maya', DAY + 170, 'Alarm set. Lower bunk or upper?', {
        reactions: { '👍': ['ines'] },
      }),
      createMessage('ines', DAY + 160, 'Lower, always. You get the window.'),
      createMessage('ines', 87, 'I wrote this with you in mind', { postKey: 'sleeperTips' }),
      createMessage('ines', 86, 'Did you get the sleeper tickets?', { isFirstUnread: true }),
    ],
  },
  {
    starter: 'theo',
    members: ['maya'],
    messages: [
      createMessage('theo', DAY + 20, 'How far is the viewpoint from the tram stop, honestly?'),
      createMessage('maya', DAY + 5, 'forty minutes uphill, whatever the sign says', {
        reactions: { '😂': ['theo'] },
      }),
    ],
  },
  {
    starter: 'priya',
    members: ['maya'],
    messages: [
      createMessage(
        'priya',
        2 * DAY + 90,
        'Are you going to this? https://bsky.app/chat/winterwalk',
        { inviteCode: 'winterwalk' },
      ),
      createMessage('priya', 2 * DAY + 88, 'Also, the printer needs the ridge sheet by Monday'),
      createMessage('maya', 2 * DAY, 'Sending the proofs tonight'),
    ],
  },
  {
    starter: 'sam',
    members: ['maya'],
    messages: [
      createMessage('sam', 4 * DAY + 1, 'Biscuit says thank you for the box your print came in'),
      createMessage('sam', 4 * DAY, '', { postKey: 'biscuit' }),
    ],
  },
  {
    starter: 'joy',
    members: ['maya'],
    messages: [
      createMessage('joy', 7 * DAY + 40, 'Jonas said to ask you about the walking group. May I?'),
      createMessage('maya', 7 * DAY, 'Welcome aboard!'),
    ],
  },
  {
    starter: 'callum',
    members: ['maya'],
    isRequest: true,
    messages: [
      createMessage(
        'callum',
        5 * HOUR,
        'Hello! Our hut would love to sell your ridge map. Do you do trade orders?',
        { isFirstUnread: true },
      ),
    ],
  },
  {
    starter: 'astrid',
    members: ['jonas'],
    messages: [
      createMessage('jonas', 3 * HOUR, 'Worth carrying the tripod up tonight?'),
      createMessage(
        'astrid',
        2 * HOUR,
        'Yes. Look north after ten and keep the spare battery in your sock.',
        { isFirstUnread: true },
      ),
    ],
  },
  {
    starter: 'theo',
    members: ['ines'],
    messages: [
      createMessage('theo', 9 * HOUR, 'Could you check my Portuguese on the metro map legend?'),
      createMessage('ines', 8 * HOUR, 'All fine, except that one station is now a vegetable', {
        isFirstUnread: true,
      }),
    ],
  },
];

const GROUP_CHATS: SeedChat[] = [
  {
    starter: 'maya',
    members: ['jonas', 'priya', 'astrid', 'ronan'],
    group: { name: 'Ridge walkers', inviteCode: 'ridgewalk' },
    messages: [
      createMessage(
        'ronan',
        DAY + 45,
        'Forecast for the weekend is cold, clear and suspiciously calm',
      ),
      createMessage('astrid', DAY + 30, 'New moon as well. I vote we stay overnight.', {
        reactions: { '🌌': ['maya', 'jonas'] },
      }),
      createMessage('joy', 52, 'Hello all! Is there room for one more?', { joinsByLink: true }),
      createMessage('maya', 47, 'Always. Bring gloves, it was −9 at the top.'),
      createMessage('priya', 35, 'I can drive. Three seats, two if the dog comes.', {
        reactions: { '🐕': ['jonas', 'joy', 'astrid'] },
      }),
      createMessage('maya', 31, 'The dog comes.'),
      createMessage('jonas', 9, 'Hut is booked for Saturday', {
        isFirstUnread: true,
        reactions: { '🎉': ['priya', 'joy', 'astrid', 'ronan'], '❤️': ['joy'] },
      }),
    ],
  },
  {
    starter: 'jonas',
    members: [
      'priya',
      'joy',
      'atlas',
      'astrid',
      'kwame',
      'wilhelmina',
      'layla',
      'yuki',
      'lena',
      'mateo',
      'ronan',
      'callum',
      'felix',
    ],
    group: { name: 'Winter photo walk', inviteCode: 'winterwalk' },
    messages: [
      createMessage('jonas', 4 * HOUR, 'We meet at the old mill at half past seven'),
      createMessage('layla', 3 * HOUR, 'سأحضر الشاي والتمر', {
        reactions: { '❤️': ['jonas', 'yuki'] },
      }),
    ],
  },
  {
    starter: 'ruth',
    members: ['sam', 'odile', 'ines'],
    group: { name: 'Slow readers', inviteCode: 'slowreads', inviteState: 'approval' },
    messages: [createMessage('ruth', 2 * DAY, 'Chapter four by Sunday. Or some Sunday.')],
  },
  {
    starter: 'ines',
    members: ['mateo', 'felix', 'theo'],
    group: { name: 'Couchette 14', inviteCode: 'couchette', inviteState: 'full' },
    messages: [createMessage('mateo', 3 * DAY, 'Four bunks, four of us. I snore, sorry.')],
  },
  {
    starter: 'theo',
    members: ['priya', 'ruth'],
    group: { name: 'Type and lettering', inviteCode: 'lettering', inviteState: 'followedOnly' },
    messages: [],
  },
  {
    starter: 'astrid',
    members: ['kwame', 'lena'],
    group: { name: 'December meteors', inviteCode: 'meteors', inviteState: 'disabled' },
    messages: [],
  },
  {
    starter: 'odile',
    members: ['nadia', 'yuki'],
    group: { name: 'Autumn print swap', inviteCode: 'printswap', inviteState: 'locked' },
    messages: [],
  },
];

export const CHATS = [...DIRECT_CHATS, ...GROUP_CHATS];
