/** Lets concurrent calls with one key share one run of an operation. */
export class SingleFlight<Key, Result> {
  private readonly runsByKey = new Map<Key, Promise<Result>>();

  run(key: Key, operation: () => Promise<Result>): Promise<Result> {
    const run = this.runsByKey.get(key) ?? operation().finally(() => this.runsByKey.delete(key));
    this.runsByKey.set(key, run);
    return run;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.runsByKey.values());
  }
}
