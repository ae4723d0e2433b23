import { MS_PER_MINUTE } from '@rightaway/shared';
import { IANAZone } from 'luxon';
import { LONDON_ZONE } from '../common/london-time';
import { getOrCreate } from '../routing/collections';
import { MINUTES_PER_DAY } from './calendar';
import { MAX_OVERNIGHT_DAYS } from './call-reader';
import type { Schedule } from './timetable';

/** On the day that the clocks change, feed times before 02:00 keep the previous day's offset. */
const OFFSET_CHANGE_TIME = 2 * 60;
const NOON = 12 * 60;
const OVERGROUND_OPERATOR = 'LO';

/** The times that a search may touch, in minutes from 00:00 UTC on `baseDay`, both inclusive. */
export class TimeSpan {
  /** Every day whose trains or links can fall within the span. */
  readonly days: number[] = [];
  private readonly utcOffsetByDay = new Map<number, number>();

  constructor(
    private readonly baseDay: number,
    readonly start: number,
    readonly end: number,
  ) {
    const firstDay = baseDay + Math.floor(start / MINUTES_PER_DAY) - MAX_OVERNIGHT_DAYS;
    // In summer, a day starts at 23:00 UTC on the day before.
    const lastDay = baseDay + Math.floor(end / MINUTES_PER_DAY) + 1;
    for (let day = firstDay; day <= lastDay; day++) this.days.push(day);
  }

  /** Converts `clockTime`, in wall-clock minutes from the start of `day`, to the span's minutes. */
  convertClockTime(day: number, clockTime: number): number {
    const offsetDay = day + Math.floor((clockTime - OFFSET_CHANGE_TIME) / MINUTES_PER_DAY);
    return (day - this.baseDay) * MINUTES_PER_DAY + clockTime - this.getUtcOffset(offsetDay);
  }

  /** Returns what to add to the times of `schedule` on `day`. It keeps its origin's UTC offset. */
  getScheduleShift(schedule: Schedule, day: number): number {
    const referenceTime = this.isInRepeatedHour(schedule, day) ? NOON : schedule.originTime;
    return this.convertClockTime(day, referenceTime) - referenceTime;
  }

  /**
   * The feed cannot say which 01:xx it means when the clocks go back. The Overground runs through
   * both, and publishes the second as new schedules for that day alone.
   */
  private isInRepeatedHour(schedule: Schedule, day: number): boolean {
    return (
      schedule.operator === OVERGROUND_OPERATOR &&
      schedule.stpIndicator === 'N' &&
      schedule.firstDay === schedule.lastDay &&
      Math.floor(schedule.originTime / 60) === 1 &&
      this.getUtcOffset(day) < this.getUtcOffset(day - 1)
    );
  }

  private getUtcOffset(day: number): number {
    return getOrCreate(this.utcOffsetByDay, day, () =>
      IANAZone.create(LONDON_ZONE).offset((day * MINUTES_PER_DAY + NOON) * MS_PER_MINUTE),
    );
  }
}
