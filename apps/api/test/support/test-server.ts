import { createManualClock, startStandIn } from '@rightaway/dev';
import { departureBoardSchema, trackedServiceSchema } from '@rightaway/shared';
import assert from 'node:assert/strict';
import { createServer, parseSettings } from '../../src';

// Every test runs far from London, so that a time read in the server's own zone fails it.
process.env.TZ = 'America/Los_Angeles';

/** Starts the real server on a stand-in provider, and stops both when test `t` ends. */
export async function startServer(t, options = {}) {
  const { now = '2027-01-12T08:00', trains = [], network = 'empty', environment } = options;
  const clock = createManualClock(now);
  const standIn = await startStandIn({ clock, network, burstLimit: false });
  t.after(() => standIn.close());
  standIn.setTrains(trains);

  const logLines = [];
  const settings = parseSettings({
    ...standIn.serverEnv,
    TIMETABLE_SOURCE: undefined,
    RAIL_CALLS_PER_SECOND: '1000',
    ...environment,
  });
  const logStream = { write: (line) => logLines.push(line) };
  const app = await createServer({ settings: { ...settings, logStream }, clock });
  t.after(() => app.close());
  await app.init();

  async function getJson(url) {
    const response = await app.inject(url);
    assert.equal(response.statusCode, 200, response.body);
    return response.json();
  }

  return {
    app,
    clock,
    standIn,
    logLines,
    getBoard: async (query = 'from=RDG&to=PAD') =>
      departureBoardSchema.parse(await getJson(`/departures?${query}`)),
    getService: async (id, query = '') =>
      trackedServiceSchema.parse(await getJson(`/service/${standIn.getServiceId(id)}?${query}`)),
  };
}
