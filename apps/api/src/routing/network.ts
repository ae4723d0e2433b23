import { getItem } from './collections';
import { indexDepartures, type DepartureIndex } from './departure-index';
import { Labels } from './labels';
import { createNetworkLink, type NetworkLink } from './links';
import { createLowerBoundFinder, type LowerBoundFinder } from './lower-bounds';
import { mirrorInput } from './mirror';
import type { NetworkInput } from './model';
import { groupIntoRoutes, type StopCalls } from './routes';
import { createStops, type Stop } from './stops';
import { TripEnds } from './trip-ends';

/** A `NetworkInput`, indexed for searches in one direction of time. */
export interface Network {
  isMirrored: boolean;
  stops: readonly Stop[];
  calls: StopCalls;
  tripEnds: TripEnds;
  departureIndex: DepartureIndex;
  /** By station, the links that start there and those that end there. */
  outgoingLinks: readonly (readonly NetworkLink[])[];
  incomingLinks: readonly (readonly NetworkLink[])[];
  findLowerBounds: LowerBoundFinder;
  /** Buffers that each search clears and reuses. */
  boardingLabels: Labels;
  alightingLabels: Labels;
}

export function createNetwork(
  realInput: NetworkInput,
  { arriveBy }: { arriveBy: boolean },
): Network {
  const input = arriveBy ? mirrorInput(realInput) : realInput;
  const { stops, callStops } = createStops(input);
  const { arrivals, departures } = input.calls;
  const calls = { stops: callStops, arrivals, departures };
  const routes = groupIntoRoutes(input.trips, calls);

  const links = input.links.map((link) =>
    createNetworkLink(link, input.stations, { isMirrored: arriveBy }),
  );
  const groupLinks = (end: 'from' | 'to') => {
    const linksByStation = input.stations.map((): NetworkLink[] => []);
    for (const link of links) getItem(linksByStation, link[end]).push(link);
    return linksByStation;
  };

  return {
    isMirrored: arriveBy,
    stops,
    calls,
    tripEnds: new TripEnds(input.trips, callStops.length),
    departureIndex: indexDepartures(routes, calls, stops.length),
    outgoingLinks: groupLinks('from'),
    incomingLinks: groupLinks('to'),
    findLowerBounds: createLowerBoundFinder({ stops, routes, calls, links }),
    boardingLabels: new Labels(stops.length),
    alightingLabels: new Labels(stops.length),
  };
}
