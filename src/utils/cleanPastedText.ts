/** Bidirectional controls and zero-width spaces, which copying from a web page adds. */
const INVISIBLE_CHARACTER_PATTERN = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Removes the invisible characters and outer whitespace that pasting adds. */
export function cleanPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}
