import { MS_PER_MINUTE } from '@rightaway/shared';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { HOUR_MS, roundDown } from '../common/instants';
import { formatLondonDateTime, LONDON_ZONE } from '../common/london-time';

/** The instants that a UK time can mean. They differ only in the hour that repeats in October. */
export interface WallClockTime {
  first: number;
  last: number;
}

function findOccurrences(minute: string): WallClockTime {
  const occurrences = DateTime.fromISO(minute, { zone: LONDON_ZONE }).getPossibleOffsets();
  const instants = occurrences.map((occurrence) => occurrence.toMillis());
  return { first: Math.min(...instants), last: Math.max(...instants) };
}

// Each zone conversion goes through Intl, and one detailed page holds about a thousand times.
const timesByMinute = new LRUCache<string, WallClockTime>({
  max: 10_000,
  memoMethod: findOccurrences,
});

/** Parses a call time, which has no offset, and drops its seconds. Returns null if invalid. */
export function parseWallClockTime(text: string): WallClockTime | null {
  const minute = /^(2\d{3}-\d\d-\d\dT\d\d:\d\d)(?::[\d.]+)?$/.exec(text)?.[1];
  if (minute === undefined) return null;
  const time = timesByMinute.memo(minute);
  return Number.isNaN(time.first) ? null : time;
}

/** Returns the first occurrence of `time` unless that is before `notBefore`. */
export function resolveWallClockTime(time: WallClockTime, notBefore: number): number {
  return time.first >= notBefore ? time.first : time.last;
}

function formatWallClockTime(instant: number): string {
  return formatLondonDateTime(instant).replace(/\+.*/, '');
}

function isSummerTime(instant: number): boolean {
  return formatLondonDateTime(instant).endsWith('+01:00');
}

/**
 * Returns the time parameters of a board from `start`, and the instant that it is sure to reach.
 * The provider does not document how it reads them across a clock change, so a start in the
 * repeated hour moves to just before it, and the skipped hour counts against the window.
 */
export function getBoardWindow(start: number, minutes: number, maxMinutes: number) {
  const time = timesByMinute.memo(formatWallClockTime(start));
  const windowStart =
    time.first === time.last ? start : roundDown(time.first, HOUR_MS) - MS_PER_MINUTE;
  const leadMinutes = Math.ceil((start - windowStart) / MS_PER_MINUTE);
  const windowMinutes = Math.min(minutes + leadMinutes, maxMinutes);
  const end = windowStart + windowMinutes * MS_PER_MINUTE;
  const hasSkippedHour = isSummerTime(end) && !isSummerTime(windowStart);
  return {
    time: formatWallClockTime(windowStart).replace(/[-:]/g, ''),
    windowMinutes,
    end: hasSkippedHour ? end - HOUR_MS : end,
  };
}
