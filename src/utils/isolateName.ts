const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Keeps a right-to-left `name` from reordering the English sentence around it. Without the mark, a
 * name that starts the sentence would still set the direction of the paragraph.
 */
export function isolateName(name: string): string {
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${name}${POP_DIRECTIONAL_ISOLATE}`;
}
