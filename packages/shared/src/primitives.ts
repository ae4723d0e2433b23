import * as z from 'zod';

export const MS_PER_MINUTE = 60_000;

/** A three-letter station code. */
export const crsSchema = z.string().regex(/^[A-Z]{3}$/);

/** ISO 8601 with London's offset, such as 2027-04-26T08:02:00+01:00. */
export const londonDateTimeSchema = z.iso.datetime({ offset: true });

/** "HH:MM" on a 24-hour clock. */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Returns the "HH:MM" part of `londonDateTime`, which is UK time in every device time zone. */
export function getClockTime(londonDateTime: string): string {
  return londonDateTime.slice(11, 16);
}

/** Returns the "YYYY-MM-DD" part of `londonDateTime`. */
export function getCalendarDate(londonDateTime: string): string {
  return londonDateTime.slice(0, 10);
}
