import type { Ride } from '@/features/trains';
import { getArrivalMs, getConnection, GREEN_MARGIN_MINUTES, type Connection } from './connection';

/** One way to make a journey: a ride for each leg, and the connections between them. */
export interface ItineraryOption {
  /** Identifies the sequence of trains, whichever stations they are boarded at. */
  id: string;
  rides: Ride[];
  connections: Connection[];
  /** The final arrival, then each leg's departure. */
  sortKey: number[];
}

export function getOptionId(rides: readonly Ride[]): string {
  return rides.map((ride) => ride.serviceId).join(' ');
}

/** Calls `callback` with each ride and the one after it. */
export function mapChanges<Result>(
  rides: readonly Ride[],
  callback: (inbound: Ride, onward: Ride, index: number) => Result,
): Result[] {
  const results: Result[] = [];
  rides.forEach((inbound, index) => {
    const onward = rides[index + 1];
    if (onward) results.push(callback(inbound, onward, index));
  });
  return results;
}

function getSortKey(rides: readonly Ride[]): number[] {
  return rides
    .slice(-1)
    .map(getArrivalMs)
    .concat(rides.map((ride) => ride.departMs));
}

export function createOption(rides: Ride[]): ItineraryOption {
  return {
    id: getOptionId(rides),
    rides,
    connections: mapChanges(rides, getConnection),
    sortKey: getSortKey(rides),
  };
}

export function isAllGreen(option: ItineraryOption): boolean {
  return option.connections.every(({ level }) => level === 'green' || level === 'sameTrain');
}

/** Compares lexicographically over the length of `first`, so that a prefix compares as equal. */
export function compareKeys(first: readonly number[], second: readonly number[]): number {
  const index = first.findIndex((value, position) => value !== second[position]);
  return index < 0 ? 0 : (first[index] ?? 0) - (second[index] ?? 0);
}

export function compareOptions(first: ItineraryOption, second: ItineraryOption): number {
  return compareKeys(first.sortKey, second.sortKey) || (first.id < second.id ? -1 : 1);
}

/**
 * Ranks the ways to ride one sequence of trains when they share several stations: the safest
 * worst margin (all greens are equal), the earliest arrival and start, then the longest margins.
 */
export function getVariantKey(rides: readonly Ride[]): number[] {
  const negatedMargins = mapChanges(rides, (inbound, onward) => {
    const { level, minutes } = getConnection(inbound, onward);
    return -(level === 'sameTrain' ? GREEN_MARGIN_MINUTES : (minutes ?? 0));
  });
  const sortKey = getSortKey(rides);
  return [Math.max(-GREEN_MARGIN_MINUTES, ...negatedMargins)].concat(
    sortKey.slice(0, 2),
    negatedMargins,
    sortKey,
  );
}
