import { NO_TIME } from '../routing/model';
import { MINUTES_PER_DAY } from './calendar';
import { FeedError } from './feed-error';
import { readTime } from './fields';
import { Int16List } from './int16-list';
import type { ScheduleCalls } from './timetable';

/** A schedule ends at most this many days after the day on which it starts. */
export const MAX_OVERNIGHT_DAYS = 2;

const MAX_LOCATION_COUNT = 2 ** 15;
/** A smaller fall in working time is a fault in the data, and not midnight. */
const MIN_MIDNIGHT_FALL_MINUTES = 6 * 60;
/** A public time of 0000 means "none", unless the working time is this close to midnight. */
const MIDNIGHT_TOLERANCE_MINUTES = 5;

const ACTIVITY_FIELD_WIDTH = 12;
const CAN_BOARD = 1;
const CAN_ALIGHT = 2;
const permissionsByActivity = new Map([
  ['TB', CAN_BOARD],
  ['TF', CAN_ALIGHT],
  ['T ', CAN_BOARD | CAN_ALIGHT],
  ['R ', CAN_BOARD | CAN_ALIGHT],
]);

const PASS_TIME_COLUMN = 20;

/** The columns of a record's fields. LO and LT records have one time for arriving and leaving. */
const INTERMEDIATE_LAYOUT = {
  workingArrival: 10,
  workingDeparture: 15,
  arrival: 25,
  departure: 29,
  activities: 42,
  permissionMask: CAN_BOARD | CAN_ALIGHT,
};
const END_POINT_LAYOUT = { workingArrival: 10, workingDeparture: 10, arrival: 15, departure: 15 };
const ORIGIN_LAYOUT = { ...END_POINT_LAYOUT, activities: 29, permissionMask: CAN_BOARD };
const TERMINUS_LAYOUT = { ...END_POINT_LAYOUT, activities: 25, permissionMask: CAN_ALIGHT };

type RecordLayout = typeof INTERMEDIATE_LAYOUT;

/** Returns the `CAN_BOARD` and `CAN_ALIGHT` bits of the two-character activities at `column`. */
function readPermissions(line: string, column: number): number {
  let general = 0;
  let oneWay = 0;
  for (let slot = column; slot < column + ACTIVITY_FIELD_WIDTH; slot += 2) {
    if (line[slot] === ' ') continue;
    const activity = line.slice(slot, slot + 2);
    if (activity === 'N ') return 0;
    if (activity === 'U ') oneWay |= CAN_BOARD;
    else if (activity === 'D ') oneWay |= CAN_ALIGHT;
    else general |= permissionsByActivity.get(activity) ?? 0;
  }
  // A request stop that is also marked "set down only" cannot be boarded.
  return oneWay || general;
}

/** Reads LO, LI and LT records into `ScheduleCalls`. */
export class CallReader {
  /** Location indexes by TIPLOC and suffix, eight characters in all. */
  readonly locationByKey = new Map<string, number>();
  private readonly locations = new Int16List();
  private readonly arrivals = new Int16List();
  private readonly departures = new Int16List();
  private readonly workingArrivals = new Int16List();
  private readonly workingDepartures = new Int16List();
  private lastWorkingTime = 0;

  get rowCount(): number {
    return this.locations.length;
  }

  getLocation(key: string): number {
    let location = this.locationByKey.get(key);
    if (location === undefined) {
      location = this.locationByKey.size;
      if (location === MAX_LOCATION_COUNT) throw new FeedError(`over ${location} locations`);
      this.locationByKey.set(key, location);
    }
    return location;
  }

  /** Reads an LO record, and returns its working departure. */
  readOrigin(line: string): number {
    this.lastWorkingTime = readTime(line, ORIGIN_LAYOUT.workingDeparture);
    this.readCall(line, ORIGIN_LAYOUT);
    return this.lastWorkingTime;
  }

  readIntermediate(line: string): void {
    const isPassingPoint = line[PASS_TIME_COLUMN] !== ' ';
    if (!isPassingPoint) this.readCall(line, INTERMEDIATE_LAYOUT);
  }

  readTerminus(line: string): void {
    this.readCall(line, TERMINUS_LAYOUT);
  }

  getCalls(): ScheduleCalls {
    return {
      locations: this.locations.toArray(),
      arrivals: this.arrivals.toArray(),
      departures: this.departures.toArray(),
      workingArrivals: this.workingArrivals.toArray(),
      workingDepartures: this.workingDepartures.toArray(),
    };
  }

  private readCall(line: string, layout: RecordLayout): void {
    const workingArrival = this.readWorkingTime(line, layout.workingArrival);
    const workingDeparture = this.readWorkingTime(line, layout.workingDeparture);
    const permissions = readPermissions(line, layout.activities) & layout.permissionMask;
    const arrival =
      permissions & CAN_ALIGHT
        ? this.readPublicTime(line, layout.arrival, workingArrival)
        : NO_TIME;
    const departure =
      permissions & CAN_BOARD
        ? this.readPublicTime(line, layout.departure, workingDeparture)
        : NO_TIME;
    this.locations.push(this.getLocation(line.slice(2, 10)));
    this.arrivals.push(arrival);
    this.departures.push(departure);
    this.workingArrivals.push(workingArrival);
    this.workingDepartures.push(workingDeparture);
  }

  private readWorkingTime(line: string, column: number): number {
    const clockTime = readTime(line, column);
    const earliestTime = this.lastWorkingTime - MIN_MIDNIGHT_FALL_MINUTES;
    const dayOffset = Math.ceil((earliestTime - clockTime) / MINUTES_PER_DAY);
    const time = clockTime + dayOffset * MINUTES_PER_DAY;
    if (time >= (MAX_OVERNIGHT_DAYS + 1) * MINUTES_PER_DAY) {
      throw new FeedError(`the schedule passes midnight more than ${MAX_OVERNIGHT_DAYS} times`);
    }
    this.lastWorkingTime = time;
    return time;
  }

  /** Returns the public time, on the day that puts it nearest to its working time, or `NO_TIME`. */
  private readPublicTime(line: string, column: number, workingTime: number): number {
    const clockTime = readTime(line, column);
    const dayOffset = Math.round((workingTime - clockTime) / MINUTES_PER_DAY);
    const time = clockTime + dayOffset * MINUTES_PER_DAY;
    const isAbsent = clockTime === 0 && Math.abs(time - workingTime) > MIDNIGHT_TOLERANCE_MINUTES;
    return isAbsent ? NO_TIME : time;
  }
}
