import { definePicture } from '../../pictures/picture.js';
import { definePost, type SeedPost } from '../post.js';
import { WEB_PAGES } from '../web-pages.js';

export const BOOK_POSTS: SeedPost[] = [
  definePost(
    'ruth',
    27,
    'Patron: “I don’t know the title or the author, but it was blue and it made my sister cry.”\n\nFound it in four minutes. I will be unbearable for the rest of the day. #booksky',
    { key: 'blueBook', likeCount: 1920, repostCount: 240 },
  ),
  definePost(
    'bookclub',
    110,
    'Spoilers for chapter twelve: the ferryman wrote every one of the letters.',
    { key: 'mutedWord' },
  ),
  definePost(
    'ruth',
    256,
    'Our winter reading list is up at library.example/winter and none of it is improving. #booksky',
    {
      key: 'mismatchedLink',
      links: { 'library.example/winter': 'https://newsletter.example/click/winter-reading' },
    },
  ),
  definePost(
    'bookclub',
    294,
    'Still collecting your answers over here, and our reading pile is now load-bearing: bsky.app/profile/bookclub.test/post…',
    {
      key: 'postLink',
      links: { 'bsky.app/profile/bookclub.test/post…': { postKey: 'wideThread' } },
    },
  ),
  definePost(
    'bookclub',
    305,
    'Time to choose February’s book. Vote below, and no campaigning in the car park.',
    {
      key: 'unknownEmbed',
      unknownEmbed: {
        $type: 'example.polls.embed.poll',
        options: ['A Winter of Keys', 'The Orchard Line'],
      },
    },
  ),
  definePost(
    'bookclub',
    425,
    'January’s book is The Salt Ferry. 280 pages, one map, no family tree to memorise. #booksky',
    {
      images: [
        definePicture(
          'bookshelf',
          'noon',
          'landscape',
          'Three shelves of colourful books and small plants.',
        ),
      ],
    },
  ),
  definePost(
    'ruth',
    715,
    'Can confirm. Ours came back with a pressed fern and a wedding invitation.',
    { webPage: WEB_PAGES.libraryFines },
  ),
  definePost(
    'sam',
    785,
    'Deleted the word “simply” from our docs 214 times today. The product is no easier, but it has stopped gloating.',
    { likeCount: 980 },
  ),
  definePost('quietreader', 1100, 'first post. mostly here to read. #booksky', {
    key: 'namelessAuthor',
    reposts: [{ actor: 'bookclub', minutesAgo: 316 }],
  }),
  definePost(
    'ruth',
    1400,
    'A child has asked whether we have any books that haven’t been read yet, as she would like a fresh one.',
  ),
  definePost('sam', 1690, 'I fold the corners of pages and I am tired of living a lie. #booksky', {
    replies: [definePost('ruth', 1675, 'Your own books, Sam. Tell me they are your own books.')],
  }),
  definePost(
    'bookclub',
    2020,
    'Minutes of last night’s meeting: the book, 12 minutes. Somebody’s neighbour, two hours.',
  ),
  definePost(
    'sam',
    2260,
    'Found a wonderfully clear explanation of my exact problem. Written by me, in 2022. No memory of it.',
  ),
  definePost(
    'ruth',
    2590,
    'The book on overcoming procrastination has been renewed for the sixth time.',
  ),
  definePost(
    'bookclub',
    2820,
    'Buying books and reading books are two separate hobbies, and we support both.',
  ),
];
