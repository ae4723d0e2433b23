import type { Station } from '@rightaway/shared';
import type { CallTable, Interchange, Mode } from '../routing/model';
import type { Calendar, StpRecord } from './calendar';

/** The station of a location that has no station code. */
export const NO_STATION = -1;

export interface TimetableStation extends Station, Interchange {}

export interface Schedule extends StpRecord {
  operator: string;
  mode: Mode;
  /** The working departure from the origin, which decides the schedule's UTC offset. */
  originTime: number;
  /** The schedule's rows of `Timetable.calls` run from `startRow` up to `endRow`. */
  startRow: number;
  endRow: number;
}

/**
 * One row for each location where a train stands, public or not, since trains also join and divide
 * where nobody may board. Times are in minutes from the midnight before `originTime`.
 */
export interface ScheduleCalls extends Omit<CallTable, 'stations'> {
  /** Each distinct TIPLOC and visit suffix is one location. */
  locations: Int16Array;
  /** When the train really stands there, which decides whether two portions meet. */
  workingArrivals: Int16Array;
  workingDepartures: Int16Array;
}

export interface Association extends StpRecord {
  /** Null when passengers cannot stay aboard. */
  kind: 'join' | 'divide' | null;
  mainUid: string;
  otherUid: string;
  mainLocation: number;
  otherLocation: number;
  /** The other train's day less the main train's. */
  otherDayOffset: number;
}

/** One row of the ALF file. It applies in both directions. */
export interface LinkRule extends Calendar {
  mode: Mode;
  minutes: number;
  /** Wall-clock minutes after midnight, both inclusive. `endTime` may be on the next day. */
  startTime: number;
  endTime: number;
  priority: number;
}

export interface LinkedPair {
  stations: [number, number];
  rules: LinkRule[];
}

/** A whole feed, with its calendars not yet applied. */
export interface Timetable {
  /** When the feed was generated, as YYYY-MM-DD. */
  date: string;
  stations: readonly TimetableStation[];
  /** The stations that people can choose: no bus stops, piers or operational locations. */
  passengerStations: readonly Station[];
  stationByLocation: Int16Array;
  /** TIPLOCs that have public calls and no station code. Those calls are left out. */
  unknownTiplocs: readonly string[];
  schedulesByUid: ReadonlyMap<string, readonly Schedule[]>;
  scheduleCount: number;
  calls: ScheduleCalls;
  /** Each group holds the records of one pair of trains at one TIPLOC. */
  associationGroups: readonly (readonly Association[])[];
  linkedPairs: readonly LinkedPair[];
}
