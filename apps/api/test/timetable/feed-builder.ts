/** Writes small feeds in the provider's format. A station's TIPLOC is its code. */
import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after } from 'node:test';
import { ZipFile } from 'yazl';
import { formatRecord } from '../../../../dev/timetable/records';

const DEFAULT_STATIONS = 'RDG TWY MAI SLO PAD KGX CBG DID OXF SWI EUS EDB ABD INV'.split(' ');
const DEFAULT_CALENDAR = { from: '270101', to: '271231', days: '1111111', stp: 'P' };

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rightaway-feed-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));
let fileCount = 0;

/**
 * A call is "RDG 0800" or "RDG 0800 0802" (arrival and departure). To set other fields, pass
 * `[text, { activity, suffix, workingArrival, workingDeparture, pass }]`.
 */
function formatCall(call, index, calls) {
  const [text, options = {}] = [call].flat();
  const [tiploc, arrival = '0000', departure = arrival] = text.split(' ');
  const { activity, suffix = '', workingArrival = arrival, workingDeparture = departure } = options;
  const location = { 2: tiploc, 9: suffix };
  if (options.pass) return formatRecord({ 0: 'LI', ...location, 20: options.pass, 25: '00000000' });
  if (index === 0) {
    return formatRecord({
      0: 'LO',
      ...location,
      10: workingDeparture,
      15: departure,
      29: activity ?? 'TB',
    });
  }
  if (index === calls.length - 1) {
    return formatRecord({
      0: 'LT',
      ...location,
      10: workingArrival,
      15: arrival,
      25: activity ?? 'TF',
    });
  }
  const times = { 10: workingArrival, 15: workingDeparture, 25: arrival, 29: departure };
  return formatRecord({ 0: 'LI', ...location, ...times, 42: activity ?? 'T' });
}

function formatSchedule(schedule, index) {
  const { from, to, days, stp } = { ...DEFAULT_CALENDAR, ...schedule };
  const {
    uid = `T${index}`,
    status = 'P',
    category = 'OO',
    operator = 'GW',
    calls = [],
  } = schedule;
  return [
    formatRecord({ 0: 'BSN', 3: uid, 9: from + to + days, 29: status, 30: category, 79: stp }),
    stp === 'C' ? '' : formatRecord({ 0: 'BX', 11: operator }),
    ...calls.map(formatCall),
  ].join('');
}

function formatAssociation(association) {
  const { from, to, days, stp } = { ...DEFAULT_CALENDAR, ...association };
  const { main, other, category, at, suffixes = '', type = 'P' } = association;
  const trains = { 0: 'AAN', 3: main, 9: other, 15: from + to + days };
  return formatRecord({ ...trains, 34: category, 37: at, 44: suffixes, 47: type, 79: stp });
}

function formatStation({
  crs,
  tiploc = crs,
  minorCrs = crs,
  name = crs,
  category = 0,
  minutes = 5,
}) {
  const codes = { 36: tiploc, 43: minorCrs, 49: crs };
  return formatRecord(
    { 0: 'A', 5: name, 35: `${category}`, ...codes, 63: `${minutes}`.padStart(2) },
    82,
  );
}

/** Returns the text of each file of a feed, by its type. */
export function formatFeed(feed) {
  const {
    schedules = [],
    extraSchedules = [],
    associations = [],
    tiplocs = [],
    stations = [],
  } = feed;
  const defaultStations = DEFAULT_STATIONS.filter((crs) =>
    stations.every((station) => station.crs !== crs),
  );
  return {
    DAT: 'HEAD20270107223000\r\nTAIL\r\n',
    MCA: [
      formatRecord({ 0: 'HD', 22: '010120', 46: 'F' }),
      ...tiplocs.map(({ tiploc, name, crs }) =>
        formatRecord({ 0: 'TI', 2: tiploc, 18: name, 53: crs }),
      ),
      ...associations.map(formatAssociation),
      ...schedules.map(formatSchedule),
      formatRecord({ 0: 'ZZ' }),
    ].join(''),
    ZTR: extraSchedules
      .map((schedule, index) => formatSchedule({ uid: `Z${index}`, ...schedule }))
      .join(''),
    MSN: [
      formatRecord({ 0: 'A', 30: 'FILE-SPEC=05 1.00 06/01/27 18.00.00' }, 82),
      ...[...stations, ...defaultStations.map((crs) => ({ crs }))].map(formatStation),
    ].join(''),
    ALF: (feed.links ?? []).join('\r\n'),
    TSI: (feed.operatorChanges ?? []).join('\r\n'),
  };
}

export function zipFiles(files, { getName = (type) => `RJTTF001.${type}`, compress = true } = {}) {
  const zip = new ZipFile();
  for (const [type, text] of Object.entries(files)) {
    if (text === undefined) continue;
    const options = { compress, mtime: new Date('2027-01-05T12:00Z') };
    zip.addBuffer(Buffer.from(text, 'latin1'), getName(type), options);
  }
  zip.end();
  return buffer(zip.outputStream);
}

export function createTemporaryPath() {
  return path.join(temporaryDirectory, `${fileCount++}.zip`);
}

export async function writeTemporaryFile(bytes) {
  const filePath = createTemporaryPath();
  await writeFile(filePath, bytes);
  return filePath;
}
