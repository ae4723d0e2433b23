import { getItem, getOrCreate } from './collections';
import { NO_TIME, type CallTable, type Trip } from './model';

/** A `CallTable` with stops in place of stations. */
export interface StopCalls extends Omit<CallTable, 'stations'> {
  stops: Int16Array;
}

/** Trips with the same stops and boarding rules, in time order at every stop. */
export type Route = Trip[];

function hashStops({ firstCall, lastCall }: Trip, { stops }: StopCalls): number {
  let hash = 0;
  for (let call = firstCall; call <= lastCall; call++) {
    hash = (Math.imul(hash, 65_599) + (stops[call] ?? 0)) | 0;
  }
  return hash;
}

function isInOrder(earlierTime = NO_TIME, laterTime = NO_TIME): boolean {
  return earlierTime === NO_TIME ? laterTime === NO_TIME : earlierTime <= laterTime;
}

/** Returns whether `later` makes the same calls as `earlier` without overtaking it. */
function canFollow(earlier: Trip, later: Trip, { stops, arrivals, departures }: StopCalls) {
  const offset = later.firstCall - earlier.firstCall;
  if (later.lastCall - earlier.lastCall !== offset) return false;
  for (let call = earlier.firstCall; call <= earlier.lastCall; call++) {
    if (
      stops[call] !== stops[call + offset] ||
      !isInOrder(arrivals[call], arrivals[call + offset]) ||
      !isInOrder(departures[call], departures[call + offset])
    ) {
      return false;
    }
  }
  return true;
}

export function groupIntoRoutes(trips: readonly Trip[], calls: StopCalls): Route[] {
  const tripsByHash = new Map<number, Trip[]>();
  for (const trip of trips) getOrCreate(tripsByHash, hashStops(trip, calls), () => []).push(trip);

  const getDeparture = (trip: Trip) => calls.departures[trip.firstCall] ?? NO_TIME;
  return [...tripsByHash.values()].flatMap((similarTrips) => {
    const routes: Route[] = [];
    for (const trip of similarTrips.sort((a, b) => getDeparture(a) - getDeparture(b))) {
      const route = routes.find((other) =>
        canFollow(getItem(other, other.length - 1), trip, calls),
      );
      if (route) route.push(trip);
      else routes.push([trip]);
    }
    return routes;
  });
}
