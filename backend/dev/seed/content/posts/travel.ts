import { definePicture } from '../../pictures/picture.js';
import { definePost, type SeedPost } from '../post.js';
import { WEB_PAGES } from '../web-pages.js';

export const TRAVEL_POSTS: SeedPost[] = [
  definePost('ines', 125, 'Lisbon to Madrid while you sleep. Finally.', {
    key: 'nightTrains',
    webPage: WEB_PAGES.nightTrains,
    likeCount: 128,
    repostCount: 23,
    reposts: [{ actor: 'theo', minutesAgo: 13 }],
    replies: [definePost('felix', 112, 'Does a double bass count as luggage or as a companion?')],
  }),
  definePost('ines', 41, 'Stood in a field for two hours for these six seconds. #NightTrains', {
    key: 'video',
    videoPresentation: 'default',
    likeCount: 402,
  }),
  definePost(
    'theo',
    238,
    'Me, leaving the meeting the moment somebody says “just one more lane”.',
    { key: 'gif', videoPresentation: 'gif' },
  ),
  definePost(
    'felix',
    4,
    'Bought my bass its own train seat. It has the window. We are not speaking.',
    {
      images: [
        definePicture(
          'train',
          'winter',
          'landscape',
          'A red train crosses a viaduct below snowy peaks.',
        ),
      ],
    },
  ),
  definePost(
    'ronan',
    36,
    'Visitor asked if it gets lonely out here. I said not until people come and ask.',
    { likeCount: 914 },
  ),
  definePost('ronan', 163, 'Commute was busy. Four gulls.', {
    key: 'missingAspectRatio',
    images: [
      definePicture(
        'coast',
        'dawn',
        'landscape',
        'A red and white lighthouse on a dark headland above a violet sea.',
      ),
    ],
    omitsAspectRatio: true,
  }),
  definePost('ines', 480, 'The summer timetable is out early, and I have a copy.', {
    key: 'deletedTimetable',
    isDeleted: true,
    replies: [
      definePost('felix', 465, 'Are you sure you were meant to post this?', {
        key: 'replyToDeleted',
      }),
    ],
  }),
  definePost('theo', 274, 'For eleven glorious minutes, we all knew.', {
    key: 'deletedQuote',
    quoteKey: 'deletedTimetable',
  }),
  definePost(
    'theo',
    322,
    'I have been saying this in meetings for nine years, and now it has a headline.',
    { key: 'linkWithoutImage', webPage: WEB_PAGES.busShelters },
  ),
  definePost(
    'ines',
    366,
    'Sixty sleepers in, here is everything I know about actually sleeping on one. 🧵 #NightTrains',
    {
      key: 'sleeperTips',
      likeCount: 690,
      replies: [
        definePost(
          'ines',
          365,
          'Book the middle of the carriage. The ends are over the wheels, and the wheels have a lot to say.',
          {
            replies: [
              definePost(
                'ines',
                364,
                'Bring earplugs, water and one orange. The orange is for making friends.',
                {
                  replies: [
                    definePost(
                      'ines',
                      363,
                      'Set an alarm for sunrise and open the blind. That’s the part you paid for.',
                    ),
                  ],
                },
              ),
            ],
          },
        ),
        definePost('joy', 340, 'Saving this for the trip I keep not booking.'),
      ],
    },
  ),
  definePost(
    'theo',
    575,
    'A hotel that leaves at ten and has moved to Vienna by breakfast. How did we ever let these go? #NightTrains',
    { webPage: WEB_PAGES.nightTrains },
  ),
  definePost('ines', 690, 'O comboio está vinte minutos atrasado e eu nunca estive tão em paz.', {
    language: 'pt',
  }),
  definePost(
    'theo',
    820,
    'Rode the last bus to the end of the line to check the timetable. Timetable is correct. There is no bus back.',
    {
      images: [
        definePicture(
          'skyline',
          'night',
          'wide',
          'A city with lit windows, seen across the water at night.',
        ),
      ],
    },
  ),
  definePost(
    'felix',
    960,
    'Played Zürich at eight, woke up in Hamburg, still in the bow tie. Thanks for the tip, @ines.test. #NightTrains',
  ),
  definePost('ronan', 1075, 'On since 1861, give or take a Tuesday.', {
    images: [
      definePicture('coast', 'night', 'portrait', 'The lighthouse beam sweeps over a moonlit sea.'),
    ],
  }),
  definePost(
    'maya',
    1240,
    'Booked. @ines.test, if I get the top bunk I’m blaming you. #NightTrains',
    { webPage: WEB_PAGES.nightTrains },
  ),
  definePost(
    'theo',
    1560,
    'Public consultation summary: the bus should stop outside everyone’s house and nowhere else.',
    { likeCount: 3420 },
  ),
  definePost('ines', 1720, 'Lisboa ao fim da tarde, vista do barco. Nunca me canso.', {
    language: 'pt',
    images: [
      definePicture('skyline', 'sunset', 'landscape', 'A cidade em tons de laranja, vista do rio.'),
    ],
  }),
  definePost(
    'ronan',
    1880,
    'Supply boat brought forty tins of peaches and no tin opener. I have been set a puzzle.',
  ),
  definePost(
    'nadia',
    1990,
    '@theo.test my class has designed a bus network. It has one line, and it goes to the swimming pool.',
    {
      replies: [
        definePost(
          'theo',
          1960,
          'Clear purpose, strong demand. Are they available for consulting?',
        ),
      ],
    },
  ),
  definePost(
    'ines',
    2230,
    'The man opposite has unpacked a tablecloth. I have been travelling wrong my entire life.',
  ),
  definePost('ronan', 2520, 'Fog so thick today that I took the sea on trust.'),
  definePost(
    'felix',
    2660,
    'To the man who said “bet you wish you played the flute”: you were the ninth today, but I felt you meant it most.',
  ),
  definePost('theo', 2790, 'Every muddy shortcut across a lawn is a free planning report.'),
];
