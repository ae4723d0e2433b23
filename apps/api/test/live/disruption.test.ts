import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions';
import { createBoard, createLocation, createRow } from '../support/provider-samples';
import { startServer } from '../support/test-server';
import { createTrain, listDepartureTimes } from '../support/trains';

function startWithTrain(t, options) {
  const trains = [createTrain('a', 'RDG 08:10, TWY 08:16, SLO 08:26, PAD 08:45', options)];
  return startServer(t, { trains });
}

test('a late train stays listed after its scheduled time', async (t) => {
  const options = { delayMinutes: 40, reason: 'a points failure' };
  const { getBoard, clock } = await startWithTrain(t, options);
  clock.set('2027-01-12T08:49');

  assertFields((await getBoard()).services[0], {
    status: 'late',
    stdFrom: '08:10',
    etdFrom: '08:50',
    etaTo: '09:25',
    reason: 'This train is running late because of a points failure',
  });
});

test('a train leaves the board once it has departed', async (t) => {
  const { getBoard, clock } = await startWithTrain(t, { delayMinutes: 5 });
  clock.set('2027-01-12T08:16');

  assert.deepEqual((await getBoard()).services, []);
});

test('a train delayed with no estimate stays listed, with no times', async (t) => {
  const { getBoard, clock } = await startWithTrain(t, { delayUnknown: true });
  clock.set('2027-01-12T09:00');

  assertFields((await getBoard()).services[0], {
    status: 'late',
    etdFrom: 'Delayed',
    departAt: null,
    etaTo: 'Delayed',
    arriveAt: null,
  });
});

test('a cancelled train has no estimate, platform or carriages', async (t) => {
  const options = { cancelled: true, carriages: 8, reason: 'a fallen tree' };
  const { getBoard } = await startWithTrain(t, options);

  assertFields((await getBoard()).services[0], {
    status: 'cancelled',
    etdFrom: 'Cancelled',
    etaTo: 'Cancelled',
    departAt: null,
    arriveAt: null,
    platform: null,
    platformTo: null,
    carriages: null,
    reason: 'This train is cancelled because of a fallen tree',
  });
});

test('a cancelled train is listed for ten minutes after it was due', async (t) => {
  const { getBoard, clock } = await startWithTrain(t, { cancelled: true });

  clock.set('2027-01-12T08:20:30');
  assert.deepEqual(listDepartureTimes(await getBoard()), ['08:10']);
  clock.set('2027-01-12T08:21');
  assert.deepEqual(listDepartureTimes(await getBoard()), []);
});

test('a past after lists the trains cancelled since then, and no departed ones', async (t) => {
  const trains = [
    createTrain('too old', 'RDG 07:20, PAD 07:50', { cancelled: true }),
    createTrain('cancelled', 'RDG 07:35, PAD 08:05', { cancelled: true }),
    createTrain('departed', 'RDG 07:45, PAD 08:15'),
    createTrain('upcoming', 'RDG 08:10, PAD 08:40'),
  ];
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=PAD&after=2027-01-12T07:35');

  assert.deepEqual(listDepartureTimes(board), ['07:35', '08:10']);
});

test('a recent after keeps a train that was cancelled just before it', async (t) => {
  const trains = [createTrain('a', 'RDG 07:55, PAD 08:25', { cancelled: true })];
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=PAD&after=2027-01-12T08:00');

  assert.deepEqual(listDepartureTimes(board), ['07:55']);
});

for (const [query, expectedStatus] of [
  ['from=RDG&to=TWY', 'onTime'],
  ['from=RDG&to=none', 'onTime'],
  ['from=RDG&to=PAD', 'cancelled'],
  ['from=TWY&to=none', 'cancelled'],
]) {
  test(`a train cut short at TWY is ${expectedStatus} for ${query}`, async (t) => {
    const { getBoard } = await startWithTrain(t, { cancelledStops: ['SLO', 'PAD'] });

    assert.equal((await getBoard(query)).services[0].status, expectedStatus);
  });
}

test('a skipped stop cancels only the journeys that use it', async (t) => {
  const { getBoard } = await startWithTrain(t, { cancelledStops: ['TWY'] });

  assert.equal((await getBoard('from=RDG&to=TWY')).services[0].status, 'cancelled');
  assert.equal((await getBoard('from=TWY&to=PAD')).services[0].status, 'cancelled');
  assert.equal((await getBoard('from=RDG&to=PAD')).services[0].status, 'onTime');
});

test('a train with a withheld platform is listed without it', async (t) => {
  const { getBoard } = await startWithTrain(t, { platformHidden: true });

  assertFields((await getBoard()).services[0], { platform: null, platformTo: null });
});

for (const to of ['PAD', 'none']) {
  test(`a replacement bus to ${to} is labelled, beside the cancelled train`, async (t) => {
    const trains = [
      createTrain('train', 'RDG 08:10, PAD 08:40', { cancelled: true }),
      createTrain('bus', 'RDG 08:15, PAD 09:45', { mode: 'bus', platforms: { RDG: 'BUS' } }),
    ];
    const { getBoard } = await startServer(t, { trains });

    const [train, bus] = (await getBoard(`from=RDG&to=${to}`)).services;

    assertFields(train, { mode: 'train', status: 'cancelled' });
    assertFields(bus, { mode: 'bus', platform: null, etdFrom: 'No report' });
  });
}

test('a bus leaves the board after its scheduled minute', async (t) => {
  const { getBoard, clock } = await startWithTrain(t, { mode: 'bus' });
  clock.set('2027-01-12T08:11');

  assert.deepEqual((await getBoard()).services, []);
});

test('a circular train going the long way shows its later arrival', async (t) => {
  const trains = [
    createTrain('long', 'CST 08:10, SID 08:40, BVD 09:15, CST 09:55'),
    createTrain('direct', 'CST 08:18, BVD 08:55'),
  ];
  const { getBoard } = await startServer(t, { trains });

  const { services } = await getBoard('from=CST&to=BVD');

  assert.deepEqual(
    services.map(({ staTo }) => staTo),
    ['09:15', '08:55'],
  );
});

test('each call of a loop is a row with the first arrival after it', async (t) => {
  const trains = [createTrain('loop', 'RDG 08:10, TWY 08:20, MAI 08:30, RDG 08:50, TWY 09:00')];
  const { getBoard } = await startServer(t, { trains });

  const { services } = await getBoard('from=RDG&to=TWY');

  assert.deepEqual(
    services.map(({ stdFrom, staTo }) => `${stdFrom}-${staTo}`),
    ['08:10-08:20', '08:50-09:00'],
  );
});

test('station notices are plain text, listed once', async (t) => {
  const { getBoard, standIn } = await startServer(t);
  const html = '<p>Lifts&nbsp;are closed. See <A href="https://example.com/">Latest News</A>.</p>';
  standIn.setNotices('RDG', [html, html]);

  assert.deepEqual((await getBoard()).notices, ['Lifts are closed. See Latest News.']);
});

async function listServicesForRow(t, rowFields, destinationFields) {
  const { getBoard, standIn } = await startServer(t);
  const subsequentLocations = [
    createLocation('SLO', '08:24', destinationFields),
    createLocation('PAD', '08:40'),
  ];
  const board = createBoard({ trainServices: [createRow({ ...rowFields, subsequentLocations })] });
  standIn.setFault({ product: 'board', body: JSON.stringify(board) });
  return (await getBoard('from=RDG&to=SLO')).services;
}

test('a null arrival estimate reads as "No report"', async (t) => {
  const [service] = await listServicesForRow(t, {}, { eta: null });

  assertFields(service, { etaTo: 'No report', arriveAt: '2027-01-12T08:24:00+00:00' });
});

test('an arrival is not on time while the departure is delayed', async (t) => {
  const [service] = await listServicesForRow(t, { departureType: 'Delayed' });

  assertFields(service, { etaTo: 'Delayed', arriveAt: null });
});

test('a train just past its estimate is listed until its departure is reported', async (t) => {
  const rowFields = { std: '2027-01-12T07:50:00', etd: '2027-01-12T07:57:00' };
  const [service] = await listServicesForRow(t, rowFields);

  assertFields(service, { status: 'late', etdFrom: '07:57' });
});

for (const fields of [{ isPass: true }, { isOperational: true }, { sta: null }]) {
  test(`a train is not listed to a location with ${JSON.stringify(fields)}`, async (t) => {
    assert.deepEqual(await listServicesForRow(t, {}, fields), []);
  });
}
