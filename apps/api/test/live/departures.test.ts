import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertErrorReply, assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';
import { createTrain, createTrainSeries, listDepartureTimes } from '../support/trains';

test('a row has the times, platforms and names of its journey', async (t) => {
  const trains = [
    createTrain('a', 'OXF 07:40, RDG 08:10, SLO 08:24, PAD 08:40', {
      carriages: 9,
      platforms: { RDG: '10' },
    }),
  ];
  const { getBoard, standIn } = await startServer(t, { trains });

  assert.deepEqual(await getBoard('from=RDG&to=SLO'), {
    services: [
      {
        serviceId: standIn.getServiceId('a'),
        originName: 'Oxford',
        destinationName: 'London Paddington',
        via: null,
        operator: 'GWR',
        carriages: 9,
        mode: 'train',
        status: 'onTime',
        reason: null,
        portion: null,
        fromCrs: 'RDG',
        stdFrom: '08:10',
        etdFrom: 'On time',
        scheduledDepartAt: '2027-01-12T08:10:00+00:00',
        departAt: '2027-01-12T08:10:00+00:00',
        platform: '10',
        toCrs: 'SLO',
        staTo: '08:24',
        etaTo: 'On time',
        scheduledArriveAt: '2027-01-12T08:24:00+00:00',
        arriveAt: '2027-01-12T08:24:00+00:00',
        platformTo: '4',
        finalArrivalAt: '2027-01-12T08:40:00+00:00',
      },
    ],
    notices: [],
    truncated: false,
    fetchedAt: '2027-01-12T08:00:00+00:00',
    stale: false,
  });
});

for (const to of ['PAD', 'none']) {
  test(`a board to ${to} covers exactly the next two hours`, async (t) => {
    const trains = createTrainSeries({ first: '07:55', intervalMinutes: 25, count: 8 });
    const { getBoard } = await startServer(t, { trains });

    const board = await getBoard(`from=RDG&to=${to}`);

    assert.deepEqual(listDepartureTimes(board), ['08:20', '08:45', '09:10', '09:35', '10:00']);
  });
}

test('after and until round outward to the half hour', async (t) => {
  const trains = createTrainSeries({ first: '12:45', intervalMinutes: 15, count: 8 });
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=PAD&after=2027-01-12T13:20&until=2027-01-12T13:40');

  assert.deepEqual(listDepartureTimes(board), ['13:00', '13:15', '13:30', '13:45', '14:00']);
});

test('after alone covers the two hours from it', async (t) => {
  const trains = createTrainSeries({ first: '12:00', intervalMinutes: 60, count: 5 });
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=PAD&after=2027-01-12T13:00:00+00:00');

  assert.deepEqual(listDepartureTimes(board), ['13:00', '14:00', '15:00']);
});

test('until extends the board by many hours', async (t) => {
  const trains = createTrainSeries({ first: '08:30', intervalMinutes: 30, count: 30 });
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=PAD&until=2027-01-13T08:00');

  assert.deepEqual(
    listDepartureTimes(board),
    trains.map(({ id }) => id),
  );
  assert.equal(board.truncated, false);
});

test('a blank destination lists every departure from Clapham Junction', async (t) => {
  const { getBoard } = await startServer(t, { network: 'sample' });

  const board = await getBoard('from=CLJ&to=none');

  assert.ok(board.services.length > 149, `${board.services.length} rows fit one page`);
  assert.ok(board.services.at(-1).stdFrom >= '09:55');
  assert.equal(board.truncated, false);
});

test('station codes are accepted in any case and with spaces', async (t) => {
  const { getBoard } = await startServer(t, { trains: [createTrain('a', 'RDG 08:10, PAD 08:40')] });

  const board = await getBoard('from=%20rdg&to=Pad%20');

  assertFields(board.services[0], { fromCrs: 'RDG', toCrs: 'PAD' });
});

for (const [query, code, messagePattern] of [
  ['to=PAD', 'invalid_request', /^from:/],
  ['from=READING', 'invalid_request', /^from: must be a three-letter/],
  ['from=RDG&from=PAD', 'invalid_request', /^from:/],
  ['from=QQQ', 'unknown_station', /QQQ/],
  ['from=RDG&to=QQQ', 'unknown_station', /QQQ/],
  ['from=RDG&to=rdg', 'invalid_request', /^to: must differ/],
  ['from=RDG&earlier=maybe', 'invalid_request', /^earlier:/],
  ['from=RDG&after=2027-02-30T08:00', 'invalid_request', /^after: must be an ISO/],
  ['from=RDG&until=2027-01-13T08:01', 'invalid_request', /^until: must be within 1440/],
  ['from=RDG&after=2027-01-11T07:59', 'invalid_request', /^after: must be within 1440/],
  ['from=RDG&after=2027-01-12T10:00&until=2027-01-12T09:00', 'invalid_request', /^until:/],
]) {
  test(`${query} is refused without a provider call`, async (t) => {
    const { app, standIn } = await startServer(t);

    assertErrorReply(await app.inject(`/departures?${query}`), 400, code, messagePattern);
    assert.equal(standIn.getRequestCount(), 0);
  });
}

for (const after of ['2027-01-12T10:00+01:00', '2027-01-12T09:00Z']) {
  test(`after=${after} is accepted without seconds`, async (t) => {
    const trains = createTrainSeries({ first: '08:10', intervalMinutes: 60, count: 2 });
    const { getBoard } = await startServer(t, { trains });

    const board = await getBoard(`from=RDG&to=PAD&after=${after}`);

    assert.deepEqual(listDepartureTimes(board), ['09:10']);
  });
}

test('the error for a malformed after names no other parameter', async (t) => {
  const { app } = await startServer(t);

  const response = await app.inject('/departures?from=RDG&after=soon');

  assertErrorReply(response, 400, 'invalid_request', /^after: [^;]+$/);
});
