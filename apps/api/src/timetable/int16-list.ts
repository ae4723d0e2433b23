const INITIAL_CAPACITY = 2048;
const GROWTH_FACTOR = 4;

/** An append-only `Int16Array`. */
export class Int16List {
  length = 0;
  private values = new Int16Array(INITIAL_CAPACITY);

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new Int16Array(this.length * GROWTH_FACTOR);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  /** Returns a view. Its spare capacity was never written to, so it is not resident in memory. */
  toArray(): Int16Array {
    return this.values.subarray(0, this.length);
  }
}
