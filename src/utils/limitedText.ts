import { z } from 'zod';

import { countGraphemes } from './countGraphemes';
import { countUtf8Bytes } from './countUtf8Bytes';
import { formatCount } from './formatCount';

const MAX_BYTES_PER_GRAPHEME = 10;

/** The network limits a text to a count of graphemes, and to ten times as many UTF-8 bytes. */
export function buildLimitedTextSchema(maxGraphemeCount: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countGraphemes(text) <= maxGraphemeCount,
      `Use at most ${formatCount(maxGraphemeCount)} characters.`,
    )
    .refine(
      (text) => countUtf8Bytes(text) <= maxGraphemeCount * MAX_BYTES_PER_GRAPHEME,
      'These emoji take up too much space. Remove a few.',
    );
}
