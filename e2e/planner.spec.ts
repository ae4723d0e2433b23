import { expect, test } from './support/fixtures';
import { oxfordTrains } from './support/scenarios';

async function openPlanner(launchApp, fromCrs, toCrs, options = { trains: oxfordTrains }) {
  const planner = { fromCrs, toCrs, dateTime: null, arriveBy: false };
  const app = await launchApp({ ...options, records: { planner }, path: '/planner' });
  await app.waitForTimetable();
  return app;
}

test('Reading to Cambridge crosses London by tube', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, null, null, { network: 'sample' });
  await app.pickStation(/^From:/, 'reading');
  await app.pickStation(/^To:/, 'cambridge');

  await app.getButton('Find routes').click();
  await app.getButton(/Best route/).click();

  await expect(app.routes).toHaveCount(5);
  await expect(app.routes.first()).toContainText('Tube to London Kings Cross');
});

test('a tap opens a route’s segments, and another closes them', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'MAI', 'OXF');
  await app.getButton('Find routes').click();
  const route = app.getButton('08:01 Maidenhead to 08:43 Oxford, 42 min · 1 change');

  await route.click();
  await expect(app.routes).toContainText(['08:05 Twyford']);
  await route.click();
  await expect(app.routes).not.toContainText(['Twyford']);
});

test('"Arriving" finds the route that is in by the chosen time', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'RDG', 'OXF');

  await app.screen.getByRole('radio', { name: 'Arriving' }).click();
  await app.screen.getByLabel('Time').fill('08:50');
  await app.getButton('Find routes').click();

  await expect(app.routes).toHaveText([/08:19.*08:43/]);
});

test('a route on another day shows that day', async ({ launchApp }) => {
  const trains = oxfordTrains.map((train) => ({ ...train, date: '2027-01-13' }));
  const app = await openPlanner(launchApp, 'TWY', 'OXF', { now: '2027-01-12T23:00', trains });

  await app.getButton('Find routes').click();

  await expect(app.routes).toContainText(['Wed 13 Jan']);
});

test('the same station twice is refused', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'RDG', 'RDG');

  await app.getButton('Find routes').click();

  await expect(app.screen.getByRole('alert')).toContainText('Choose two different stations');
  expect(app.countRequests('/plan')).toBe(0);
});

test('a past time is refused', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'RDG', 'OXF');

  await app.screen.getByLabel('Time').fill('07:30');
  await app.getButton('Find routes').click();

  await expect(app.screen.getByRole('alert')).toContainText('That time has passed');
  expect(app.countRequests('/plan')).toBe(0);
});

test('an empty result says that no routes were found', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'TWY', 'OXF');

  await app.getButton('Swap stations').click();
  await app.getButton('Find routes').click();

  await expect(app.screen).toContainText('No routes found for this time');
});

test('a refusal offers a retry', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'TWY', 'OXF');
  app.interceptApi((route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await app.getButton('Find routes').click();
  await expect(app.screen.getByRole('alert')).toContainText('The planner is not available');

  app.interceptApi(null);
  await app.getButton('Try again').click();

  await expect(app.routes).toHaveCount(1);
});

test('routes stay while the user visits Home and Menu', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'TWY', 'OXF');
  await app.getButton('Find routes').click();

  await app.openPage('Home');
  await app.getButton('Menu').click();
  await app.getButton('Back').click();
  await app.openPage('Planner');

  await expect(app.routes).toHaveCount(1);
});

test('the last search is remembered across a restart', async ({ launchApp, page }) => {
  const app = await openPlanner(launchApp, 'TWY', null);
  await app.pickStation(/^To:/, 'oxford');

  await page.reload();

  await expect(app.getButton('To: Oxford')).toBeVisible();
});

test('a timetable more than two days old shows its date', async ({ launchApp, page }) => {
  const app = await openPlanner(launchApp, 'TWY', 'OXF');

  await app.advanceMinutes(4 * 24 * 60);
  await page.reload();

  await expect(app.screen).toContainText(/Timetable from 1[12] January/);
});

test('"Save as journey" puts the route on Home', async ({ launchApp }) => {
  const app = await openPlanner(launchApp, 'TWY', 'OXF');
  await app.getButton('Find routes').click();
  await app.routes.getByRole('button').click();

  await app.getButton('Save as journey').click();
  await app.getButton('Save').click();

  await app.expectPage('Home');
  await expect(app.screen).toContainText(/Twyford → Reading → Oxford.*7 min to change/);
});

test('"Plan this trip" opens Planner filled in', async ({ launchApp }) => {
  const app = await launchApp({
    trains: oxfordTrains,
    journeys: [{ name: 'Trip', legs: ['TWY>OXF'], spotlight: true }],
  });
  await expect(app.screen).toContainText('No direct trains in the next two hours');

  await app.getButton('Plan this trip').click();

  await app.expectPage('Planner');
  await expect(app.screen).toContainText(/FromTwyford.*ToOxford/);
});
