const INITIAL_CAPACITY = 1024;

/** An append-only `Int16Array`. */
export class Int16List {
  length = 0;
  private values = new Int16Array(INITIAL_CAPACITY);

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new Int16Array(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  toArray(): Int16Array {
    return this.values.slice(0, this.length);
  }
}
