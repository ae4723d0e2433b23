import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';
import { createTrain, createTrainSeries, listDepartureTimes } from '../support/trains';

for (const to of ['PAD', 'none']) {
  test(`earlier to ${to} adds trains up to 30 minutes after their final arrival`, async (t) => {
    const trains = createTrainSeries({ first: '06:35', intervalMinutes: 24, count: 5 });
    const { getBoard } = await startServer(t, { trains });

    const board = await getBoard(`from=RDG&to=${to}&earlier=true`);

    assert.deepEqual(
      board.services.map(({ stdFrom, status }) => `${stdFrom} ${status}`),
      ['07:23 departed', '07:47 departed', '08:11 onTime'],
    );
    assert.equal(board.truncated, false);
  });
}

test('a delay extends the time for which a departed train is listed', async (t) => {
  const options = { delayMinutes: 70, delayFrom: 'PAD' };
  const trains = [createTrain('a', 'RDG 06:00, PAD 06:30', options)];
  const { getBoard } = await startServer(t, { trains });

  const [service] = (await getBoard('from=RDG&to=PAD&earlier=true')).services;

  assert.equal(service.finalArrivalAt, '2027-01-12T07:40:00+00:00');
});

test("last night's sleeper is listed while it runs beyond the destination", async (t) => {
  const trains = [
    createTrain('sleeper', 'EUS 21:15, CRE 23:50, FTW 10:00', { date: '2027-01-11' }),
    createTrain('local', 'EUS 07:40, CRE 09:10'),
  ];
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=EUS&to=CRE&earlier=true');

  assert.deepEqual(listDepartureTimes(board), ['21:15', '07:40']);
});

test('a departed replacement bus is listed', async (t) => {
  const trains = [createTrain('bus', 'RDG 07:00, PAD 08:30', { mode: 'bus' })];
  const { getBoard } = await startServer(t, { trains });

  const [service] = (await getBoard('from=RDG&to=PAD&earlier=true')).services;

  assertFields(service, { mode: 'bus', status: 'departed' });
});

test('after limits how far back earlier services go', async (t) => {
  const trains = createTrainSeries({ first: '07:15', intervalMinutes: 30, count: 3 });
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=PAD&earlier=true&after=2027-01-12T07:40');

  assert.deepEqual(listDepartureTimes(board), ['07:45', '08:15']);
});

test('a frequent service is listed in full', async (t) => {
  const trains = createTrainSeries({ first: '00:02', intervalMinutes: 6, count: 80 });
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=PAD&earlier=true');

  assert.deepEqual(
    listDepartureTimes(board),
    trains.slice(-10).map(({ id }) => id),
  );
  assert.equal(board.truncated, false);
});

test('the limit of 12 calls cuts the oldest trains and marks the board truncated', async (t) => {
  const trains = ['a', 'b'].flatMap((suffix) =>
    createTrainSeries({ first: '05:00', intervalMinutes: 1, count: 179 }).map((train) => ({
      ...train,
      id: train.id + suffix,
    })),
  );
  const { getBoard, standIn } = await startServer(t, { trains });
  await getBoard('from=RDG&to=none');
  standIn.resetRequests();

  const board = await getBoard('from=RDG&to=none&earlier=true');

  assert.equal(standIn.getRequestCount(), 12);
  assertFields(board, { truncated: true, truncatedPart: 'earlier' });
  assert.equal(listDepartureTimes(board).filter((time) => time >= '07:39').length, 40);
});

test('a board says when only its upcoming part is truncated', async (t) => {
  const trains = [createTrain('a', 'RDG 08:10, PAD 08:40')];
  const { getBoard, standIn } = await startServer(t, { trains });
  standIn.setFault({ product: 'board', unreadableRow: true, requestCount: 1 });

  const board = await getBoard('from=RDG&to=PAD&earlier=true');

  assertFields(board, { truncated: true, truncatedPart: 'upcoming' });
});

for (const to of ['PAD', 'none']) {
  test(`earlier to ${to} keeps a late train that is then cancelled`, async (t) => {
    const trains = [createTrain('a', 'RDG 06:30, PAD 07:00', { delayMinutes: 100 })];
    const { getBoard, standIn, clock } = await startServer(t, { trains });
    await getBoard(`from=RDG&to=${to}&earlier=true`);
    standIn.updateTrain('a', { cancelled: true });
    clock.advanceMinutes(1);

    const [service] = (await getBoard(`from=RDG&to=${to}&earlier=true`)).services;

    assertFields(service, { stdFrom: '06:30', status: 'cancelled' });
  });
}

test('earlier lists the cancelled trains of the last three hours', async (t) => {
  const series = { first: '04:59', intervalMinutes: 1, count: 2, cancelled: true };
  const { getBoard } = await startServer(t, { trains: createTrainSeries(series) });

  const board = await getBoard('from=RDG&to=PAD&earlier=true');

  assert.deepEqual(listDepartureTimes(board), ['05:00']);
});

test('a past cancellation stays listed without a new call for its page', async (t) => {
  const trains = [createTrain('a', 'RDG 05:30, PAD 06:00', { cancelled: true })];
  const { getBoard, standIn, clock } = await startServer(t, { trains });
  await getBoard('from=RDG&to=PAD&earlier=true');
  clock.advanceMinutes(1);
  await getBoard('from=RDG&to=PAD');
  standIn.resetRequests();

  const board = await getBoard('from=RDG&to=PAD&earlier=true');

  assert.deepEqual(listDepartureTimes(board), ['05:30']);
  assert.equal(standIn.getRequestCount(), 0);
});

test('a reinstated train replaces its cancellation on a reused page', async (t) => {
  const trains = [createTrain('a', 'RDG 05:30, PAD 06:00', { cancelled: true })];
  const { getBoard, standIn, clock } = await startServer(t, { trains });
  await getBoard('from=RDG&to=none&earlier=true');
  standIn.updateTrain('a', { cancelled: false, delayMinutes: 160 });
  clock.advanceMinutes(1);

  const { services } = await getBoard('from=RDG&to=none&earlier=true');

  assert.deepEqual(
    services.map(({ etdFrom }) => etdFrom),
    ['08:10'],
  );
});

test("a cancelled train's other portion is not loaded", async (t) => {
  const trains = [
    createTrain('main', 'RDG 07:00, SLO 07:15, PAD 07:40', { cancelled: true }),
    createTrain('portion', 'SLO 07:20, WNC 07:26', { cancelled: true, dividesFrom: 'main' }),
  ];
  const { getBoard, standIn } = await startServer(t, { trains });

  const board = await getBoard('from=RDG&to=WNC&earlier=true');

  assert.deepEqual(listDepartureTimes(board), ['07:00']);
  assert.equal(standIn.getRequestCount('service'), 0);
});
