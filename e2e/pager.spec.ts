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

async function performMouseDrag(page, { x, y }, deltaX) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y, { steps: 15 });
  await page.mouse.up();
}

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

  // On a loaded machine, part of a faster drag can be lost.
  await startTouchDrag(page, { deltaX: -200, stepCount: 20, stepMs: 150 });

  await expect.poll(() => getLeft(app.screen)).toBeLessThan(-160);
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

test('a fast swipe turns only one page', async ({ launchApp, page }) => {
  const app = await launchApp({ path: '/planner' });
  await app.expectPage('Planner');

  await performSwipe(page, { deltaX: -340, stepCount: 4, stepMs: 8 });

  await app.expectPage('Home');
});

test('a slanted swipe turns the page over a scrolled list', async ({ launchApp, page }) => {
  const app = await launchScrolledHome(launchApp, page);

  await performSwipe(page, { deltaX: -260, deltaY: -100 });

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

  await performMouseDrag(page, { x: 340, y: row.y + 20 }, -310);

  await app.expectPage('Detail');
  await expect(app.screen).toContainText('Tap a train on Home to track it');
});

test('a short mouse drag returns to its page without pressing the row', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp(commute);
  const row = await app.entries.first().boundingBox();

  await performMouseDrag(page, { x: 200, y: row.y + 20 }, -40);

  await app.expectPage('Home');
  expect(await page.evaluate(() => localStorage.getItem('rightaway/tracking'))).toBeNull();
});

test('the page stays aligned when the window is resized after a mouse drag', async ({
  launchApp,
  page,
}) => {
  const app = await launchApp();
  await app.expectPage('Home');
  await performMouseDrag(page, { x: 340, y: 400 }, -200);
  await app.expectPage('Detail');

  await page.setViewportSize({ width: 900, height: 700 });

  await expect
    .poll(() => page.getByTestId('pager').evaluate((pager) => pager.scrollLeft))
    .toBe(1800);
});

test('a mouse drag on a sheet does not move the pager', async ({ launchApp, page }) => {
  const app = await launchApp(commute);
  await app.getButton(/^Options for/).click();

  await performMouseDrag(page, { x: 340, y: 200 }, -300);

  expect(await page.getByTestId('pager').evaluate((pager) => pager.scrollLeft)).toBe(390);
});

test('a sideways trackpad scroll turns the page', async ({ launchApp, page }) => {
  const app = await launchApp();
  await app.expectPage('Home');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(300, 0);

  await app.expectPage('Detail');
});

test('the arrow keys count from the page that is being turned to', async ({ launchApp, page }) => {
  const app = await launchApp({ path: '/planner' });
  await app.expectPage('Planner');

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('ArrowRight');

  await app.expectPage('Detail');
});

test('a page that the bar skips is not added to the history', async ({ launchApp, page }) => {
  const app = await launchApp({ path: '/planner' });
  await app.openPage('Detail');

  await page.goBack();

  await app.expectPage('Planner');
});

test('with reduced motion, the bar still turns the page', async ({ launchApp, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const app = await launchApp();

  await app.openPage('Planner');

  await expect(page).toHaveURL(/\/planner$/);
});

test('arrow keys in the time field do not move the pager', async ({ launchApp, page }) => {
  const app = await launchApp({ path: '/planner' });
  await app.screen.getByLabel('Time', { exact: true }).focus();

  for (let count = 0; count < 5; count++) await page.keyboard.press('ArrowRight', { delay: 100 });

  expect(await getLeft(app.screen)).toBe(0);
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
