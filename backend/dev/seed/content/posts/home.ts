import { definePicture } from '../../pictures/picture.js';
import { definePost, type SeedPost } from '../post.js';

export const HOME_POSTS: SeedPost[] = [
  definePost(
    'joy',
    2,
    'Home from a twelve-hour shift to a formal complaint about breakfast. #caturday',
    {
      images: [
        definePicture(
          'silverCat',
          'spring',
          'landscape',
          'A grey tabby stares from the windowsill.',
        ),
      ],
    },
  ),
  definePost('yuki', 32, '店長は今日も窓辺で何もしていません。売上は伸びています。 #caturday', {
    key: 'japanesePost',
    language: 'ja',
    images: [definePicture('tuxedoCat', 'sunset', 'landscape', '夕焼けの窓辺に座る白黒の猫。')],
    likeCount: 688,
  }),
  definePost(
    'mateo',
    47,
    'Blood orange tart. Serves eight, or one person who keeps straightening the edge.',
    {
      key: 'orangeTart',
      images: [
        definePicture(
          'tart',
          'winter',
          'square',
          'A tart topped with red and orange citrus slices on a blue checked cloth.',
        ),
      ],
      likeCount: 274,
    },
  ),
  definePost('sam', 156, 'Biscuit has reviewed my draft by sitting on it. No notes. #caturday', {
    key: 'biscuit',
    images: [
      definePicture(
        'gingerCat',
        'noon',
        'square',
        'A ginger cat sits upright on a windowsill beside a plant.',
      ),
    ],
    likeCount: 143,
    likes: [{ actor: 'maya', minutesAgo: 140 }],
  }),
  definePost(
    'mateo',
    176,
    'La receta de mi abuela dice «harina, la que pida». Llevo veinte años esperando a que pida algo.',
    { key: 'spanishPost', language: 'es' },
  ),
  definePost(
    'ruth',
    400,
    'Not our cat. Has attended more author events than any member of staff. #caturday',
    {
      images: [
        definePicture('silverCat', 'dawn', 'portrait', 'A grey tabby on the library windowsill.'),
      ],
    },
  ),
  definePost('yuki', 460, '朝四時。今日の一本目が、パチパチと小さな音を立てています。', {
    language: 'ja',
    images: [definePicture('loaf', 'sunset', 'square', '麦の穂の模様が入った丸いパン。')],
  }),
  definePost(
    'lena',
    625,
    'Bought cat grass so that she would leave the palm alone. She sits in the cat grass to reach the palm. #caturday',
  ),
  definePost(
    'mateo',
    845,
    'Any recipe that says onions caramelise in ten minutes should have to say it under oath.',
    { likeCount: 2260 },
  ),
  definePost(
    'yuki',
    1140,
    'My sourdough starter turned nine today. It has had more holidays than I have, because it comes along and I work.',
  ),
  definePost(
    'sam',
    1265,
    'The vet says Biscuit is “a lot of cat”. We have chosen to hear it as praise.',
  ),
  definePost(
    'mateo',
    1585,
    'Un cliente ha pedido kétchup para la paella. Estamos todos bien, gracias por preguntar.',
    { language: 'es' },
  ),
  definePost(
    'yuki',
    1905,
    '雨の日はお客さんが少ないので、あんパンのあんこが少し多めになります。内緒です。',
    { language: 'ja' },
  ),
  definePost(
    'mateo',
    2380,
    'Tried the method @yuki.test sent me. Twenty years a cook and I just applauded a loaf.',
    { images: [definePicture('loaf', 'noon', 'landscape')] },
  ),
  definePost('mateo', 2730, 'One clove of garlic is a typo.'),
];
