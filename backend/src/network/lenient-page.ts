import type { InferInput, Schema } from '@atproto/lex';

import { matchesLexicon } from './lexicon-matching.js';

const MAX_EMPTY_PAGE_COUNT = 5;

/**
 * Call options that skip validation of the whole response, which one malformed item would fail.
 * Pass each array of such a response through `selectValidItems`.
 */
export const LENIENT_RESPONSE = { validateResponse: false, strictResponseProcessing: false };

export interface Page<Item> {
  items: Item[];
  cursor?: string;
}

/** Returns the members of `items` that match the lexicon `schema`, in order. */
export function selectValidItems<ItemSchema extends Schema>(
  schema: ItemSchema,
  items: readonly unknown[],
): InferInput<ItemSchema>[] {
  return items.filter((item) => matchesLexicon(schema, item));
}

/**
 * Reads from `cursor` to the first page that has items, because an empty page can carry a cursor.
 * A repeated cursor ends the list.
 */
export async function readNonEmptyPage<Item>(
  cursor: string | undefined,
  readPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const requestedCursors = [cursor];
  for (;;) {
    const page = await readPage(requestedCursors.at(-1));
    if (!page.cursor || requestedCursors.includes(page.cursor)) return { items: page.items };
    if (page.items.length > 0 || requestedCursors.length >= MAX_EMPTY_PAGE_COUNT) return page;
    requestedCursors.push(page.cursor);
  }
}
