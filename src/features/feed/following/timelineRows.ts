import type { FeedItem, FeedPage, TimelinePosition } from '@/api/generated/types.gen';

import { matchesAnchor } from './anchor';
import type { Anchor } from './anchor';

export interface ItemRow {
  type: 'item';
  key: string;
  item: FeedItem;
  /** The count of loaded items above this one. */
  itemIndex: number;
}

export type TimelineRow =
  | ItemRow
  | { type: 'marker'; key: string; position: TimelinePosition }
  | { type: 'truncatedHistory' | 'newerStatus'; key: string };

export function isItemRow(row: TimelineRow): row is ItemRow {
  return row.type === 'item';
}

export function buildTimelineRows(
  pages: FeedPage[],
  marker: TimelinePosition | null,
  deletedPostUris: ReadonlySet<string>,
): TimelineRow[] {
  const rows: TimelineRow[] = pages[0]?.isTop ? [] : [{ type: 'newerStatus', key: 'newerStatus' }];
  let itemIndex = 0;

  for (const page of pages) {
    for (const item of page.items) {
      if (deletedPostUris.has(item.post.uri)) continue;
      if (marker && matchesAnchor(item, marker))
        rows.push({ type: 'marker', key: 'marker', position: marker });
      rows.push({ type: 'item', key: item.itemKey, item, itemIndex });
      itemIndex += 1;
    }
    if (page.isHistoryTruncated)
      rows.push({ type: 'truncatedHistory', key: `truncatedHistory|${rows.at(-1)?.key}` });
  }
  return rows;
}

/** The viewport's row is looked up in every frame of a scroll, so each list of rows has an index. */
const rowIndexes = new WeakMap<TimelineRow[], Map<string, ItemRow>>();

function getRowsByPostUri(rows: TimelineRow[]): Map<string, ItemRow> {
  const rowIndex =
    rowIndexes.get(rows) ?? new Map(rows.filter(isItemRow).map((row) => [row.item.post.uri, row]));
  rowIndexes.set(rows, rowIndex);
  return rowIndex;
}

export function findMatchingRow(rows: TimelineRow[], anchor: Anchor): ItemRow | undefined {
  const row = getRowsByPostUri(rows).get(anchor.postUri);
  return row && matchesAnchor(row.item, anchor) ? row : undefined;
}

/** Returns the anchor's row or, if that item has been removed, the nearest older one. */
export function findAnchorRow(rows: TimelineRow[], anchor: Anchor): ItemRow | undefined {
  const matchingRow = findMatchingRow(rows, anchor);
  if (matchingRow) return matchingRow;

  const itemRows = rows.filter(isItemRow);
  return itemRows.find(({ item }) => item.sortedAt < anchor.sortedAt) ?? itemRows.at(-1);
}

export function countItemsAbove(rows: TimelineRow[], viewport: Anchor | null): number {
  if (!viewport) return 0;
  return findAnchorRow(rows, viewport)?.itemIndex ?? 0;
}
