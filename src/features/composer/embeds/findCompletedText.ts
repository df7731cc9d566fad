function countCommonPrefix(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

function countCommonSuffix(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first.at(-1 - count) === second.at(-1 - count)) count += 1;
  return count;
}

/**
 * Returns the words that an edit has finished: those that were pasted, or the one before a typed
 * space. A link in any other word is either old or still being typed.
 */
export function findCompletedText(previousText: string, text: string): string {
  const startIndex = countCommonPrefix(previousText, text);
  const endIndex =
    text.length - countCommonSuffix(previousText.slice(startIndex), text.slice(startIndex));
  const insertedText = text.slice(startIndex, endIndex);
  const isPaste = insertedText.length > 1;
  if (!isPaste && !/\s/.test(insertedText)) return '';

  const wordStart = /(?:^|\s)(\S*)$/.exec(text.slice(0, startIndex))?.[1] ?? '';
  const [wordEnd = ''] = isPaste ? text.slice(endIndex).split(/\s/, 1) : [];
  return wordStart + insertedText + wordEnd;
}
