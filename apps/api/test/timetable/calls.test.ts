import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOneDayPlanner,
  createRoutePlanner,
  formatSegments,
  formatTimes,
} from './feed-planner';

function createSloughPlanner(sloughCall) {
  return createOneDayPlanner({ schedules: [{ calls: ['RDG 0800', sloughCall, 'PAD 0830'] }] });
}

for (const [title, call, expected] of [
  ['an ordinary stop allows boarding and alighting', ['SLO 0815', { activity: 'T' }], [true, true]],
  ['a request stop allows both', ['SLO 0815', { activity: 'R' }], [true, true]],
  ['a passenger activity counts in any slot', ['SLO 0815', { activity: 'K -UT' }], [true, true]],
  ['a pick-up stop allows no alighting', ['SLO 0815', { activity: 'U' }], [true, false]],
  ['a set-down stop allows no boarding', ['SLO 0815', { activity: 'D' }], [false, true]],
  ['a set-down request stop allows no boarding', ['SLO 0815', { activity: 'R D' }], [false, true]],
  ['an unadvertised stop allows neither', ['SLO 0815', { activity: 'T N' }], [false, false]],
  ['"K -U" is not a pick-up stop', ['SLO 0815', { activity: 'K -U' }], [false, false]],
  [
    '"-D", "RM" and "PR" are not passenger stops',
    ['SLO 0815', { activity: '-DRMPR' }],
    [false, false],
  ],
  [
    'a daytime stop with public times of 0000 allows neither',
    ['SLO 0000', { workingArrival: '0815', workingDeparture: '0816' }],
    [false, false],
  ],
  ['a passing point allows neither', ['SLO', { pass: '0815H' }], [false, false]],
]) {
  test(title, async () => {
    const planRoutes = await createSloughPlanner(call);
    const canBoard = planRoutes('SLO', 'PAD').length > 0;
    const canAlight = planRoutes('RDG', 'SLO').length > 0;
    assert.deepEqual([canBoard, canAlight], expected);
  });
}

test('a passing point is not listed among the stops', async () => {
  const planRoutes = await createSloughPlanner(['SLO', { pass: '0815' }]);
  assert.deepEqual(planRoutes('RDG', 'PAD')[0].segments[0].stops, []);
});

test('a connection that only the working arrival allows is not offered', async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [
      { calls: ['OXF 0930', ['RDG 1002', { workingArrival: '1000' }]] },
      { calls: ['RDG 1005', 'PAD 1030'] },
      { calls: ['RDG 1007', 'PAD 1040'] },
    ],
  });
  assert.deepEqual(planRoutes('OXF', 'PAD').map(formatTimes), ['09:30-10:40']);
});

test('a train is boarded at its origin when the stop reached sooner is set-down only', async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [
      { calls: ['OXF 0730', 'RDG 0750'] },
      { calls: ['OXF 0735', 'SLO 0745'] },
      { calls: ['RDG 0800', ['SLO 0815', { activity: 'D' }], 'PAD 0830'] },
    ],
  });
  assert.deepEqual(planRoutes('OXF', 'PAD').map(formatSegments), [
    ['train OXF-RDG 07:30-07:50', 'train RDG-PAD 08:00-08:30'],
  ]);
});

test('a time that falls by a few minutes is dropped, and adds no day', async () => {
  const planRoutes = await createSloughPlanner('SLO 0757');
  assert.deepEqual(planRoutes('RDG', 'SLO'), []);
  assert.equal(planRoutes('RDG', 'PAD')[0].arriveAt, '2027-01-12T08:30:00+00:00');
});

for (const [status, category, mode] of [
  ['P', 'XX', 'train'],
  ['1', 'OO', 'train'],
  ['P', 'OL', 'metro'],
  ['5', 'BR', 'bus'],
  ['B', 'OL', 'bus'],
  ['S', '', 'ferry'],
  ['4', 'SS', 'ferry'],
  ['F', 'OO', undefined],
  ['P', 'EE', undefined],
]) {
  test(`status ${status} with category "${category}" is ${mode ?? 'not offered'}`, async () => {
    const planRoutes = await createOneDayPlanner({
      schedules: [
        { status, category, calls: ['RDG 0800', 'PAD 0830'] },
        { calls: ['EDB 0800', 'ABD 1030'] },
      ],
    });
    assert.equal(planRoutes('RDG', 'PAD')[0]?.segments[0].mode, mode);
  });
}

test('a ship in the ZTR file connects with a train', async () => {
  const planRoutes = await createRoutePlanner({
    schedules: [{ calls: ['EDB 0800', 'ABD 1030'] }],
    extraSchedules: [{ status: 'S', calls: ['ABD---- 1700', 'LER---- 0730'] }],
    stations: [{ crs: 'LER' }],
  });
  const [route] = planRoutes('EDB', 'LER');
  assert.deepEqual(formatSegments(route), [
    'train EDB-ABD 08:00-10:30',
    'ferry ABD-LER 17:00-07:30',
  ]);
  assert.equal(route.arriveAt, '2027-01-13T07:30:00+00:00');
});
