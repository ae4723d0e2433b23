import type { Interchange, Journey, Mode } from './model';

/** The search counts penalties in steps of this many minutes. */
export const MINUTES_PER_PENALTY_STEP = 5;

/** Twenty changes at minor stations: ten trains, with a link before, between and after them. */
export const MAX_PENALTY = 60;

/** Returns the penalty steps of a change where the passenger alights at `station`. */
export function getChangePenalty(station: Interchange): number {
  return station.isMajor ? 2 : 3;
}

/** Returns the penalty steps of the extra change, at `station`, that a link in `mode` adds. */
export function getLinkPenalty(mode: Mode, station: Interchange): number {
  return mode === 'walk' ? 0 : getChangePenalty(station);
}

export function countChanges({ legs }: Journey): number {
  return Math.max(0, legs.filter((leg) => leg.mode !== 'walk').length - 1);
}

export function getScore({ departure, arrival, penaltyMinutes }: Journey): number {
  return arrival - departure + penaltyMinutes;
}
