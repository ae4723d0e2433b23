/** Checks the importer and the search on two real feeds, which are not part of this repository. */
import { getClockTime, type PlannedRoute } from '@rightaway/shared';
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { parseLondonDateTime } from '../apps/api/src/common/london-time';
import { getItem } from '../apps/api/src/routing/collections';
import { createNetwork } from '../apps/api/src/routing/network';
import { HORIZON_MINUTES, planJourneys } from '../apps/api/src/routing/plan-journeys';
import { MINUTES_PER_DAY, MS_PER_DAY } from '../apps/api/src/timetable/calendar';
import { importTimetable } from '../apps/api/src/timetable/import-timetable';
import { createNetworkInput } from '../apps/api/src/timetable/network-input';
import { Planner } from '../apps/api/src/timetable/planner';
import { TimeSpan } from '../apps/api/src/timetable/time-span';
import type { Timetable } from '../apps/api/src/timetable/timetable';
import {
  createCandidateLister,
  selectOutcomes,
  toOutcome,
} from '../apps/api/test/routing/brute-force';
import { assertIsFeasible } from '../apps/api/test/routing/journey-assertions';
import { Random } from '../dev/random';

const DESTINATION_COUNT = 16;
const QUERIES_PER_DESTINATION = 60;

const [directory, seed = 'verify-timetables'] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: tsx scripts/verify-timetables.ts <directory of feed zips> [seed]');
  process.exit(2);
}
const timetable2020 = await importTimetable(path.join(directory, 'ttisf585-2020-03.zip'));
const timetable2026 = await importTimetable(path.join(directory, 'RJTTF918-slice-2026-08.zip'));

function planRoutes(timetable: Timetable, fromCrs: string, toCrs: string, dateTime: string) {
  const instant = parseLondonDateTime(dateTime);
  return new Planner(timetable).planRoutes({
    fromCrs,
    toCrs,
    arriveBy: false,
    instant,
    now: instant,
  });
}

function formatRoute({ segments }: PlannedRoute): string {
  return segments
    .map(({ mode, fromCrs, departAt, toCrs, arriveAt }) =>
      [mode, fromCrs, getClockTime(departAt), toCrs, getClockTime(arriveAt)].join(' '),
    )
    .join(', ');
}

await test('both feeds are read whole', () => {
  assert.deepEqual([timetable2020.date, timetable2020.scheduleCount], ['2020-03-20', 23_520]);
  assert.deepEqual([timetable2026.date, timetable2026.scheduleCount], ['2026-08-04', 180]);
});

await test('the station list has proper names, and no fictitious or Irish stations', () => {
  const stations = timetable2020.passengerStations.filter(({ crs }) =>
    ['RDG', 'QXO', 'DCL'].includes(crs),
  );
  assert.deepEqual(stations, [
    { crs: 'RDG', name: 'Reading', isMajor: true, interchangeMinutes: 7 },
  ]);
});

for (const [title, fromCrs, toCrs, expected] of [
  ['divides at Edinburgh on the next day', 'EUS', 'ABD', 'train EUS 21:15 ABD 07:50'],
  ['joins on its second visit to Edinburgh', 'FTW', 'EUS', 'train FTW 19:50 EUS 08:00'],
  ['joins at Carstairs after midnight', 'EDB', 'EUS', 'train EDB 23:40 EUS 07:15'],
] as const) {
  await test(`the sleeper ${title}`, () => {
    const routes = planRoutes(timetable2026, fromCrs, toCrs, '2026-06-01T18:00');
    assert.deepEqual(routes.map(formatRoute), [expected]);
  });
}

await test('routes from 21 March 2020 equal brute force', (context) => {
  const span = new TimeSpan(
    Date.parse('2020-03-21') / MS_PER_DAY,
    0,
    MINUTES_PER_DAY + HORIZON_MINUTES,
  );
  const input = createNetworkInput(timetable2020, span);
  const networks = [false, true].map((arriveBy) => createNetwork(input, { arriveBy }));
  const random = new Random(seed);
  // Picking by call favours busy stations, and picking by link favours London.
  const stationPools = [
    [...input.calls.stations],
    [...new Set(input.calls.stations)],
    input.links.map((link) => link.from),
  ];
  const pickStation = () => random.pickItem(random.pickItem(stationPools));

  let journeyCount = 0;
  for (const destination of Array.from({ length: DESTINATION_COUNT }, pickStation)) {
    const listCandidates = createCandidateLister(input, destination);
    for (const origin of Array.from({ length: QUERIES_PER_DESTINATION }, pickStation)) {
      if (origin === destination) continue;
      const network = random.pickItem(networks);
      const time = random.nextInteger(0, MINUTES_PER_DAY);
      const query = { origin, destination, time, now: 0, arriveBy: network.isMirrored };
      const journeys = planJourneys(network, query);
      const stations = [origin, destination].map(
        (station) => getItem(timetable2020.stations, station).crs,
      );
      assert.deepEqual(
        { stations, query, outcomes: journeys.map(toOutcome) },
        { stations, query, outcomes: selectOutcomes(listCandidates(origin), query) },
      );
      for (const journey of journeys) assertIsFeasible(input, journey, query);
      journeyCount += journeys.length;
    }
  }
  context.diagnostic(`${journeyCount} journeys compared, over ${input.trips.length} trips`);
  assert.ok(journeyCount > DESTINATION_COUNT * QUERIES_PER_DESTINATION);
});
