/** Android suspends timers in the background. A batch this old is delivered with its next item. */
const MAX_BATCH_AGE_MS = 5000;

/**
 * Delivers items in order, and collects those that arrive during the pause after each delivery.
 * The pause starts after the work that the delivery scheduled, so slow renders make batches larger.
 */
export class Batcher<Item> {
  private items: Item[] = [];
  private deliveredAtMs = 0;
  private pauseTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly pauseMs: number,
    private readonly deliver: (items: Item[]) => void,
  ) {}

  add(item: Item): void {
    this.items.push(item);
    if (this.pauseTimer === undefined || Date.now() - this.deliveredAtMs >= MAX_BATCH_AGE_MS) {
      this.flush();
    }
  }

  flush(): void {
    const { items } = this;
    if (items.length === 0) {
      return;
    }
    this.items = [];
    this.deliveredAtMs = Date.now();
    this.deliver(items);
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => {
      this.pauseTimer = setTimeout(() => this.endPause(), this.pauseMs);
    });
  }

  private endPause(): void {
    this.pauseTimer = undefined;
    this.flush();
  }
}
