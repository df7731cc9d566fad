import { formatAge, formatDay } from './formatTime';

const NOW_MS = new Date(2027, 0, 9, 0, 30).getTime();

it.each([
  [-5, 'now'],
  [0.5, 'now'],
  [59, '59m'],
  [150, '2h'],
  [3 * 1440, '3d'],
])('formats an age of %d minutes as %s', (ageMinutes, expected) => {
  expect(formatAge(new Date(NOW_MS - ageMinutes * 60_000).toISOString(), NOW_MS)).toBe(expected);
});

it('counts days by the calendar, not in periods of 24 hours', () => {
  expect(formatDay(new Date(2027, 0, 8, 23, 30).toISOString(), NOW_MS)).toBe('Yesterday');
});
