import { NO_TIME } from './model';
import { MAX_PENALTY } from './penalty';
import type { SearchContext } from './search-context';

/** By final penalty, the latest arrival at the destination that would beat those found so far. */
export class Deadlines {
  /** The extra last entry is for every penalty over the limit, and cannot be met. */
  private readonly times = new Int16Array(MAX_PENALTY + 2);

  constructor(private readonly context: SearchContext) {
    this.times.fill(context.latestArrival).fill(NO_TIME, -1);
  }

  getDeadline(finalPenalty: number): number {
    return this.times[Math.min(finalPenalty, MAX_PENALTY + 1)] ?? NO_TIME;
  }

  /** Returns the time after which a passenger at `stop` cannot meet the deadline. */
  getStopDeadline(stop: number, finalPenalty: number): number {
    return this.getDeadline(finalPenalty) - (this.context.lowerBounds.minutes[stop] ?? 0);
  }

  /** Beating an arrival takes the previous trip or link to the destination, not one minute less. */
  recordArrival(time: number, penalty: number): void {
    const { arrivalFlags, earliestDeparture } = this.context;
    const earlierFlags = arrivalFlags.subarray(0, time - earliestDeparture);
    const deadline = earliestDeparture + earlierFlags.lastIndexOf(1);
    for (let index = penalty; deadline < this.getDeadline(index); index++) {
      this.times[index] = deadline;
    }
  }
}
