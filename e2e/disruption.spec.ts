import { expect, test } from './support/fixtures';
import { createTrain, oxfordTrains, paddingtonTrains, toOxford, toWork } from './support/scenarios';

// Train times are UK time wherever the phone is.
test.use({ timezoneId: 'Asia/Tokyo' });

const createJourney = (...legs) => ({ name: 'Trip', legs, spotlight: true });
const createStopper = (changes) =>
  createTrain('stopper', ['RDG 08:10 14', 'TWY 08:16 4', 'SLO 08:30 5', 'PAD 08:55 12'], changes);

/** Each case is one train on one leg, and the row's sentence for a screen reader. */
const rowCases = [
  {
    title: 'a punctual train shows every field',
    train: createStopper(),
    expected: '08:10 London Paddington, On time, platform 14, arrives 08:55, GWR, 8 carriages',
  },
  {
    title: 'a late train stays listed after its scheduled time',
    now: '2027-01-12T08:12',
    train: createStopper({ delayMinutes: 5 }),
    expected:
      '08:10 London Paddington, expected 08:15, platform 14, arrives 09:00, GWR, 8 carriages',
  },
  {
    title: '"Delayed" shows no invented time',
    train: createStopper({ delayUnknown: true }),
    expected: '08:10 London Paddington, Delayed, platform 14, arrives delayed, GWR, 8 carriages',
  },
  {
    title: 'a cancelled train shows its reason and no carriages',
    train: createStopper({ cancelled: true, reason: 'a fallen tree' }),
    expected: /^08:10 London Paddington, Cancelled, platform not known, [^,]*a fallen tree$/,
  },
  {
    title: 'a train cut short is cancelled beyond its new terminus',
    train: createStopper({ cancelledStops: ['SLO', 'PAD'] }),
    expected: /^08:10 Twyford, Cancelled/,
  },
  {
    title: 'a train cut short still runs up to its new terminus',
    leg: 'RDG>TWY',
    train: createStopper({ cancelledStops: ['SLO', 'PAD'] }),
    expected: /^08:10 Twyford, On time, platform 14, arrives 08:16/,
  },
  {
    title: 'a train that skips the destination is cancelled',
    leg: 'RDG>SLO',
    train: createStopper({ cancelledStops: ['SLO'] }),
    expected: /^08:10 London Paddington, Cancelled/,
  },
  {
    title: 'a hidden platform is not shown',
    train: createStopper({ platformHidden: true }),
    expected: /On time, platform not known/,
  },
  {
    title: 'a replacement bus is labelled, and has no platform',
    train: createTrain('bus', ['RDG 08:10', 'PAD 09:30'], { mode: 'bus' }),
    expected: '08:10 London Paddington, No report, bus, Due 09:30, GWR, Bus, not a train',
  },
  {
    title: 'summer time is not an hour early',
    now: '2027-04-26T08:00',
    train: createStopper(),
    expected: /^08:10 London Paddington, On time/,
  },
];

for (const { title, now, leg = 'RDG>PAD', train, expected } of rowCases) {
  test(title, async ({ launchApp }) => {
    const app = await launchApp({ now, trains: [train], journeys: [createJourney(leg)] });

    await expect(app.entries.getByRole('button')).toHaveAccessibleName(expected);
  });
}

const marginCases = [
  {
    title: 'across midnight',
    now: '2027-01-12T23:40',
    trains: [
      createTrain('in', ['TWY 23:44', 'RDG 23:50'], { delayMinutes: 20 }),
      createTrain('out', ['RDG 00:14', 'OXF 00:40'], { date: '2027-01-13' }),
    ],
    expected: /Leaves in 24 min.*Exp 00:04.*4 min to change/,
  },
  {
    title: 'when the clocks go forward',
    now: '2027-03-28T00:40',
    trains: [
      createTrain('in', ['TWY 00:50', 'RDG 00:57']),
      createTrain('out', ['RDG 02:05', 'OXF 02:30']),
    ],
    expected: /Leaves in 10 min.*\D8 min to change/,
  },
  {
    title: 'when the clocks go back',
    now: '2027-10-31T01:40+01:00',
    trains: [
      createTrain('in', ['TWY 01:50', 'RDG 01:57']),
      createTrain('out', ['RDG 01:05', 'OXF 01:30'], { inRepeatedHour: true }),
    ],
    expected: /Leaves in 10 min.*\D8 min to change/,
  },
];

for (const { title, now, trains, expected } of marginCases) {
  test(`the countdown and the margin are right ${title}`, async ({ launchApp }) => {
    const app = await launchApp({ now, trains, journeys: [toOxford] });

    await expect(app.screen).toContainText(expected);
  });
}

test('a late train that is then cancelled stays until ten minutes after its estimate', async ({
  launchApp,
}) => {
  const app = await launchApp({
    now: '2027-01-12T08:34',
    trains: [createStopper({ delayMinutes: 30 })],
    journeys: [toWork],
  });
  await expect(app.entries).toContainText(['Exp 08:40']);

  app.standIn.updateTrain('stopper', { cancelled: true });
  await app.advanceMinutes(1);
  await expect(app.entries).toContainText(['Cancelled']);
  await app.advanceMinutes(15);
  await expect(app.screen).toContainText(/08:50 · updated just now.*Cancelled/);
  await app.advanceMinutes(1);

  await expect(app.entries).toHaveCount(0);
});

test('Detail strikes through only the cancelled stops', async ({ launchApp }) => {
  const app = await launchApp({
    trains: [createStopper({ cancelledStops: ['TWY'] })],
    journeys: [toWork],
  });

  await app.trackTrain('08:10');

  await expect(app.stops.getByText('Twyford')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(app.stops.getByText('Slough')).toHaveCSS('text-decoration-line', 'none');
});

test('Detail omits passing points and operational stops', async ({ launchApp }) => {
  const train = createStopper();
  train.calls[1].kind = 'pass';
  train.calls[2].kind = 'operational';
  const app = await launchApp({ trains: [train], journeys: [toWork] });

  await app.trackTrain('08:10');

  await expect(app.stops).toHaveText([/Reading/, /London Paddington/]);
});

test('a dividing train names the portion, and Detail follows it', async ({ launchApp }) => {
  const trains = [
    createTrain('main', ['VIC 08:05', 'HRH 09:00', 'PMH 10:05']),
    createTrain('portion', ['HRH 09:05', 'BOG 09:50'], { dividesFrom: 'main' }),
  ];
  const app = await launchApp({ trains, journeys: [createJourney('VIC>BOG')] });
  await expect(app.entries).toHaveText([/Arr 09:50.*Divides at Horsham: travel in the .+ portion/]);

  await app.trackTrain('08:05');

  await expect(app.stops).toHaveText([/London Victoria/, /Horsham/, /Bognor Regis/]);
});

test('a joining train is followed to the destination', async ({ launchApp }) => {
  const trains = [
    createTrain('main', ['PMH 07:50', 'HRH 08:55', 'VIC 09:50']),
    createTrain('portion', ['BOG 08:05', 'HRH 08:50'], { joins: 'main' }),
  ];
  const app = await launchApp({ trains, journeys: [createJourney('BOG>VIC')] });
  await expect(app.entries).toHaveText([/Arr 09:50.*Joins another train at Horsham/]);

  await app.trackTrain('08:05');

  await expect(app.stops).toHaveText([/Bognor Regis/, /Horsham/, /London Victoria/]);
});

test('a later train that beats a circular one is marked as first in', async ({ launchApp }) => {
  const trains = [
    createTrain('loop', ['CST 08:02', 'SID 08:30', 'BVD 09:05', 'CST 09:45']),
    createTrain('direct', ['CST 08:08', 'BVD 08:45']),
  ];
  const app = await launchApp({ trains, journeys: [createJourney('CST>BVD')] });

  await expect(app.entries.filter({ hasText: 'Gets in first' })).toContainText('08:08');
});

test('a platform that changed since it was last seen is marked', async ({ launchApp }) => {
  const app = await launchApp({ trains: [createStopper()], journeys: [toWork] });
  await expect(app.entries).toContainText(['Plat14']);

  app.standIn.updateTrain('stopper', { platforms: { RDG: '15' } });
  await app.advanceMinutes(1);

  await expect(app.entries).toHaveText([/Platform changed from 14.*Plat15/]);
});

test('Detail marks a change of a platform that was announced after the tap', async ({
  launchApp,
}) => {
  const app = await launchApp({
    trains: [createStopper({ platformHidden: true })],
    journeys: [toWork],
  });
  await app.trackTrain('08:10');
  app.standIn.updateTrain('stopper', { platformHidden: false });
  await app.advanceMinutes(1);
  await expect(app.stops.first()).toContainText('Plat14');

  app.standIn.updateTrain('stopper', { platforms: { RDG: '15' } });
  await app.advanceMinutes(1);

  await expect(app.stops.first()).toContainText('Platform changed from 14');
});

test('a station notice shows once, as plain text', async ({ launchApp }) => {
  const app = await launchApp({
    trains: paddingtonTrains,
    journeys: [toWork, createJourney('RDG>SLO')],
    configureProvider: (standIn) =>
      standIn.setNotices('RDG', [
        '<p>Lifts &amp; stairs: see <A href="/news">Latest News</A>.</p>',
      ]),
  });

  await expect(app.entries).toHaveCount(4);
  await expect(app.getButton(/^Station notice/)).toHaveAccessibleName(
    'Station notice: Lifts & stairs: see Latest News.',
  );
});

test('an unreadable row and a suppressed train leave the other rows', async ({ launchApp }) => {
  const app = await launchApp({
    trains: [...paddingtonTrains, createStopper({ suppressedStops: ['RDG'] })],
    journeys: [toWork],
    configureProvider: (standIn) => standIn.setFault({ unreadableRow: true }),
  });

  await expect(app.entries).toHaveText([/08:02/, /08:17/, /08:45/]);
});

test('a connection from a train without an estimate has an unknown margin', async ({
  launchApp,
}) => {
  const app = await launchApp({
    trains: oxfordTrains,
    journeys: [toOxford],
    configureProvider: (standIn) => standIn.updateTrain('first', { delayUnknown: true }),
  });

  await expect(app.entries).toHaveText([/Delayed.*Time to change unknown.*08:19/]);
});

test('the card says when the last connection will be missed', async ({ launchApp }) => {
  const trains = [
    createTrain('in', ['TWY 23:55', 'RDG 00:02'], { delayMinutes: 20 }),
    createTrain('last', ['RDG 00:12', 'OXF 00:40'], { date: '2027-01-13' }),
  ];
  const app = await launchApp({ now: '2027-01-12T23:50', trains, journeys: [toOxford] });

  await expect(app.screen).toContainText(
    'The 00:12 will be missed. No later connection in the next two hours.',
  );
});

test('an empty card names the leg that has no trains', async ({ launchApp }) => {
  const app = await launchApp({ trains: oxfordTrains.slice(0, 1), journeys: [toOxford] });

  await expect(app.screen).toContainText('No direct trains from Reading to Oxford');
});
