import { getItem } from './collections';
import { NO_TIME } from './model';
import type { Route, StopCalls } from './routes';

/** Every call, sorted by stop and then by departure time, with `NO_TIME` first. */
export interface DepartureIndex {
  /** The rows of stop `s` run from `offsets[s]` up to `offsets[s + 1]`. */
  offsets: Int32Array;
  times: Int16Array;
  /** When the previous trip of the same route leaves, or `NO_TIME`. */
  previousTimes: Int16Array;
  calls: Int32Array;
}

const TIME_KEY_COUNT = 2 ** 16;

/** A stable counting sort of `calls` by `keys[call] - minKey`, which is below `keyCount`. */
function sortCalls(calls: Int32Array, keys: Int16Array, minKey: number, keyCount: number) {
  const offsets = new Int32Array(keyCount + 1);
  for (let row = 0; row < calls.length; row++) {
    const key = (keys[calls[row] ?? 0] ?? 0) - minKey;
    offsets[key] = (offsets[key] ?? 0) + 1;
  }
  for (let key = 1; key <= keyCount; key++) {
    offsets[key] = (offsets[key] ?? 0) + (offsets[key - 1] ?? 0);
  }
  // Each offset is now its key's end. Filling backwards moves it to the start.
  const sorted = new Int32Array(calls.length);
  for (let row = calls.length - 1; row >= 0; row--) {
    const call = calls[row] ?? 0;
    const key = (keys[call] ?? 0) - minKey;
    const sortedRow = (offsets[key] ?? 0) - 1;
    offsets[key] = sortedRow;
    sorted[sortedRow] = call;
  }
  return { sorted, offsets };
}

function listPreviousTimes(routes: readonly Route[], { departures }: StopCalls): Int16Array {
  const previousTimeByCall = new Int16Array(departures.length).fill(NO_TIME);
  for (const route of routes) {
    route.slice(1).forEach((trip, index) => {
      const { firstCall, lastCall } = getItem(route, index);
      previousTimeByCall.set(departures.subarray(firstCall, lastCall + 1), trip.firstCall);
    });
  }
  return previousTimeByCall;
}

function gatherTimes(timeByCall: Int16Array, calls: Int32Array): Int16Array {
  const times = new Int16Array(calls.length);
  for (let row = 0; row < calls.length; row++) times[row] = timeByCall[calls[row] ?? 0] ?? NO_TIME;
  return times;
}

export function indexDepartures(
  routes: readonly Route[],
  calls: StopCalls,
  stopCount: number,
): DepartureIndex {
  const allCalls = new Int32Array(calls.stops.length);
  for (let call = 0; call < allCalls.length; call++) allCalls[call] = call;
  const byTime = sortCalls(allCalls, calls.departures, NO_TIME, TIME_KEY_COUNT);
  const { sorted, offsets } = sortCalls(byTime.sorted, calls.stops, 0, stopCount);
  return {
    offsets,
    times: gatherTimes(calls.departures, sorted),
    previousTimes: gatherTimes(listPreviousTimes(routes, calls), sorted),
    calls: sorted,
  };
}

/** Returns the first row of `stop` that leaves at or after `time`, or the end of its rows. */
export function findDepartureRow({ offsets, times }: DepartureIndex, stop: number, time: number) {
  let low = offsets[stop] ?? 0;
  let high = offsets[stop + 1] ?? 0;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((times[middle] ?? 0) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}
