import { appendToGroup } from '../arrays';
import { getDayOffsets, getLondonDay, MINUTE_MS } from './london-time';
import { CALL_KINDS, groupByPattern, type Schedule } from './model';
import { getOriginInstant, isOperating, parseRid, type Run } from './run';

export interface Departure {
  run: Run;
  callIndex: number;
  scheduledAt: number;
}

interface BoardingPoint {
  schedules: readonly Schedule[];
  callIndex: number;
  offsetMs: number;
}

/** Finds runs by rid, and by station and time. It stores nothing per date. */
export class ScheduleIndex {
  private readonly scheduleByUid = new Map<string, Schedule>();
  private readonly boardingPointsByCrs = new Map<string, BoardingPoint[]>();

  constructor(readonly schedules: readonly Schedule[]) {
    for (const schedule of schedules) this.scheduleByUid.set(schedule.uid, schedule);
    for (const [pattern, patternSchedules] of groupByPattern(schedules)) {
      for (const [callIndex, call] of pattern.calls.entries()) {
        if (!CALL_KINDS[call.kind].canBoard) continue;
        appendToGroup(this.boardingPointsByCrs, call.crs, {
          schedules: patternSchedules,
          callIndex,
          offsetMs: call.departureOffset * MINUTE_MS,
        });
      }
    }
  }

  findRun(rid: string): Run | undefined {
    const parsed = parseRid(rid);
    const schedule = parsed && this.scheduleByUid.get(parsed.uid);
    if (!schedule) return undefined;
    const run = { schedule, day: parsed.day };
    return isOperating(run) ? run : undefined;
  }

  /** Returns the departures scheduled from `startAt` to `endAt` inclusive, unsorted. */
  findDepartures(crs: string, startAt: number, endAt: number): Departure[] {
    const departures: Departure[] = [];
    for (const { schedules, callIndex, offsetMs } of this.boardingPointsByCrs.get(crs) ?? []) {
      const lastDay = getLondonDay(endAt - offsetMs);
      for (let day = getLondonDay(startAt - offsetMs); day <= lastDay; day++) {
        const dayOffsets = getDayOffsets(day);
        for (const schedule of schedules) {
          const run = { schedule, day };
          const scheduledAt = getOriginInstant(run, dayOffsets) + offsetMs;
          if (scheduledAt >= startAt && scheduledAt <= endAt && isOperating(run)) {
            departures.push({ run, callIndex, scheduledAt });
          }
        }
      }
    }
    return departures;
  }
}
