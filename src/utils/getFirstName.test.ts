import { getFirstName } from './getFirstName';

it.each([
  ['Inês Costa', 'Inês'],
  ['Dr. Lena Vogel', 'Lena'],
  ['🌱 Joy', 'Joy'],
  ['theo.example.com', 'theo.example.com'],
  ['🌱 🦊', '🌱 🦊'],
])('shortens %s to %s', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});
