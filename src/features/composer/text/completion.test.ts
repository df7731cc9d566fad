import { applyCompletion, findCompletionTarget } from './completion';

/** `|` marks the caret. */
function findTarget(markedText) {
  return findCompletionTarget(markedText.replace('|', ''), markedText.indexOf('|'));
}

it.each([
  ['Route by @jo|', 'jonas.test', 'Route by @jonas.test |'],
  ['Ask @j|oy.test about it', 'jonas.test', 'Ask @jonas.test |about it'],
  ['🦊 (@Inê|', 'ines.test', '🦊 (@ines.test |'],
  ['散歩\u3000＃公|に行く', '公園', '散歩\u3000#公園 |に行く'],
])('completes %s', (markedText, value, expectedText) => {
  const { text, caretIndex } = applyCompletion(
    markedText.replace('|', ''),
    findTarget(markedText),
    value,
  );

  expect(`${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`).toBe(expectedText);
});

it.each(['mira@exa|', 'https://example.com/#to|', '@jonas.test |', '|@jo'])(
  'finds nothing to complete in %s',
  (markedText) => {
    expect(findTarget(markedText)).toBeUndefined();
  },
);
