import { isBoardable, type Ride } from '@/features/trains';
import { canConnect, getArrivalMs, getConnection, type Connection } from './connection';
import { groupByService } from './groupRides';
import type { LegData } from './legData';
import { compareOptions, createOption, mapChanges, type ItineraryOption } from './option';
import { buildEarlierOptions, buildOptions, MAX_OPTIONS } from './optionSearch';

export interface Change extends Connection {
  inbound: Ride;
  onward: Ride;
  /** The next train, for an amber or red margin. */
  fallback: Ride | undefined;
}

/** One row of a direct journey, or one option of a journey with changes. */
export interface Entry {
  id: string;
  rides: Ride[];
  changes: Change[];
  /** The same train between the leg's other pairs. */
  otherRides: Ride[];
}

export interface EntryGroups {
  current: Entry[];
  earlier: Entry[];
}

export function isCatchable({ rides, changes }: Entry): boolean {
  return rides.every(isBoardable) && changes.every(({ level }) => level !== 'red');
}

export function listRunningRides({ currentRides }: LegData): Ride[] {
  return currentRides.filter((ride) => ride.status !== 'cancelled');
}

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
