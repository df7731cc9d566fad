import { definePicture, type Picture } from '../pictures/picture.js';

export interface SeedWebPage {
  url: string;
  title: string;
  description: string;
  picture?: Picture;
}

export const WEB_PAGES = {
  nightTrains: {
    url: 'https://fieldnotes.example/night-trains',
    title: 'The night trains are back, and they are fully booked',
    description: 'Eleven new sleeper routes open this year. We tried the top bunk on four of them.',
    picture: definePicture('train', 'noon', 'wide'),
  },
  auroraForecast: {
    url: 'https://skywatch.example/aurora-tonight',
    title: 'Where to see the northern lights tonight',
    description: 'A strong storm could push the aurora much further south than usual.',
    picture: definePicture('aurora', 'night', 'wide'),
  },
  mapShop: {
    url: 'https://mayamaps.example',
    title: 'Maya Maps',
    description: 'Hand-drawn trail maps. Every path walked at least twice.',
    picture: definePicture('contourMap', 'spring', 'wide'),
  },
  libraryFines: {
    url: 'https://marginalia.example/no-more-fines',
    title: 'A library dropped its late fees. Then the books came home',
    description: 'One had been out since 1974, and came back with an apology and a jar of jam.',
    picture: definePicture('bookshelf', 'dawn', 'wide'),
  },
  busShelters: {
    url: 'https://citydesk.example/a-place-to-sit',
    title: 'The cheapest way to make a bus feel faster is a bench',
    description: 'What riders say about waiting, and what the stopwatch says.',
  },
} satisfies Record<string, SeedWebPage>;
