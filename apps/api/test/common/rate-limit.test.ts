import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertErrorReply, assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';

const APP_ORIGIN = 'https://app.example.com';
const PROXY = '192.0.2.1';

/** Starts a server whose limit has been used up by 203.0.113.1, through the proxy. */
async function startAtLimit(t, environment) {
  const { app, clock } = await startServer(t, {
    now: '2027-01-12T08:00:15',
    environment: { RATE_LIMIT_PER_MINUTE: '1', CORS_ORIGINS: APP_ORIGIN, ...environment },
  });
  const sendRequest = (forwardedFor = '203.0.113.1', remoteAddress = PROXY) => {
    const headers = { origin: APP_ORIGIN, 'x-forwarded-for': forwardedFor };
    return app.inject({ url: '/health', remoteAddress, headers });
  };
  assert.equal((await sendRequest()).statusCode, 200);
  return { sendRequest, clock };
}

test('a caller over the limit gets a 429 that a browser can read', async (t) => {
  const { sendRequest } = await startAtLimit(t);

  const response = await sendRequest();

  assertErrorReply(response, 429, 'rate_limited');
  assertFields(response.headers, {
    'retry-after': '45',
    'access-control-allow-origin': APP_ORIGIN,
  });
});

test('the limit resets each minute', async (t) => {
  const { sendRequest, clock } = await startAtLimit(t);
  clock.set('2027-01-12T08:01:00');

  assert.equal((await sendRequest()).statusCode, 200);
});

test('each address has its own limit', async (t) => {
  const { sendRequest } = await startAtLimit(t);

  assert.equal((await sendRequest('203.0.113.1', '192.0.2.2')).statusCode, 200);
});

test('X-Forwarded-For is ignored by default', async (t) => {
  const { sendRequest } = await startAtLimit(t);

  assert.equal((await sendRequest('203.0.113.2')).statusCode, 429);
});

test('X-Forwarded-For from a trusted proxy identifies the caller', async (t) => {
  const { sendRequest } = await startAtLimit(t, { TRUST_PROXY: PROXY });

  assert.equal((await sendRequest('203.0.113.2')).statusCode, 200);
});
