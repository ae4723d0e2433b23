import { DateTime } from 'luxon';
import { LONDON_ZONE, MINUTE_MS } from './schedule/london-time';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}

export interface ManualClock extends Clock {
  set: (isoDateTime: string) => void;
  advanceMinutes: (minutes: number) => void;
}

function parseInstant(isoDateTime: string): number {
  const dateTime = DateTime.fromISO(isoDateTime, { zone: LONDON_ZONE });
  if (!dateTime.isValid) throw new Error(`isoDateTime "${isoDateTime}" is not ISO 8601`);
  return dateTime.toMillis();
}

/** Returns a clock that moves only when told to. A datetime without an offset is UK time. */
export function createManualClock(isoDateTime: string): ManualClock {
  let instant = parseInstant(isoDateTime);
  return {
    now: () => instant,
    set: (nextDateTime) => {
      instant = parseInstant(nextDateTime);
    },
    advanceMinutes: (minutes) => {
      instant += minutes * MINUTE_MS;
    },
  };
}
