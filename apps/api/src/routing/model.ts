/**
 * Stations are indexes into `NetworkInput.stations`. Times are whole minutes from an origin that
 * the caller chooses, and fit in 16 bits.
 */

/** The arrival of a call where nobody may alight, or the departure where nobody may board. */
export const NO_TIME = -32_768;

/** Greater than every time, duration and penalty. */
export const UNREACHABLE = 32_767;

export type Mode = 'train' | 'walk' | 'bus' | 'metro' | 'tube' | 'ferry' | 'transfer';

export interface OperatorChange {
  arrivingOperator: string;
  departingOperator: string;
  minutes: number;
}

export interface Interchange {
  isMajor: boolean;
  interchangeMinutes: number;
  /** Overrides of `interchangeMinutes` for ordered pairs of operators. */
  operatorChanges: readonly OperatorChange[];
}

export interface Trip {
  /** Indexes of the trip's first and last rows in the `CallTable`. */
  firstCall: number;
  lastCall: number;
  operator: string;
  mode: Mode;
}

/** One row per call, trip after trip. No time precedes a time of an earlier call of its trip. */
export interface CallTable {
  stations: Int16Array;
  arrivals: Int16Array;
  departures: Int16Array;
}

/** A link takes `minutes` when it is started at any time from `start` to `end` inclusive. */
export interface LinkWindow {
  start: number;
  end: number;
  minutes: number;
}

/** A one-way connection that has a duration and no timetable. */
export interface Link {
  from: number;
  to: number;
  mode: Mode;
  windows: readonly LinkWindow[];
}

export interface NetworkInput {
  stations: readonly Interchange[];
  trips: readonly Trip[];
  calls: CallTable;
  links: readonly Link[];
}

export interface Leg {
  mode: Mode;
  from: number;
  to: number;
  departure: number;
  arrival: number;
  /** Null for a link. */
  operator: string | null;
  intermediateCalls: { station: number; arrival: number; departure: number }[];
}

export interface Journey {
  departure: number;
  arrival: number;
  /** The score less the duration. */
  penaltyMinutes: number;
  legs: Leg[];
}
