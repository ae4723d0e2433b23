import { getInterchange, OPERATOR_CHANGE_TIMES } from '../network/hubs';
import { links } from '../network/links';
import { stations } from '../network/stations';
import { getTiploc } from '../schedule/model';
import { formatRecord, formatStationName, LINE_END } from './records';
import type { DateTime } from 'luxon';

const MSN_RECORD_WIDTH = 82;
// MSN grid references are in units of 100 m, added to these constants.
const EASTING_BASE = 10_000;
const NORTHING_BASE = 60_000;

export function* generateMsn(generatedAt: DateTime): Generator<string> {
  const header = `FILE-SPEC=05 1.00 ${generatedAt.toFormat('dd/MM/yy HH.mm.ss')}`;
  yield formatRecord({ 0: 'A', 30: header }, MSN_RECORD_WIDTH);
  for (const { crs, name, eastingKm, northingKm } of stations) {
    const { category, changeMinutes } = getInterchange(crs);
    const fields = {
      0: 'A',
      5: formatStationName(name),
      35: String(category),
      36: getTiploc({ crs, kind: 'stop' }),
      43: crs,
      49: crs,
      52: String(EASTING_BASE + Math.round(eastingKm * 10)),
      57: 'E',
      58: String(NORTHING_BASE + Math.round(northingKm * 10)),
      63: String(changeMinutes).padStart(2),
    };
    yield formatRecord(fields, MSN_RECORD_WIDTH);
  }
  yield formatRecord({ 0: 'End of File' }, MSN_RECORD_WIDTH);
}

export function* generateAlf(): Generator<string> {
  for (const { mode, fromCrs, toCrs, minutes, startTime, endTime } of links) {
    const hours = `S=${startTime},E=${endTime}`;
    yield `M=${mode},O=${fromCrs},D=${toCrs},T=${minutes},${hours},P=4,R=1111111${LINE_END}`;
  }
}

export function* generateTsi(): Generator<string> {
  for (const { crs, from, to, minutes } of OPERATOR_CHANGE_TIMES) {
    yield `${crs},${from},${to},${minutes},${LINE_END}`;
  }
}
