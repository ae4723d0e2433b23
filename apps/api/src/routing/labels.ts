import { getItem } from './collections';
import { UNREACHABLE } from './model';

/** The earliest known time at each stop, with at most each penalty. */
export class Labels {
  /** One row per penalty. Rows past the last one equal it, and are made on first use. */
  private readonly rows: Int16Array[];

  constructor(stopCount: number) {
    this.rows = [new Int16Array(stopCount).fill(UNREACHABLE)];
  }

  getRow(penalty: number): Int16Array {
    const { rows } = this;
    while (rows.length <= penalty) rows.push(getItem(rows, rows.length - 1).slice());
    return getItem(rows, penalty);
  }

  /** Lowers the time at `stop` in the row of `penalty`, which must exist, and in higher rows. */
  lowerTime(penalty: number, stop: number, time: number): void {
    for (let index = penalty; index < this.rows.length; index++) {
      const row = this.rows[index];
      if (!row || (row[stop] ?? 0) <= time) return;
      row[stop] = time;
    }
  }
}
