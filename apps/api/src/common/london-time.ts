import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

export const LONDON_ZONE = 'Europe/London';

// Each zone conversion goes through Intl, and boards format the same few hundred minutes repeatedly.
const formattedByInstant = new LRUCache<number, string>({
  max: 10_000,
  memoMethod: (instant) =>
    DateTime.fromMillis(instant, { zone: LONDON_ZONE }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ"),
});

/** Formats `instant` (epoch milliseconds) to the second, as in 2027-04-26T08:02:00+01:00. */
export function formatLondonDateTime(instant: number): string {
  return formattedByInstant.memo(instant);
}

/** Parses ISO 8601 `dateTime` to epoch milliseconds, as UK time if it has no offset, or to NaN. */
export function parseLondonDateTime(dateTime: string): number {
  return DateTime.fromISO(dateTime, { zone: LONDON_ZONE, setZone: true }).toMillis();
}
