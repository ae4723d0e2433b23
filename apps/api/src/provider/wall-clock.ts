import { MS_PER_MINUTE } from '@rightaway/shared';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { LONDON_ZONE } from '../common/london-time';

/** The instants that a UK time can mean. They differ only in the hour that repeats in October. */
export interface WallClockTime {
  first: number;
  last: number;
}

function toLondonTime(instant: number): DateTime {
  return DateTime.fromMillis(instant, { zone: LONDON_ZONE });
}

function getOccurrences(time: DateTime): WallClockTime {
  const instants = time.getPossibleOffsets().map((occurrence) => occurrence.toMillis());
  return { first: Math.min(...instants), last: Math.max(...instants) };
}

// Each zone conversion goes through Intl, and one detailed page holds about a thousand times.
const timesByMinute = new LRUCache<string, WallClockTime>({
  max: 10_000,
  memoMethod: (minute) => getOccurrences(DateTime.fromISO(minute, { zone: LONDON_ZONE })),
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

/**
 * Returns the time parameters of a board from `start`, and the instant that it is sure to reach.
 * The provider does not document how it reads them across a clock change, so a start in the
 * repeated hour moves to just before it, and the skipped hour counts against the window.
 */
export function getBoardWindow(start: number, minutes: number, maxMinutes: number) {
  const { first, last } = getOccurrences(toLondonTime(start));
  const startTime =
    first === last ? toLondonTime(start) : toLondonTime(first).startOf('hour').minus({ minute: 1 });
  const leadMinutes = (start - startTime.toMillis()) / MS_PER_MINUTE;
  const windowMinutes = Math.min(minutes + Math.ceil(leadMinutes), maxMinutes);
  const endTime = startTime.plus({ minutes: windowMinutes });
  const skippedMinutes = Math.max(0, endTime.offset - startTime.offset);
  return {
    time: startTime.toFormat("yyyyMMdd'T'HHmmss"),
    windowMinutes,
    end: endTime.toMillis() - skippedMinutes * MS_PER_MINUTE,
  };
}
