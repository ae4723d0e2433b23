import { bundledStations } from '@rightaway/shared';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertErrorReply, assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';
import { createTrain, createTrainSeries, listDepartureTimes } from '../support/trains';

const BOARD_URL = '/departures?from=RDG&to=PAD';
const trains = [
  createTrain('a', 'RDG 08:10, PAD 08:40', { delayMinutes: 5, reason: 'a fallen tree' }),
];

for (const [description, fault, code] of [
  ['HTTP 401', { status: 401 }, 'provider_refused'],
  ['an HTML 403', { status: 403, body: '<html>Forbidden</html>' }, 'provider_refused'],
  ['HTTP 500', { status: 500 }, 'provider_unavailable'],
  ['a redirect', { status: 302 }, 'provider_unavailable'],
  ['repeated 429s', { status: 429 }, 'provider_rate_limited'],
  ['withheld services', { servicesUnavailable: true }, 'provider_unavailable'],
  ['text that is not JSON', { body: '<html>' }, 'provider_invalid_reply'],
  ['JSON that is not a board', { body: '{}' }, 'provider_invalid_reply'],
]) {
  test(`${description} from the provider gives a 502, not an empty board`, async (t) => {
    const { app, standIn } = await startServer(t, { trains });
    standIn.setFault(fault);

    assertErrorReply(await app.inject(BOARD_URL), 502, code);
  });
}

test('a provider reply over 8 MB is refused', async (t) => {
  const { app, standIn } = await startServer(t);
  standIn.setFault({ product: 'board', body: ' '.repeat(9_000_000) });

  assertErrorReply(await app.inject(BOARD_URL), 502, 'provider_invalid_reply', /exceeds/);
});

test('a station that the provider does not know gives a 400', async (t) => {
  const { app, standIn } = await startServer(t);
  standIn.setFault({ status: 400, body: '{"Message":"Invalid crs code supplied"}' });

  assertErrorReply(await app.inject(BOARD_URL), 400, 'unknown_station');
});

test('an unreadable row leaves the others and marks the board truncated', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains });
  standIn.setFault({ product: 'board', unreadableRow: true, requestCount: 1 });

  const board = await getBoard();

  assert.deepEqual(listDepartureTimes(board), ['08:10']);
  assert.equal(board.truncated, true);
});

async function startOutage(t, minutes) {
  const server = await startServer(t, { trains });
  const lastBoard = await server.getBoard();
  server.standIn.setFault({ status: 500 });
  server.clock.advanceMinutes(minutes);
  return { ...server, lastBoard };
}

test('in an outage the last board is served stale, with its true fetchedAt', async (t) => {
  const { getBoard, lastBoard } = await startOutage(t, 4);

  assert.deepEqual(await getBoard(), { ...lastBoard, stale: true });
});

test('a board over five minutes old is not served', async (t) => {
  const { app } = await startOutage(t, 6);

  assertErrorReply(await app.inject(BOARD_URL), 502, 'provider_unavailable');
});

test('the first request after an outage is fresh', async (t) => {
  const { getBoard, standIn } = await startOutage(t, 1);
  await getBoard();
  standIn.clearFault();

  assertFields(await getBoard(), { stale: false, fetchedAt: '2027-01-12T08:01:00+00:00' });
});

test('a 429 is retried once, after a pause', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains });
  standIn.setFault({ product: 'board', status: 429, requestCount: 1 });

  await getBoard();

  const [refusedCall, retriedCall] = standIn.getRequests('board');
  assert.equal(retriedCall.url, refusedCall.url);
  assert.ok(retriedCall.receivedAtMs - refusedCall.receivedAtMs >= 350);
});

test('boards work without a reference key', async (t) => {
  const environment = { RAIL_REFERENCE_KEY: undefined };
  const { getBoard, standIn } = await startServer(t, { trains, environment });

  assertFields((await getBoard()).services[0], { status: 'late', reason: null });
  assert.equal(standIn.getRequestCount('reference'), 0);
});

test('reasons are missing while the reference product fails, and return after it', async (t) => {
  const { getBoard, standIn, clock } = await startServer(t, { trains });
  standIn.setFault({ product: 'reference', status: 500, requestCount: 1 });

  assert.equal((await getBoard()).services[0].reason, null);
  clock.advanceMinutes(1);
  assert.match((await getBoard()).services[0].reason, /a fallen tree/);
});

test('a reference product that hangs does not cost the board', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains });
  standIn.setFault({ product: 'reference', hang: true });

  assertFields(await getBoard(), { truncated: false, stale: false });
});

describe('deadlines', { concurrency: true }, () => {
  test('a provider that never answers gives a 504', async (t) => {
    const { app, standIn } = await startServer(t);
    standIn.setFault({ hang: true });

    assertErrorReply(await app.inject(BOARD_URL), 504, 'provider_timeout');
  });

  test('a slow provider gives the pages that arrived by the deadline', async (t) => {
    const trains = createTrainSeries({ first: '08:05', intervalMinutes: 5, count: 20 });
    const { getBoard, standIn } = await startServer(t, { trains });
    standIn.setFault({ product: 'board', latencyMs: 3500 });

    const board = await getBoard();

    assert.deepEqual([board.services.length, board.truncated], [9, true]);
  });

  test('requests beyond the queue limit get a 503', async (t) => {
    const { app } = await startServer(t, { environment: { RAIL_CALLS_PER_SECOND: '2' } });
    const urls = bundledStations.slice(0, 30).map(({ crs }) => `/departures?from=${crs}`);

    const responses = await Promise.all(urls.map((url) => app.inject(url)));

    assert.equal(responses[0].statusCode, 200);
    assertErrorReply(responses.at(-1), 503, 'overloaded');
  });
});
