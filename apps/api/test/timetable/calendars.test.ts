import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOneDayPlanner, createRoutePlanner, formatTimes, TUESDAY_ONLY } from './feed-planner';

const permanent = { uid: 'A1', calls: ['RDG 0800', 'SLO 0815', 'PAD 0830'] };
const overlay = { uid: 'A1', stp: 'O', ...TUESDAY_ONLY, calls: ['RDG 0810', 'PAD 0850'] };
const cancellation = { uid: 'A1', stp: 'C', ...TUESDAY_ONLY };

test('a train runs only on the days of its mask', async () => {
  const planRoutes = await createRoutePlanner({ schedules: [{ ...permanent, days: '1000010' }] });
  const runningDates = [11, 12, 13, 14, 15, 16, 17].filter(
    (date) => planRoutes('RDG', 'PAD', `2027-01-${date}T07:00`).length > 0,
  );
  assert.deepEqual(runningDates, [11, 16]);
});

test('an open-ended schedule runs', async () => {
  const planRoutes = await createRoutePlanner({ schedules: [{ ...permanent, to: '991231' }] });
  assert.deepEqual(planRoutes('RDG', 'PAD').map(formatTimes), ['08:00-08:30']);
});

test('an overlay replaces the whole schedule', async () => {
  const planRoutes = await createRoutePlanner({ schedules: [overlay, permanent] });
  assert.deepEqual(planRoutes('RDG', 'PAD').map(formatTimes), ['08:10-08:50']);
  assert.deepEqual(planRoutes('RDG', 'SLO'), []);
});

test('the permanent schedule returns after its overlay and cancellation end', async () => {
  const planRoutes = await createRoutePlanner({ schedules: [permanent, overlay, cancellation] });
  assert.deepEqual(planRoutes('RDG', 'PAD', '2027-01-13T07:00').map(formatTimes), ['08:00-08:30']);
});

test('a cancellation beats an overlay', async () => {
  const planRoutes = await createRoutePlanner({ schedules: [cancellation, permanent, overlay] });
  assert.deepEqual(planRoutes('RDG', 'PAD'), []);
});

test("yesterday's train can be boarded after midnight", async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [{ calls: ['PAD 2350', 'SLO 0010', 'RDG 0030'] }],
  });
  assert.equal(
    planRoutes('SLO', 'RDG', '2027-01-13T00:05')[0].departAt,
    '2027-01-13T00:10:00+00:00',
  );
});

test('a public time of 0000 is midnight when the working time is next to it', async () => {
  const midnightCall = ['SLO 0000', { workingArrival: '2359H', workingDeparture: '0000H' }];
  const planRoutes = await createOneDayPlanner({
    schedules: [{ calls: ['PAD 2340', midnightCall, 'RDG 0020'] }],
  });
  assert.equal(planRoutes('PAD', 'SLO')[0].arriveAt, '2027-01-13T00:00:00+00:00');
  assert.equal(planRoutes('SLO', 'RDG')[0].departAt, '2027-01-13T00:00:00+00:00');
});

test('a public departure of 23:59 for a working 00:01 is on the evening before', async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [{ calls: [['PAD 2359', { workingDeparture: '0001' }], 'RDG 0030'] }],
  });
  assert.equal(
    planRoutes('PAD', 'RDG', '2027-01-11T23:00')[0].departAt,
    '2027-01-11T23:59:00+00:00',
  );
});

test('a train just after midnight in summer is found from the same minute', async () => {
  const planRoutes = await createRoutePlanner({ schedules: [{ calls: ['PAD 0010', 'RDG 0040'] }] });
  for (const [dateTime, arriveBy] of [
    ['2027-06-01T00:10', false],
    ['2027-06-01T00:40', true],
  ]) {
    assert.equal(
      planRoutes('PAD', 'RDG', dateTime, { arriveBy }).at(arriveBy ? -1 : 0).departAt,
      '2027-06-01T00:10:00+01:00',
    );
  }
});

const MARCH_SUNDAY = { from: '270328', to: '270328', queryTime: '2027-03-28T00:00' };
const OCTOBER_SUNDAY = { from: '271031', to: '271031', queryTime: '2027-10-31T00:00' };
const EARLY_CALLS = ['PAD 0105', 'OXF 0235'];
const LATE_CALLS = ['PAD 0205', 'OXF 0335'];

for (const [title, schedule, expected] of [
  [
    'the 01:05 in March keeps GMT',
    { ...MARCH_SUNDAY, calls: EARLY_CALLS },
    ['02:05:00+01:00', '03:35:00+01:00'],
  ],
  [
    'the 02:05 in March is in BST',
    { ...MARCH_SUNDAY, calls: LATE_CALLS },
    ['02:05:00+01:00', '03:35:00+01:00'],
  ],
  [
    'the 01:05 in October keeps BST',
    { ...OCTOBER_SUNDAY, calls: EARLY_CALLS },
    ['01:05:00+01:00', '01:35:00+00:00'],
  ],
  [
    'the 02:05 in October is in GMT',
    { ...OCTOBER_SUNDAY, calls: LATE_CALLS },
    ['02:05:00+00:00', '03:35:00+00:00'],
  ],
  [
    "another operator's new one-day 01:05 in October keeps BST",
    { ...OCTOBER_SUNDAY, stp: 'N', calls: EARLY_CALLS },
    ['01:05:00+01:00', '01:35:00+00:00'],
  ],
]) {
  test(`when the clocks change, ${title}`, async () => {
    const planRoutes = await createRoutePlanner({ schedules: [schedule] });
    const [{ departAt, arriveAt }] = planRoutes('PAD', 'OXF', schedule.queryTime);
    assert.deepEqual([departAt.slice(11), arriveAt.slice(11)], expected);
  });
}

test('a new one-day Overground 01:05 in October runs an hour after the usual 01:05', async () => {
  const usual = { operator: 'LO', calls: ['HHY 0105', 'NXG 0135'] };
  const planRoutes = await createRoutePlanner({
    schedules: [usual, { ...usual, ...OCTOBER_SUNDAY, stp: 'N' }],
    stations: [{ crs: 'HHY' }, { crs: 'NXG' }],
  });
  assert.deepEqual(
    planRoutes('HHY', 'NXG', OCTOBER_SUNDAY.queryTime).map(({ departAt }) => departAt),
    ['2027-10-31T01:05:00+01:00', '2027-10-31T01:05:00+00:00'],
  );
});
