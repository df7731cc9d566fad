const MAX_REQUEST_COUNT = 5000;

export function getItemKeys(items) {
  return items.map((item) => item.itemKey);
}

/** A model of the app's window. `requestPage(query)` resolves to a feed page. */
export class FeedWindow {
  /** Newest first. */
  pages = [];
  items = [];
  requestCount = 0;

  constructor(requestPage) {
    this.requestPage = requestPage;
  }

  async open(query = {}) {
    const page = await this.#fetchPage(query);
    this.pages = [page];
    this.items = page.items;
    return page;
  }

  async loadNewerPage(query) {
    const page = await this.#fetchPage({ cursor: this.pages[0].newerCursor, ...query });
    this.pages.unshift(page);
    this.items = [...this.#selectUnloadedItems(page), ...this.items];
    return page;
  }

  async loadOlderPage() {
    const page = await this.#fetchPage({ cursor: this.pages.at(-1).olderCursor });
    this.pages.push(page);
    this.items = [...this.items, ...this.#selectUnloadedItems(page)];
    return page;
  }

  async loadToTop() {
    do await this.loadNewerPage();
    while (!this.pages[0].isTop);
  }

  async loadToEnd() {
    while (this.pages.at(-1).olderCursor) await this.loadOlderPage();
  }

  async #fetchPage(query) {
    this.requestCount += 1;
    if (this.requestCount > MAX_REQUEST_COUNT) {
      throw new Error(`requestCount exceeds ${MAX_REQUEST_COUNT}`);
    }
    const page = await this.requestPage(query);
    return page.retryCursor ? this.#fetchPage({ cursor: page.retryCursor }) : page;
  }

  #selectUnloadedItems(page) {
    const loadedKeys = new Set(getItemKeys(this.items));
    return page.items.filter((item) => !loadedKeys.has(item.itemKey));
  }
}
