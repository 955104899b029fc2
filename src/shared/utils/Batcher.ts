/** Delivers items in order, in at most one batch per interval. An item after a pause is not delayed. */
export class Batcher<Item> {
  private items: Item[] = [];
  private flushedAtMs = -Infinity;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly intervalMs: number,
    private readonly deliver: (items: Item[]) => void,
  ) {}

  add(item: Item): void {
    this.items.push(item);
    // Android suspends timers in the background, so an overdue batch does not wait for its timer.
    const delayMs = this.flushedAtMs + this.intervalMs - Date.now();
    if (delayMs <= 0) {
      this.flush();
    } else {
      this.timer ??= setTimeout(() => this.flush(), Math.min(delayMs, this.intervalMs));
    }
  }

  flush(): void {
    const { items } = this;
    if (items.length > 0) {
      clearTimeout(this.timer);
      this.timer = undefined;
      this.items = [];
      this.flushedAtMs = Date.now();
      this.deliver(items);
    }
  }
}
