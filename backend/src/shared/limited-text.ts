import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const MAX_BYTES_PER_GRAPHEME = 10;

/** The network limits a text to a count of graphemes, and to ten times as many UTF-8 bytes. */
export function isWithinTextLimit(text: string, maxGraphemeCount: number): boolean {
  const maxByteCount = maxGraphemeCount * MAX_BYTES_PER_GRAPHEME;
  return Buffer.byteLength(text) <= maxByteCount && countGraphemes(text) <= maxGraphemeCount;
}

export function describeTextLimit(maxGraphemeCount: number): string {
  const maxByteCount = maxGraphemeCount * MAX_BYTES_PER_GRAPHEME;
  return `Expected at most ${maxGraphemeCount} graphemes and ${maxByteCount} UTF-8 bytes`;
}

export function buildLimitedTextSchema(maxGraphemeCount: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => isWithinTextLimit(text, maxGraphemeCount),
      describeTextLimit(maxGraphemeCount),
    );
}
