/** A set of callbacks that receive the same value. */
export class Listeners<Value = void> {
  private readonly callbacks = new Set<(value: Value) => void>();

  /** Returns the function that removes `callback`. */
  add(callback: (value: Value) => void): () => void {
    this.callbacks.add(callback);
    return () => {
      this.callbacks.delete(callback);
    };
  }

  notify(value: Value): void {
    this.callbacks.forEach(callback => {
      callback(value);
    });
  }
}
