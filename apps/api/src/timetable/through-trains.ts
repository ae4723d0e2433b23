import { getOrCreate } from '../routing/collections';
import { findRecordInForce } from './calendar';
import type { TimeSpan } from './time-span';
import type { Association, Schedule, Timetable } from './timetable';

/** Limits the work that circular associations can cause. Real trains need three. */
const MAX_SECTION_COUNT = 4;

/** The rows from `startRow` up to `endRow` of the train that runs to `schedule` on `day`. */
export interface Section {
  schedule: Schedule;
  day: number;
  startRow: number;
  endRow: number;
}

interface TrainCall {
  schedule: Schedule;
  day: number;
  row: number;
}

/** Passengers who arrive on `from` can stay aboard and leave on `to`. */
interface Continuation {
  from: TrainCall;
  to: TrainCall;
}

function findTrainCall(timetable: Timetable, uid: string, day: number, location: number) {
  const schedule = findRecordInForce(timetable.schedulesByUid.get(uid) ?? [], day);
  if (!schedule) return null;
  const { startRow, endRow } = schedule;
  const position = timetable.calls.locations.subarray(startRow, endRow).indexOf(location);
  return position < 0 ? null : { schedule, day, row: startRow + position };
}

function findContinuation(timetable: Timetable, records: readonly Association[], day: number) {
  const association = findRecordInForce(records, day);
  if (!association?.kind) return null;
  const { mainUid, mainLocation, otherUid, otherLocation, otherDayOffset } = association;
  const main = findTrainCall(timetable, mainUid, day, mainLocation);
  const other = findTrainCall(timetable, otherUid, day + otherDayOffset, otherLocation);
  if (!main || !other) return null;
  return association.kind === 'divide' ? { from: main, to: other } : { from: other, to: main };
}

/** An overlay can retime one portion, so that it no longer meets the other. */
function doPortionsMeet({ calls }: Timetable, span: TimeSpan, { from, to }: Continuation): boolean {
  const getTime = (times: Int16Array, { schedule, day, row }: TrainCall) =>
    (times[row] ?? 0) + span.getScheduleShift(schedule, day);
  return getTime(calls.workingArrivals, from) <= getTime(calls.workingDepartures, to);
}

function getTrainKey({ schedule, day }: Omit<TrainCall, 'row'>): string {
  return `${schedule.startRow}:${day}`;
}

/**
 * Returns every way to stay aboard through joins and divides in `span`. Each section's last row and
 * the next one's first row are the same call.
 */
export function listThroughTrains(timetable: Timetable, span: TimeSpan): Section[][] {
  const continuationsByTrain = new Map<string, Continuation[]>();
  for (const records of timetable.associationGroups) {
    for (const day of span.days) {
      const continuation = findContinuation(timetable, records, day);
      if (!continuation || !doPortionsMeet(timetable, span, continuation)) continue;
      getOrCreate(continuationsByTrain, getTrainKey(continuation.from), () => []).push(
        continuation,
      );
    }
  }

  const throughTrains: Section[][] = [];
  const extendTrain = (earlier: Section[], startRow: number, { from, to }: Continuation) => {
    const sections = [
      ...earlier,
      { schedule: from.schedule, day: from.day, startRow, endRow: from.row + 1 },
    ];
    const { schedule, day, row } = to;
    throughTrains.push([...sections, { schedule, day, startRow: row, endRow: schedule.endRow }]);
    if (sections.length + 1 === MAX_SECTION_COUNT) return;
    for (const next of continuationsByTrain.get(getTrainKey(to)) ?? []) {
      if (next.from.row > row) extendTrain(sections, row, next);
    }
  };
  for (const continuation of [...continuationsByTrain.values()].flat()) {
    extendTrain([], continuation.from.schedule.startRow, continuation);
  }
  return throughTrains;
}
