import { MS_PER_MINUTE } from '@rightaway/shared';

const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MARCH = 2;
const OCTOBER = 9;

export interface UkDateTime {
  /** "YYYY-MM-DD" */
  date: string;
  /** "HH:MM" */
  time: string;
}

/** UK clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getClockChange(year: number, monthIndex: number): number {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}

/** Returns the UK wall clock at `epochMs`. It avoids Intl, whose zones are unreliable on Hermes. */
export function getUkDateTime(epochMs: number): UkDateTime {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChange(year, MARCH) && epochMs < getClockChange(year, OCTOBER);
  const isoText = new Date(epochMs + (isSummerTime ? MS_PER_HOUR : 0)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}
