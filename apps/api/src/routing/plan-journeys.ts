import { findCandidates, MAX_JOURNEY_COUNT } from './candidates';
import { mirrorJourney, mirrorTime } from './mirror';
import type { Journey } from './model';
import type { Network } from './network';
import { getScore } from './penalty';
import { createSearchContext } from './search-context';

/** A journey leaves at most this long after a "departing" time, or arrives before an "arriving". */
const SEARCH_WINDOW_MINUTES = 24 * 60;

/** The whole of a journey lies within this many minutes of the query's time. */
export const HORIZON_MINUTES = 48 * 60;

export interface Query {
  origin: number;
  destination: number;
  /** The earliest departure, or the latest arrival on a network created with `arriveBy`. */
  time: number;
  /** No journey leaves before this time, which is not after `time`. */
  now: number;
}

function compareScores(a: Journey, b: Journey): number {
  return getScore(a) - getScore(b) || a.arrival - b.arrival || a.penaltyMinutes - b.penaltyMinutes;
}

/** Returns the earliest arrival of `candidates`, and the lowest scores of the others. */
function selectJourneys(candidates: readonly Journey[]): Journey[] {
  const [earliest, ...others] = candidates.toSorted(
    (a, b) => a.arrival - b.arrival || compareScores(a, b),
  );
  return earliest ? [earliest, ...others.sort(compareScores)].slice(0, MAX_JOURNEY_COUNT) : [];
}

function findJourneys(network: Network, query: Omit<Query, 'now'>, deadline: number): Journey[] {
  const { origin, destination, time } = query;
  const latestArrival = Math.min(deadline, time + HORIZON_MINUTES);
  const context = createSearchContext(network, {
    origin,
    destination,
    earliestDeparture: time,
    latestArrival,
  });
  return selectJourneys(findCandidates(context, time, time + SEARCH_WINDOW_MINUTES));
}

/** Returns up to five journeys between two different stations, lowest score first. */
export function planJourneys(network: Network, query: Query): Journey[] {
  if (!network.isMirrored) return findJourneys(network, query, Infinity).sort(compareScores);

  const { origin, destination, time, now } = query;
  const mirroredQuery = { origin: destination, destination: origin, time: mirrorTime(time) };
  return findJourneys(network, mirroredQuery, -now).map(mirrorJourney).sort(compareScores);
}
