import { performSwipe, startTouchDrag } from './support/browser';
import { expect, test } from './support/fixtures';
import { paddingtonTrains, toWork } from './support/scenarios';

const commute = { trains: paddingtonTrains, journeys: [toWork] };
const manyJourneys = Array.from({ length: 20 }, (_, index) => ({
  name: `Trip ${index}`,
  legs: ['RDG>PAD'],
}));

const getLeft = async (locator) => (await locator.boundingBox()).x;
const getHomeScrollTop = (page) =>
  page.getByTestId('home-list').evaluate((element) => element.scrollTop);

async function launchScrolledHome(launchApp, page) {
  const app = await launchApp({ journeys: manyJourneys });
  await expect(app.screen).toContainText('Trip 5');
  await page.getByTestId('home-list').evaluate((element) => (element.scrollTop = 400));
  return app;
}

test('the page and the highlight follow the finger', async ({ launchApp, page }) => {
  const app = await launchApp();
  await app.expectPage('Home');
  const homeTab = await app.getTab('Home').boundingBox();

  await startTouchDrag(page, { deltaX: -200, stepCount: 20 });

  // The first few moves only decide that the drag is horizontal.
  await expect.poll(() => getLeft(app.screen)).toBeLessThan(-60);
  const pageProgress = -(await getLeft(app.screen)) / 390;
  const highlightProgress =
    ((await getLeft(page.getByTestId('pager-highlight'))) - homeTab.x) / homeTab.width;
  expect(highlightProgress).toBeCloseTo(pageProgress, 1);
});

test('a short flick turns the page', async ({ launchApp, page }) => {
  const app = await launchApp();
  await app.expectPage('Home');

  await performSwipe(page, { deltaX: 80, stepCount: 4 });

  await app.expectPage('Planner');
  await expect(page).toHaveURL(/\/planner$/);
  await expect(page).toHaveTitle('Plan a journey · Rightaway');
});

test('a slow drag turns the page only when it is long', async ({ launchApp, page }) => {
  const app = await launchApp();
  await app.expectPage('Home');

  await performSwipe(page, { deltaX: -80, stepMs: 120 });
  await app.expectPage('Home');

  await performSwipe(page, { deltaX: -300, stepCount: 25, stepMs: 120 });
  await app.expectPage('Detail');
});

test('the pager stops at its end', async ({ launchApp, page }) => {
  const app = await launchApp({ path: '/detail' });
  await app.expectPage('Detail');

  await startTouchDrag(page, { deltaX: -200 });

  expect(await getLeft(app.screen)).toBe(0);
});

test('a touch swipe does not press the row that it began on', async ({ launchApp, page }) => {
  const app = await launchApp(commute);
  const row = await app.entries.first().boundingBox();

  await performSwipe(page, { start: { x: 330, y: row.y + 20 }, deltaX: -260 });

  await app.expectPage('Detail');
  await expect(app.screen).toContainText('Tap a train on Home to track it');
});

test('a mouse drag turns the page without pressing the row', async ({ launchApp, page }) => {
  const app = await launchApp(commute);
  const row = await app.entries.first().boundingBox();

  await page.mouse.move(340, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(30, row.y + 20, { steps: 15 });
  await page.mouse.up();

  await app.expectPage('Detail');
  await expect(app.screen).toContainText('Tap a train on Home to track it');
});

test('arrow keys turn the pages', async ({ launchApp, page }) => {
  const app = await launchApp();
  await app.expectPage('Home');

  await page.keyboard.press('ArrowLeft');
  await app.expectPage('Planner');
  await page.keyboard.press('ArrowRight');
  await app.expectPage('Home');
});

test('a slanted scroll does not turn the page', async ({ launchApp, page }) => {
  const app = await launchApp({ journeys: manyJourneys });
  await app.expectPage('Home');

  await performSwipe(page, { deltaX: -90, deltaY: -320 });

  await expect.poll(() => getHomeScrollTop(page)).toBeGreaterThan(200);
  await app.expectPage('Home');
});

test('Home keeps its scroll position across a swipe and a pushed screen', async ({
  launchApp,
  page,
}) => {
  const app = await launchScrolledHome(launchApp, page);

  await performSwipe(page, { deltaX: 260 });
  await app.expectPage('Planner');
  await app.pickStation(/^From:/, 'reading');
  await app.openPage('Home');

  expect(await getHomeScrollTop(page)).toBe(400);
});

test('Home keeps its scroll position after the browser’s Back', async ({ launchApp, page }) => {
  const app = await launchScrolledHome(launchApp, page);

  await app.getButton('Menu').click();
  await page.goBack();
  await app.expectPage('Home');

  expect(await getHomeScrollTop(page)).toBe(400);
});

test('the browser’s Back retraces the pages', async ({ launchApp, page }) => {
  const app = await launchApp(commute);
  await app.trackTrain('08:02');
  await app.openPage('Planner');

  await page.goBack();
  await app.expectPage('Detail');
  await page.goBack();
  await app.expectPage('Home');
});

test('the Tab key never reaches a page that is off screen', async ({ launchApp, page }) => {
  const app = await launchApp(commute);
  await expect(app.entries).toHaveCount(3);

  const labels = [];
  while (!labels.includes('Detail') && labels.length < 30) {
    await page.keyboard.press('Tab');
    labels.push(await page.evaluate(() => document.activeElement.ariaLabel?.split(' ')[0]));
  }

  expect(labels).toEqual([
    'Refresh',
    'Add',
    'Menu',
    'Options',
    '08:02',
    '08:17',
    '08:45',
    'Earlier',
    'Planner',
    'Home',
    'Detail',
  ]);
});

test('Detail shows what the row knew before its own request answers', async ({ launchApp }) => {
  const app = await launchApp(commute);
  await expect(app.entries).toHaveCount(3);
  app.interceptApi(() => undefined);

  await app.getButton(/^08:17 /).click();

  await app.expectPage('Detail');
  await expect(app.screen).toContainText('08:17 to Paddington');
  await expect(app.screen).toContainText(/On time.*Reading → Paddington.*Arr 08:48.*Plat11/);
});

test('the Detail item shows whether a train is tracked', async ({ launchApp }) => {
  const app = await launchApp(commute);

  await app.trackTrain('08:02');
  await expect(app.getTab('Detail')).toHaveAccessibleName('Detail, tracking a train');

  await app.getButton('Stop tracking').click();
  await expect(app.getTab('Detail')).toHaveAccessibleName('Detail');
});
