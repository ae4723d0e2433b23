import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { defineCorridor, defineService } from '../network/corridor';
import { buildSchedules } from '../network/schedules';
import { parseIsoDate } from '../schedule/london-time';
import { generateMca } from '../timetable/schedule-files';
import { startFeed, TWYFORD_TO_OXFORD } from './feed-client';

/** Downloads the zip for `trains`, and returns each member's lines by its extension. */
async function fetchTimetable(testContext, trains = []) {
  const { standIn } = await startFeed(testContext, { trains });
  const response = await fetch(standIn.serverEnv.TIMETABLE_SOURCE);
  const zipFile = await promisify(yauzl.fromBuffer)(Buffer.from(await response.arrayBuffer()));
  const entries = [];
  zipFile.on('entry', (entry) => entries.push(entry));
  await once(zipFile, 'end');

  const files = {};
  for (const entry of entries) {
    const stream = await promisify(zipFile.openReadStream).call(zipFile, entry);
    files[entry.fileName.slice(-3)] = (await text(stream)).split('\r\n').slice(0, -1);
  }
  return files;
}

function selectRecords(lines, pattern) {
  return lines.filter((line) => pattern.test(line)).map((line) => line.trimEnd());
}

test("the zip has six members, and the clock's date", async (t) => {
  const files = await fetchTimetable(t);
  assert.deepEqual(Object.keys(files), ['DAT', 'MCA', 'MSN', 'ZTR', 'ALF', 'TSI']);
  assert.equal(files.DAT[0], 'HEAD20270112080000');
});

test('the timetable covers yesterday to 100 days ahead', async (t) => {
  const { MCA } = await fetchTimetable(t);
  assert.deepEqual([MCA[0].slice(48, 54), MCA[0].slice(54, 60)], ['110127', '220427']);
});

test('MCA lines are 80 wide, and MSN lines 82', async (t) => {
  const { MCA, MSN } = await fetchTimetable(t, [TWYFORD_TO_OXFORD]);
  assert.deepEqual(new Set(MCA.map((line) => line.length)), new Set([80]));
  assert.deepEqual(new Set(MSN.map((line) => line.length)), new Set([82]));
});

test('a train is written with its stops and passing points, across midnight', async (t) => {
  const calls = [
    { crs: 'PAD', depart: '23:40', platform: '9' },
    { crs: 'TWY', depart: '23:59', kind: 'pass' },
    { crs: 'RDG', arrive: '00:04', depart: '00:06', platform: '12' },
    { crs: 'OXF', arrive: '00:30', platform: '4' },
  ];
  const { MCA } = await fetchTimetable(t, [{ id: 'last', calls }]);
  assert.deepEqual(selectRecords(MCA, /^[BLZ]/), [
    'BSNS000012701122701121111111 POO2S01                                           P',
    'BX         GWY',
    'LOPADSTN  2340 23409         TB',
    'LITWYSTN            2359 00000000',
    'LIRDGSTN  0004 0006      0004000612       T',
    'LTOXFSTN  0030 00304     TF',
    'ZZ',
  ]);
});

test('a divide after midnight is written as a next-day association', async (t) => {
  const { MCA } = await fetchTimetable(t, [
    {
      id: 'main',
      calls: [
        { crs: 'EUS', depart: '23:45' },
        { crs: 'CRS', depart: '06:20' },
        { crs: 'GLC', arrive: '07:20' },
      ],
    },
    {
      id: 'portion',
      date: '2027-01-13',
      dividesFrom: 'main',
      calls: [
        { crs: 'CRS', depart: '06:30' },
        { crs: 'EDB', arrive: '07:15' },
      ],
    },
  ]);
  assert.deepEqual(selectRecords(MCA, /^AA/), [
    'AANS00001S000022701122701121111111VVNCRSSTN   TP                               P',
  ]);
});

test('a ferry is written to ZTR, with padded station codes', async (t) => {
  const calls = [
    { crs: 'PMH', depart: '08:15' },
    { crs: 'RYP', arrive: '08:37' },
  ];
  const { ZTR } = await fetchTimetable(t, [{ id: 'ferry', mode: 'ferry', calls }]);
  assert.deepEqual(selectRecords(ZTR, /^LO/), ['LOPMH---- 0815 0815          TB']);
});

test('Reading is a medium interchange with a 7-minute change', async (t) => {
  const { MSN } = await fetchTimetable(t);
  const record = MSN.find((line) => line.slice(49, 52) === 'RDG');
  assert.deepEqual([record[35], record.slice(63, 65)], ['2', ' 7']);
});

test("Paddington to King's Cross is a tube link by day, and a slower transfer by night", async (t) => {
  const { ALF } = await fetchTimetable(t);
  assert.deepEqual(selectRecords(ALF, /O=PAD,D=KGX/), [
    'M=TUBE,O=PAD,D=KGX,T=15,S=0530,E=2359,P=4,R=1111111',
    'M=TRANSFER,O=PAD,D=KGX,T=25,S=0001,E=0529,P=4,R=1111111',
  ]);
});

test('daily trains that start in the skipped March hour get a cancellation record', () => {
  const service = defineService('GW', 'rural', 2, { headway: 24 * 60, firstMinutes: [65, 125] });
  const schedules = buildSchedules([defineCorridor('Windsor', 'SLO WNC', service)]);
  const period = { firstDay: parseIsoDate('2027-03-01'), lastDay: parseIsoDate('2027-11-01') };
  assert.deepEqual(selectRecords([...generateMca(schedules, period)], /^BS.{77}C/), [
    'BSNC000012703282703281111111                                                   C',
  ]);
});
