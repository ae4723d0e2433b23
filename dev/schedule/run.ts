import {
  DAY_MS,
  formatBasicDate,
  getDayOffsets,
  MINUTE_MS,
  parseIsoDate,
  type EpochDay,
} from './london-time';
import type { Association, Schedule } from './model';

/** One schedule on one origin date. */
export interface Run {
  schedule: Schedule;
  day: EpochDay;
}

const CLOCK_CHANGE_HOUR = 1;

function getDepartureHour(schedule: Pick<Schedule, 'departureMinute'>): number {
  return Math.floor(schedule.departureMinute / 60);
}

/** A daily schedule does not run when its departure is in the hour that the clocks skip. */
export function isOperating({ schedule, day }: Run): boolean {
  if (schedule.day !== undefined) return schedule.day === day;
  if (getDepartureHour(schedule) !== CLOCK_CHANGE_HOUR) return true;
  const { beforeMs, afterMs } = getDayOffsets(day);
  return afterMs <= beforeMs;
}

/** Returns the instant of the origin departure, whose UTC offset the train keeps throughout. */
export function getOriginInstant({ schedule, day }: Run, dayOffsets = getDayOffsets(day)): number {
  const { beforeMs, afterMs } = dayOffsets;
  const isAfterChange = getDepartureHour(schedule) > CLOCK_CHANGE_HOUR || schedule.isInRepeatedHour;
  return day * DAY_MS + schedule.departureMinute * MINUTE_MS - (isAfterChange ? afterMs : beforeMs);
}

/** Returns the run at the other end of one of `run`'s associations. */
export function getAssociatedRun(run: Run, { main, portion, dayOffset }: Association): Run {
  return run.schedule === main
    ? { schedule: portion, day: run.day + dayOffset }
    : { schedule: main, day: run.day - dayOffset };
}

/** A rid is the origin date, the character code of the UID's letter, and the UID's digits. */
export function formatRid({ schedule, day }: Run): string {
  return `${formatBasicDate(day)}${schedule.uid.charCodeAt(0)}${schedule.uid.slice(1)}`;
}

export function parseRid(rid: string): { uid: string; day: EpochDay } | undefined {
  if (!/^\d{15}$/.test(rid)) return undefined;
  const day = parseIsoDate(`${rid.slice(0, 4)}-${rid.slice(4, 6)}-${rid.slice(6, 8)}`);
  if (Number.isNaN(day)) return undefined;
  return { uid: String.fromCharCode(Number(rid.slice(8, 10))) + rid.slice(10), day };
}
