import { expect, test } from './support/fixtures';
import { oxfordTrains } from './support/scenarios';

const GREEN = 'rgb(4, 120, 87)';
const AMBER = 'rgb(146, 64, 14)';
const RED = 'rgb(185, 28, 28)';
const NEUTRAL = 'rgb(71, 85, 105)';

const journey = {
  name: 'Oxford office',
  legs: ['TWY>RDG', 'RDG>OXF'],
  windows: [{ start: '07:30', end: '08:05', days: [2] }],
};

test('a morning on which the first train loses time', async ({ launchApp }) => {
  const app = await launchApp({ trains: oxfordTrains, journeys: [journey] });
  const expectMargin = (label, color) =>
    expect(app.screen.getByText(label, { exact: true })).toHaveCSS('color', color);
  // A margin can change before the boards arrive. The cache is stored only after all of them.
  const waitForRefresh = (time) => app.waitForStoredCache(`"fetchedAt":"2027-01-12T${time}`);
  async function delayFirstTrain(delayMinutes, refreshTime) {
    app.standIn.updateTrain('first', { delayMinutes, delayFrom: 'RDG' });
    await app.advanceMinutes(1);
    await waitForRefresh(refreshTime);
  }

  await test.step('the margin stays green after the tracked train leaves and the window closes', async () => {
    await expectMargin('7 min to change', GREEN);
    await app.trackTrain('08:05');
    await app.openPage('Home');
    await app.advanceMinutes(7);
    await waitForRefresh('08:07');
    await expect(app.entries).toContainText(['Left 08:05']);
    await expectMargin('7 min to change', GREEN);
  });

  await test.step('it turns amber, with a fallback', async () => {
    await delayFirstTrain(4, '08:08');
    await expectMargin('3 min to change', AMBER);
    await expect(app.screen).toContainText('If missed: 08:30');
  });

  await test.step('it turns red', async () => {
    await delayFirstTrain(9, '08:09');
    await expectMargin('−2 min', RED);
  });

  await test.step('it drops out below minus five', async () => {
    await delayFirstTrain(13, '08:10');
    await expect(app.entries).toHaveText([/08:05.*5 min to change.*08:30/]);
  });

  await test.step('without a signal the margin loses its green', async () => {
    await app.setSignal(false);
    await app.advanceMinutes(1);
    await expect(app.screen.getByRole('status')).toContainText('Showing data from 08:10');
    await expectMargin('5 min to change', NEUTRAL);
  });

  await test.step('the signal returns', async () => {
    await app.setSignal(true);
    await app.advanceMinutes(1);
    await expectMargin('5 min to change', GREEN);
    await expect(app.screen.getByRole('status')).toBeHidden();
  });

  await test.step('the later connection stays on Home until it reaches Oxford', async () => {
    await app.advanceMinutes(38);
    await expect(app.entries).toHaveText([/Left 08:05.*Left 08:30/]);
    await app.advanceMinutes(7);
    await expect(app.getButton(/^Oxford office,/)).toHaveAttribute('aria-expanded', 'false');
  });

  await test.step('the tracked train expires 30 minutes after its delayed arrival', async () => {
    await app.openPage('Detail');
    await app.advanceMinutes(19);
    await expect(app.screen).toContainText(/Last updated 09:16.*Arrived at Didcot Parkway/);
    await app.advanceMinutes(3);
    await expect(app.screen).toContainText('This service is no longer tracked');
  });
});
