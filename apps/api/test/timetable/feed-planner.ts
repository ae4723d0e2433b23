import { getClockTime } from '@rightaway/shared';
import { parseLondonDateTime } from '../../src/common/london-time';
import { importTimetable } from '../../src/timetable/import-timetable';
import { Planner } from '../../src/timetable/planner';
import { formatFeed, writeTemporaryFile, zipFiles } from './feed-builder';

/** The default query is on this Tuesday. */
export const TUESDAY_ONLY = { from: '270112', to: '270112' };

export async function importFiles(files, zipOptions) {
  return importTimetable(await writeTemporaryFile(await zipFiles(files, zipOptions)));
}

export function importFeed(feed) {
  return importFiles(formatFeed(feed));
}

/** Imports `feed`, and returns a function that plans routes on it. */
export async function createRoutePlanner(feed) {
  const planner = new Planner(await importFeed(feed));
  return (
    fromCrs,
    toCrs,
    dateTime = '2027-01-12T07:00',
    { arriveBy = false, now = '2027-01-01' } = {},
  ) =>
    planner.planRoutes({
      fromCrs,
      toCrs,
      arriveBy,
      instant: parseLondonDateTime(dateTime),
      now: parseLondonDateTime(now),
    });
}

/** Like `createRoutePlanner`, for a feed whose schedules run on the default query's day alone. */
export function createOneDayPlanner(feed) {
  const schedules = feed.schedules.map((schedule) => ({ ...TUESDAY_ONLY, ...schedule }));
  return createRoutePlanner({ ...feed, schedules });
}

/** Formats a route or a segment as "08:00-08:30". */
export function formatTimes({ departAt, arriveAt }) {
  return `${getClockTime(departAt)}-${getClockTime(arriveAt)}`;
}

export function formatSegments({ segments }) {
  return segments.map(
    (segment) => `${segment.mode} ${segment.fromCrs}-${segment.toCrs} ${formatTimes(segment)}`,
  );
}
