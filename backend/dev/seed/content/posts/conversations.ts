import { definePost, type SeedPost } from '../post.js';

/** Nests `replies` under `post`, each one answering the previous one. */
function chainReplies(post: SeedPost, replies: SeedPost[]): SeedPost {
  const [firstReply, ...laterReplies] = replies;
  return firstReply ? { ...post, replies: [chainReplies(firstReply, laterReplies)] } : post;
}

export const CONVERSATION_POSTS: SeedPost[] = [
  definePost(
    'bookclub',
    1370,
    'Describe your favourite book as badly as you can. We’ll guess. #booksky',
    {
      key: 'wideThread',
      likeCount: 460,
      replies: [
        definePost('ronan', 1362, 'Man takes a fish personally.', {
          likeCount: 390,
          replies: [
            definePost('lena', 1310, 'Mammal.', {
              replies: [definePost('ronan', 1275, 'Take it up with chapter 32.')],
            }),
          ],
        }),
        definePost('nadia', 1355, 'Woman reconsiders a rude man after seeing his house.', {
          likeCount: 512,
        }),
        definePost('jonas', 1340, 'Nine people go hiking to return some jewellery.'),
        definePost('joy', 1325, 'Student builds a man, then ghosts him.'),
        definePost('felix', 1300, 'Neighbour throws many parties instead of sending one letter.'),
        definePost('callum', 1280, 'Rabbits object to a planning application.'),
        definePost('quietreader', 1250, 'salesman oversleeps, has too many legs'),
        definePost('ines', 1205, 'Train delayed by snow. Passengers work well as a team.'),
        definePost('theo', 1175, 'Ten-year commute, poor connections.'),
        definePost('brad', 1150, 'Mine. Out in March.'),
        definePost('kwame', 1090, 'Botanist is left at work and grows potatoes.'),
        definePost('mateo', 1025, 'Caterpillar orders the tasting menu.'),
        definePost(
          'wilhelmina',
          945,
          'Professor takes his nephew on a wildly inaccurate field trip.',
        ),
        definePost('maya', 890, 'Excellent map causes trouble for a boy and a cook.'),
        definePost('ruth', 835, 'I have identified all of these, and they are all overdue.'),
      ],
    },
  ),
  chainReplies(
    definePost('sam', 2460, 'Settle something for me. When does a hill become a mountain?', {
      key: 'deepThread',
    }),
    [
      definePost('nadia', 2450, 'Six hundred metres, if it’s for my exam.'),
      definePost('callum', 2440, 'In Scotland that’s a car park.'),
      definePost('joy', 2430, 'It’s a mountain when I have to pretend to admire the view.'),
      definePost('felix', 2410, 'With a double bass, the stairs at my flat qualify.'),
      definePost('wilhelmina', 2400, 'They are all temporary. I wouldn’t get attached.'),
      definePost('nadia', 2390, 'I cannot put that in the mark scheme, Professor.'),
      definePost('callum', 2370, 'Surely whoever draws the map decides.'),
      definePost('maya', 2355, 'It depends which word fits between the contours.'),
      definePost('joy', 2345, 'Are you telling me it’s a typography decision?'),
      definePost('maya', 2310, 'I have already said too much.'),
      definePost('sam', 2275, 'Thank you all. I am writing “slope”.', { key: 'deepThreadEnd' }),
    ],
  ),
];
