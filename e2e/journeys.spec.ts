import { expect, test } from './support/fixtures';
import { paddingtonTrains, toOxford, toWork, WEEKDAY_MORNINGS } from './support/scenarios';

const getNameInput = (page) => page.getByRole('textbox', { name: 'Name' });

test('a new user saves Twyford to Oxford via Reading and follows a train', async ({
  launchApp,
}) => {
  const app = await launchApp({ network: 'sample' });

  await app.getButton('Add your first journey').click();
  await app.pickStation('Add a From station to leg 1', 'twyford');
  await app.pickStation('Add a To station to leg 1', 'reading');
  await app.getButton('Add a connecting leg').click();
  await app.pickStation('Add a To station to leg 2', 'oxford');
  await app.getButton('Save').click();

  await expect(app.screen).toContainText(/\d+ min to change/);
  await app
    .getButton(/^\d\d:\d\d Reading to Oxford/)
    .first()
    .click();
  await app.expectPage('Detail');
  await expect(app.screen).toContainText('Last updated');
  await expect(app.stops.filter({ hasText: 'Get off' })).toContainText('Oxford');
});

test('a journey can be saved with only a keyboard', async ({ launchApp, page }) => {
  const app = await launchApp({ trains: paddingtonTrains });
  async function activateControl(locator, key = 'Enter') {
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(locator).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 30_000 });
    await page.keyboard.press(key);
  }

  await activateControl(app.getButton('Add your first journey'));
  await activateControl(app.getButton('Add a From station to leg 1'));
  await expect(page.getByRole('textbox', { name: 'Station name or code' })).toBeFocused();
  await page.keyboard.type('reading\n');
  await activateControl(page.getByRole('switch', { name: 'Spotlight' }), 'Space');
  await activateControl(app.getButton('Save'));

  await expect(app.screen).toContainText(/Spotlight.*From Reading/);
});

test('a recent station is offered first, before typing', async ({ launchApp }) => {
  const app = await launchApp({ path: '/journey/new' });
  await app.pickStation('Add a From station to leg 1', 'twyford');

  await app.getButton('Add a To station to leg 1').click();

  await expect(app.getButton(/, [A-Z]{3}$/).first()).toHaveAccessibleName('Twyford, TWY');
});

test('the picker’s address alone opens Home', async ({ launchApp }) => {
  const app = await launchApp({ path: '/stations' });

  await app.expectPage('Home');
});

test('Save is blocked, with the reason, when two legs do not meet', async ({ launchApp }) => {
  const app = await launchApp({ path: '/journey/new?legs=TWY-RDG_DID-OXF' });

  await app.getButton('Save').click();

  await expect(app.screen).toContainText('Leg 2 must start from a station where leg 1 ends.');
});

test('a leg’s error clears when the other leg is corrected', async ({ launchApp }) => {
  const app = await launchApp({ path: '/journey/new?legs=TWY-RDG_DID-OXF' });
  await app.getButton('Save').click();
  await expect(app.screen.getByRole('alert')).toHaveCount(2);

  await app.pickStation('Add a To station to leg 1', 'didcot');

  await expect(app.screen.getByRole('alert')).toHaveCount(0);
});

test('Cancel asks before it discards changes', async ({ launchApp, page }) => {
  const app = await launchApp({ journeys: [toWork], path: '/journey/journey-0' });
  await getNameInput(page).fill('Renamed');

  await app.getButton('Cancel').click();
  await app.getButton('Keep editing').click();
  await expect(getNameInput(page)).toHaveValue('Renamed');

  await app.getButton('Cancel').click();
  await app.getButton('Discard changes').click();
  await expect(app.screen).toContainText(/Your trains.*To work/);
});

test('the browser’s Back asks before it discards changes', async ({ launchApp, page }) => {
  const app = await launchApp();
  await app.getButton('Add your first journey').click();
  await getNameInput(page).fill('Typed');

  await page.evaluate(() => history.back());
  await app.getButton('Discard changes').click();

  await app.expectPage('Home');
  await expect(page).toHaveURL(/\/$/);
});

test('a failed save says so and keeps the form', async ({ launchApp, page }) => {
  const app = await launchApp({ path: '/journey/new?legs=RDG-PAD' });
  await getNameInput(page).fill('To work');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });

  await app.getButton('Save').click();

  await expect(app.screen.getByRole('alert')).toContainText('This journey could not be saved');
  await expect(getNameInput(page)).toHaveValue('To work');
  await expect(app.getButton('Save')).toBeEnabled();
});

test('an unreadable journey is reported while the others load', async ({ launchApp }) => {
  const app = await launchApp({ journeys: [toWork], records: { 'journey/damaged': { name: 7 } } });

  await expect(app.screen).toContainText(/1 saved journey could not be opened.*To work/);
});

test('"Move up" reorders journeys across a restart', async ({ launchApp, page }) => {
  const app = await launchApp({
    journeys: [
      { name: 'First', legs: ['RDG>PAD'] },
      { name: 'Second', legs: ['PAD>RDG'] },
    ],
  });

  await app.getButton('Options for Second').click();
  await app.getButton('Move up').click();
  await page.reload();

  await expect(app.screen).toContainText(/Second.*First/);
});

test('"Add return journey" reverses the legs', async ({ launchApp }) => {
  const app = await launchApp({ journeys: [{ ...toOxford, spotlight: false }] });

  await app.getButton('Options for Oxford office').click();
  await app.getButton('Add return journey').click();
  await app.getButton('Save').click();

  await expect(app.screen).toContainText('Oxford → Reading → Twyford');
});

test('a journey saved below many others is scrolled into view', async ({ launchApp }) => {
  const journeys = Array.from({ length: 20 }, (_, index) => ({
    name: `Trip ${index}`,
    legs: ['VIC>BTN'],
  }));
  const app = await launchApp({
    trains: paddingtonTrains,
    journeys,
    path: '/journey/new?legs=RDG-PAD',
  });

  await app.getButton('Save').click();

  await expect(app.getButton(/^08:02 /)).toBeInViewport();
});

test('a collapsed journey fetches nothing until it is opened', async ({ launchApp }) => {
  const app = await launchApp({
    trains: paddingtonTrains,
    journeys: [{ ...toWork, spotlight: false }],
  });
  await expect(app.screen).toContainText('To work');
  await app.advanceMinutes(1);
  expect(app.countRequests('/departures')).toBe(0);

  await app.getButton(/^To work/).click();

  await expect(app.entries).toHaveCount(3);
});

test('an opened journey stays open across a restart', async ({ launchApp, page }) => {
  const app = await launchApp({
    trains: paddingtonTrains,
    journeys: [{ ...toWork, spotlight: false }],
  });
  await app.getButton(/^To work/).click();

  await page.reload();

  await expect(app.entries).toHaveCount(3);
});

test('a journey opens by itself, in view, when its window starts', async ({ launchApp }) => {
  const others = Array.from({ length: 20 }, (_, index) => ({
    name: `Trip ${index}`,
    legs: ['VIC>BTN'],
  }));
  const journeys = [...others, { name: 'Commute', legs: ['RDG>PAD'], windows: [WEEKDAY_MORNINGS] }];
  const app = await launchApp({ now: '2027-01-12T06:59', trains: paddingtonTrains, journeys });
  await expect(app.screen).toContainText('Saved journeys');

  await app.advanceMinutes(1);

  await expect(app.screen.getByText('Active now')).toBeInViewport();
  await expect(app.getButton(/^08:02 /)).toBeInViewport();
});

test('a pair that two journeys share is fetched once', async ({ launchApp }) => {
  const app = await launchApp({
    trains: paddingtonTrains,
    journeys: [toWork, { ...toWork, name: 'Again' }],
  });

  await expect(app.entries).toHaveCount(6);
  expect(app.countRequests('/departures')).toBe(1);
});

test('a journey whose station no longer exists still opens', async ({ launchApp }) => {
  const app = await launchApp({
    trains: paddingtonTrains,
    journeys: [{ ...toWork, legs: ['RDG,QQQ>PAD'] }],
  });

  await expect(app.entries).toHaveCount(3);
  await expect(app.screen).toContainText('Could not load QQQ to Paddington');
});
