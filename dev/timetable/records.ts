import { formatBasicDate, MINUTES_PER_DAY, type EpochDay } from '../schedule/london-time';

export const LINE_END = '\r\n';
const DEFAULT_RECORD_WIDTH = 80;

export function padRecord(line: string, width = DEFAULT_RECORD_WIDTH): string {
  return line.padEnd(width) + LINE_END;
}

/** Lays out one fixed-width line. The keys of `fields` are 0-based start columns. */
export function formatRecord(fields: Record<number, string>, width = DEFAULT_RECORD_WIDTH): string {
  let line = '';
  for (const [column, value] of Object.entries(fields)) line = line.padEnd(Number(column)) + value;
  return padRecord(line, width);
}

/** Formats `day` as yyMMdd. */
export function formatShortDate(day: EpochDay): string {
  return formatBasicDate(day).slice(2);
}

/** Formats minutes since the origin date's midnight as HHmm, wrapping at 24:00. */
export function formatTime(minutes: number): string {
  const hour = Math.floor((minutes % MINUTES_PER_DAY) / 60);
  return String(hour * 100 + (minutes % 60)).padStart(4, '0');
}

/** The feed's names are in capitals, and at most 26 characters long. */
export function formatStationName(name: string): string {
  return name.toUpperCase().slice(0, 26);
}
