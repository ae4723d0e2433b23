import { MS_PER_MINUTE } from '@rightaway/shared';

/** A "day" is a calendar date, counted from 1970-01-01. */
export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** 1970-01-01 was a Thursday, and Monday is 0. */
const EPOCH_WEEKDAY = 3;

/** Short-term planning (STP) indicators, weakest first: permanent, overlay, new, cancellation. */
export const STP_INDICATORS = ['P', 'O', 'N', 'C'] as const;

export type StpIndicator = (typeof STP_INDICATORS)[number];

export interface Calendar {
  firstDay: number;
  lastDay: number;
  /** Seven bits, of which Monday is the highest. */
  weekdayMask: number;
}

export interface StpRecord extends Calendar {
  stpIndicator: StpIndicator;
}

export function formatDay(day: number): string {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function includesDay({ firstDay, lastDay, weekdayMask }: Calendar, day: number): boolean {
  if (day < firstDay || day > lastDay) return false;
  return (weekdayMask & (0b100_0000 >> ((day + EPOCH_WEEKDAY) % 7))) !== 0;
}

function getPrecedence({ stpIndicator }: StpRecord): number {
  return STP_INDICATORS.indexOf(stpIndicator);
}

/** Returns the one of `records` that applies on `day`, or null if none does or it is cancelled. */
export function findRecordInForce<Item extends StpRecord>(records: readonly Item[], day: number) {
  let winner: Item | null = null;
  for (const record of records) {
    if (!includesDay(record, day)) continue;
    if (!winner || getPrecedence(record) >= getPrecedence(winner)) winner = record;
  }
  return winner?.stpIndicator === 'C' ? null : winner;
}
