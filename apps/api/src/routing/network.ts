import { getItem } from './collections';
import { indexDepartures, type DepartureIndex } from './departure-index';
import { createNetworkLink, type NetworkLink } from './links';
import { createLowerBoundFinder, type LowerBounds } from './lower-bounds';
import { mirrorInput } from './mirror';
import type { NetworkInput, Trip } from './model';
import { groupIntoRoutes, type StopCalls } from './routes';
import { createStops, type Stop } from './stops';

/** A `NetworkInput`, indexed for searches in one direction of time. */
export interface Network {
  isMirrored: boolean;
  stops: readonly Stop[];
  trips: readonly Trip[];
  calls: StopCalls;
  tripByCall: Int32Array;
  departureIndex: DepartureIndex;
  linksByStation: readonly (readonly NetworkLink[])[];
  findLowerBounds: (destination: number) => LowerBounds;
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

  // The extra row belongs to no trip, and ends a scan of the last one.
  const tripByCall = new Int32Array(callStops.length + 1).fill(-1);
  input.trips.forEach(({ firstCall, lastCall }, trip) => {
    tripByCall.fill(trip, firstCall, lastCall + 1);
  });

  const links = input.links.map((link) =>
    createNetworkLink(link, input.stations, { isMirrored: arriveBy }),
  );
  const linksByStation = input.stations.map((): NetworkLink[] => []);
  for (const link of links) getItem(linksByStation, link.from).push(link);

  return {
    isMirrored: arriveBy,
    stops,
    trips: input.trips,
    calls,
    tripByCall,
    departureIndex: indexDepartures(routes, calls, stops.length),
    linksByStation,
    findLowerBounds: createLowerBoundFinder({ stops, routes, calls, links }),
  };
}
