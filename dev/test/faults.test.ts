import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Gateway, MAX_BURST_REQUESTS } from '../feed/gateway';
import { PRODUCTS } from '../feed/products';
import { startFeed, TWYFORD_TO_OXFORD } from './feed-client';

async function startWithFault(testContext, fault) {
  const feed = await startFeed(testContext, { trains: [TWYFORD_TO_OXFORD] });
  feed.standIn.setFault(fault);
  return feed;
}

test("another product's key gets a 401", async (t) => {
  const feed = await startFeed(t);
  const headers = { 'x-apikey': feed.standIn.serverEnv.RAIL_SERVICE_KEY };
  assert.equal((await feed.requestBoard('TWY', {}, { headers })).status, 401);
});

test('a burst gets a 429 until it has passed', () => {
  const gateway = new Gateway(true);
  const checkAt = (timeMs) => gateway.checkRequest('board', PRODUCTS.board.key, timeMs);
  for (let count = 0; count < MAX_BURST_REQUESTS; count++) assert.equal(checkAt(0), undefined);
  assert.equal(checkAt(10).status, 429);
  assert.equal(checkAt(400), undefined);
});

test('a status fault lasts until it is cleared', async (t) => {
  const feed = await startWithFault(t, { status: 503 });
  assert.equal((await feed.requestBoard('TWY')).status, 503);
  feed.standIn.clearFault();
  assert.equal((await feed.requestBoard('TWY')).status, 200);
});

test('requestCount limits a fault', async (t) => {
  const feed = await startWithFault(t, { status: 429, requestCount: 1 });
  assert.equal((await feed.requestBoard('TWY')).status, 429);
  assert.equal((await feed.requestBoard('TWY')).status, 200);
});

test('crs limits a fault', async (t) => {
  const feed = await startWithFault(t, { status: 500, crs: 'RDG' });
  assert.equal((await feed.requestBoard('RDG')).status, 500);
  assert.equal((await feed.requestBoard('TWY')).status, 200);
});

test('product limits a fault', async (t) => {
  const feed = await startWithFault(t, { status: 500, product: 'service' });
  assert.equal((await feed.requestDetail(feed.standIn.getServiceId('oxford'))).status, 500);
  assert.equal((await feed.requestBoard('TWY')).status, 200);
});

test('a body fault sends its text with a 200', async (t) => {
  const feed = await startWithFault(t, { body: '<html>' });
  const response = await feed.requestBoard('TWY');
  assert.deepEqual([response.status, await response.text()], [200, '<html>']);
});

test('an unavailable board has no rows', async (t) => {
  const feed = await startWithFault(t, { servicesUnavailable: true });
  const board = await feed.fetchBoard('TWY');
  assert.deepEqual([board.servicesAreUnavailable, board.trainServices], [true, undefined]);
});

test('an unreadable row is added to the valid ones', async (t) => {
  const feed = await startWithFault(t, { unreadableRow: true });
  const { trainServices } = await feed.fetchBoard('TWY');
  assert.deepEqual(
    trainServices.map(({ rid }) => typeof rid),
    ['number', 'string'],
  );
});

for (const fault of [{ hang: true }, { latencyMs: 60_000 }]) {
  test(`a request times out under ${JSON.stringify(fault)}`, async (t) => {
    const feed = await startWithFault(t, fault);
    const request = feed.requestBoard('TWY', {}, { signal: AbortSignal.timeout(100) });
    await assert.rejects(request, { name: 'TimeoutError' });
  });
}

test('requests are logged by product until the log is reset', async (t) => {
  const { standIn, fetchBoard, fetchReasons } = await startFeed(t);
  await fetchBoard('TWY');
  await fetchReasons();
  assert.equal(standIn.getRequestCount(), 2);
  assert.deepEqual(
    standIn.getRequests('board').map(({ parameters }) => parameters.crs),
    ['TWY'],
  );
  standIn.resetRequests();
  assert.equal(standIn.getRequestCount(), 0);
});
