import { performSwipe } from './support/browser';
import { expect, test } from './support/fixtures';
import {
  createTrain,
  oxfordTrains,
  paddingtonTrains,
  toOxford,
  toWork,
  WEEKDAY_MORNINGS,
} from './support/scenarios';

const seaside = { name: 'Seaside', legs: ['VIC>BTN'] };
const morningCommute = { name: 'Commute', legs: ['RDG>PAD'], windows: [WEEKDAY_MORNINGS] };

test('check 1: a fresh install shows the empty state', async ({ launchApp }) => {
  const app = await launchApp();

  await app.expectPage('Home');
  await expect(app.getButton('Add your first journey')).toBeVisible();
});

test('check 2: a blank destination lists every departure', async ({ launchApp }) => {
  const app = await launchApp({
    trains: [...paddingtonTrains, createTrain('west', ['RDG 08:10 7', 'NBY 08:30'])],
  });

  await app.getButton('Add your first journey').click();
  await app.pickStation('Add a From station to leg 1', ' READING ');
  await app.getButton('Save').click();

  await expect(app.entries).toHaveText([
    /08:02.*Paddington/,
    /08:10.*Newbury/,
    /08:17.*Paddington/,
    /08:45.*Paddington/,
  ]);
});

test('check 3: a journey inside its window is active, above the others', async ({ launchApp }) => {
  const app = await launchApp({ journeys: [seaside] });

  await app.getButton('Add a journey').click();
  await app.pickStation('Add a From station to leg 1', 'rdg');
  await app.pickStation('Add a To station to leg 1', 'paddington');
  await app.getButton('Add a time window').click();
  await app.screen.getByLabel('Start time').fill('07:00');
  await app.screen.getByLabel('End time').fill('09:00');
  await app.getButton('Save').click();

  await expect(app.screen).toContainText(
    /Active now.*Reading to London Paddington.*Other journeys.*Seaside/,
  );
});

test('check 4: a spotlighted journey is at the top outside its window', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp({ journeys: [morningCommute, seaside] });

  await app.getButton('Options for Seaside').click();
  await app.getButton('Edit').click();
  await page.getByRole('switch', { name: 'Spotlight' }).click();
  await app.getButton('Save').click();

  await expect(app.screen).toContainText(/Spotlight.*Seaside.*Active now.*Commute/);
});

test('check 5: a fourth source station cannot be added', async ({ launchApp }) => {
  const app = await launchApp({ path: '/journey/new' });

  for (const query of ['reading', 'twyford', 'slough'])
    await app.pickStation('Add a From station to leg 1', query);

  await expect(app.getButton('Add a From station to leg 1')).toBeDisabled();
});

test('check 6: a 3-minute margin is amber after a refresh', async ({ launchApp, page }) => {
  const app = await launchApp({ trains: oxfordTrains, journeys: [toOxford] });
  await expect(app.entries).toContainText(['7 min to change']);

  app.standIn.updateTrain('first', { delayMinutes: 4 });
  await app.advanceMinutes(0.5);
  await performSwipe(page, { deltaY: 200 });

  await expect(app.screen.getByText('3 min to change', { exact: true })).toHaveCSS(
    'color',
    'rgb(146, 64, 14)',
  );
});

test('check 7: Detail shows a tapped service, and keeps it when Home refreshes', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp({ trains: paddingtonTrains, journeys: [toWork] });
  const expectedStops = [/Swindon/, /Didcot Parkway/, /Reading/, /London Paddington/];

  await app.trackTrain('08:02');
  await expect(app.stops).toHaveText(expectedStops);

  await performSwipe(page, { deltaX: 260 });
  await app.expectPage('Home');
  await performSwipe(page, { deltaY: 200 });
  await expect.poll(() => app.countRequests('/departures')).toBe(2);
  await performSwipe(page, { deltaX: -260 });

  await app.expectPage('Detail');
  await expect(app.stops).toHaveText(expectedStops);
});

test('check 8: a service that arrived 31 minutes ago is no longer tracked', async ({
  launchApp,
}) => {
  const app = await launchApp({ trains: paddingtonTrains, journeys: [toWork] });
  await app.trackTrain('08:02');

  await app.advanceMinutes(56);
  await expect(app.screen).toContainText('Arrived at London Paddington');
  await app.advanceMinutes(2);

  await expect(app.screen).toContainText('This service is no longer tracked');
});

test('check 9: a date 91 days ahead cannot be selected', async ({ launchApp }) => {
  const app = await launchApp({ path: '/planner' });
  const dateInput = app.screen.getByLabel('Date');
  await expect(dateInput).toHaveAttribute('max', '2027-04-12');

  await dateInput.fill('2027-04-12');
  await dateInput.fill('2027-04-13');
  await dateInput.blur();

  await expect(dateInput).toHaveValue('2027-04-12');
});

test('check 10: offline, Home shows cached rows and Planner is disabled', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp({ trains: paddingtonTrains, journeys: [toWork] });
  await app.waitForStoredCache('08:45');

  app.interceptApi((route) => route.abort('internetdisconnected'));
  await app.advanceMinutes(1);
  await page.reload();

  await expect(app.screen.getByRole('status')).toContainText('Showing data from 08:00');
  await expect(app.entries).toHaveCount(3);
  await app.openPage('Planner');
  await expect(app.screen).toContainText('You are offline');
  await expect(app.getButton('Find routes')).toBeDisabled();
});

test('check 11: the twentieth launch unlocks the switch that hides all tips', async ({
  launchApp,
  page,
}) => {
  const records = { settings: { launchCount: 18, journeysSavedCount: 3 } };
  const app = await launchApp({
    journeys: [toWork, seaside, morningCommute],
    records,
    path: '/menu',
  });
  const tipsSwitch = page.getByRole('switch', { name: 'Show tips' });
  const tipsOnAllScreens = page.getByLabel('Tip', { exact: true });
  await expect(tipsSwitch).toBeDisabled();

  await page.reload();
  await expect(tipsOnAllScreens).toHaveCount(4);
  await tipsSwitch.click();

  await expect(tipsOnAllScreens).toHaveCount(0);
  await app.getButton('Back').click();
  await app.getButton('Add a journey').click();
  await app.getButton('Add a From station to leg 1').click();
  await expect(app.screen).toContainText('Main stations');
  await expect(tipsOnAllScreens).toHaveCount(0);
});

test('check 12: a deleted journey is gone after a restart', async ({ launchApp, page }) => {
  const app = await launchApp({ journeys: [toWork, seaside] });

  await app.getButton('Options for To work').click();
  await app.getButton('Edit').click();
  await app.getButton('Delete journey').click();
  await app.getButton('Delete').click();
  await app.expectPage('Home');
  await page.reload();

  await expect(app.screen).toContainText('Seaside');
  await expect(app.screen).not.toContainText('To work');
});
