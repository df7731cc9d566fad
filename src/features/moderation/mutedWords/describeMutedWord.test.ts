import { describeMutedWord } from './describeMutedWord';

const NOW_MS = Date.parse('2027-01-02T10:00:00Z');

it.each([
  [{}, 'Text and tags'],
  [{ isTagOnly: true, excludesFollowing: true }, 'Tags only · Except people you follow'],
  [{ expiresAt: '2027-01-02T10:05:00Z' }, 'Text and tags · 1 hour left'],
  [{ expiresAt: '2027-01-09T09:59:00Z' }, 'Text and tags · 7 days left'],
  [{ expiresAt: '2027-01-02T10:00:00Z' }, 'Expired'],
])('describes %j as "%s"', (options, expected) => {
  expect(describeMutedWord({ value: 'kale', ...options }, NOW_MS)).toBe(expected);
});
