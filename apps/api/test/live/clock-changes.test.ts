import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';
import { createTrain } from '../support/trains';

async function listServices(t, now, trains, query) {
  const { getBoard } = await startServer(t, { now, trains });
  return (await getBoard(query)).services;
}

function listTimesWithOffset(services, field) {
  return services.map((service) => service[field].slice(11));
}

test('a train that is late across midnight departs on the next day', async (t) => {
  const train = createTrain('a', 'RDG 23:50, PAD 00:20', { delayMinutes: 20 });

  const [service] = await listServices(t, '2027-01-12T23:45', [train]);

  assertFields(service, { status: 'late', departAt: '2027-01-13T00:10:00+00:00' });
});

test('a train that is early across midnight is not late', async (t) => {
  const train = createTrain('a', 'RDG 00:01, PAD 00:31', { delayMinutes: -2, date: '2027-01-13' });

  const [service] = await listServices(t, '2027-01-12T23:45', [train]);

  assertFields(service, { status: 'onTime', departAt: '2027-01-12T23:59:00+00:00' });
});

test('summer times are in BST', async (t) => {
  const train = createTrain('a', 'RDG 08:02, PAD 08:32');

  const [service] = await listServices(t, '2027-04-26T07:00:00Z', [train]);

  assertFields(service, { stdFrom: '08:02', departAt: '2027-04-26T08:02:00+01:00' });
});

test('a board covers two real hours when the clocks go forward', async (t) => {
  const trains = [
    createTrain('before', 'RDG 00:50, PAD 01:20'),
    createTrain('after', 'RDG 03:20, PAD 03:50'),
    createTrain('beyond', 'RDG 03:40, PAD 04:10'),
  ];

  const services = await listServices(t, '2027-03-28T00:30:00Z', trains);

  assert.deepEqual(listTimesWithOffset(services, 'departAt'), ['00:50:00+00:00', '03:20:00+01:00']);
  assert.deepEqual(listTimesWithOffset(services, 'arriveAt'), ['02:20:00+01:00', '03:50:00+01:00']);
});

const OCTOBER_TRAINS = [
  createTrain('first 01:15', 'RDG 01:15, PAD 01:45'),
  createTrain('first 01:45', 'RDG 01:45, PAD 02:15'),
  createTrain('second 01:15', 'RDG 01:15, PAD 01:45', { inRepeatedHour: true }),
  createTrain('second 01:45', 'RDG 01:45, PAD 02:15', { inRepeatedHour: true }),
  createTrain('02:00', 'RDG 02:00, PAD 02:30'),
];
const OCTOBER_DEPARTURES = [
  '01:15:00+01:00',
  '01:45:00+01:00',
  '01:15:00+00:00',
  '01:45:00+00:00',
  '02:00:00+00:00',
];
const OCTOBER_ARRIVALS = [
  '01:45:00+01:00',
  '01:15:00+00:00',
  '01:45:00+00:00',
  '02:15:00+00:00',
  '02:30:00+00:00',
];

for (const [time, departedCount] of [
  ['01:05+01:00', 0],
  ['01:30+01:00', 1],
  ['01:05+00:00', 2],
  ['01:30+00:00', 3],
  ['01:58+00:00', 4],
]) {
  test(`at ${time} the two occurrences of October's repeated hour stay apart`, async (t) => {
    const services = await listServices(t, `2027-10-31T${time}`, OCTOBER_TRAINS);

    assert.deepEqual(
      listTimesWithOffset(services, 'departAt'),
      OCTOBER_DEPARTURES.slice(departedCount),
    );
    assert.deepEqual(
      listTimesWithOffset(services, 'arriveAt'),
      OCTOBER_ARRIVALS.slice(departedCount),
    );
  });

  test(`at ${time} they also stay apart with a blank destination`, async (t) => {
    const services = await listServices(t, `2027-10-31T${time}`, OCTOBER_TRAINS, 'from=RDG');

    assert.deepEqual(
      listTimesWithOffset(services, 'departAt'),
      OCTOBER_DEPARTURES.slice(departedCount),
    );
  });
}

test('two trains that leave in the same minute stay in the same occurrence', async (t) => {
  const trains = [
    createTrain('a', 'OXF 00:50, RDG 01:15, PAD 01:45'),
    createTrain('b', 'SWI 00:45, RDG 01:15, PAD 01:45'),
  ];

  const services = await listServices(t, '2027-10-31T00:40+01:00', trains);

  assert.deepEqual(listTimesWithOffset(services, 'departAt'), ['01:15:00+01:00', '01:15:00+01:00']);
});

test('a delay into the repeated hour is late, not early', async (t) => {
  const train = createTrain('a', 'RDG 01:50, PAD 01:58', { delayMinutes: 25 });

  const [service] = await listServices(t, '2027-10-31T01:40+01:00', [train]);

  assertFields(service, { status: 'late', departAt: '2027-10-31T01:15:00+00:00' });
});

test('a train delayed from the first occurrence is still late during the second', async (t) => {
  const train = createTrain('a', 'RDG 01:50, PAD 01:58', { delayMinutes: 25 });

  const [service] = await listServices(t, '2027-10-31T01:05+00:00', [train]);

  assertFields(service, { status: 'late', scheduledDepartAt: '2027-10-31T01:50:00+01:00' });
});

test('a tracked train runs forwards through the clock change', async (t) => {
  const trains = [createTrain('a', 'OXF 00:50, RDG 01:30, SLO 02:10, PAD 03:05')];
  const { getService } = await startServer(t, { now: '2027-10-31T00:40+01:00', trains });

  const { callingPoints } = await getService('a');

  const arrivals = callingPoints.slice(1).map(({ arrival }) => arrival);
  assert.deepEqual(listTimesWithOffset(arrivals, 'expectedAt'), [
    '01:30:00+01:00',
    '01:10:00+00:00',
    '02:05:00+00:00',
  ]);
});
