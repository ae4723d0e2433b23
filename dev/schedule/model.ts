import { appendToGroup } from '../arrays';
import type { EpochDay } from './london-time';

export type Mode = 'train' | 'bus' | 'ferry';

/** What a train does at a location. `activity` is the code that both feeds use for it. */
export const CALL_KINDS = {
  origin: { activity: 'TB', canBoard: true, canAlight: false, isPass: false },
  stop: { activity: 'T ', canBoard: true, canAlight: true, isPass: false },
  pickUp: { activity: 'U ', canBoard: true, canAlight: false, isPass: false },
  setDown: { activity: 'D ', canBoard: false, canAlight: true, isPass: false },
  terminus: { activity: 'TF', canBoard: false, canAlight: true, isPass: false },
  operational: { activity: 'OP', canBoard: false, canAlight: false, isPass: false },
  pass: { activity: '', canBoard: false, canAlight: false, isPass: true },
  /** A timing point on the approach to the station `crs`. The feeds give it no station code. */
  junction: { activity: '', canBoard: false, canAlight: false, isPass: true },
} as const;

export type CallKind = keyof typeof CALL_KINDS;

export interface Call {
  crs: string;
  kind: CallKind;
  /** Minutes after the departure from the origin. */
  arrivalOffset: number;
  departureOffset: number;
  platform?: string;
  carriages?: number;
}

/** A route with its running times, shared by every train that follows it. */
export interface Pattern {
  operatorCode: string;
  mode: Mode;
  /** Stopping, express, sleeper, replacement bus, scheduled bus, ship. */
  category: 'OO' | 'XX' | 'XZ' | 'BR' | 'BS' | 'SS';
  calls: readonly Call[];
  hasReplacementBuses?: boolean;
}

export interface Schedule {
  /** A letter and five digits. */
  uid: string;
  pattern: Pattern;
  /** Wall-clock minute of the day at the origin, 0 to 1439. */
  departureMinute: number;
  /** The only date of operation. Without it, the schedule runs daily. */
  day?: EpochDay;
  /** Starts in the second 01:00 to 01:59 of the night when clocks go back. */
  isInRepeatedHour?: boolean;
  associations: Association[];
}

/** `portion` divides from `main`, or joins it, at `crs`. Both schedules list the association. */
export interface Association {
  category: 'divide' | 'join';
  crs: string;
  main: Schedule;
  portion: Schedule;
  /** The portion's origin date minus the main train's: -1, 0 or 1. */
  dayOffset: number;
}

export function addAssociation(association: Association): void {
  association.main.associations.push(association);
  association.portion.associations.push(association);
}

export function formatUid(letter: string, serialNumber: number): string {
  return `${letter}${String(serialNumber).padStart(5, '0')}`;
}

export function getTiploc({ crs, kind }: Pick<Call, 'crs' | 'kind'>): string {
  return kind === 'junction' ? `${crs}JN` : `${crs}STN`;
}

export function getHeadcode({ pattern, uid }: Schedule): string {
  if (pattern.mode !== 'train') return '0B00';
  return `${pattern.category === 'OO' ? 2 : 1}${uid.charAt(0)}${uid.slice(-2)}`;
}

export function groupByPattern(schedules: readonly Schedule[]): Map<Pattern, Schedule[]> {
  const schedulesByPattern = new Map<Pattern, Schedule[]>();
  for (const schedule of schedules) appendToGroup(schedulesByPattern, schedule.pattern, schedule);
  return schedulesByPattern;
}
