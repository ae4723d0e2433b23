import { MS_PER_MINUTE } from '@rightaway/shared';
import { findUserStops, updateRide, type ServiceState, type Tracking } from '@/features/detail';
import type { Journey } from '@/features/journeys';
import { getRideKey, markRideStale, type Ride } from '@/features/trains';
import { getPairKey, listPairs } from './board';

/** A ride's own query starts this early, so that it has data when the ride leaves the board. */
const PREFETCH_MS = 2 * MS_PER_MINUTE;

/** The row or option that the user tapped, which stays on Home until it arrives. */
export interface TrackedJourney {
  journeyId: string | null;
  /** The service shown in Detail. */
  serviceId: string | undefined;
  rides: Ride[];
}

export function isDueToLeave(ride: Ride, now: number): boolean {
  return Date.parse(ride.scheduledDepartAt) - now <= PREFETCH_MS;
}

function getLatestRide(ride: Ride, state: ServiceState | undefined, now: number): Ride {
  const updated = state?.service && updateRide(ride, state.service);
  return updated && state.isLive ? updated : markRideStale(updated ?? ride, now);
}

function hasArrived(ride: Ride, state: ServiceState | undefined, now: number): boolean {
  if (state?.isExpired) return true;
  if (state?.service && state.isLive && ride.mode === 'train') {
    const stops = state.service.callingPoints;
    const lastStop = findUserStops(ride, stops).alighting ?? stops.at(-1);
    if (lastStop?.state === 'upcoming') return false;
  }
  return (ride.arriveMs ?? Date.parse(ride.finalArrivalAt ?? ride.scheduledDepartAt)) < now;
}

/** Returns null once every ride has reached the user's stop. */
export function resolveTrackedJourney(
  tracking: Tracking,
  states: readonly ServiceState[],
  now: number,
): TrackedJourney | null {
  const findState = (ride: Ride) =>
    states.find((state) => getRideKey(state.ride) === getRideKey(ride));
  const rides = tracking.rides.map((ride) => getLatestRide(ride, findState(ride), now));
  if (rides.every((ride) => hasArrived(ride, findState(ride), now))) return null;
  return { journeyId: tracking.journeyId, serviceId: rides[tracking.legIndex]?.serviceId, rides };
}

/** Also compares the stations, because `journey` may have been edited since it was tracked. */
export function isTrackedOn(journey: Journey, tracked: TrackedJourney | null): boolean {
  if (tracked?.journeyId !== journey.id || tracked.rides.length !== journey.legs.length)
    return false;
  const pairKeysByLeg = journey.legs.map((leg) => listPairs(leg).map(getPairKey));
  return tracked.rides.every((ride, index) => pairKeysByLeg[index]?.includes(getPairKey(ride)));
}
