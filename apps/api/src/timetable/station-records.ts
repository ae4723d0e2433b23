import { DEFAULT_INTERCHANGE_MINUTES } from '@rightaway/shared';
import type { OperatorChange } from '../routing/model';
import { createFieldError, isCrs, parseInteger } from './fields';

/** An A record of the MSN file: one TIPLOC of a station. */
export interface StationRecord {
  name: string;
  tiploc: string;
  crs: string;
  minorCrs: string;
  isMajor: boolean;
  /** True for a station's extra TIPLOCs, whose names and sizes are not the station's. */
  isSubsidiary: boolean;
  interchangeMinutes: number;
}

/** A row of the TSI file. */
export interface OperatorChangeRecord extends OperatorChange {
  crs: string;
}

/** Parses a line of the MSN file, or returns null if it is not a station. */
export function parseStationRecord(line: string): StationRecord | null {
  if (!line.startsWith('A') || line.includes('FILE-SPEC')) return null;
  const crs = line.slice(49, 52);
  if (!isCrs(crs)) throw createFieldError('station code', crs);
  const category = line[35];
  const minutes = line.slice(63, 65).trim();
  return {
    name: line.slice(5, 35),
    tiploc: line.slice(36, 43),
    crs,
    minorCrs: line.slice(43, 46),
    isMajor: category === '2' || category === '3',
    isSubsidiary: category === '9',
    interchangeMinutes: minutes
      ? parseInteger('change time', minutes)
      : DEFAULT_INTERCHANGE_MINUTES,
  };
}

export function parseOperatorChangeRecord(line: string): OperatorChangeRecord {
  const [crs = '', arrivingOperator = '', departingOperator = '', minutes = ''] = line.split(',');
  return {
    crs,
    arrivingOperator,
    departingOperator,
    minutes: parseInteger('change time', minutes),
  };
}
