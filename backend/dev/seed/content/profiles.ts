import type { Avatar } from '../pictures/avatar.js';
import { definePicture, type Picture } from '../pictures/picture.js';
import type { Username } from './usernames.js';

interface SeedProfile {
  displayName?: string;
  description?: string;
  avatar?: Avatar;
  banner?: Picture;
  /** Followers outside the seed. */
  followerCount: number;
  pinnedPostKey?: string;
  status?: 'takendown';
}

export const PROFILES: Record<Username, SeedProfile> = {
  maya: {
    displayName: 'Maya Okafor',
    description:
      'Cartographer. I walk it first, then I draw it. Prints at https://mayamaps.example',
    avatar: { background: 'lilac', hair: ['variant24'] },
    banner: definePicture('mountains', 'noon', 'panorama'),
    followerCount: 4790,
    pinnedPostKey: 'mayaRidgeMap',
  },
  jonas: {
    displayName: 'Jonas Berg',
    description: 'Mountain guide and hut warden. Up before the sun so you don’t have to be.',
    avatar: { background: 'rose', hair: ['variant04'], beardProbability: 100 },
    banner: definePicture('mountains', 'dawn', 'panorama'),
    followerCount: 9120,
    pinnedPostKey: 'hutGallery',
  },
  ines: {
    displayName: 'Inês Costa',
    description:
      'Escrevo sobre comboios. I write about trains, mostly from inside them. Lisboa, when stationary.',
    avatar: {
      background: 'butter',
      hair: ['variant35'],
      eyebrows: ['variant07'],
      eyes: ['variant23'],
      mouth: ['happy05'],
    },
    banner: definePicture('train', 'night', 'panorama'),
    followerCount: 12640,
    pinnedPostKey: 'sleeperTips',
  },
  theo: {
    displayName: 'Theo Park',
    description: 'Transit planner. I am the reason your bus stop moved, and I stand by it.',
    avatar: { background: 'lilac', hair: ['variant26'] },
    banner: definePicture('skyline', 'night', 'panorama'),
    followerCount: 3310,
  },
  sam: {
    displayName: 'Sam Whitlock',
    description:
      'Technical writer. Staff to a cat named Biscuit. Yes, I read the manual. they/them',
    avatar: { background: 'peach', hair: ['variant40'] },
    banner: definePicture('tilePrint', 'sunset', 'panorama'),
    followerCount: 1870,
  },
  priya: {
    displayName: 'Priya Raman',
    description: 'Information designer. Signs, charts and strong feelings about arrows.',
    avatar: { background: 'peach', hair: ['variant14'] },
    banner: definePicture('tilePrint', 'noon', 'panorama'),
    followerCount: 15200,
  },
  joy: {
    displayName: 'Joy Adeyemi',
    description: 'Night-shift nurse, day-off hiker. New to hills, old hand at blisters.',
    avatar: { background: 'mint', hair: ['variant31'] },
    banner: definePicture('forest', 'spring', 'panorama'),
    followerCount: 212,
  },
  atlas: {
    displayName: 'Trail Atlas',
    description: 'Volunteer-checked trails and daily conditions. Leave a gate as you found it.',
    avatar: { background: 'mint', hair: ['variant20'] },
    banner: definePicture('contourMap', 'noon', 'panorama'),
    followerCount: 28400,
  },
  bookclub: {
    displayName: 'Book Club',
    description: 'One book a month. Finishing is optional, opinions are not. #booksky',
    avatar: { background: 'sky', hair: ['variant46'], glassesProbability: 100 },
    banner: definePicture('bookshelf', 'noon', 'panorama'),
    followerCount: 7450,
  },
  astrid: {
    displayName: 'Astrid Nyholm',
    description: 'Space weather forecaster in Tromsø. I cannot do anything about the clouds.',
    avatar: { background: 'sky', hair: ['variant23'] },
    banner: definePicture('aurora', 'night', 'panorama'),
    followerCount: 31900,
  },
  kwame: {
    displayName: 'Kwame Mensah',
    description: 'Planetarium astronomer. Will show you Saturn whether you asked or not. 🔭',
    avatar: { background: 'butter', hair: ['variant39'], glassesProbability: 100 },
    banner: definePicture('saturn', 'night', 'panorama'),
    followerCount: 18700,
  },
  wilhelmina: {
    displayName: 'Prof. Wilhelmina Featherstonehaugh-Vanderbilt of the Rock Lab 🪨',
    description: 'Geologist. Anything under a million years old is gossip.',
    avatar: { background: 'rose', hair: ['variant38'], glassesProbability: 100 },
    banner: definePicture('mountains', 'sunset', 'panorama'),
    followerCount: 6030,
  },
  layla: {
    displayName: 'ليلى الحداد',
    description: 'مصوّرة ومعمارية من عمّان. أطارد الضوء في الصحراء.',
    avatar: { background: 'peach', hair: ['variant32'] },
    banner: definePicture('dunes', 'sunset', 'panorama'),
    followerCount: 8840,
  },
  yuki: {
    displayName: '森田ゆき',
    description: '鎌倉の小さなパン屋。店長は猫のゴマです。🍞',
    avatar: { background: 'rose', hair: ['variant19'] },
    banner: definePicture('wavePrint', 'winter', 'panorama'),
    followerCount: 5260,
  },
  lena: {
    displayName: 'Lena Vogt',
    description: 'Botanikerin in Freiburg. 61 houseplants, 58 of them alive.',
    avatar: { background: 'mint', hair: ['variant13'], glassesProbability: 100 },
    banner: definePicture('plants', 'spring', 'panorama'),
    followerCount: 2940,
  },
  mateo: {
    displayName: 'Mateo Ruiz',
    description: 'Cocinero. Twelve tables in Valencia and one very loud oven.',
    avatar: { background: 'butter', hair: ['variant05'], beardProbability: 100 },
    banner: definePicture('skyline', 'sunset', 'panorama'),
    followerCount: 4480,
  },
  ronan: {
    displayName: 'Ronan Keane',
    description: 'Lighthouse attendant. Mostly I change one bulb and look at the sea.',
    avatar: { background: 'sky', hair: ['variant25'], beardProbability: 100 },
    banner: definePicture('coast', 'dawn', 'panorama'),
    followerCount: 22100,
  },
  odile: {
    displayName: 'Odile Marchand',
    description: 'Printmaker. Ink under every fingernail since 2009.',
    avatar: { background: 'lilac', hair: ['variant18'] },
    banner: definePicture('tilePrint', 'dawn', 'panorama'),
    followerCount: 10350,
  },
  ruth: {
    displayName: 'Ruth Abernathy',
    description: 'Branch librarian. I know which blue one you mean.',
    avatar: { background: 'mint', hair: ['variant37'], glassesProbability: 100 },
    banner: definePicture('bookshelf', 'sunset', 'panorama'),
    followerCount: 13800,
  },
  callum: {
    displayName: 'Callum Reid',
    description: 'Birder. If I stop mid-sentence, look up.',
    avatar: { background: 'sky', hair: ['variant02'], beardProbability: 100 },
    banner: definePicture('lake', 'noon', 'panorama'),
    followerCount: 960,
  },
  nadia: {
    displayName: 'Nadia Petrova',
    description: 'I teach geography to eleven-year-olds and take notes.',
    avatar: { background: 'rose', hair: ['variant42'] },
    banner: definePicture('forest', 'winter', 'panorama'),
    followerCount: 3720,
  },
  felix: {
    displayName: 'Felix Amari',
    description: 'Double bassist. Always needs the wide ticket gate.',
    avatar: { background: 'peach', hair: ['variant22'] },
    banner: definePicture('skyline', 'dawn', 'panorama'),
    followerCount: 1340,
  },
  quietreader: { followerCount: 2 },
  brad: {
    displayName: 'Brad Sterling',
    description: 'Founder. Visionary. 4 a.m. club. Maya’s cousin.',
    avatar: { background: 'butter', hair: ['variant08'] },
    banner: definePicture('skyline', 'noon', 'panorama'),
    followerCount: 640,
  },
  gary: {
    displayName: 'Gary Plimpton',
    description: 'Just asking questions.',
    avatar: { background: 'sky', hair: ['variant47'] },
    followerCount: 18,
  },
  victor: {
    displayName: 'Victor Hale',
    description: 'Collector of antique atlases. Mercator did nothing wrong.',
    avatar: { background: 'lilac', hair: ['variant03'], glassesProbability: 100 },
    followerCount: 1100,
  },
  prizedraw: {
    displayName: 'Daily Prize Draw',
    description: 'Everyone is a winner.',
    avatar: { background: 'butter', hair: ['variant27'] },
    followerCount: 0,
    status: 'takendown',
  },
};
