const START_TIME_MS = Date.parse('2027-01-01T00:00:00Z');

/**
 * An in-memory timeline with keyset cursors. An entry may be `isFiltered` (dropped by the backend)
 * or `isWithheld` (dropped by the network after paging, which causes short and empty pages).
 */
export class FakeTimeline {
  /** Newest first. */
  entries = [];
  readCount = 0;
  #lastId = 0;
  #timeMs = START_TIME_MS;
  #cursorGeneration = 0;

  constructor({ pageSize = 100 } = {}) {
    this.pageSize = pageSize;
  }

  /** Adds `count` entries at the top and returns the newest. */
  addEntries(count, { intervalMs = 30_000, ...flags } = {}) {
    for (let index = 0; index < count; index += 1) {
      this.#timeMs += intervalMs;
      this.entries.unshift(this.#buildEntry(this.#timeMs, flags));
    }
    return this.entries[0];
  }

  /** Adds an entry that sorts `delayMs` below the newest one. */
  addLateEntry(delayMs) {
    const entry = this.#buildEntry(this.#timeMs - delayMs);
    this.entries = [...this.entries, entry].sort((a, b) => (a.sortKey < b.sortKey ? 1 : -1));
    return entry;
  }

  deleteEntry(entry) {
    this.entries = this.entries.filter((candidate) => candidate !== entry);
  }

  expireCursors() {
    this.#cursorGeneration += 1;
  }

  getVisibleEntries() {
    return this.entries.filter((entry) => !entry.isFiltered && !entry.isWithheld);
  }

  readPage = async (cursor) => {
    this.readCount += 1;
    const start = cursor && JSON.parse(cursor);
    if (start && start.generation !== this.#cursorGeneration) return { entries: [] };

    const rows = this.entries
      .filter((entry) => !start || entry.sortKey < start.sortKey)
      .slice(0, this.pageSize);
    const entries = rows
      .filter((entry) => !entry.isWithheld)
      .map(({ itemKey, sortedAt, isFiltered }) => ({
        sortedAt,
        item: isFiltered ? undefined : { itemKey, sortedAt },
      }));
    const sortKey = rows.at(-1)?.sortKey;
    return {
      entries,
      cursor: sortKey && JSON.stringify({ generation: this.#cursorGeneration, sortKey }),
    };
  };

  #buildEntry(timeMs, flags) {
    this.#lastId += 1;
    const sortedAt = new Date(timeMs).toISOString();
    const sortKey = `${sortedAt}/${String(this.#lastId).padStart(6, '0')}`;
    return { itemKey: `post-${this.#lastId}`, sortedAt, sortKey, ...flags };
  }
}
