const MAX_EMPTY_PAGE_COUNT = 5;

export interface Page<Item> {
  items: Item[];
  cursor?: string;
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
