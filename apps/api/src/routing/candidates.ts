import { getItem } from './collections';
import { traceLegs, type Waypoint } from './legs';
import type { Journey } from './model';
import { listOriginDepartures } from './origin-departures';
import { MINUTES_PER_PENALTY_STEP } from './penalty';
import { RangeSearch } from './range-search';
import type { SearchContext } from './search-context';

export const MAX_JOURNEY_COUNT = 5;

const WIDENING_MINUTES = 60;

/** The first range searched is at least this long, and holds more than this many departures. */
const FIRST_RANGE_MINUTES = 90;
const FIRST_RANGE_DEPARTURE_COUNT = 10;

interface Candidate {
  arrival: Waypoint;
  departure: number;
}

/** Returns the candidates that leave at `departures`, none of which is after `end`, in order. */
function searchRange(context: SearchContext, departures: readonly number[], end: number) {
  const search = new RangeSearch(context);
  // Journeys that leave after the range are not returned, but they may beat those within it.
  const hasLaterJourney = search.findArrivals(end + 1).length > 0;
  const candidates = departures
    .toReversed()
    .flatMap((departure) =>
      search.findArrivals(departure).map((arrival) => ({ arrival, departure })),
    )
    .reverse();
  return { candidates, hasLaterJourney };
}

/** A journey that is one link can start at any minute, so only its first departure is kept. */
function dropRepeatedLinks(candidates: readonly Candidate[]): Candidate[] {
  const firstLinkOnly = candidates.find(({ arrival }) => !arrival.ride);
  return candidates.filter(
    (candidate) => candidate.arrival.ride !== null || candidate === firstLinkOnly,
  );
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

/** Estimates the window's end. It includes `departures[0]`, and affects only the search's speed. */
function estimateWindowEnd(candidates: readonly Candidate[], departures: readonly number[]) {
  const nextDeparture = getItem(departures, 0);
  const first = candidates[0];
  if (!first) {
    return Math.max(
      nextDeparture + FIRST_RANGE_MINUTES,
      departures[FIRST_RANGE_DEPARTURE_COUNT] ?? Infinity,
    );
  }
  const minutesPerCandidate = (nextDeparture - first.departure) / candidates.length;
  const lastDeparture = first.departure + minutesPerCandidate * (MAX_JOURNEY_COUNT - 1);
  return widenToInclude(first.departure, lastDeparture);
}

/**
 * Returns, in departure order, the journeys that no other beats on departure, arrival and penalty.
 * They leave from `start` to `end`, within an hour of the first or as many hours as give five.
 */
export function findCandidates(context: SearchContext, start: number, end: number): Journey[] {
  let departures = listOriginDepartures(context, start, end);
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
    .map(({ departure, arrival }) => ({
      departure,
      arrival: arrival.time,
      penaltyMinutes: arrival.penalty * MINUTES_PER_PENALTY_STEP,
      legs: traceLegs(context.network, arrival),
    }));
}
