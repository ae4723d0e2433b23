import { getItem } from './collections';
import type { LowerBounds } from './lower-bounds';
import { NO_TIME } from './model';
import type { Network } from './network';

export interface SearchQuery {
  origin: number;
  destination: number;
  earliestDeparture: number;
  latestArrival: number;
}

/** What all the runs of one query share. */
export interface SearchContext extends SearchQuery {
  network: Network;
  lowerBounds: LowerBounds;
  /** By minute from `earliestDeparture`: 1 if any trip or link reaches the destination then. */
  arrivalFlags: Uint8Array;
}

function flagArrivals(network: Network, query: SearchQuery): Uint8Array {
  const { destination, earliestDeparture, latestArrival } = query;
  const flags = new Uint8Array(latestArrival - earliestDeparture + 1);
  const getIndex = (time: number) => time - earliestDeparture;

  const { offsets, calls } = network.departureIndex;
  for (const { stop } of getItem(network.stops, destination).changes) {
    for (const call of calls.subarray(offsets[stop], offsets[stop + 1])) {
      const time = network.calls.arrivals[call] ?? NO_TIME;
      if (time >= earliestDeparture && time <= latestArrival) flags[getIndex(time)] = 1;
    }
  }
  for (const { windows } of getItem(network.incomingLinks, destination)) {
    for (const { start, end, minutes } of windows) {
      if (end + minutes < earliestDeparture) continue;
      flags.fill(1, Math.max(0, getIndex(start + minutes)), getIndex(end + minutes) + 1);
    }
  }
  return flags;
}

export function createSearchContext(network: Network, query: SearchQuery): SearchContext {
  const { origin, destination, earliestDeparture, latestArrival } = query;
  return {
    origin,
    destination,
    earliestDeparture,
    latestArrival,
    network,
    lowerBounds: network.findLowerBounds(destination, getItem(network.incomingLinks, destination)),
    arrivalFlags: flagArrivals(network, query),
  };
}
