import { findCompletedText } from './findCompletedText';

it.each([
  ['nothing while a word is typed', 'see example.c', 'see example.co', ''],
  ['nothing after a deletion', 'example.com now', 'example.co now', ''],
  ['the word before a typed space', 'a.com example.com', 'a.com example.com ', 'example.com '],
  ['pasted text', 'a.com ', 'a.com example.com/a', 'example.com/a'],
  [
    'all of a link that was pasted over a similar one',
    'https://a.com/x',
    'https://example.com/x',
    'https://example.com/x',
  ],
])('returns %s', (_name, previousText, text, expectedText) => {
  expect(findCompletedText(previousText, text)).toBe(expectedText);
});
