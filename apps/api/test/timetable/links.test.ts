import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOneDayPlanner, formatSegments, formatTimes } from './feed-planner';

const arrivingTrain = { calls: ['RDG 0800', 'PAD 0830'] };

function formatLink(fields = {}) {
  const defaults = {
    M: 'TUBE',
    O: 'PAD',
    D: 'KGX',
    T: 15,
    S: '0001',
    E: '2359',
    P: 4,
    R: '1111111',
  };
  return Object.entries({ ...defaults, ...fields })
    .map((entry) => entry.join('='))
    .join();
}

function createLinkPlanner(...links) {
  return createOneDayPlanner({ schedules: [arrivingTrain], links: links.map(formatLink) });
}

test('a link between trains takes its minutes plus the change time at both ends', async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [
      arrivingTrain,
      { calls: ['KGX 0903', 'CBG 0950'] },
      { calls: ['KGX 0904', 'CBG 1000'] },
    ],
    stations: [
      { crs: 'PAD', minutes: 15 },
      { crs: 'KGX', minutes: 4 },
    ],
    links: [formatLink()],
  });
  assert.deepEqual(planRoutes('RDG', 'CBG').map(formatSegments), [
    ['train RDG-PAD 08:00-08:30', 'tube PAD-KGX 08:45-09:00', 'train KGX-CBG 09:04-10:00'],
  ]);
});

test('a first link starts as late as its train allows', async () => {
  const planRoutes = await createLinkPlanner({ M: 'WALK', O: 'TWY', D: 'RDG' });
  assert.deepEqual(planRoutes('TWY', 'PAD').map(formatTimes), ['07:40-08:30']);
});

test('a last link adds no change time at the destination', async () => {
  const planRoutes = await createLinkPlanner({});
  assert.deepEqual(planRoutes('RDG', 'KGX').map(formatTimes), ['08:00-08:50']);
});

test('a journey that is one link is offered once, in either direction', async () => {
  const planRoutes = await createLinkPlanner({});
  assert.deepEqual(planRoutes('PAD', 'KGX').map(formatSegments), [['tube PAD-KGX 07:00-07:15']]);
  assert.deepEqual(planRoutes('KGX', 'PAD').map(formatSegments), [['tube KGX-PAD 07:00-07:15']]);
});

test('two links never follow each other', async () => {
  const planRoutes = await createLinkPlanner({}, { M: 'WALK', O: 'KGX', D: 'EUS' });
  assert.deepEqual(planRoutes('RDG', 'EUS'), []);
});

test('a passenger waits for a link to open', async () => {
  const planRoutes = await createLinkPlanner({ S: '0900' });
  assert.deepEqual(planRoutes('RDG', 'KGX').map(formatTimes), ['08:00-09:15']);
});

test("a link's hours are in UK time in summer", async () => {
  const planRoutes = await createLinkPlanner({ S: '0900' });
  assert.equal(
    planRoutes('PAD', 'KGX', '2027-06-01T07:00')[0].departAt,
    '2027-06-01T09:00:00+01:00',
  );
});

test("a link's hours can run past midnight", async () => {
  const planRoutes = await createLinkPlanner({ S: '2200', E: '0100', R: '0100000' });
  assert.deepEqual(planRoutes('PAD', 'KGX', '2027-01-13T00:30').map(formatTimes), ['00:30-00:45']);
});

const priorityBus = { M: 'BUS', O: 'KGX', D: 'PAD', T: 40, P: 5 };

test('the link with the highest priority wins, not the fastest', async () => {
  const planRoutes = await createLinkPlanner({}, priorityBus);
  assert.deepEqual(planRoutes('PAD', 'KGX').map(formatSegments), [['bus PAD-KGX 07:00-07:40']]);
});

for (const [name, fields] of [
  ['hours', { E: '0659' }],
  ['weekdays', { R: '1011111' }],
  ['first date', { F: '13/01/2027' }],
  ['last date', { U: '11/01/2027' }],
]) {
  test(`a link excluded by its ${name} gives way to a lower priority`, async () => {
    const planRoutes = await createLinkPlanner({}, { ...priorityBus, ...fields });
    assert.deepEqual(planRoutes('PAD', 'KGX').map(formatSegments), [['tube PAD-KGX 07:00-07:15']]);
  });
}

for (const [feedMode, mode] of [
  ['TRAM', 'metro'],
  ['METRO', 'metro'],
  ['FERRY', 'ferry'],
  ['TRANSFER', 'transfer'],
  ['TAXI', 'transfer'],
]) {
  test(`a ${feedMode} link is shown as ${mode}`, async () => {
    const planRoutes = await createLinkPlanner({ M: feedMode });
    assert.equal(planRoutes('PAD', 'KGX')[0].segments[0].mode, mode);
  });
}
