import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoutePlanner, formatSegments, formatTimes, TUESDAY_ONLY } from './feed-planner';

// No change at Didcot is possible, so every route found stays aboard.
const stations = [{ crs: 'DID', minutes: 99 }];

const join = { main: 'MAIN', other: 'PART', category: 'JJS', at: 'DID' };
const joiningSchedules = [
  { uid: 'PART', calls: ['OXF 1140', 'DID 1200'] },
  { uid: 'MAIN', calls: ['SWI 1145', ['DID 1210 1218', { workingDeparture: '1224' }], 'PAD 1300'] },
];

const divide = { main: 'MAIN', other: 'PART', category: 'VVS', at: 'DID' };
const dividingSchedules = [
  { uid: 'MAIN', calls: ['PAD 0800', 'RDG 0825', 'DID 0840 0844', 'SWI 0900'] },
  { uid: 'PART', calls: ['DID 0848', 'OXF 0905'] },
];

async function createDirectPlanner(schedules, associations) {
  const planRoutes = await createRoutePlanner({ schedules, associations, stations });
  return (...query) => planRoutes(...query).filter(({ changes }) => changes === 0);
}

test('staying aboard through a divide is no change', async () => {
  const planDirectRoutes = await createDirectPlanner(dividingSchedules, [divide]);
  const [route] = planDirectRoutes('PAD', 'OXF');
  assert.deepEqual(formatSegments(route), ['train PAD-OXF 08:00-09:05']);
  assert.deepEqual(route.segments[0].stops, ['RDG', 'DID']);
});

test('staying aboard through a join is no change', async () => {
  const planDirectRoutes = await createDirectPlanner(joiningSchedules, [join]);
  assert.deepEqual(planDirectRoutes('OXF', 'PAD').map(formatTimes), ['11:40-13:00']);
});

test("where trains join, the arrival is the portion's and the departure the whole train's", async () => {
  const planDirectRoutes = await createDirectPlanner(joiningSchedules, [join]);
  assert.deepEqual(planDirectRoutes('OXF', 'DID').map(formatTimes), ['11:40-12:00']);
  assert.deepEqual(planDirectRoutes('DID', 'PAD').map(formatTimes), ['12:18-13:00']);
});

test('there is no through train on the Sundays when the join is cancelled', async () => {
  const sundayJoin = { ...join, to: '270912', days: '0000001' };
  const cancellation = { ...sundayJoin, from: '270905', stp: 'C', category: '', type: '' };
  const planDirectRoutes = await createDirectPlanner(joiningSchedules, [cancellation, sundayJoin]);
  const routeCounts = ['08-29', '09-05', '09-12'].map(
    (date) => planDirectRoutes('OXF', 'PAD', `2027-${date}T11:00`).length,
  );
  assert.deepEqual(routeCounts, [1, 0, 0]);
});

for (const [name, fields] of [
  ['a next working', { category: 'NPS' }],
  ['an operating-only divide', { type: 'O' }],
]) {
  test(`${name} is not a through train`, async () => {
    const planDirectRoutes = await createDirectPlanner(dividingSchedules, [
      { ...divide, ...fields },
    ]);
    assert.deepEqual(planDirectRoutes('PAD', 'OXF'), []);
  });
}

for (const [name, fields] of [
  ['cancelled', { stp: 'C' }],
  ['retimed to leave before the main train arrives', { stp: 'O', calls: ['DID 0835', 'OXF 0852'] }],
]) {
  test(`there is no through train when the portion is ${name}`, async () => {
    const schedules = [...dividingSchedules, { uid: 'PART', ...TUESDAY_ONLY, ...fields }];
    const planDirectRoutes = await createDirectPlanner(schedules, [divide]);
    assert.deepEqual(planDirectRoutes('PAD', 'OXF'), []);
  });
}

test('a sleeper divides on the next day, where nobody may board', async () => {
  const junction = ['EDB', { activity: '-D', workingArrival: '0350', workingDeparture: '0415' }];
  const planDirectRoutes = await createDirectPlanner(
    [
      { uid: 'MAIN', days: '0100000', calls: ['EUS 2115', junction, 'INV 0845'] },
      { uid: 'PART', days: '0010000', calls: [['EDB 0430', { activity: 'TBN' }], 'ABD 0750'] },
    ],
    [{ ...divide, days: '0100000', category: 'VVN', at: 'EDB' }],
  );
  assert.equal(planDirectRoutes('EUS', 'ABD')[0].arriveAt, '2027-01-13T07:50:00+00:00');
  assert.deepEqual(planDirectRoutes('EDB', 'ABD'), []);
});

test('a portion from the previous day joins a train that starts after midnight', async () => {
  const planDirectRoutes = await createDirectPlanner(
    [
      { uid: 'PART', days: '0100000', calls: ['OXF 2350', 'DID 0010'] },
      { uid: 'MAIN', days: '0010000', calls: ['SWI 0001', 'DID 0015 0020', 'PAD 0100'] },
    ],
    [{ ...join, days: '0010000', category: 'JJP' }],
  );
  assert.deepEqual(planDirectRoutes('OXF', 'PAD').map(formatTimes), ['23:50-01:00']);
});

test('a passenger stays aboard through a join and then a divide', async () => {
  const planDirectRoutes = await createDirectPlanner(
    [
      joiningSchedules[0],
      { uid: 'MAIN', calls: ['SWI 1145', 'DID 1210 1218', 'RDG 1230 1234', 'PAD 1300'] },
      { uid: 'REAR', calls: ['RDG 1238', 'MAI 1250'] },
    ],
    [join, { ...divide, other: 'REAR', at: 'RDG' }],
  );
  assert.deepEqual(planDirectRoutes('OXF', 'MAI').map(formatTimes), ['11:40-12:50']);
});

test('a train that calls twice divides at the visit that the suffix names', async () => {
  const calls = [
    'PAD 0800',
    'DID 0820',
    'RDG 0830',
    ['DID 0840 0844', { suffix: '2' }],
    'SWI 0900',
  ];
  const planDirectRoutes = await createDirectPlanner(
    [{ uid: 'MAIN', calls }, dividingSchedules[1]],
    [{ ...divide, suffixes: '2 ' }],
  );
  assert.deepEqual(planDirectRoutes('RDG', 'OXF').map(formatTimes), ['08:30-09:05']);
});
