import { formatCompactCount } from './formatCount';

it.each([
  [999, '999'],
  [1000, '1K'],
  [1250, '1.2K'],
  [34_900, '34K'],
  [999_999, '999K'],
  [5_600_000, '5.6M'],
])('abbreviates %d as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});
