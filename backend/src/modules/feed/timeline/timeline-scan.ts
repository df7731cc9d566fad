import type { FeedItem } from '../feed.validation.js';
import type { Checkpoint, ScanState, TimelinePoint } from './timeline-cursor.js';
import { findItemIndex, getPoint } from './timeline-point.js';

const MAX_NETWORK_PAGE_COUNT = 5;
/** Sort times are `toISOString` values, which compare as strings. */
const MAX_SORT_TIME = '9999-12-31T23:59:59.999Z';

export interface TimelineEntry {
  sortedAt: string;
  /** Omitted if the entry is filtered out. */
  item?: FeedItem;
}

interface NetworkPage {
  entries: TimelineEntry[];
  cursor?: string;
}

/** Reads the network page below `cursor`, or the top page, newest first. */
export type TimelineReader = (cursor: string | undefined) => Promise<NetworkPage>;

/** A contiguous range of the timeline, read downward from a checkpoint or from the top. */
export class TimelineScan {
  /** Newest first. */
  readonly items: FeedItem[] = [];
  /** The count of items above `items`. */
  skippedItemCount: number;
  /** The lowest sort time so far, filtered entries included. */
  oldestSortTime: string;
  isAtEnd = false;

  private readonly itemKeys = new Set<string>();
  private isCursorFresh = false;

  constructor(
    private readonly readPage: TimelineReader,
    private state: ScanState,
  ) {
    const start = state.checkpoints.at(-1);
    this.skippedItemCount = start?.itemCount ?? 0;
    this.oldestSortTime = start?.sortedAt ?? MAX_SORT_TIME;
  }

  /** Returns false if `MAX_NETWORK_PAGE_COUNT` pages neither satisfy `isDone` nor reach the end. */
  async readUntil(isDone: () => boolean): Promise<boolean> {
    for (let pageCount = 0; !this.isAtEnd && !isDone(); pageCount += 1) {
      if (pageCount === MAX_NETWORK_PAGE_COUNT) return false;

      await this.readNextPage();
      // Stopping here would make the next request restart from the top again.
      if (this.isAtSuspectedEnd()) await this.readNextPage();
    }
    return true;
  }

  /** Returns the state with which another request continues this scan. */
  getResumeState(): ScanState {
    const lastSkippedItem = getPoint(this.items.at(-1)) ?? this.state.lastSkippedItem;
    return { ...this.state, lastSkippedItem };
  }

  /** Returns the item directly above `items`, if an earlier request of this scan read it. */
  getLastSkippedItem(): TimelinePoint | undefined {
    return this.state.lastSkippedItem;
  }

  /**
   * Returns the checkpoints above `items[index]`. Those with no items above them are left out: a
   * scan that started there would report the top without seeing later arrivals.
   */
  getCheckpointsAbove(index: number): Checkpoint[] {
    return this.state.checkpoints.filter(
      ({ itemCount }) => itemCount > 0 && itemCount <= this.skippedItemCount + index,
    );
  }

  hasReached(point: TimelinePoint): boolean {
    return this.oldestSortTime < point.sortedAt || findItemIndex(this.items, point) !== undefined;
  }

  /** True if the network has a history and it ends above `point`. */
  hasEndedAbove(point: TimelinePoint): boolean {
    const hasHistory = this.oldestSortTime !== MAX_SORT_TIME;
    return this.isAtEnd && hasHistory && this.oldestSortTime > point.sortedAt;
  }

  private isAtSuspectedEnd(): boolean {
    const cursor = this.state.checkpoints.at(-1)?.cursor;
    return !this.isAtEnd && cursor !== undefined && cursor === this.state.suspectedEndCursor;
  }

  private async readNextPage(): Promise<void> {
    const cursor = this.state.checkpoints.at(-1)?.cursor;
    const page = await this.readPage(cursor);
    const isEndOrExpired = page.entries.length === 0 && !page.cursor;

    // Only a cursor that this request received from the network is known not to have expired.
    if (cursor && isEndOrExpired && !this.isCursorFresh) this.restartFromTop(cursor);
    else this.appendPage(page);
    this.isCursorFresh = true;
  }

  private restartFromTop(suspectedEndCursor: string): void {
    this.state = { checkpoints: [], suspectedEndCursor };
    this.skippedItemCount = 0;
    this.oldestSortTime = MAX_SORT_TIME;
  }

  private appendPage({ entries, cursor }: NetworkPage): void {
    for (const entry of entries) this.appendEntry(entry);

    const { checkpoints } = this.state;
    if (!cursor || checkpoints.some((checkpoint) => checkpoint.cursor === cursor)) {
      this.isAtEnd = true;
      return;
    }
    const itemCount = this.skippedItemCount + this.items.length;
    const checkpoint = { cursor, sortedAt: this.oldestSortTime, itemCount };
    this.state = { ...this.state, checkpoints: [...checkpoints, checkpoint] };
  }

  private appendEntry({ sortedAt, item }: TimelineEntry): void {
    if (sortedAt < this.oldestSortTime) this.oldestSortTime = sortedAt;
    if (!item || this.itemKeys.has(item.itemKey)) return;

    // A repost's own time is an upper bound; the running minimum keeps `items` sorted.
    this.items.push({ ...item, sortedAt: this.oldestSortTime });
    this.itemKeys.add(item.itemKey);
  }
}
