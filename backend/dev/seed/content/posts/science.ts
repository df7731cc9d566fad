import { definePicture } from '../../pictures/picture.js';
import { definePost, type SeedPost } from '../post.js';
import { WEB_PAGES } from '../web-pages.js';

export const SCIENCE_POSTS: SeedPost[] = [
  definePost(
    'astrid',
    23,
    'Eleven years of forecasting these and I still ran outside in my socks. #aurora',
    {
      key: 'tallImage',
      images: [
        definePicture(
          'aurora',
          'night',
          'tall',
          'Green and violet curtains of aurora above a small red cabin with lit windows.',
        ),
      ],
      likeCount: 2840,
      repostCount: 611,
    },
  ),
  definePost(
    'wilhelmina',
    70,
    'A student asked whether this will be on the exam. My dear, it is granite. It will be here long after the exam.',
    { key: 'longAuthorName', likeCount: 775 },
  ),
  definePost(
    'kwame',
    104,
    'A six-year-old looked through the telescope, then walked round the front to check for a sticker. Best review Saturn has ever had.',
    {
      images: [
        definePicture(
          'saturn',
          'night',
          'wide',
          'Saturn and its tilted rings, with Titan as a bright dot.',
        ),
      ],
      likeCount: 1630,
      likes: [{ actor: 'maya', minutesAgo: 90 }],
    },
  ),
  definePost(
    'lena',
    118,
    'Meine Calathea bekommt gefiltertes Wasser und stirbt trotzdem. Draußen wächst ein Löwenzahn durch den Asphalt.',
    { key: 'germanPost', language: 'de' },
  ),
  definePost(
    'astrid',
    187,
    'Tonight could be even better. Find somewhere dark, face north and give it an hour. #aurora',
    { webPage: WEB_PAGES.auroraForecast },
  ),
  definePost(
    'wilhelmina',
    212,
    'The summit of Everest is limestone. It formed on the floor of a warm, shallow sea, and it is full of small creatures who lay down some 450 million years ago with no ambitions whatsoever and are now the highest-placed animals on Earth. I think of them whenever I am asked for a five-year plan.',
    { key: 'longText', likeCount: 12400, repostCount: 3100 },
  ),
  definePost(
    'kwame',
    246,
    'Clear skies all week, so here is everyone I trust to wake me up for something.',
    { key: 'listCard', quoteKey: 'sky-watchers' },
  ),
  definePost(
    'astrid',
    350,
    'Going to bed after a 14-hour shift. Replies are for people I follow until I have stopped seeing green.',
    { key: 'repliesRestricted', replyRules: ['followingRule', 'mentionRule'] },
  ),
  definePost('jonas', 445, 'Woke the whole hut for this. Nobody has complained yet. #aurora', {
    images: [
      definePicture('aurora', 'dawn', 'landscape', 'A green band of aurora ripples over the hut.'),
    ],
  }),
  definePost('ronan', 500, 'Sky has gone green. Feeling somewhat upstaged. #aurora'),
  definePost(
    'kwame',
    555,
    'The green is oxygen about 100 km up. The red is also oxygen, higher and in less of a hurry. #aurora',
    { webPage: WEB_PAGES.auroraForecast },
  ),
  definePost(
    'callum',
    590,
    'Reporting from Scotland, where the cloud is believed to be a spectacular colour on the other side. #aurora',
  ),
  definePost(
    'joy',
    515,
    'Whole ward at the car park window, drips and all. Best night shift ever. #aurora',
  ),
  definePost('astrid', 870, 'How to photograph the #aurora with a phone, in three posts.', {
    key: 'auroraTips',
    replies: [
      definePost('astrid', 869, 'Night mode on, flash off. The flash will not reach.', {
        replies: [
          definePost(
            'astrid',
            868,
            'Prop it on something, take three, then put it in your pocket and look up.',
          ),
        ],
      }),
    ],
  }),
  definePost(
    'lena',
    990,
    'New leaf! Four months of nothing and then this, overnight, as if I hadn’t been worried sick.',
    {
      images: [
        definePicture('plants', 'spring', 'square', 'Three leafy houseplants in patterned pots.'),
      ],
    },
  ),
  definePost(
    'wilhelmina',
    1160,
    'Airport security: “What have you got in here, rocks?” The happiest moment of my year.',
  ),
  definePost(
    'kwame',
    1290,
    'The Moon moves 3.8 cm further away each year. I try not to take it personally.',
    {
      images: [
        definePicture('moon', 'night', 'square', 'A cratered gibbous moon against the stars.'),
      ],
    },
  ),
  definePost(
    'lena',
    1610,
    'Botanically a banana is a berry and a strawberry is not. I don’t make the rules, I just ruin brunch with them.',
  ),
  definePost(
    'astrid',
    1840,
    'The Sun has thrown a billion tonnes of plasma at us. It should arrive tomorrow, between 8 and 6, like a sofa.',
  ),
  definePost(
    'wilhelmina',
    2090,
    'Visited friends to admire their new marble worktop. It is not marble. I have said nothing for three hours.',
  ),
  definePost('kwame', 2290, 'It’s Venus. Whatever you were about to ask me, it’s Venus.'),
  definePost('lena', 2470, 'Ich wollte nur Erde kaufen. Wir sind jetzt zu viert im Auto.', {
    language: 'de',
    images: [
      definePicture('plants', 'dawn', 'landscape', 'Drei neue Zimmerpflanzen in bunten Töpfen.'),
    ],
  }),
  definePost(
    'wilhelmina',
    2750,
    'The Atlantic widens about as fast as your fingernails grow, which is still quicker than peer review.',
  ),
];
