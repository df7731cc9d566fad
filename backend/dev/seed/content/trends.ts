export const TRENDS = [
  { hashtag: 'aurora', displayName: 'Northern lights tonight' },
  { hashtag: 'NightTrains', displayName: 'New sleeper routes' },
  { hashtag: 'caturday', displayName: 'Pets' },
  { hashtag: 'booksky', displayName: 'Winter reading' },
  { hashtag: 'mapmaking', displayName: 'Design' },
];
