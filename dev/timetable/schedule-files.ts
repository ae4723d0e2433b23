import { stations } from '../network/stations';
import { formatIsoDate, getDayOffsets, type EpochDay } from '../schedule/london-time';
import {
  CALL_KINDS,
  getHeadcode,
  getTiploc,
  type Association,
  type Call,
  type Schedule,
} from '../schedule/model';
import { isOperating } from '../schedule/run';
import { formatRecord, formatShortDate, formatStationName, formatTime, padRecord } from './records';

export interface Period {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

const EVERY_DAY_MASK = '1111111';
const NO_PUBLIC_TIME = '0000';
const STATUS_BY_MODE = { train: 'P', bus: 'B', ferry: 'S' };
const ASSOCIATION_CODES = { divide: 'VV', join: 'JJ' };

/** Scheduled buses and ships belong in ZTR; trains and replacement buses in MCA. */
function isZtrSchedule({ pattern }: Schedule): boolean {
  return pattern.category === 'BS' || pattern.category === 'SS';
}

/** Formats the first date, last date and day mask, which are adjacent in BS and AA records. */
function formatCalendar(day: EpochDay | undefined, { firstDay, lastDay }: Period): string {
  return formatShortDate(day ?? firstDay) + formatShortDate(day ?? lastDay) + EVERY_DAY_MASK;
}

// There are half a million of these records, so they use templates, which are faster than columns.
function formatCall(call: Call, tiploc: string, departureMinute: number): string {
  const { activity, canAlight, canBoard, isPass } = CALL_KINDS[call.kind];
  const { kind, platform = '' } = call;
  const location = tiploc.padEnd(8);
  const arrival = formatTime(departureMinute + call.arrivalOffset);
  const departure = formatTime(departureMinute + call.departureOffset);
  if (kind === 'origin') {
    return padRecord(`LO${location}${departure} ${departure}${platform.padEnd(10)}${activity}`);
  }
  if (kind === 'terminus') {
    return padRecord(`LT${location}${arrival} ${arrival}${platform.padEnd(6)}${activity}`);
  }
  const workingTimes = isPass ? `${departure} `.padStart(15) : `${arrival} ${departure}`.padEnd(15);
  const publicArrival = canAlight ? arrival : NO_PUBLIC_TIME;
  const publicDeparture = canBoard ? departure : NO_PUBLIC_TIME;
  const times = workingTimes + publicArrival + publicDeparture;
  return padRecord(`LI${location}${times}${platform.padEnd(9)}${activity}`);
}

function formatSchedule(schedule: Schedule, period: Period): string {
  const { uid, pattern, day, departureMinute, isInRepeatedHour } = schedule;
  const getLocation = isZtrSchedule(schedule) ? (call: Call) => `${call.crs}----` : getTiploc;
  return [
    formatRecord({
      0: 'BSN',
      3: uid,
      9: formatCalendar(day, period),
      29: STATUS_BY_MODE[pattern.mode],
      30: pattern.category,
      32: getHeadcode(schedule),
      79: isInRepeatedHour ? 'N' : 'P',
    }),
    formatRecord({ 0: 'BX', 11: pattern.operatorCode, 13: 'Y' }),
    ...pattern.calls.map((call) => formatCall(call, getLocation(call), departureMinute)),
  ].join('');
}

function findClockChangeDays({ firstDay, lastDay }: Period): EpochDay[] {
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
  return days.filter((day) => getDayOffsets(day).beforeMs !== getDayOffsets(day).afterMs);
}

function* generateSchedules(schedules: readonly Schedule[], period: Period): Generator<string> {
  const clockChangeDays = findClockChangeDays(period);
  for (const schedule of schedules) {
    yield formatSchedule(schedule, period);
    for (const day of clockChangeDays) {
      if (schedule.day !== undefined || isOperating({ schedule, day })) continue;
      yield formatRecord({ 0: 'BSN', 3: schedule.uid, 9: formatCalendar(day, period), 79: 'C' });
    }
  }
  yield formatRecord({ 0: 'ZZ' });
}

function formatAssociation(association: Association, period: Period): string {
  const { main, portion, category, crs, dayOffset } = association;
  return formatRecord({
    0: 'AAN',
    3: main.uid,
    9: portion.uid,
    15: formatCalendar(main.day, period),
    34: ASSOCIATION_CODES[category],
    // Previous, same or next day.
    36: 'PSN'.charAt(dayOffset + 1),
    37: getTiploc({ crs, kind: 'stop' }),
    46: 'TP',
    79: 'P',
  });
}

/** Formats `day` as ddMMyy, which only the header uses. */
function formatHeaderDate(day: EpochDay): string {
  return formatIsoDate(day).slice(2).split('-').reverse().join('');
}

export function* generateMca(schedules: readonly Schedule[], period: Period): Generator<string> {
  yield formatRecord({
    0: 'HDRIGHTAWAY.SAMPLE',
    22: formatHeaderDate(period.firstDay),
    28: '2200',
    46: 'FA',
    48: formatHeaderDate(period.firstDay),
    54: formatHeaderDate(period.lastDay),
  });
  for (const { crs, name } of stations) {
    const description = formatStationName(name);
    yield formatRecord({ 0: 'TI', 2: getTiploc({ crs, kind: 'junction' }), 18: description });
    yield formatRecord({ 0: 'TI', 2: getTiploc({ crs, kind: 'stop' }), 18: description, 53: crs });
  }
  for (const association of new Set(schedules.flatMap((schedule) => schedule.associations))) {
    yield formatAssociation(association, period);
  }
  yield* generateSchedules(
    schedules.filter((schedule) => !isZtrSchedule(schedule)),
    period,
  );
}

export function* generateZtr(schedules: readonly Schedule[], period: Period): Generator<string> {
  yield formatRecord({ 0: 'HD' });
  yield* generateSchedules(schedules.filter(isZtrSchedule), period);
}
