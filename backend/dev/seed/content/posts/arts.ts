import { definePicture } from '../../pictures/picture.js';
import { definePost, type SeedPost } from '../post.js';

export const ART_POSTS: SeedPost[] = [
  definePost(
    'odile',
    58,
    'Fresh off the press. Five inks, three days, one thumbprint that is now part of the design.',
    {
      key: 'threeImages',
      images: [
        definePicture(
          'wavePrint',
          'winter',
          'portrait',
          'A red sun above rows of blue scalloped waves.',
        ),
        definePicture(
          'tilePrint',
          'noon',
          'square',
          'A grid of arches, leaves and rings in teal, red and yellow.',
        ),
        definePicture('tilePrint', 'dawn', 'square', 'A geometric print in violet and pink.'),
      ],
      likeCount: 356,
      likes: [{ actor: 'maya', minutesAgo: 50 }],
    },
  ),
  definePost(
    'layla',
    88,
    'انتظرتُ ثلاث ساعات حتى وصل الظل إلى مكانه الصحيح. الصحراء لا تستعجل أحدًا.',
    {
      key: 'rightToLeftText',
      language: 'ar',
      images: [
        definePicture('dunes', 'sunset', 'landscape', 'كثبان برتقالية وظلال طويلة عند الغروب.'),
      ],
    },
  ),
  definePost('layla', 202, 'Same dune, four alarms.', {
    key: 'fourImages',
    images: [
      definePicture('dunes', 'dawn', 'square', 'Dunes in pink dawn light.'),
      definePicture('dunes', 'winter', 'square', 'Dunes under a rare morning frost.'),
      definePicture('dunes', 'sunset', 'square', 'Dunes glowing orange at sunset.'),
      definePicture('dunes', 'night', 'square'),
    ],
  }),
  definePost(
    'odile',
    228,
    'I made a feed for people who post the failed proofs as well as the good ones.',
    { key: 'feedCard', quoteKey: 'art' },
  ),
  definePost('odile', 640, 'Thinking of giving up blue for a year.', {
    key: 'detachedOriginal',
    detachedQuoteKey: 'detachedQuote',
  }),
  definePost('sam', 345, 'Bookmarking this so I can bring it up on Thursday.', {
    key: 'detachedQuote',
    quoteKey: 'detachedOriginal',
  }),
  definePost(
    'odile',
    328,
    'A small, unfinished thing that I’m not ready to have opinions about. Quotes are off.',
    {
      key: 'quotesDisabled',
      disablesQuotes: true,
      images: [
        definePicture('wavePrint', 'noon', 'wide', 'A proof of teal waves under a red sun.'),
      ],
    },
  ),
  definePost(
    'odile',
    930,
    'Carved an entire poem into lino. Beautifully. The right way round. Printmakers, you know what I have done.',
  ),
  definePost(
    'layla',
    1215,
    'جدّتي لم تدرس العمارة، لكن بيتها بارد في الصيف ودافئ في الشتاء. ما زلت أحاول اللحاق بها.',
    { language: 'ar' },
  ),
  definePost('odile', 1530, '“How long did it take?” Twenty minutes, and eighteen years.'),
  definePost(
    'layla',
    1760,
    'There is sand in my camera, my tea and, as of this morning, my passport.',
    {
      images: [
        definePicture('dunes', 'dawn', 'panorama', 'A wide sweep of pink dunes at first light.'),
      ],
    },
  ),
  definePost(
    'odile',
    2180,
    'Printing the covers for @maya.test today. She has checked my registration with a magnifying glass. #mapmaking',
    {
      images: [
        definePicture(
          'contourMap',
          'dawn',
          'portrait',
          'A proof of a contour map in green and ochre.',
        ),
      ],
    },
  ),
  definePost(
    'layla',
    2560,
    'معرضي الجديد Desert Light يفتح أبوابه يوم 14 في عمّان. القهوة على حسابي.',
    { language: 'ar' },
  ),
  definePost(
    'brad',
    30,
    'I climbed a hill this weekend. Here are 14 things it taught me about B2B sales.',
    { key: 'mutedAuthorPost' },
  ),
  definePost(
    'brad',
    1040,
    'Sleep is just a meeting with yourself. I’ve cut mine to fifteen minutes.',
  ),
  definePost('gary', 800, 'Has anyone actually seen a contour line in real life? Thought not.', {
    key: 'blockedAuthorPost',
  }),
  definePost('prizedraw', 1350, 'Congratulations! You have been selected to win a kayak.', {
    key: 'suspendedAuthorPost',
  }),
];
