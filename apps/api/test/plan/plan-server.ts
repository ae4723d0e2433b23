import { plannedRouteSchema } from '@rightaway/shared';
import assert from 'node:assert/strict';
import { startServer } from '../support/test-server';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

// Captured on import, so that polling goes on while a test mocks timers.
const setRealTimeout = setTimeout;

async function waitUntil(isDone) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!isDone()) {
    assert.ok(performance.now() < deadline, `timed out after ${WAIT_TIMEOUT_MS} ms`);
    await new Promise((resolve) => setRealTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Starts the server on the feed at `source`, without waiting for its import. */
export async function startPlanServer(context, source, now = '2027-01-12T07:00:30') {
  const server = await startServer(context, { now, environment: { TIMETABLE_SOURCE: source } });
  const postPlan = (fields) =>
    server.app.inject({
      method: 'POST',
      url: '/plan',
      payload: { fromCrs: 'RDG', toCrs: 'PAD', dateTime: '2027-01-12T07:00', ...fields },
    });
  const findLogEntry = (message) =>
    server.logLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message);
  return {
    ...server,
    postPlan,
    async planRoutes(fields) {
      const response = await postPlan(fields);
      assert.equal(response.statusCode, 200, response.body);
      return plannedRouteSchema.array().parse(response.json());
    },
    async waitForLogEntry(message) {
      await waitUntil(() => findLogEntry(message));
      return findLogEntry(message);
    },
  };
}

export async function startReadyServer(...options) {
  const server = await startPlanServer(...options);
  await server.waitForLogEntry('Timetable loaded');
  return server;
}
