import { getItem } from './collections';
import { findDepartureRow } from './departure-index';
import { traceLegs } from './legs';
import type { Journey } from './model';
import type { Network } from './network';
import { MINUTES_PER_PENALTY_STEP } from './penalty';
import { RangeSearch, type Arrival, type SearchContext } from './range-search';

export const MAX_JOURNEY_COUNT = 5;

const WIDENING_MINUTES = 60;

interface Candidate extends Arrival {
  departure: number;
}

/** Returns the times from `start` to `end` inclusive at which trips leave `station`. */
function listTripDepartures(network: Network, station: number, start: number, end: number) {
  const index = network.departureIndex;
  return getItem(network.stops, station).changes.map(({ stop }) =>
    index.times.subarray(
      findDepartureRow(index, stop, start),
      findDepartureRow(index, stop, end + 1),
    ),
  );
}

/** Returns, in order, each time from `start` to `end` that is the last chance to catch something. */
function listDepartures(context: SearchContext, start: number, end: number): number[] {
  const { network, origin, destination } = context;
  const flags = new Uint8Array(end - start + 1);
  const flagTripDepartures = (
    station: number,
    first: number,
    last: number,
    leadMinutes: number,
  ) => {
    for (const times of listTripDepartures(
      network,
      station,
      first + leadMinutes,
      last + leadMinutes,
    )) {
      for (const time of times) flags[time - leadMinutes - start] = 1;
    }
  };

  flagTripDepartures(origin, start, end, 0);
  for (const link of getItem(network.linksByStation, origin)) {
    for (const window of link.windows) {
      const first = Math.max(window.start, start);
      const last = Math.min(window.end, end);
      if (first > last) continue;
      flags.fill(1, (link.to === destination ? first : last) - start, last - start + 1);
      flagTripDepartures(link.to, first, last, window.minutes + link.boardingMinutes);
    }
  }

  const departures: number[] = [];
  flags.forEach((flag, index) => {
    if (flag) departures.push(start + index);
  });
  return departures;
}

/** Returns the candidates that leave at `departures`, none of which is after `end`, in order. */
function searchRange(context: SearchContext, departures: readonly number[], end: number) {
  const search = new RangeSearch(context);
  // Journeys that leave after the range are not returned, but they may beat those within it.
  const hasLaterJourney = search.findArrivals(end + 1).length > 0;
  const candidates = departures
    .toReversed()
    .flatMap((departure) =>
      search.findArrivals(departure).map((arrival) => ({ ...arrival, departure })),
    )
    .reverse();
  return { candidates, hasLaterJourney };
}

/** A journey that is one link can start at any minute, so only its first departure is kept. */
function dropRepeatedLinks(candidates: readonly Candidate[]): Candidate[] {
  const firstLinkOnly = candidates.find(({ waypoint }) => !waypoint.ride);
  return candidates.filter((candidate) => candidate.waypoint.ride ?? candidate === firstLinkOnly);
}

/** Returns the first whole number of hours after `start`, at least one, that includes `time`. */
function widenToInclude(start: number, time: number): number {
  return start + Math.max(1, Math.ceil((time - start) / WIDENING_MINUTES)) * WIDENING_MINUTES;
}

/** Returns the last departure time to offer, or Infinity while `candidates` are too few. */
function getWindowEnd(candidates: readonly Candidate[]): number {
  const first = candidates[0];
  const lastRequired = candidates[MAX_JOURNEY_COUNT - 1];
  return first && lastRequired ? widenToInclude(first.departure, lastRequired.departure) : Infinity;
}

/** Estimates the window's end. A poor estimate costs time, and never changes the result. */
function estimateWindowEnd(candidates: readonly Candidate[], departures: readonly number[]) {
  const nextDeparture = getItem(departures, 0);
  const first = candidates[0];
  if (!first) {
    return Math.max(
      nextDeparture + 1.5 * WIDENING_MINUTES,
      departures[2 * MAX_JOURNEY_COUNT] ?? Infinity,
    );
  }
  const minutesPerCandidate = (nextDeparture - first.departure) / candidates.length;
  return widenToInclude(first.departure, first.departure + minutesPerCandidate * MAX_JOURNEY_COUNT);
}

/**
 * Returns, in departure order, the journeys that no other beats on departure, arrival and penalty.
 * They leave from `start` to `end`, within an hour of the first or as many hours as give five.
 */
export function findCandidates(context: SearchContext, start: number, end: number): Journey[] {
  let departures = listDepartures(context, start, end);
  let candidates: Candidate[] = [];
  let windowEnd = end;
  while (departures.length > 0) {
    const rangeEnd =
      candidates.length < MAX_JOURNEY_COUNT
        ? Math.min(end, estimateWindowEnd(candidates, departures))
        : windowEnd;
    const range = searchRange(
      context,
      departures.filter((time) => time <= rangeEnd),
      rangeEnd,
    );
    candidates = dropRepeatedLinks([...candidates, ...range.candidates]);
    windowEnd = Math.min(end, getWindowEnd(candidates));
    if (!range.hasLaterJourney) break;
    departures = departures.filter((time) => time > rangeEnd && time <= windowEnd);
  }
  return candidates
    .filter(({ departure }) => departure <= windowEnd)
    .map(({ departure, penalty, waypoint }) => ({
      departure,
      arrival: waypoint.time,
      penaltyMinutes: penalty * MINUTES_PER_PENALTY_STEP,
      legs: traceLegs(context.network, waypoint),
    }));
}
