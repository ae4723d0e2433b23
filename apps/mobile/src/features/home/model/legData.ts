import { SERVICE_RETENTION_MS } from '@rightaway/shared';
import type { LegStations } from '@/features/journeys';
import { getRideKey, markRideStale, type Ride } from '@/features/trains';
import type { FailureKind } from '@/services/railApi';
import {
  getPairKey,
  isCancellationCurrent,
  listPairs,
  type Board,
  type BoardStates,
  type Pair,
} from './board';
import { needsServiceQuery } from './trackedJourney';

/** Older "Was due" trains are dropped, so that they do not push the next train off the screen. */
const MAX_WAS_DUE_TRAINS = 3;

/** Everything known about one leg, from the boards of all its pairs. */
export interface LegData {
  leg: LegStations;
  boards: Board[];
  /** Rides that have not left, current cancellations and the tracked ride, by departure. */
  currentRides: Ride[];
  departedRides: Ride[];
  trackedRide: Ride | undefined;
  /** The pairs that have no board, with a null failure while they load. */
  missingPairs: { pair: Pair; failure: FailureKind | null }[];
  /** True when every pair has a live board. */
  isLive: boolean;
}

interface TrackedLeg {
  ride: Ride;
  fetchedMs: number;
}

function isStillRetained({ finalArrivalAt }: Ride, now: number): boolean {
  return finalArrivalAt === null || Date.parse(finalArrivalAt) > now - SERVICE_RETENTION_MS;
}

/** A live board's copy matches the rows around it. Otherwise the newer copy wins. */
function chooseTrackedRide(
  tracked: TrackedLeg,
  listed: Ride | undefined,
  states: BoardStates,
  now: number,
): Ride | undefined {
  const board = states[getPairKey(tracked.ride)]?.board;
  if (!listed || !board) return needsServiceQuery(tracked.ride, now) ? tracked.ride : undefined;
  return listed.freshness !== 'live' && tracked.fetchedMs > Date.parse(board.fetchedAt)
    ? tracked.ride
    : listed;
}

export function collectLegData(
  leg: LegStations,
  states: BoardStates,
  tracked: TrackedLeg | undefined,
  now: number,
): LegData {
  const pairs = listPairs(leg).map((pair) => ({
    pair,
    failure: null,
    ...states[getPairKey(pair)],
  }));
  const rides = pairs
    .flatMap(
      ({ board, isLive }) =>
        (isLive ? board?.rides : board?.rides.map((ride) => markRideStale(ride, now))) ?? [],
    )
    .sort((a, b) => a.departMs - b.departMs);

  const trackedKey = tracked && getRideKey(tracked.ride);
  const listed = tracked && rides.find((ride) => getRideKey(ride) === trackedKey);
  const trackedRide = tracked && chooseTrackedRide(tracked, listed, states, now);
  const otherRides = rides.filter((ride) => ride !== listed);

  const pendingRides = otherRides.filter((ride) =>
    ride.status === 'cancelled' ? isCancellationCurrent(ride, now) : ride.status !== 'departed',
  );
  const wasDueIds = new Set(
    pendingRides.filter((ride) => ride.freshness === 'wasDue').map((ride) => ride.serviceId),
  );
  const recentIds = [...wasDueIds].slice(-MAX_WAS_DUE_TRAINS);

  return {
    leg,
    boards: pairs.flatMap(({ board }) => board ?? []),
    currentRides: pendingRides
      .filter((ride) => ride.freshness !== 'wasDue' || recentIds.includes(ride.serviceId))
      .concat(trackedRide ?? [])
      .sort((a, b) => a.departMs - b.departMs),
    departedRides: otherRides.filter(
      (ride) => ride.status === 'departed' && isStillRetained(ride, now),
    ),
    trackedRide,
    missingPairs: pairs.filter(({ board }) => !board),
    isLive: pairs.every(({ isLive }) => isLive),
  };
}

export function listRunningRides({ currentRides }: LegData): Ride[] {
  return currentRides.filter((ride) => ride.status !== 'cancelled');
}
