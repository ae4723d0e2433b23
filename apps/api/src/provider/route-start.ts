import { MS_PER_MINUTE } from '@rightaway/shared';
import type { RawLocation } from './reply-schemas';
import { resolveWallClockTime, type WallClockTime } from './wall-clock';

/** Stops have public times and passes have working times, so a route can step back slightly. */
export const SCHEDULE_TOLERANCE_MS = 5 * MS_PER_MINUTE;

/** In the repeated hour, a live time earlier than this is read as late by the rest of the hour. */
export const MAX_EARLY_RUNNING_MS = 15 * MS_PER_MINUTE;

/** The provider keeps forecasts current, so one is never this far in the past. */
const MAX_FORECAST_AGE_MS = 10 * MS_PER_MINUTE;

function isAmbiguous({ first, last }: WallClockTime): boolean {
  return first !== last;
}

function hasBackwardStep(times: WallClockTime[]): boolean {
  return times.some((time, index) => {
    const nextTime = times[index + 1];
    return nextTime !== undefined && nextTime.first < time.first - SCHEDULE_TOLERANCE_MS;
  });
}

function isDelayedAcrossClockChange({ std, etd, atd }: RawLocation): boolean {
  const liveTime = atd ?? etd;
  return Boolean(std && liveTime && liveTime.first < std.first - MAX_EARLY_RUNNING_MS);
}

/**
 * Returns the instant of the first scheduled time in `locations`. In the repeated October hour it
 * is inferred from the rest of the route, then from the live times, and last from `notBefore`.
 */
export function resolveRouteStart(locations: RawLocation[], now: number, notBefore = 0): number {
  const scheduledTimes = locations.flatMap(({ sta, std }) => [sta ?? [], std ?? []].flat());
  const [start] = scheduledTimes;
  if (!start) return notBefore;
  if (!isAmbiguous(start)) return start.first;

  // A route that is under way when the clocks change steps back before it reaches 02:00.
  if (hasBackwardStep(scheduledTimes) || locations.some(isDelayedAcrossClockChange))
    return start.first;
  if (!scheduledTimes.every(isAmbiguous)) return start.last;

  const runningLocations = locations.filter(({ isCancelled }) => !isCancelled);
  const actualTimes = runningLocations.flatMap(({ ata, atd }) => atd ?? ata ?? []);
  if (actualTimes.some(({ last }) => last > now + SCHEDULE_TOLERANCE_MS)) return start.first;
  const forecasts = runningLocations.flatMap(({ eta, etd }) => etd ?? eta ?? []);
  if (forecasts.some(({ first }) => first < now - MAX_FORECAST_AGE_MS)) return start.last;

  return resolveWallClockTime(start, notBefore);
}
