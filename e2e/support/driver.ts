import { expect } from '@playwright/test';
import { API_HOST } from './build';

/** Returns the actions and locators that tests share. */
export async function createDriver({ page, clock, standIn, api }) {
  const requestPaths = [];
  let handleRoute = null;
  await page.route(`http://${API_HOST}/**`, (route) => {
    requestPaths.push(new URL(route.request().url()).pathname);
    return handleRoute ? handleRoute(route) : route.continue();
  });

  const screen = page.getByRole('main');
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getTab = (name) => page.getByRole('tab', { name });

  async function expectPage(name) {
    await expect(getTab(name)).toHaveAttribute('aria-selected', 'true');
    await expect(screen).toBeInViewport({ ratio: 1 });
  }

  async function pickStation(buttonName, query) {
    await getButton(buttonName).click();
    const input = page.getByRole('textbox', { name: 'Station name or code' });
    await input.fill(query);
    await input.press('Enter');
    await expect(input).toBeHidden();
  }

  return {
    standIn,
    /** The page or pushed screen that has the focus. */
    screen,
    entries: screen.getByTestId('entry'),
    stops: screen.getByRole('listitem'),
    routes: screen.getByTestId('route'),
    getButton,
    getTab,
    expectPage,
    pickStation,
    countRequests: (pathPrefix) =>
      requestPaths.filter((path) => path.startsWith(pathPrefix)).length,
    /** Handles the app's API requests with `handler`. Null passes them to the server again. */
    interceptApi(handler) {
      handleRoute = handler;
    },
    async advanceMinutes(minutes) {
      // Short timers, such as a page turn's, must not fire together with the poll.
      await page.clock.runFor(600);
      clock.advanceMinutes(minutes);
      await page.clock.fastForward(minutes * 60_000);
    },
    async openPage(name) {
      await getTab(name).click();
      await expectPage(name);
    },
    async trackTrain(time) {
      await getButton(new RegExp(`^${time} `))
        .first()
        .click();
      await expectPage('Detail');
      await expect(screen).toContainText('Last updated');
    },
    async setSignal(hasSignal) {
      handleRoute = hasSignal ? null : (route) => route.abort('internetdisconnected');
      await page.context().setOffline(!hasSignal);
    },
    async waitForStoredCache(text) {
      await expect
        .poll(() => page.evaluate(() => localStorage.getItem('rightaway/query-cache') ?? ''))
        .toContain(text);
    },
    async waitForTimetable() {
      await expect
        .poll(async () => (await api.inject('/ready')).statusCode, { timeout: 60_000 })
        .toBe(200);
    },
  };
}
