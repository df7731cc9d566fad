import { definePicture } from '../../pictures/picture.js';
import { definePost, type SeedPost } from '../post.js';
import { WEB_PAGES } from '../web-pages.js';

export const MAP_POSTS: SeedPost[] = [
  definePost('priya', 300, 'A good map leaves out almost everything. That is the whole craft.', {
    key: 'goodMap',
    likeCount: 97,
    repostCount: 14,
    replies: [
      definePost('theo', 97, 'The metro map lies about every distance, and nobody gets lost.', {
        key: 'metroMap',
        likeCount: 204,
        repostCount: 31,
        likes: [{ actor: 'maya', minutesAgo: 80 }],
        replies: [
          definePost('ines', 66, 'Até tentares ir a pé entre duas estações.', {
            key: 'metroMapPortuguese',
            language: 'pt',
            likeCount: 48,
            repostCount: 2,
            replies: [
              definePost('theo', 52, 'Forty minutes. Uphill. I still love it.', {
                key: 'fortyMinutes',
                likeCount: 22,
                repostCount: 0,
              }),
            ],
          }),
          definePost(
            'felix',
            60,
            'I once changed trains twice to reach a station I could see from the first one.',
            { likeCount: 17 },
          ),
          definePost(
            'nadia',
            44,
            'Half my class believes the river really does turn at 45 degrees.',
            { likeCount: 11 },
          ),
        ],
      }),
      definePost('nadia', 280, 'My pupils have mastered this. One of them left out Asia.'),
      definePost('gary', 270, 'So you admit that maps are incomplete. Interesting.'),
      definePost('brad', 255, 'This is exactly how I think about pitch decks.'),
    ],
  }),
  definePost('sam', 18, 'Also true of documentation.', {
    key: 'documentationQuote',
    quoteKey: 'goodMap',
    likeCount: 61,
    repostCount: 5,
    replies: [
      definePost('felix', 15, 'And bass solos, I’m told.'),
      definePost('quietreader', 10, 'and replies'),
    ],
  }),
  definePost('sam', 310, '@maya.test drew the best trail map I own.', {
    key: 'mayaMention',
    likeCount: 3,
  }),
  definePost(
    'theo',
    141,
    'Took this personally and redrew ours. Eleven fewer bends, and the river is now a rumour. #mapmaking',
    {
      key: 'quoteWithMedia',
      quoteKey: 'goodMap',
      images: [
        definePicture(
          'metroMap',
          'noon',
          'landscape',
          'A metro diagram with five coloured lines and a yellow ring.',
        ),
      ],
    },
  ),
  definePost(
    'maya',
    1500,
    'Fourteen months, 600 km and two pairs of boots later: the Raven Ridge sheet is finished. Every contour drawn by hand. #mapmaking',
    {
      key: 'mayaRidgeMap',
      images: [
        definePicture(
          'contourMap',
          'noon',
          'landscape',
          'A contour map. A dashed red trail climbs from a lake to the highest of three summits.',
        ),
      ],
      likeCount: 1480,
      repostCount: 263,
      replies: [
        definePost(
          'jonas',
          1470,
          'You even got the boulder where I keep the emergency chocolate.',
          {
            replies: [
              definePost('maya', 1455, 'Kept.', {
                likeCount: 58,
                likes: [{ actor: 'ines', minutesAgo: 1441 }],
              }),
            ],
          },
        ),
        definePost('odile', 1380, 'That brown. Tell me the ink or I will come to your house.'),
      ],
    },
  ),
  definePost('victor', 700, 'No map drawn after 1890 is worth framing.', {
    key: 'blockingAuthorPost',
  }),
  definePost('priya', 335, 'Every wall in my flat would like a word.', {
    key: 'blockedQuote',
    quoteKey: 'blockingAuthorPost',
  }),
  definePost('priya', 222, 'If a door needs a sign that says PUSH, the sign is an apology.', {
    key: 'editedPost',
    isEdited: true,
    likeCount: 2130,
  }),
  definePost(
    'priya',
    288,
    'For everyone asking who made the map behind me on calls: bsky.app/profile/maya.test',
    { key: 'profileLink' },
  ),
  definePost(
    'maya',
    660,
    'New prints are in the shop. They come rolled, because I have seen how you all fold.',
    { webPage: WEB_PAGES.mapShop },
  ),
  definePost(
    'nadia',
    3,
    'Asked the class to map their walk to school. Every single one marked the dog. Only four marked the school. #mapmaking',
    { likeCount: 530 },
  ),
  definePost(
    'maya',
    1010,
    'Spent the morning moving one label two millimetres left. Spent the afternoon moving it back. Good day.',
  ),
  definePost(
    'priya',
    1120,
    'User testing a hospital sign today. Five out of five people walked past it and asked the man with the mop. We are now interviewing the man with the mop.',
  ),
  definePost(
    'nadia',
    1330,
    'Exam answer of the day: “An oxbow lake is a river that changed its mind.” Full marks.',
    { reposts: [{ actor: 'wilhelmina', minutesAgo: 470 }] },
  ),
  definePost(
    'priya',
    1790,
    'North is only at the top because somebody had to hold the paper. #mapmaking',
  ),
  definePost('maya', 2050, 'Asked three farmers what the hill is called. I now have four names.'),
  definePost('priya', 2330, 'The client would like the pie chart to add up to a bit more.'),
  definePost('maya', 2610, 'Yes, I get lost. It’s called research.'),
  definePost(
    'nadia',
    215,
    'Showed this to my class. They would like to know which app did the handwriting.',
    { key: 'mayaQuote', quoteKey: 'mayaRidgeMap' },
  ),
];
