import { getItem } from './collections';
import { findDepartureRow } from './departure-index';
import type { SearchContext } from './search-context';

/** Returns, in order, each time from `start` to `end` that is the last to catch a trip or link. */
export function listOriginDepartures(context: SearchContext, start: number, end: number): number[] {
  const { network, origin, destination } = context;
  const { departureIndex } = network;
  const flags = new Uint8Array(end - start + 1);

  /** Flags the times from `first` to `last` that are `leadMinutes` before a trip at `station`. */
  const flagTrips = (station: number, first: number, last: number, leadMinutes: number) => {
    for (const { stop } of getItem(network.stops, station).changes) {
      const startRow = findDepartureRow(departureIndex, stop, first + leadMinutes);
      const endRow = findDepartureRow(departureIndex, stop, last + leadMinutes + 1);
      for (const time of departureIndex.times.subarray(startRow, endRow)) {
        flags[time - leadMinutes - start] = 1;
      }
    }
  };

  flagTrips(origin, start, end, 0);
  for (const link of getItem(network.outgoingLinks, origin)) {
    for (const window of link.windows) {
      const first = Math.max(window.start, start);
      const last = Math.min(window.end, end);
      if (first > last) continue;
      flags[last - start] = 1;
      if (link.to === destination) flags.fill(1, first - start, last - start);
      else flagTrips(link.to, first, last, window.minutes + link.boardingMinutes);
    }
  }

  const departures: number[] = [];
  flags.forEach((flag, index) => {
    if (flag) departures.push(start + index);
  });
  return departures;
}
