import { isBoardable, type Ride } from '@/features/trains';
import type { Connection } from './connection';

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
