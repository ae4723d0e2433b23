import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';
import { createTrain, createTrainSeries, listDepartureTimes } from '../support/trains';

const trains = [createTrain('a', 'RDG 08:10, SLO 08:25, PAD 08:40')];

function countBusCalls(standIn) {
  return standIn.getRequests().filter(({ parameters }) => parameters.services === 'B').length;
}

test('simultaneous requests for one board share their calls', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains });

  await Promise.all(Array.from({ length: 50 }, () => getBoard('from=RDG&to=none')));

  assert.equal(standIn.getRequestCount('board'), 2);
});

test('a board is cached for 20 seconds', async (t) => {
  const { getBoard, standIn, clock } = await startServer(t, { trains });
  await getBoard();
  standIn.updateTrain('a', { delayMinutes: 5 });

  clock.set('2027-01-12T08:00:19');
  assert.equal((await getBoard()).services[0].etdFrom, 'On time');
  clock.set('2027-01-12T08:00:20');
  assert.equal((await getBoard()).services[0].etdFrom, '08:15');
});

test('a cached board is not reused after the clock is set back', async (t) => {
  const { getBoard, clock } = await startServer(t, { trains });
  await getBoard();
  clock.set('2027-01-12T07:00');

  assert.equal((await getBoard()).fetchedAt, '2027-01-12T07:00:00+00:00');
});

test("another span of a pair reuses its page, with that page's fetchedAt", async (t) => {
  const { getBoard, clock } = await startServer(t, { trains });
  await getBoard();
  clock.set('2027-01-12T08:00:15');

  const board = await getBoard('from=RDG&to=PAD&until=2027-01-12T12:00');

  assert.equal(board.fetchedAt, '2027-01-12T08:00:00+00:00');
});

test('refreshing a one-page board costs one call', async (t) => {
  const { getBoard, standIn, clock } = await startServer(t, { trains });
  await getBoard();
  standIn.resetRequests();
  clock.advanceMinutes(1);

  const board = await getBoard();

  assert.equal(standIn.getRequestCount(), 1);
  assert.equal(board.fetchedAt, '2027-01-12T08:01:00+00:00');
});

test('a blank destination uses only the plain board', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains });

  await getBoard('from=RDG&to=none');

  const operations = new Set(standIn.getRequests('board').map(({ operation }) => operation));
  assert.deepEqual([...operations], ['GetDepartureBoardByCRS']);
});

test('a source with no buses is asked for them once in five minutes', async (t) => {
  const { getBoard, standIn, clock } = await startServer(t, { trains });

  await getBoard('from=RDG&to=PAD');
  clock.advanceMinutes(4);
  await getBoard('from=RDG&to=SLO');
  assert.equal(countBusCalls(standIn), 1);
  clock.advanceMinutes(1);
  await getBoard('from=RDG&to=PAD');
  assert.equal(countBusCalls(standIn), 2);
});

test('a busy pair is paged until every train has its arrival', async (t) => {
  const trains = createTrainSeries({ first: '08:03', intervalMinutes: 3, count: 40 });
  const { getBoard } = await startServer(t, { trains });

  const board = await getBoard();

  assert.deepEqual(
    listDepartureTimes(board),
    trains.map(({ id }) => id),
  );
  assert.ok(board.services.every(({ arriveAt }) => arriveAt !== null));
  assert.equal(board.truncated, false);
});

test('when late trains fill a page, the rest comes from the plain board', async (t) => {
  const trains = [
    ...createTrainSeries({ first: '07:00', intervalMinutes: 4, count: 10, delayMinutes: 90 }),
    createTrain('punctual', 'RDG 08:20, PAD 08:50'),
  ];
  const { getBoard, standIn } = await startServer(t, { trains });

  const board = await getBoard();

  const detailedCalls = standIn.getRequests().filter(({ url }) => url.includes('WithDetails'));
  assert.equal(detailedCalls.length, 1);
  assert.equal(board.services.length, 11);
  assertFields(board.services.at(-1), { stdFrom: '08:20', staTo: '08:50' });
});
