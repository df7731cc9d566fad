/** The @mention or #tag that is being typed. */
interface CompletionTarget {
  sigil: '@' | '#';
  /** What has been typed between the sigil and the caret. */
  prefix: string;
  startIndex: number;
  endIndex: number;
}

/** Includes all letters, because people are also found by their display names. */
const WORD_CHARACTER = String.raw`[\p{L}\p{M}\p{N}_\-]`;
const TEXT_BEFORE_CARET_PATTERN = new RegExp(
  String.raw`(?<![a-zA-Z\d@#/])([@＠#＃])((?:${WORD_CHARACTER}|\.){0,64})$`,
  'u',
);
/** ASCII only, so that a completion never replaces a sentence in a script without spaces. */
const TEXT_AFTER_CARET_PATTERN = /^(?:\.?[\w-])*/;

export function findCompletionTarget(
  text: string,
  caretIndex: number,
): CompletionTarget | undefined {
  const match = TEXT_BEFORE_CARET_PATTERN.exec(text.slice(0, caretIndex));
  if (!match) return undefined;

  const [, sigil = '', prefix = ''] = match;
  const suffix = TEXT_AFTER_CARET_PATTERN.exec(text.slice(caretIndex))?.[0] ?? '';
  return {
    sigil: '@＠'.includes(sigil) ? '@' : '#',
    prefix,
    startIndex: match.index,
    endIndex: caretIndex + suffix.length,
  };
}

/** Replaces `target` with a handle or a tag, and puts the caret after the following space. */
export function applyCompletion(
  text: string,
  target: CompletionTarget,
  value: string,
): { text: string; caretIndex: number } {
  const textBeforeCaret = `${text.slice(0, target.startIndex)}${target.sigil}${value} `;
  const textAfterCaret = text.slice(target.endIndex).replace(/^ /, '');
  return { text: textBeforeCaret + textAfterCaret, caretIndex: textBeforeCaret.length };
}
