import { MS_PER_MINUTE } from '@rightaway/shared';
import {
  findTerminus,
  findUserStops,
  getArrivalDeadline,
  updateRide,
  type ServiceState,
  type Tracking,
} from '@/features/detail';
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
  /** When each ride's times were fetched, in epoch milliseconds. 0 if only the tap is known. */
  fetchTimes: number[];
}

export function needsServiceQuery(ride: Ride, now: number): boolean {
  return Date.parse(ride.scheduledDepartAt) - now <= PREFETCH_MS;
}

function getLatestRide(ride: Ride, state: ServiceState | undefined, now: number): Ride {
  const updated = state?.service && updateRide(ride, state.service);
  return updated && state.isLive ? updated : markRideStale(updated ?? ride, now);
}

function hasArrived(ride: Ride, state: ServiceState | undefined, now: number): boolean {
  if (state?.isExpired) return true;
  const service = state?.service;
  if (service) {
    const lastStop = findUserStops(ride, service.callingPoints).alighting ?? findTerminus(service);
    if (now < getArrivalDeadline(service, lastStop)) return false;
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
  const fetchTimes = rides.map((ride) => {
    const fetchedAt = findState(ride)?.service?.fetchedAt;
    return fetchedAt ? Date.parse(fetchedAt) : 0;
  });
  return {
    journeyId: tracking.journeyId,
    serviceId: rides[tracking.legIndex]?.serviceId,
    rides,
    fetchTimes,
  };
}

/** Also compares the stations, because `journey` may have been edited since it was tracked. */
export function isTrackedOn(journey: Journey, tracked: Tracking | TrackedJourney | null): boolean {
  if (tracked?.journeyId !== journey.id || tracked.rides.length !== journey.legs.length)
    return false;
  const pairKeysByLeg = journey.legs.map((leg) => listPairs(leg).map(getPairKey));
  return tracked.rides.every((ride, index) => pairKeysByLeg[index]?.includes(getPairKey(ride)));
}
