import { expect, test } from './support/fixtures';
import { createTrain, oxfordTrains, toOxford } from './support/scenarios';

const trains = [
  createTrain('expired', ['RDG 07:00', 'PAD 07:29']),
  createTrain('arrived', ['RDG 07:10', 'PAD 07:35']),
  createTrain('running', ['RDG 07:50', 'PAD 08:15']),
  createTrain('next', ['RDG 08:10', 'PAD 08:35']),
];

for (const [title, leg] of [
  ['a direct journey', 'RDG>PAD'],
  ['a blank destination', 'RDG>'],
]) {
  test(`"Earlier services" adds recent trains, newest first, for ${title}`, async ({
    launchApp,
  }) => {
    const app = await launchApp({
      trains,
      journeys: [{ name: 'Trip', legs: [leg], spotlight: true }],
    });
    await expect(app.entries).toHaveCount(1);

    await app.getButton('Earlier services').click();
    await expect(app.entries).toHaveText([/^08:10On time/, /^07:50Left/, /^07:10Left/]);

    await app.getButton('Earlier services').click();
    await expect(app.entries).toHaveCount(1);
  });
}

test('"Earlier services" gives the margin of a first train that has left', async ({
  launchApp,
}) => {
  const app = await launchApp({
    now: '2027-01-12T08:08',
    trains: oxfordTrains,
    journeys: [toOxford],
  });
  await expect(app.screen).toContainText('No direct trains from Twyford to Reading');

  await app.getButton('Earlier services').click();

  await expect(app.entries).toHaveText([/Left 08:05.*7 min to change.*08:19/]);
});
