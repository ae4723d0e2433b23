import { MAX_PLAN_DAYS_AHEAD, MS_PER_MINUTE } from '@rightaway/shared';
import { DateTime } from 'luxon';
import { ApiError } from '../../common/api-error';
import { LONDON_ZONE } from '../../common/london-time';

/** A phone whose clock is this slow can still ask for "now". */
const CLOCK_TOLERANCE_MS = 5 * MS_PER_MINUTE;

/** Without an offset, a `dateTime` in October's repeated hour can mean either of two instants. */
function listInterpretations(dateTime: string): DateTime[] {
  const parsed = DateTime.fromISO(dateTime, { zone: LONDON_ZONE });
  const hasOffset = /(Z|[+-]\d\d:\d\d)$/.test(dateTime);
  return hasOffset ? [parsed] : parsed.getPossibleOffsets();
}

/** Returns the instant to search from, never before `now`, or throws a 400 if out of range. */
export function resolvePlanInstant(dateTime: string, now: number): number {
  const currentMinute = DateTime.fromMillis(now, { zone: LONDON_ZONE }).startOf('minute');
  const earliest = currentMinute.toMillis() - CLOCK_TOLERANCE_MS;
  const latest = currentMinute.plus({ days: MAX_PLAN_DAYS_AHEAD }).endOf('day').toMillis();

  const instants = listInterpretations(dateTime)
    .map((interpretation) => interpretation.toMillis())
    .filter((instant) => instant >= earliest);
  if (instants.length === 0) {
    throw new ApiError(400, 'time_in_past', 'Choose a time that is not in the past');
  }
  const instant = Math.min(...instants);
  if (instant > latest) {
    const message = `Choose a date within the next ${MAX_PLAN_DAYS_AHEAD} days`;
    throw new ApiError(400, 'date_too_far', message);
  }
  return Math.max(instant, now);
}
