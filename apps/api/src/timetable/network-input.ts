import { getItem } from '../routing/collections';
import { NO_TIME, type CallTable, type NetworkInput, type Trip } from '../routing/model';
import { findRecordInForce } from './calendar';
import { Int16List } from './int16-list';
import { listLinks } from './link-windows';
import { listThroughTrains, type Section } from './through-trains';
import type { TimeSpan } from './time-span';
import { NO_STATION, type Timetable } from './timetable';

/** Trains are selected by working times, which differ from public ones by less than this. */
const SPAN_MARGIN_MINUTES = 60;

function shiftTime(time: number | undefined, shift: number): number {
  return time === undefined || time === NO_TIME ? NO_TIME : time + shift;
}

/** Collects the public calls of trains into a `CallTable`. */
class TripCollector {
  readonly trips: Trip[] = [];
  private readonly stations = new Int16List();
  private readonly arrivals = new Int16List();
  private readonly departures = new Int16List();
  private lastTime = NO_TIME;

  constructor(
    private readonly timetable: Timetable,
    private readonly span: TimeSpan,
  ) {}

  /** Where two sections meet, the call has the first's arrival and the second's departure. */
  addTrip(sections: readonly Section[]): void {
    const firstSection = getItem(sections, 0);
    const lastSection = getItem(sections, sections.length - 1);
    if (!this.overlapsSpan(firstSection, lastSection)) return;

    const { arrivals, departures } = this.timetable.calls;
    const firstCall = this.stations.length;
    this.lastTime = NO_TIME;
    let arrival = NO_TIME;
    for (const { schedule, day, startRow, endRow } of sections) {
      const shift = this.span.getScheduleShift(schedule, day);
      for (let row = startRow; row < endRow - 1; row++) {
        this.addCall(row, arrival, shiftTime(departures[row], shift));
        arrival = shiftTime(arrivals[row + 1], shift);
      }
    }
    this.addCall(lastSection.endRow - 1, arrival, NO_TIME);

    const { operator, mode } = firstSection.schedule;
    const lastCall = this.stations.length - 1;
    if (lastCall > firstCall) this.trips.push({ firstCall, lastCall, operator, mode });
  }

  getCalls(): CallTable {
    return {
      stations: this.stations.toArray(),
      arrivals: this.arrivals.toArray(),
      departures: this.departures.toArray(),
    };
  }

  private overlapsSpan(first: Section, last: Section): boolean {
    const { span, timetable } = this;
    const start = first.schedule.originTime + span.getScheduleShift(first.schedule, first.day);
    const finalArrival = timetable.calls.workingArrivals[last.endRow - 1] ?? 0;
    const end = finalArrival + span.getScheduleShift(last.schedule, last.day);
    return start <= span.end + SPAN_MARGIN_MINUTES && end >= span.start - SPAN_MARGIN_MINUTES;
  }

  /** A time before one of the previous call's is a fault in the feed, so it is not offered. */
  private addCall(row: number, feedArrival: number, feedDeparture: number): void {
    const { calls, stationByLocation } = this.timetable;
    const station = stationByLocation[calls.locations[row] ?? 0] ?? NO_STATION;
    const arrival = feedArrival < this.lastTime ? NO_TIME : feedArrival;
    const departure = feedDeparture < this.lastTime ? NO_TIME : feedDeparture;
    if (station === NO_STATION || (arrival === NO_TIME && departure === NO_TIME)) return;
    this.stations.push(station);
    this.arrivals.push(arrival);
    this.departures.push(departure);
    this.lastTime = Math.max(arrival, departure);
  }
}

/** Applies the calendars of `timetable`, and returns the trips and links that run during `span`. */
export function createNetworkInput(timetable: Timetable, span: TimeSpan): NetworkInput {
  const collector = new TripCollector(timetable, span);
  for (const schedules of timetable.schedulesByUid.values()) {
    for (const day of span.days) {
      const schedule = findRecordInForce(schedules, day);
      if (!schedule) continue;
      collector.addTrip([{ schedule, day, startRow: schedule.startRow, endRow: schedule.endRow }]);
    }
  }
  for (const sections of listThroughTrains(timetable, span)) collector.addTrip(sections);

  return {
    stations: timetable.stations,
    trips: collector.trips,
    calls: collector.getCalls(),
    links: listLinks(timetable.linkedPairs, span),
  };
}
