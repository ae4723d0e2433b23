import {
  DEFAULT_BOARD_SPAN_MINUTES,
  MAX_BOARD_OFFSET_MINUTES,
  MS_PER_MINUTE,
} from '@rightaway/shared';
import type { Journey } from '@/features/journeys';
import type { Ride } from '@/features/trains';
import type { DeparturesRequest } from '@/services/railApi';
import {
  getPairKey,
  isCancellationCurrent,
  listPairs,
  type Board,
  type Pair,
  type Span,
} from './board';
import { MAX_WAIT_MINUTES } from './connection';
import type { TrackedJourney } from './trackedJourney';

/** A span may drift this far between polls without causing a second request. */
const SPAN_TOLERANCE_MINUTES = 20;
/** A later leg's span starts this long before the first arrival, to include missed connections. */
const LOOK_BACK_MINUTES = 45;
/** Leaves room for a device clock that is fast. */
const MAX_UNTIL_MINUTES = MAX_BOARD_OFFSET_MINUTES - 60;

export interface BoardRequest {
  pair: Pair;
  span: Span;
}

/** An open journey, and what its card shows. */
export interface OpenJourney {
  journey: Journey;
  showsEarlier: boolean;
  tracked: TrackedJourney | null;
}

/** Returns the span in which a passenger on any of `rides` can catch the next leg. */
function getOnwardSpan(span: Span, rides: readonly Ride[], now: number): Span {
  let firstArrivalMinutes = Infinity;
  let longestRideMinutes = 0;
  for (const { departMs, arriveMs } of rides) {
    if (arriveMs === null) continue;
    const rideMinutes = (arriveMs - departMs) / MS_PER_MINUTE;
    firstArrivalMinutes = Math.min(
      firstArrivalMinutes,
      span.afterMinutes + rideMinutes,
      (arriveMs - now) / MS_PER_MINUTE,
    );
    longestRideMinutes = Math.max(longestRideMinutes, rideMinutes);
  }
  if (firstArrivalMinutes === Infinity) return span;
  return {
    earlier: span.earlier,
    afterMinutes: Math.max(0, firstArrivalMinutes - LOOK_BACK_MINUTES),
    untilMinutes: Math.min(
      MAX_UNTIL_MINUTES,
      span.untilMinutes + longestRideMinutes + MAX_WAIT_MINUTES,
    ),
  };
}

function mergeSpans(first: Span, second: Span): Span {
  return {
    afterMinutes: Math.min(first.afterMinutes, second.afterMinutes),
    untilMinutes: Math.max(first.untilMinutes, second.untilMinutes),
    earlier: first.earlier || second.earlier,
  };
}

export function coversTimeRange(span: Span, required: Span): boolean {
  return (
    span.afterMinutes <= required.afterMinutes + SPAN_TOLERANCE_MINUTES &&
    span.untilMinutes >= required.untilMinutes - SPAN_TOLERANCE_MINUTES
  );
}

/**
 * Returns one request for each distinct pair, spanning every journey that uses it. A leg's span
 * depends on the previous leg's rides, so it is omitted while `getRides` returns null for those.
 */
export function planBoardRequests(
  openJourneys: readonly OpenJourney[],
  getRides: (pair: Pair) => Ride[] | null,
  now: number,
): BoardRequest[] {
  const requests = new Map<string, BoardRequest>();
  for (const { journey, showsEarlier, tracked } of openJourneys) {
    let span: Span = {
      afterMinutes: 0,
      untilMinutes: DEFAULT_BOARD_SPAN_MINUTES,
      earlier: showsEarlier,
    };
    for (const [legIndex, leg] of journey.legs.entries()) {
      const pairs = listPairs(leg);
      for (const pair of pairs) {
        const key = getPairKey(pair);
        requests.set(key, { pair, span: mergeSpans(span, requests.get(key)?.span ?? span) });
      }
      const ridesByPair = pairs.map(getRides);
      if (!ridesByPair.every((rides) => rides !== null)) break;
      span = getOnwardSpan(span, ridesByPair.flat().concat(tracked?.rides[legIndex] ?? []), now);
    }
  }
  return [...requests.values()];
}

export function createDeparturesRequest(
  { pair, span }: BoardRequest,
  cached: Board | undefined,
  now: number,
): DeparturesRequest {
  // Reaching back to a late train's scheduled time keeps it listed if it is then cancelled.
  const lateTimes = (cached?.rides ?? [])
    .filter((ride) => ride.status === 'late' && isCancellationCurrent(ride, now))
    .map((ride) => Date.parse(ride.scheduledDepartAt));
  // With `earlier`, a past `after` would instead limit how far back the server looks.
  const afterMs = Math.min(
    now + span.afterMinutes * MS_PER_MINUTE,
    ...(span.earlier ? [] : lateTimes),
  );
  // The default span needs no parameters, so every commuter on a pair shares one cacheable URL.
  if (afterMs === now && span.untilMinutes === DEFAULT_BOARD_SPAN_MINUTES)
    return { ...pair, earlier: span.earlier };
  return {
    ...pair,
    earlier: span.earlier,
    after: afterMs === now ? undefined : new Date(afterMs).toISOString(),
    until: new Date(now + span.untilMinutes * MS_PER_MINUTE).toISOString(),
  };
}
