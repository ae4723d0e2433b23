/** Parsers for the feed's fields. Columns are counted from 0, and ends are exclusive. */
import { MS_PER_DAY, STP_INDICATORS, type StpRecord } from './calendar';
import { FeedError } from './feed-error';

const ZERO_CHAR_CODE = 48;
const STP_COLUMN = 79;

/** Returns the two-digit number at `column`, or NaN. It runs millions of times, so never slices. */
function readTwoDigits(text: string, column: number): number {
  const tens = text.charCodeAt(column) - ZERO_CHAR_CODE;
  const units = text.charCodeAt(column + 1) - ZERO_CHAR_CODE;
  return tens >= 0 && tens <= 9 && units >= 0 && units <= 9 ? tens * 10 + units : NaN;
}

export function createFieldError(fieldName: string, value: string): FeedError {
  return new FeedError(`invalid ${fieldName} ${JSON.stringify(value)}`);
}

/** Returns the `hhmm` at `column` as minutes after midnight. */
export function readTime(text: string, column = 0): number {
  const hours = readTwoDigits(text, column);
  const minutes = readTwoDigits(text, column + 2);
  if (hours < 24 && minutes < 60) return hours * 60 + minutes;
  throw createFieldError('time', text.slice(column, column + 4));
}

/** Returns the `yymmdd` at `column` as a day. The open-ended 991231 is in 2099. */
export function readDay(text: string, column = 0): number {
  const year = 2000 + readTwoDigits(text, column);
  const monthIndex = readTwoDigits(text, column + 2) - 1;
  const date = new Date(Date.UTC(year, monthIndex, readTwoDigits(text, column + 4)));
  if (date.getUTCMonth() === monthIndex) return Math.round(date.getTime() / MS_PER_DAY);
  throw createFieldError('date', text.slice(column, column + 6));
}

/** Parses `dd/mm/yyyy` or `dd/mm/yy` to a day. */
export function parseSlashedDay(text: string): number {
  const match = /^(\d\d)\/(\d\d)\/(?:\d\d)?(\d\d)$/.exec(text);
  if (!match) throw createFieldError('date', text);
  return readDay(match.slice(1).reverse().join(''));
}

export function parseWeekdayMask(text: string): number {
  if (!/^[01]{7}$/.test(text)) throw createFieldError('day mask', text);
  return Number.parseInt(text, 2);
}

export function parseInteger(fieldName: string, text: string): number {
  if (!/^ *\d{1,3} *$/.test(text)) throw createFieldError(fieldName, text);
  return Number(text);
}

export function isCrs(text: string): boolean {
  return /^[A-Z]{3}$/.test(text);
}

/** Reads the two dates and the day mask that start at `column`, and the STP indicator. */
export function readStpRecord(line: string, column: number): StpRecord {
  const stpIndicator = STP_INDICATORS.find((indicator) => indicator === line[STP_COLUMN]);
  if (!stpIndicator) throw createFieldError('STP indicator', line.charAt(STP_COLUMN));
  return {
    firstDay: readDay(line, column),
    lastDay: readDay(line, column + 6),
    weekdayMask: parseWeekdayMask(line.slice(column + 12, column + 19)),
    stpIndicator,
  };
}
