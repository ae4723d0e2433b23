import { getItem, getOrCreate } from './collections';
import type { Trip } from './model';

const NOT_LAST_CALL = -1;

type Carrier = Pick<Trip, 'operator' | 'mode'>;

/** Where each trip ends and who runs it, in a fraction of the memory of the `Trip` objects. */
export class TripEnds {
  private readonly carriers: Carrier[] = [];
  private readonly carrierByLastCall: Int16Array;

  constructor(trips: readonly Trip[], callCount: number) {
    this.carrierByLastCall = new Int16Array(callCount).fill(NOT_LAST_CALL);
    const indexByKey = new Map<string, number>();
    for (const { lastCall, operator, mode } of trips) {
      this.carrierByLastCall[lastCall] = getOrCreate(
        indexByKey,
        operator + mode,
        () => this.carriers.push({ operator, mode }) - 1,
      );
    }
  }

  isLastCall(call: number): boolean {
    return this.carrierByLastCall[call] !== NOT_LAST_CALL;
  }

  getCarrier(call: number): Carrier {
    let lastCall = call;
    while (!this.isLastCall(lastCall)) lastCall++;
    return getItem(this.carriers, this.carrierByLastCall[lastCall] ?? NOT_LAST_CALL);
  }
}
