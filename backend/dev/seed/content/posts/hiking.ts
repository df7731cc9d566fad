import { definePicture } from '../../pictures/picture.js';
import { definePost, type SeedPost } from '../post.js';

export const HIKING_POSTS: SeedPost[] = [
  definePost('jonas', 8, 'Left the hut at four to catch this. Worth every cold finger. #sunrise', {
    key: 'sunrise',
    images: [
      definePicture(
        'mountains',
        'dawn',
        'landscape',
        'A pale sun rises over five ridges that fade from deep violet to pink.',
      ),
    ],
    likeCount: 316,
    repostCount: 42,
    likes: [{ actor: 'maya', minutesAgo: 5 }],
    replies: [
      definePost('joy', 6, 'I was also up at four, but my view was a vending machine.'),
      definePost('callum', 5, 'Four ravens, top right. Lovely mountains too, I suppose.'),
      definePost('nadia', 7, 'This is going on the classroom wall on Monday.'),
    ],
  }),
  definePost('maya', 75, 'Three days on the ridge and not one cloud.', {
    key: 'ridge',
    images: [
      definePicture('mountains', 'noon', 'square', 'Teal ridges under a white midday sun.'),
      definePicture(
        'mountains',
        'sunset',
        'square',
        'The same range in rust and orange at sunset.',
      ),
    ],
    likeCount: 24,
    repostCount: 2,
    likes: [
      { actor: 'jonas', minutesAgo: 4 },
      { actor: 'ines', minutesAgo: 11 },
    ],
    replies: [
      definePost(
        'priya',
        62,
        'Which side did you climb from? We turned back at the lake last year.',
        { key: 'ridgeQuestion', likeCount: 3 },
      ),
    ],
  }),
  definePost(
    'jonas',
    82,
    'Winter photo walk next Saturday. Slow pace, big flasks, any camera. We’re planning it here: https://bsky.app/chat/winterwalk',
    { key: 'winterWalkInvite' },
  ),
  definePost('joy', 540, 'What the boots did to my heels.', {
    key: 'labeledImage',
    images: [
      definePicture(
        'bandagedFeet',
        'noon',
        'landscape',
        'Two bare feet with crossed plasters on each heel.',
      ),
    ],
    label: 'graphic-media',
    likeCount: 12,
    reposts: [{ actor: 'atlas', minutesAgo: 132 }],
    replies: [
      definePost(
        'jonas',
        520,
        'Two pairs of socks, and tape before it hurts. Welcome to the club.',
      ),
    ],
  }),
  definePost(
    'jonas',
    150,
    'One year at the hut, in eight pictures. Same job, never the same office.',
    {
      key: 'hutGallery',
      images: [
        definePicture('forest', 'winter', 'landscape', 'January: snowy peaks above dark pines.'),
        definePicture('aurora', 'winter', 'square', 'February: green aurora over the hut.'),
        definePicture('forest', 'spring', 'portrait', 'May: fresh green hills.'),
        definePicture('lake', 'noon', 'landscape', 'June: a red canoe on a still lake.'),
        definePicture('mountains', 'night', 'landscape', 'August: the ridge by moonlight.'),
        definePicture(
          'lake',
          'sunset',
          'landscape',
          'September: an orange sunset mirrored in the lake.',
        ),
        definePicture('forest', 'sunset', 'square', 'October: rust-coloured slopes.'),
        definePicture('lake', 'winter', 'wide', 'December: the lake just before it freezes.'),
      ],
      likeCount: 842,
    },
  ),
  definePost(
    'atlas',
    196,
    'The footbridge below Raven Pass is closed until spring. The detour adds 40 minutes and one excellent waterfall.',
    { key: 'repliesDisabled', replyRules: [] },
  ),
  definePost(
    'atlas',
    262,
    'Resolved to walk more this year? @jonas.test has rounded up the right bad influences.',
    { key: 'starterPackCard', quoteKey: 'hill-starter-pack' },
  ),
  definePost(
    'maya',
    380,
    'Field notebooks, ranked by how well they survive a river:\n\n1. The waterproof one\n2. The cheap one, somehow\n3. My memory\n4. The beautiful one I was given for my birthday',
    {
      key: 'fieldNotebooks',
      likeCount: 188,
      reposts: [
        { actor: 'theo', minutesAgo: 180 },
        { actor: 'sam', minutesAgo: 205 },
        { actor: 'priya', minutesAgo: 230 },
      ],
    },
  ),
  definePost(
    'callum',
    1,
    'Two hours in a frozen hide for a bittern. Saw a reed that looked very like one. Counting it as a moral victory.',
    { images: [definePicture('lake', 'dawn', 'wide', 'A canoe on a still, violet lake at dawn.')] },
  ),
  definePost(
    'callum',
    250,
    'Is there a polite way to tell a stranger that their rare falcon is a pigeon?',
    {
      replies: [
        definePost('ronan', 172, 'There is not. Let him have the falcon.', {
          key: 'replyToUnfollowed',
        }),
      ],
    },
  ),
  definePost(
    'jonas',
    610,
    'A guest asked what time we switch the waterfall off. I said ten. She slept beautifully.',
    { likeCount: 1240 },
  ),
  definePost(
    'joy',
    760,
    'First proper summit! Cried a bit, ate a whole malt loaf, was overtaken by a man of eighty in sandals.',
    {
      images: [
        definePicture('mountains', 'spring', 'wide', 'Rolling green ridges seen from a summit.'),
      ],
      replies: [definePost('maya', 735, 'That’s Arthur. He overtakes everyone. Congratulations!')],
    },
  ),
  definePost(
    'atlas',
    905,
    'Volunteers repainted 412 waymarks last year. If you didn’t get lost, that was somebody’s Sunday.',
  ),
  definePost('jonas', 1190, 'Minus neun am Gipfel, und der Tee war trotzdem zu heiß zum Trinken.', {
    language: 'de',
  }),
  definePost('joy', 1420, 'Nobody warned me that “undulating” is a threat.'),
  definePost(
    'jonas',
    1660,
    'Turned a group around 200 metres below the top today. The mountain will be there next week, and now so will they.',
  ),
  definePost(
    'atlas',
    1930,
    'Walk of the week: Mirror Lake circuit. 9 km, mostly flat, one bench of real distinction. #hiking',
    {
      images: [
        definePicture('lake', 'spring', 'wide', 'Green hills and pines reflected in a lake.'),
      ],
    },
  ),
  definePost(
    'callum',
    2140,
    'A wren weighs about as much as a pound coin and has just told me to leave its forest. I am leaving.',
  ),
  definePost('jonas', 2420, 'Hut lost property, year to date: eleven gloves, no pairs.'),
  definePost(
    'joy',
    2700,
    'Bought boots. The man in the shop said they won’t need breaking in. What a time to be alive.',
  ),
];
