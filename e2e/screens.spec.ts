import { AxeBuilder } from '@axe-core/playwright';
import path from 'node:path';
import { ROOT_DIRECTORY } from './support/build';
import { expect, test } from './support/fixtures';
import { screenStates } from './support/screenStates';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TRANSITION_MS = 400;

const layouts = {
  '390': {
    viewport: { width: 390, height: 844 },
    fontScale: 'm',
    stateNames: Object.keys(screenStates),
  },
  '320-xl': {
    viewport: { width: 320, height: 700 },
    fontScale: 'xl',
    stateNames: Object.keys(screenStates),
  },
  desktop: {
    viewport: { width: 1280, height: 800 },
    fontScale: 'm',
    stateNames: ['home-commute', 'home-card-menu'],
  },
};

/** Runs in the page. Lists text that overflows, and controls below the minimum target size. */
function listLayoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll('main *, nav *, [aria-modal] *')) {
    if (element.closest('[inert], [aria-hidden=true]')) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const isText =
      element.matches('div[dir=auto], h1, h2, h3') &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    if (isText && (left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1))
      faults.push(`Overflows: ${element.textContent}`);
    if (element.matches('button, input, [tabindex="0"][role]') && Math.min(width, height) < 43)
      faults.push(`Small target: ${element.ariaLabel}`);
  }
  return faults;
}

for (const [layoutName, { viewport, fontScale, stateNames }] of Object.entries(layouts)) {
  test.describe(layoutName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const stateName of stateNames) {
      test(`${stateName} is accessible in light and dark`, async ({ launchApp, page }) => {
        const { options = {}, runSteps, text, expectedConsoleError } = screenStates[stateName];
        const settings = { ...options.records?.settings, fontScale };
        const app = await launchApp({
          ...options,
          records: { ...options.records, settings },
          expectedConsoleError,
        });
        await runSteps?.(app, page);
        await expect(page.locator('body')).toContainText(text);
        await page.waitForTimeout(TRANSITION_MS);

        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.screenshot({
            path: path.join(
              ROOT_DIRECTORY,
              'artifacts/screens',
              `${stateName}.${layoutName}.${colorScheme}.png`,
            ),
          });
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .withTags(WCAG_AA_TAGS)
            .analyze();
          expect
            .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)))
            .toEqual([]);
        }
        expect(await page.evaluate(listLayoutFaults)).toEqual([]);
      });
    }
  });
}
