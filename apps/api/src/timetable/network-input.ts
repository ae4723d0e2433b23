import { getItem } from '../routing/collections';
import { NO_TIME, type NetworkInput, type Trip } from '../routing/model';
import { findRecordInForce } from './calendar';
import { Int16List } from './int16-list';
import { listLinks } from './link-windows';
import { listThroughTrains, type Section } from './through-trains';
import type { TimeSpan } from './time-span';
import { NO_STATION, type Timetable } from './timetable';

interface PublicCall {
  station: number;
  arrival: number;
  departure: number;
}

function shiftTime(time: number | undefined, shift: number): number {
  return time === undefined || time === NO_TIME ? NO_TIME : time + shift;
}

function getFirstTime({ arrival, departure }: PublicCall): number {
  if (arrival === NO_TIME) return departure;
  return departure === NO_TIME ? arrival : Math.min(arrival, departure);
}

function getLastTime({ arrival, departure }: PublicCall): number {
  return Math.max(arrival, departure);
}

function isInTimeOrder(calls: readonly PublicCall[]): boolean {
  return calls
    .slice(1)
    .every((call, index) => getFirstTime(call) >= getLastTime(getItem(calls, index)));
}

/** Where two sections meet, the call has the first one's arrival and the second one's departure. */
function listPublicCalls(timetable: Timetable, span: TimeSpan, sections: readonly Section[]) {
  const { locations, arrivals, departures } = timetable.calls;
  const calls: PublicCall[] = [];
  const addCall = (row: number, arrival: number, departure: number) => {
    const station = timetable.stationByLocation[locations[row] ?? 0] ?? NO_STATION;
    if (station === NO_STATION || (arrival === NO_TIME && departure === NO_TIME)) return;
    calls.push({ station, arrival, departure });
  };

  let arrival = NO_TIME;
  for (const { schedule, day, startRow, endRow } of sections) {
    const shift = span.getScheduleShift(schedule, day);
    for (let row = startRow; row < endRow - 1; row++) {
      addCall(row, arrival, shiftTime(departures[row], shift));
      arrival = shiftTime(arrivals[row + 1], shift);
    }
  }
  addCall(getItem(sections, sections.length - 1).endRow - 1, arrival, NO_TIME);
  return calls;
}

/** Applies the calendars of `timetable`, and returns the trips and links that run during `span`. */
export function createNetworkInput(timetable: Timetable, span: TimeSpan): NetworkInput {
  const trips: Trip[] = [];
  const stations = new Int16List();
  const arrivals = new Int16List();
  const departures = new Int16List();

  const addTrip = (sections: readonly Section[]) => {
    const calls = listPublicCalls(timetable, span, sections);
    if (calls.length < 2) return;
    if (getFirstTime(getItem(calls, 0)) > span.end) return;
    if (getLastTime(getItem(calls, calls.length - 1)) < span.start) return;
    // Each schedule's public times are in order, but those of two schedules need not be.
    if (sections.length > 1 && !isInTimeOrder(calls)) return;

    const { operator, mode } = getItem(sections, 0).schedule;
    const firstCall = stations.length;
    trips.push({ firstCall, lastCall: firstCall + calls.length - 1, operator, mode });
    for (const { station, arrival, departure } of calls) {
      stations.push(station);
      arrivals.push(arrival);
      departures.push(departure);
    }
  };

  for (const schedules of timetable.schedulesByUid.values()) {
    for (const day of span.days) {
      const schedule = findRecordInForce(schedules, day);
      if (!schedule) continue;
      addTrip([{ schedule, day, startRow: schedule.startRow, endRow: schedule.endRow }]);
    }
  }
  listThroughTrains(timetable, span).forEach(addTrip);

  return {
    stations: timetable.stations,
    trips,
    calls: {
      stations: stations.toArray(),
      arrivals: arrivals.toArray(),
      departures: departures.toArray(),
    },
    links: listLinks(timetable.linkedPairs, span),
  };
}
