import { isBoardable, type Ride } from '@/features/trains';
import { getArrivalMs } from './connection';
import { isCatchable, type Entry, type EntryGroups } from './entries';
import { groupByService } from './groupRides';
import type { LegData } from './legData';

/** Merges each train's rides into one row, led by the tracked ride or the first boardable one. */
function mergeRows(rides: readonly Ride[], trackedRide: Ride | undefined): Entry[] {
  const preferredFirst = [...rides].sort(
    (a, b) =>
      Number(b === trackedRide) - Number(a === trackedRide) ||
      Number(isBoardable(b)) - Number(isBoardable(a)) ||
      Number(b.freshness === 'live') - Number(a.freshness === 'live') ||
      a.departMs - b.departMs ||
      getArrivalMs(a) - getArrivalMs(b),
  );
  return Array.from(groupByService(preferredFirst), ([id, trainRides]) => ({
    id,
    rides: trainRides.slice(0, 1),
    changes: [],
    otherRides: trainRides.slice(1),
  })).sort((a, b) => (a.rides[0]?.departMs ?? 0) - (b.rides[0]?.departMs ?? 0));
}

export function buildDirectEntries(leg: LegData, showsEarlier: boolean): EntryGroups {
  const current = mergeRows(leg.currentRides, leg.trackedRide);
  if (!showsEarlier) return { current, earlier: [] };
  const currentIds = new Set(current.map(({ id }) => id));
  const departedRides = leg.departedRides.filter((ride) => !currentIds.has(ride.serviceId));
  return { current, earlier: mergeRows(departedRides, undefined).reverse() };
}

/** Returns the row that arrives first, if another boardable row leaves before it. */
export function findOvertakingEntry(entries: readonly Entry[]): Entry | undefined {
  const getKnownArrival = ({ rides: [ride] }: Entry) =>
    ride?.arriveAt ? getArrivalMs(ride) : Infinity;
  const comparable = entries.filter(
    (entry) => isCatchable(entry) && getKnownArrival(entry) < Infinity,
  );
  const firstArrival = Math.min(...comparable.map(getKnownArrival));
  const index = comparable.findIndex((entry) => getKnownArrival(entry) === firstArrival);
  return index > 0 ? comparable[index] : undefined;
}
