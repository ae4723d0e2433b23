import { UNREACHABLE } from './model';
import { MAX_PENALTY } from './penalty';

/** The earliest known time at each stop, with at most each penalty. */
export class Labels {
  /** One row of `stopCount` times per penalty. Rows past `lastRow` equal it, and are unset. */
  private readonly times: Int16Array;
  private lastRow = 0;

  constructor(private readonly stopCount: number) {
    this.times = new Int16Array((MAX_PENALTY + 1) * stopCount);
  }

  clear(): void {
    this.times.fill(UNREACHABLE, 0, this.stopCount);
    this.lastRow = 0;
  }

  getTime(stop: number, penalty: number): number {
    return this.times[Math.min(penalty, this.lastRow) * this.stopCount + stop] ?? 0;
  }

  /** Lowers the time at `stop` for `penalty` and all higher ones. Returns the time it replaces. */
  lowerTime(stop: number, time: number, penalty: number): number {
    const { times, stopCount } = this;
    for (; this.lastRow < penalty; this.lastRow++) {
      const rowStart = this.lastRow * stopCount;
      times.copyWithin(rowStart + stopCount, rowStart, rowStart + stopCount);
    }
    const previousTime = this.getTime(stop, penalty);
    const lastIndex = this.lastRow * stopCount + stop;
    for (let index = penalty * stopCount + stop; index <= lastIndex; index += stopCount) {
      if ((times[index] ?? 0) <= time) break;
      times[index] = time;
    }
    return previousTime;
  }
}
