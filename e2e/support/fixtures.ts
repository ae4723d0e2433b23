import { test as base, expect } from '@playwright/test';
import { createManualClock, startStandIn } from '@rightaway/dev';
import { createDriver } from './driver';
import { getLaunchOptions, seedStorage } from './browser';
import { createJourneyRecords } from './journeys';
import { findFreePort, startApiServer, startWebServer } from './servers';

// The server runs far from London, so that a time read in its own zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const TUESDAY_MORNING = '2027-01-12T08:00';

export const test = base.extend({
  apiPort: [await findFreePort(), { scope: 'worker' }],
  launchOptions: [({ apiPort }, use) => use(getLaunchOptions(apiPort)), { scope: 'worker' }],
  webUrl: [
    async ({}, use) => {
      const server = await startWebServer();
      await use(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Starts the stand-in and the real server on one clock, and opens the app. */
  async launchApp({ page, apiPort, webUrl }, use) {
    const consoleProblems = [];
    // Chromium itself logs each failed request, which several tests cause on purpose.
    const expectedErrors = ['Failed to load resource'];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !expectedErrors.some((text) => message.text().includes(text)))
        consoleProblems.push(message.text());
    });

    const servers = [];
    await use(async (options = {}) => {
      const {
        now = TUESDAY_MORNING,
        network = 'empty',
        trains = [],
        journeys = [],
        records,
        path = '/',
      } = options;
      if (options.expectedConsoleError) expectedErrors.push(options.expectedConsoleError);
      const clock = createManualClock(now);
      const standIn = await startStandIn({ clock, network });
      standIn.setTrains(trains);
      options.configureProvider?.(standIn);
      const api = await startApiServer({
        port: apiPort,
        webUrl,
        clock,
        serverEnv: standIn.serverEnv,
      });
      servers.push(api, standIn);

      await page.clock.install({ time: clock.now() });
      await seedStorage(page, webUrl, { ...createJourneyRecords(journeys), ...records });
      const driver = await createDriver({ page, clock, standIn, api });
      await page.goto(webUrl + path);
      return driver;
    });

    await page.context().close();
    await Promise.all(servers.map((server) => server.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
