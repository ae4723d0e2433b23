import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';

export const LONDON_ZONE = 'Europe/London';
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** A calendar date, as a count of days since 1970-01-01. */
export type EpochDay = number;

// A zone lookup goes through Intl, which is too slow to repeat for every time on a board.
const offsetByEpochHour = new LRUCache<number, number>({
  max: 1000,
  memoMethod: (epochHour) => IANAZone.create(LONDON_ZONE).offset(epochHour * HOUR_MS) * MINUTE_MS,
});

function getOffsetMs(instant: number): number {
  return offsetByEpochHour.memo(Math.floor(instant / HOUR_MS));
}

/** Returns London's UTC offsets before and after the hour at which clocks change on `day`. */
export function getDayOffsets(day: EpochDay): { beforeMs: number; afterMs: number } {
  return { beforeMs: getOffsetMs(day * DAY_MS), afterMs: getOffsetMs(day * DAY_MS + HOUR_MS) };
}

export function getLondonDay(instant: number): EpochDay {
  return Math.floor((instant + getOffsetMs(instant)) / DAY_MS);
}

/** Formats `instant` as London's wall clock without an offset: 2027-01-08T08:05:00. */
export function formatWallClock(instant: number): string {
  return new Date(instant + getOffsetMs(instant)).toISOString().slice(0, 19);
}

export function formatWithOffset(instant: number): string {
  return `${formatWallClock(instant)}.0000000+0${getOffsetMs(instant) / HOUR_MS}:00`;
}

export function formatIsoDate(day: EpochDay): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Formats `day` as yyyyMMdd. */
export function formatBasicDate(day: EpochDay): string {
  return formatIsoDate(day).replaceAll('-', '');
}

/** Returns NaN when `isoDate` is not a yyyy-MM-dd date. */
export function parseIsoDate(isoDate: string): EpochDay {
  return Date.parse(`${isoDate}T00:00:00Z`) / DAY_MS;
}
