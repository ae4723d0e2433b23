import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { assertErrorReply, assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';
import { createTrainSeries } from '../support/trains';

const BOARD_URL = '/departures?from=RDG&to=PAD';
const APP_ORIGIN = 'https://app.example.com';

function postPlan(app, payload) {
  const headers = { 'content-type': 'application/json' };
  return app.inject({ method: 'POST', url: '/plan', headers, payload });
}

test('/health answers, with security headers', async (t) => {
  const { app } = await startServer(t);

  const response = await app.inject('/health');

  assert.deepEqual(response.json(), { status: 'ok' });
  assertFields(response.headers, {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

for (const [description, sendRequest, status, code] of [
  ['an unknown route', (app) => app.inject('/trains'), 404, 'not_found'],
  ['a malformed URL', (app) => app.inject('/service/%E0%A4%A'), 400, 'invalid_request'],
  ['malformed JSON', (app) => postPlan(app, '{'), 400, 'invalid_request'],
  ['a body over 4 KB', (app) => postPlan(app, ' '.repeat(4097)), 413, 'body_too_large'],
]) {
  test(`${description} gives a ${status} in the error format`, async (t) => {
    const { app } = await startServer(t);

    assertErrorReply(await sendRequest(app), status, code);
  });
}

test('ten rows are under 3 KB compressed', async (t) => {
  const trains = createTrainSeries({ first: '08:05', intervalMinutes: 11, count: 10 });
  const { app } = await startServer(t, { trains });

  const response = await app.inject({ url: BOARD_URL, headers: { 'accept-encoding': 'br, gzip' } });

  assert.equal(response.headers['content-encoding'], 'gzip');
  assert.equal(JSON.parse(gunzipSync(response.rawPayload)).services.length, 10);
  assert.ok(response.rawPayload.length < 3000);
});

test('a caller that refuses gzip gets plain JSON', async (t) => {
  const { app } = await startServer(t);

  const response = await app.inject({ url: BOARD_URL, headers: { 'accept-encoding': 'gzip;q=0' } });

  assert.deepEqual(response.json().services, []);
});

test('a proxy may cache a board only for the rest of its 20 seconds', async (t) => {
  const { app, clock } = await startServer(t);
  await app.inject(BOARD_URL);
  clock.set('2027-01-12T08:00:15');

  assertFields((await app.inject(BOARD_URL)).headers, {
    'cache-control': 'public, max-age=0, s-maxage=5',
    vary: 'Origin, Accept-Encoding',
  });
});

test('no origin is allowed by default', async (t) => {
  const { app } = await startServer(t);

  const { headers } = await app.inject({ url: '/health', headers: { origin: APP_ORIGIN } });

  assert.equal(headers['access-control-allow-origin'], undefined);
});

test('an allowed origin can read the ETag', async (t) => {
  const { app } = await startServer(t, { environment: { CORS_ORIGINS: APP_ORIGIN } });

  const { headers } = await app.inject({ url: '/stations', headers: { origin: APP_ORIGIN } });

  assert.equal(headers['access-control-allow-origin'], APP_ORIGIN);
  assert.match(headers['access-control-expose-headers'], /ETag/);
});

test('an allowed origin can send If-None-Match', async (t) => {
  const { app } = await startServer(t, { environment: { CORS_ORIGINS: APP_ORIGIN } });
  const headers = { origin: APP_ORIGIN, 'access-control-request-method': 'GET' };

  const response = await app.inject({ method: 'OPTIONS', url: '/stations', headers });

  assert.match(response.headers['access-control-allow-headers'], /If-None-Match/);
});

test('logs name no key, caller address or station', async (t) => {
  const { app, standIn, logLines } = await startServer(t, { environment: { LOG_LEVEL: 'debug' } });
  const key = standIn.serverEnv.RAIL_BOARD_KEY;
  standIn.setFault({ status: 500, body: `RDG to PAD failed for ${key}` });

  await app.inject({ url: BOARD_URL, remoteAddress: '203.0.113.7' });

  const log = logLines.join('');
  assert.match(log, /"product":"board","code":"provider_unavailable"/);
  assert.match(log, /"route":"\/departures","status":502/);
  assert.deepEqual(
    [key, '203.0.113.7', 'RDG', 'PAD'].filter((text) => log.includes(text)),
    [],
  );
});
