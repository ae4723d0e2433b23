import { getOrCreate } from '../routing/collections';
import type { Mode } from '../routing/model';
import { CallReader } from './call-reader';
import { FeedError } from './feed-error';
import { isCrs, readStpRecord } from './fields';
import type { Association, Schedule } from './timetable';

export const CHANGES_ONLY_MESSAGE = 'the feed holds changes only, and a full refresh is required';

const RECORD_WIDTH = 80;
const MAX_SCHEDULES_PER_UID = 5000;
const FREIGHT_STATUSES = 'FT23';

const modeByStatus: Record<string, Mode> = { B: 'bus', 5: 'bus', S: 'ferry', 4: 'ferry' };
const modeByCategory: Record<string, Mode> = { BR: 'bus', BS: 'bus', SS: 'ferry', OL: 'metro' };
const kindByCategory: Record<string, Association['kind']> = { JJ: 'join', VV: 'divide' };
const dayOffsetByIndicator: Record<string, number> = { N: 1, P: -1 };

export interface TiplocRecord {
  tiploc: string;
  crs: string;
  name: string;
}

/** Revisions and deletions occur only in a changes-only file. */
function assertIsNewRecord(line: string): void {
  if (line[2] === 'R' || line[2] === 'D') throw new FeedError(CHANGES_ONLY_MESSAGE);
}

/** Reads the lines of the MCA and ZTR files. */
export class ScheduleReader {
  readonly callReader = new CallReader();
  readonly tiplocRecords: TiplocRecord[] = [];
  readonly schedulesByUid = new Map<string, Schedule[]>();
  readonly associationsByKey = new Map<string, Association[]>();
  scheduleCount = 0;
  /** The schedule whose LT record is still to come. */
  private openSchedule: Schedule | null = null;
  private hasOrigin = false;
  private carriesPassengers = false;
  private isTrailerExpected = false;

  readLine(unpaddedLine: string): void {
    const line = unpaddedLine.padEnd(RECORD_WIDTH);
    const recordType = line.slice(0, 2);
    switch (recordType) {
      case 'LI':
      case 'LO':
      case 'LT':
        this.readLocation(recordType, line);
        break;
      case 'BS':
        this.readSchedule(line);
        break;
      case 'BX':
        if (this.openSchedule) this.openSchedule.operator = line.slice(11, 13).trim();
        break;
      case 'AA':
        this.readAssociation(line);
        break;
      case 'TI':
        this.readTiploc(line);
        break;
      case 'HD':
        if (line[46] === 'U') throw new FeedError(CHANGES_ONLY_MESSAGE);
        this.isTrailerExpected = true;
        break;
      case 'ZZ':
        this.isTrailerExpected = false;
    }
  }

  /** Throws unless the file called `fileName` ended where a whole file can. */
  finishFile(fileName: string): void {
    if (this.openSchedule) {
      throw new FeedError(`${fileName} is truncated: its last schedule has no LT record`);
    }
    if (this.isTrailerExpected) {
      throw new FeedError(`${fileName} is truncated: it has an HD record and no ZZ record`);
    }
  }

  private readSchedule(line: string): void {
    assertIsNewRecord(line);
    if (this.openSchedule) throw new FeedError('the previous schedule has no LT record');
    const { firstDay, lastDay, weekdayMask, stpIndicator } = readStpRecord(line, 9);
    const status = line.charAt(29);
    const category = line.slice(30, 32);
    const schedule: Schedule = {
      firstDay,
      lastDay,
      weekdayMask,
      stpIndicator,
      operator: '',
      mode: modeByStatus[status] ?? modeByCategory[category] ?? 'train',
      originTime: 0,
      startRow: this.callReader.rowCount,
      endRow: this.callReader.rowCount,
    };
    this.addSchedule(line.slice(3, 9), schedule);
    this.openSchedule = stpIndicator === 'C' ? null : schedule;
    this.hasOrigin = false;
    // Freight and empty stock get no calls, but still replace the schedules that they overlay.
    this.carriesPassengers = !FREIGHT_STATUSES.includes(status) && !category.startsWith('E');
  }

  private addSchedule(uid: string, schedule: Schedule): void {
    const schedules = this.schedulesByUid.get(uid) ?? [];
    if (schedules.length === MAX_SCHEDULES_PER_UID) {
      throw new FeedError(`over ${MAX_SCHEDULES_PER_UID} schedules have the same UID`);
    }
    // Unlike push, concat reserves no spare capacity, which adds up over 250,000 UIDs.
    this.schedulesByUid.set(uid, schedules.concat([schedule]));
    this.scheduleCount++;
  }

  private readLocation(recordType: 'LO' | 'LI' | 'LT', line: string): void {
    const schedule = this.openSchedule;
    if (!schedule || this.hasOrigin === (recordType === 'LO')) {
      throw new FeedError(`${recordType} record out of sequence`);
    }
    this.hasOrigin = true;
    if (recordType === 'LT') this.openSchedule = null;
    if (!this.carriesPassengers) return;

    if (recordType === 'LI') this.callReader.readIntermediate(line);
    else if (recordType === 'LT') this.callReader.readTerminus(line);
    else schedule.originTime = this.callReader.readOrigin(line);
    schedule.endRow = this.callReader.rowCount;
  }

  private readAssociation(line: string): void {
    assertIsNewRecord(line);
    const mainUid = line.slice(3, 9);
    const otherUid = line.slice(9, 15);
    const tiploc = line.slice(37, 44);
    const isForPassengers = line[47] === 'P';
    getOrCreate(this.associationsByKey, mainUid + otherUid + tiploc, () => []).push({
      ...readStpRecord(line, 15),
      kind: isForPassengers ? (kindByCategory[line.slice(34, 36)] ?? null) : null,
      mainUid,
      otherUid,
      mainLocation: this.callReader.getLocation(tiploc + line.charAt(44)),
      otherLocation: this.callReader.getLocation(tiploc + line.charAt(45)),
      otherDayOffset: dayOffsetByIndicator[line.charAt(36)] ?? 0,
    });
  }

  private readTiploc(line: string): void {
    const crs = line.slice(53, 56);
    if (!isCrs(crs)) return;
    this.tiplocRecords.push({ tiploc: line.slice(2, 9), crs, name: line.slice(18, 44) });
  }
}
