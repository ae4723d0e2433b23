import { expect, test } from './support/fixtures';
import { paddingtonTrains, toWork } from './support/scenarios';

const commute = { trains: paddingtonTrains, journeys: [toWork] };

test('a cold start shows cached rows before any request answers', async ({ launchApp, page }) => {
  const app = await launchApp(commute);
  await app.waitForStoredCache('08:45');

  app.interceptApi(() => undefined);
  await app.advanceMinutes(5);
  await page.reload();

  await expect(app.entries).toHaveText([/08:02Was due/, /08:17/, /08:45/]);
  await expect(app.screen).toContainText('Showing data from 08:00');
});

for (const status of [401, 429, 500, 503]) {
  test(`a ${status} keeps the rows, and is retried only at the next tick`, async ({
    launchApp,
    page,
  }) => {
    const app = await launchApp(commute);
    await expect(app.screen).toContainText('Leaves in 2 min');

    app.interceptApi((route) =>
      route.fulfill({ status, headers: { 'access-control-allow-origin': '*' } }),
    );
    await app.advanceMinutes(1);
    await expect(app.screen.getByRole('status')).toContainText('Showing data from 08:00');
    await expect(app.screen).toContainText('Not live');
    await expect(app.entries).toHaveCount(3);

    await app.openPage('Planner');
    await app.openPage('Home');
    await page.clock.runFor(20_000);
    expect(app.countRequests('/departures')).toBe(2);
    await app.advanceMinutes(1);
    await expect.poll(() => app.countRequests('/departures')).toBe(3);
  });
}

test('a reply slower than 10 seconds marks the rows stale', async ({ launchApp }) => {
  const app = await launchApp(commute);
  await expect(app.entries).toHaveCount(3);

  app.interceptApi(() => undefined);
  await app.getButton('Refresh your trains').click();

  await expect(app.screen.getByRole('status')).toContainText(/Showing data from 08:00.*No reply/, {
    timeout: 30_000,
  });
  await expect(app.entries).toHaveCount(3);
});

test('a Wi-Fi login page is a failure, not an empty board', async ({ launchApp }) => {
  const app = await launchApp(commute);
  await expect(app.entries).toHaveCount(3);

  app.interceptApi((route) =>
    route.fulfill({ body: '<h1>Sign in</h1>', headers: { 'access-control-allow-origin': '*' } }),
  );
  await app.advanceMinutes(1);

  await expect(app.screen.getByRole('status')).toContainText('Showing data from 08:00');
  await expect(app.entries).toHaveCount(3);
});

test('a board that the server could not refresh is shown as stale', async ({ launchApp }) => {
  const app = await launchApp(commute);
  await expect(app.entries).toHaveCount(3);

  app.standIn.setFault({ status: 500 });
  await app.advanceMinutes(1);

  await expect(app.screen.getByRole('status')).toContainText('Showing data from 08:00');
});

test('with nothing cached, an unavailable board is an error and never "no trains"', async ({
  launchApp,
}) => {
  const app = await launchApp({
    ...commute,
    configureProvider: (standIn) => standIn.setFault({ servicesUnavailable: true }),
  });
  await expect(app.screen).toContainText('Could not load your trains');
  await expect(app.screen).not.toContainText('No direct trains');

  app.standIn.clearFault();
  await app.advanceMinutes(0.5);
  await app.getButton('Try again').click();

  await expect(app.entries).toHaveCount(3);
});

test('a damaged cache loses no journey', async ({ launchApp, page }) => {
  await page.addInitScript(() => {
    if (location.pathname === '/') localStorage.setItem('rightaway/query-cache', '{"buster');
  });

  const app = await launchApp(commute);

  await expect(app.entries).toHaveCount(3);
});

test('Planner comes back by itself when the server is reachable again', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp({ path: '/planner' });
  app.interceptApi((route) => route.abort());
  await page.reload();
  await expect(app.getButton('Find routes')).toBeDisabled();

  app.interceptApi(null);
  await app.advanceMinutes(1);

  await expect(app.getButton('Find routes')).toBeEnabled();
});

test('an expiry worked out offline is withdrawn if the train is still running', async ({
  launchApp,
}) => {
  const app = await launchApp(commute);
  await app.trackTrain('08:17');

  await app.setSignal(false);
  app.standIn.updateTrain('0817', { delayMinutes: 45 });
  await app.advanceMinutes(80);
  await expect(app.screen).toContainText('This service is no longer tracked');
  await app.setSignal(true);

  await expect(app.screen).toContainText('Between Slough and London Paddington, 45 min late');
});

test('the tracked train survives a restart without a connection', async ({ launchApp, page }) => {
  const app = await launchApp(commute);
  await app.trackTrain('08:02');
  await app.waitForStoredCache('Didcot Parkway');

  app.interceptApi((route) => route.abort());
  await page.reload();

  await expect(app.stops).toHaveCount(4);
  await expect(app.screen.getByRole('status')).toContainText('Showing data from 08:00');
});

test('a late reply for one train does not replace another train’s Detail', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp(commute);
  const heldRoutes = [];
  await expect(app.entries).toHaveCount(3);
  app.interceptApi((route) => heldRoutes.push(route));
  await app.getButton(/^08:17 /).click();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  app.interceptApi(null);
  await app.openPage('Home');
  await app.trackTrain('08:45');

  await Promise.all(heldRoutes.map((route) => route.continue()));
  await page.waitForTimeout(500);

  await expect(app.stops).toHaveText([/08:45/, /09:10/]);
});

test('offline, Home has the delay that only Detail had fetched', async ({ launchApp }) => {
  const app = await launchApp(commute);
  await app.trackTrain('08:02');
  app.standIn.updateTrain('0802', { delayMinutes: 25, delayFrom: 'PAD' });
  await app.advanceMinutes(30);
  await expect(app.screen).toContainText('25 min late');

  await app.setSignal(false);
  await app.openPage('Home');

  await expect(app.entries.first()).toContainText(/Left 08:02.*Arr 08:52/);
});

test('Detail polls while Home is off screen, and Home does not', async ({ launchApp }) => {
  const app = await launchApp(commute);
  await app.trackTrain('08:45');

  await app.advanceMinutes(1);

  await expect(app.screen).toContainText('Last updated 08:01');
  expect(app.countRequests('/departures')).toBe(1);
});
