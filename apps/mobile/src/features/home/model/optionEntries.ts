import { isBoardable, type Ride } from '@/features/trains';
import { canConnect, getArrivalMs, getConnection } from './connection';
import type { Entry, EntryGroups } from './entries';
import { listRunningRides, type LegData } from './legData';
import { compareOptions, createOption, mapChanges, type ItineraryOption } from './option';
import { buildEarlierOptions, buildOptions, MAX_OPTIONS } from './optionSearch';

/** Returns the ride in `candidates` that arrives first for a passenger who misses `onward`. */
function findFallback(inbound: Ride, onward: Ride, candidates: readonly Ride[]): Ride | undefined {
  return candidates
    .filter(
      (ride) =>
        ride.departMs > onward.departMs &&
        ride.departAt !== null &&
        isBoardable(ride) &&
        canConnect(inbound, ride, 0),
    )
    .sort((a, b) => getArrivalMs(a) - getArrivalMs(b))[0];
}

/** Adds the tracked option while it is still possible, even if pruning or the limit omits it. */
function includeTrackedOption(
  options: ItineraryOption[],
  legs: readonly LegData[],
): ItineraryOption[] {
  const rides = legs.flatMap(({ trackedRide }) =>
    trackedRide?.status === 'cancelled' ? [] : (trackedRide ?? []),
  );
  const isPossible =
    rides.length === legs.length &&
    mapChanges(rides, (inbound, onward) => canConnect(inbound, onward)).every(Boolean);
  const tracked = createOption(rides);
  if (!isPossible || options.some(({ id }) => id === tracked.id)) return options;

  const result = options.slice(0, MAX_OPTIONS - 1);
  const nextIndex = result.findIndex((option) => compareOptions(tracked, option) < 0);
  result.splice(nextIndex < 0 ? result.length : nextIndex, 0, tracked);
  return result;
}

export function buildOptionEntries(legs: readonly LegData[], showsEarlier: boolean): EntryGroups {
  const candidates = legs.map(listRunningRides);

  function createEntry({ id, rides }: ItineraryOption): Entry {
    const changes = mapChanges(rides, (inbound, onward, index) => {
      const connection = getConnection(inbound, onward);
      const isTight = connection.level === 'amber' || connection.level === 'red';
      const fallback = isTight
        ? findFallback(inbound, onward, candidates[index + 1] ?? [])
        : undefined;
      return { ...connection, inbound, onward, fallback };
    });
    return { id, rides, changes, otherRides: [] };
  }

  const current = includeTrackedOption(buildOptions(candidates), legs).map(createEntry);
  if (!showsEarlier) return { current, earlier: [] };
  const onwardLegs = legs.slice(1).map((leg) => [...leg.departedRides, ...listRunningRides(leg)]);
  const earlier = buildEarlierOptions(legs[0]?.departedRides ?? [], onwardLegs)
    .filter((option) => !current.some(({ id }) => id === option.id))
    .map(createEntry);
  return { current, earlier };
}
