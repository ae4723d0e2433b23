import {
  createTrain,
  oxfordTrains,
  paddingtonTrains,
  toOxford,
  toWork,
  WEEKDAY_MORNINGS,
} from './scenarios';

const FORTY_STOPS =
  'RIA BRY BYD CAD DNS EBK CGN GTN CDF NWP STJ PWY FIT BRI KYN OLF BTH CPM SWI DID CHO GOR PAN TLH RDG TWY MAI TAP BNM SLO LNY IVR WDT HAY STL HAN WEA EAL AML PAD';

const fortyStopTrain = createTrain(
  'long',
  FORTY_STOPS.split(' ').map(
    (crs, index) =>
      `${crs} ${new Date(Date.UTC(2027, 0, 12, 6, 10 + index * 5)).toISOString().slice(11, 16)} ${(index % 4) + 1}`,
  ),
  { carriages: 12, delayMinutes: 7, reason: 'a signalling fault', cancelledStops: ['TLH'] },
);

const commute = {
  trains: [
    paddingtonTrains[0],
    createTrain('late', ['RDG 08:08 11', 'PAD 08:33 5'], { delayMinutes: 6, carriages: 10 }),
    { ...paddingtonTrains[1], cancelled: true, reason: 'a shortage of crew' },
    paddingtonTrains[2],
    createTrain('later', ['RDG 09:02 10', 'PAD 09:27 4']),
    { ...oxfordTrains[0], delayMinutes: 4 },
    ...oxfordTrains.slice(1),
    createTrain('second', ['TWY 08:14 3', 'RDG 08:21 14'], {
      operatorCode: 'XR',
      delayMinutes: 11,
    }),
    createTrain('third', ['RDG 08:47 7', 'OXF 09:11 4']),
  ],
  journeys: [
    toWork,
    { ...toOxford, spotlight: false, windows: [WEEKDAY_MORNINGS] },
    {
      name: 'Home again',
      legs: ['PAD>RDG'],
      windows: [{ ...WEEKDAY_MORNINGS, start: '17:00', end: '19:00' }],
    },
    { name: 'Seaside', legs: ['BTN>'] },
  ],
};

const longNames = {
  trains: [
    createTrain('bus', ['RIA 08:04', 'CDF 08:50'], { mode: 'bus', operatorCode: 'AW' }),
    createTrain('delayed', ['CDF 08:06 8', 'RIA 08:38 2'], {
      delayUnknown: true,
      operatorCode: 'AW',
    }),
    createTrain('fast', ['RIA 08:12 1', 'BRY 08:20 1', 'CDF 08:42 6'], {
      operatorCode: 'AW',
      carriages: 2,
    }),
  ],
  journeys: [
    {
      name: 'Rhoose Cardiff International Airport to Cardiff Central',
      legs: ['RIA,BRY>CDF'],
      spotlight: true,
    },
    { name: 'Airport', legs: ['CDF>RIA'], spotlight: true },
  ],
  configureProvider: (standIn) =>
    standIn.setNotices('RIA', [
      '<p>Buses replace some trains this morning while engineers clear the line.</p>',
    ]),
};

const threeByThree = {
  name: 'Every way to Banbury',
  legs: ['SLO,MAI,TWY>RDG,DID,TLH', 'RDG,DID,TLH>OXF,RAD,APF', 'OXF,RAD,APF>BAN,LMS,COV'],
  spotlight: true,
};
const thirtyJourneys = Array.from({ length: 30 }, (_, index) => ({
  name: `Journey ${index + 1}`,
  legs: [index === 0 ? 'CLJ>' : 'VIC>BTN'],
  spotlight: index < 2,
}));

const createPlanner = (fromCrs, toCrs, options) => ({
  ...options,
  path: '/planner',
  records: {
    planner: { fromCrs, toCrs, dateTime: { date: '2027-01-16', time: '09:00' }, arriveBy: false },
  },
});

async function findRoutes(app) {
  await app.waitForTimetable();
  await app.getButton('Find routes').click();
}

async function openBestRoute(app, page) {
  await findRoutes(app);
  await app.routes.first().waitFor();
  // A click would interrupt the scroll to the results.
  await page.waitForTimeout(1000);
  await app.getButton(/Best route/).click();
}

async function loseSignal(app) {
  await app.waitForStoredCache('08:02');
  await app.setSignal(false);
  await app.advanceMinutes(4);
}

const trackDuringFault = (fault) => async (app) => {
  app.standIn.setFault({ ...fault, product: 'service' });
  await app.getButton(/^08:08 /).click();
  await app.expectPage('Detail');
};

const searchStations = (query) => async (app) => {
  await app.getButton('Add a From station to leg 1').click();
  await app.screen.getByLabel('Station name or code').fill(query);
};

/** Each state has launch options, optional steps to reach it, and text that shows it is ready. */
export const screenStates = {
  'home-empty': { text: 'Add your first journey' },
  'home-commute': { options: commute, text: 'Leaves in 2 min' },
  'home-margins': { options: { ...commute, journeys: [toOxford] }, text: '3 min to change' },
  'home-loading': {
    options: { ...commute, configureProvider: (standIn) => standIn.setFault({ hang: true }) },
    text: 'To work',
  },
  'home-error': {
    options: {
      journeys: [toWork],
      configureProvider: (standIn) => standIn.setFault({ status: 500 }),
    },
    text: 'Could not load',
  },
  'home-no-trains': {
    options: { journeys: [toWork, ...commute.journeys.slice(2)] },
    text: 'No direct trains',
  },
  'home-offline': { options: commute, runSteps: loseSignal, text: 'Was due' },
  'home-earlier': {
    options: { ...commute, now: '2027-01-12T08:40', journeys: [toWork] },
    async runSteps(app) {
      // The button moves when the rows replace the skeleton.
      await app.entries.first().waitFor();
      await app.getButton('Earlier services').click();
    },
    text: 'Left 08:14',
  },
  'home-long-names': { options: longNames, text: 'Gets in first' },
  'home-three-legs': {
    options: { network: 'sample', journeys: [threeByThree] },
    text: /min to change|Stay on this train/,
  },
  'home-thirty-journeys': {
    options: { network: 'sample', journeys: thirtyJourneys },
    text: 'carriages',
  },
  'home-card-menu': {
    options: commute,
    runSteps: (app) => app.getButton('Options for To work').click(),
    text: 'Add return journey',
  },
  'detail-empty': { options: { path: '/detail' }, text: 'Tap a train' },
  'detail-tracking': {
    options: commute,
    runSteps: (app) => app.trackTrain('08:02'),
    text: 'Get off',
  },
  'detail-loading': {
    options: commute,
    runSteps: trackDuringFault({ hang: true }),
    text: 'As last seen on Home',
  },
  'detail-error': {
    options: commute,
    runSteps: trackDuringFault({ status: 500 }),
    text: 'Could not load the stops',
  },
  'detail-forty-stops': {
    options: { trains: [fortyStopTrain], journeys: [toWork] },
    runSteps: (app) => app.trackTrain('08:10'),
    text: '7 min late',
  },
  'detail-offline': {
    options: commute,
    runSteps: (app) => app.trackTrain('08:02').then(() => loseSignal(app)),
    text: 'Last seen',
  },
  'detail-expired': {
    options: commute,
    runSteps: (app) => app.trackTrain('08:02').then(() => app.advanceMinutes(60)),
    text: 'no longer tracked',
  },
  'planner-blank': { options: { path: '/planner' }, text: 'Choose a station' },
  'planner-routes': {
    options: createPlanner('RDG', 'CBG', { network: 'sample' }),
    runSteps: openBestRoute,
    text: 'Tube to',
  },
  'planner-long-route': {
    options: createPlanner('PNZ', 'ABD', { network: 'sample' }),
    runSteps: openBestRoute,
    text: 'Penzance →',
  },
  'planner-no-routes': {
    options: createPlanner('OXF', 'TWY', commute),
    runSteps: findRoutes,
    text: 'No routes found',
  },
  'planner-offline': {
    options: createPlanner('RIA', 'RIA', commute),
    runSteps: loseSignal,
    text: 'You are offline',
  },
  'editor-existing': {
    options: { ...commute, path: '/journey/journey-2' },
    text: 'Delete journey',
  },
  'editor-errors': {
    options: { path: '/journey/new?legs=RIA.BRY.CDF-NWP_RDG-RDG' },
    runSteps: (app) => app.getButton('Save').click(),
    text: 'Not saved yet',
  },
  'editor-delete': {
    options: { ...commute, path: '/journey/journey-2' },
    runSteps: (app) => app.getButton('Delete journey').click(),
    text: 'Keep journey',
  },
  'stations-blank': {
    options: { path: '/journey/new' },
    runSteps: searchStations(''),
    text: 'Main stations',
  },
  'stations-results': {
    options: { path: '/journey/new' },
    runSteps: searchStations('inter'),
    text: 'Ashford International',
  },
  'stations-none': {
    options: { path: '/journey/new' },
    runSteps: searchStations('zzzz'),
    text: 'No station found',
  },
  menu: { options: { path: '/menu' }, text: 'Font size' },
  'menu-expert': {
    options: { path: '/menu', records: { settings: { launchCount: 19, journeysSavedCount: 3 } } },
    text: 'You are now an Expert User',
  },
  credits: { options: { path: '/credits' }, text: 'ODbL' },
  privacy: { options: { path: '/privacy' }, text: 'What our server sees' },
  'not-found': { options: { path: '/nowhere' }, text: 'Nothing stops here' },
  crash: {
    async runSteps(_app, page) {
      await page.addInitScript(() => {
        Storage.prototype.key = () => {
          throw new Error('Storage is unavailable');
        };
      });
      await page.reload();
    },
    text: 'Something went wrong',
    expectedConsoleError: 'Storage is unavailable',
  },
};
