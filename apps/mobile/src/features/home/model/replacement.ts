import type { Ride } from '@/features/trains';
import type { Entry } from './entries';
import { getOptionId } from './option';
import type { TrackedJourney } from './trackedJourney';

/**
 * When the tracked option is no longer possible, returns the best live option that has the same
 * first train and the tracked train, so that Home follows the user to their later arrival.
 */
export function findReplacementRides(
  tracked: TrackedJourney,
  entries: readonly Entry[],
): Ride[] | undefined {
  const trackedId = getOptionId(tracked.rides);
  if (entries.some(({ id }) => id === trackedId)) return undefined;
  const legIndex = tracked.rides.findIndex((ride) => ride.serviceId === tracked.serviceId);
  return entries.find(
    ({ rides, changes }) =>
      rides[0]?.serviceId === tracked.rides[0]?.serviceId &&
      rides[legIndex]?.serviceId === tracked.serviceId &&
      rides.every(({ freshness }) => freshness === 'live') &&
      changes.every(({ level }) => level !== 'red'),
  )?.rides;
}
