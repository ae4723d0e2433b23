import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';
import { createTrain } from '../support/trains';

const DIVIDING_TRAINS = [
  createTrain('main', 'VIC 08:10, ECR 08:25, HHE 09:00, EBN 09:40'),
  createTrain('portion', 'HHE 09:05, WRH 09:35, LIT 09:55', { dividesFrom: 'main' }),
];

const JOINING_TRAINS = [
  createTrain('main', 'EBN 08:20, HHE 09:05, ECR 09:35, VIC 09:55'),
  createTrain('portion', 'LIT 08:10, WRH 08:30, HHE 09:00', { joins: 'main' }),
];

function listCodes(service) {
  return service.callingPoints.map(({ crs }) => crs);
}

test('a row to the detached portion has its arrival and names the divide', async (t) => {
  const { getBoard } = await startServer(t, { trains: DIVIDING_TRAINS });

  assertFields((await getBoard('from=VIC&to=WRH')).services[0], {
    destinationName: 'Eastbourne & Littlehampton',
    staTo: '09:35',
    finalArrivalAt: '2027-01-12T09:55:00+00:00',
    portion: {
      kind: 'divide',
      stationName: 'Haywards Heath',
      destinationName: 'Littlehampton',
      position: null,
    },
  });
});

test('a row to the main portion names the divide without loading the other', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains: DIVIDING_TRAINS });

  const [{ portion }] = (await getBoard('from=VIC&to=EBN')).services;

  assertFields(portion, { kind: 'divide', destinationName: 'Eastbourne' });
  assert.equal(standIn.getRequestCount('service'), 0);
});

test('a journey that ends at the divide needs no portion', async (t) => {
  const { getBoard } = await startServer(t, { trains: DIVIDING_TRAINS });

  assert.equal((await getBoard('from=VIC&to=HHE')).services[0].portion, null);
});

test('a cancelled portion cancels only the journeys on it', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains: DIVIDING_TRAINS });
  standIn.updateTrain('portion', { cancelled: true });

  assert.equal((await getBoard('from=VIC&to=LIT')).services[0].status, 'cancelled');
  assert.equal((await getBoard('from=VIC&to=EBN')).services[0].status, 'onTime');
});

test('a portion that fails to load leaves its row without an arrival', async (t) => {
  const { getBoard, standIn } = await startServer(t, { trains: DIVIDING_TRAINS });
  standIn.setFault({ product: 'service', status: 500 });

  const board = await getBoard('from=VIC&to=LIT');

  assertFields(board.services[0], { stdFrom: '08:10', arriveAt: null, finalArrivalAt: null });
  assert.equal(board.truncated, true);
});

test('every portion of a three-way sleeper is read', async (t) => {
  const portionOptions = { dividesFrom: 'main', date: '2027-01-13' };
  const trains = [
    createTrain('main', 'EUS 21:15, CRE 23:50 pickUp, EDB 04:00 operational, INV 08:45'),
    createTrain('west', 'EDB 04:50, FTW 10:00', portionOptions),
    createTrain('east', 'EDB 04:30, DEE 06:10, ABD 07:50', portionOptions),
  ];
  const { getBoard } = await startServer(t, { trains, now: '2027-01-12T21:00' });
  const getArrival = async (to) => (await getBoard(`from=EUS&to=${to}`)).services[0].arriveAt;

  assert.equal(await getArrival('INV'), '2027-01-13T08:45:00+00:00');
  assert.equal(await getArrival('FTW'), '2027-01-13T10:00:00+00:00');
  assert.equal(await getArrival('DEE'), '2027-01-13T06:10:00+00:00');
});

test('a row through a join has the arrival of the combined train', async (t) => {
  const { getBoard } = await startServer(t, { trains: JOINING_TRAINS });

  const [{ staTo, portion }] = (await getBoard('from=WRH&to=VIC')).services;

  assert.equal(staTo, '09:55');
  assertFields(portion, { kind: 'join', stationName: 'Haywards Heath' });
});

test('a joined portion stays in earlier services until the combined train expires', async (t) => {
  const { getBoard } = await startServer(t, { trains: JOINING_TRAINS, now: '2027-01-12T10:20' });

  const [service] = (await getBoard('from=WRH&to=none&earlier=true')).services;

  assert.equal(service.finalArrivalAt, '2027-01-12T09:55:00+00:00');
});

test('tracking follows the portion that calls at the destination', async (t) => {
  const { getService } = await startServer(t, { trains: DIVIDING_TRAINS });

  const service = await getService('main', 'to=WRH');

  assert.deepEqual(listCodes(service), ['VIC', 'ECR', 'HHE', 'WRH', 'LIT']);
  assertFields(service.portion, { destinationName: 'Littlehampton', position: 'rear' });
});

test('tracking with no destination stays on the main portion', async (t) => {
  const { getService } = await startServer(t, { trains: DIVIDING_TRAINS });

  const service = await getService('main');

  assert.deepEqual(listCodes(service), ['VIC', 'ECR', 'HHE', 'EBN']);
  assertFields(service.portion, { destinationName: 'Eastbourne', position: 'front' });
});

test('tracking continues through a join, with one stop where the trains meet', async (t) => {
  const { getService } = await startServer(t, { trains: JOINING_TRAINS });

  const service = await getService('portion');

  assert.deepEqual(listCodes(service), ['LIT', 'WRH', 'HHE', 'ECR', 'VIC']);
  assert.equal(service.callingPoints[2].arrival.scheduledAt, '2027-01-12T09:00:00+00:00');
  assert.equal(service.callingPoints[2].departure.scheduledAt, '2027-01-12T09:05:00+00:00');
});

test('the train that a portion joins keeps its own route', async (t) => {
  const { getService } = await startServer(t, { trains: JOINING_TRAINS });

  assert.deepEqual(listCodes(await getService('main', 'to=LIT')), ['EBN', 'HHE', 'ECR', 'VIC']);
});

for (const delay of [{ delayMinutes: 20 }, { delayUnknown: true }]) {
  test(`a portion with ${JSON.stringify(delay)} is not on time beyond its join`, async (t) => {
    const trains = [
      createTrain('main', 'RDG 08:10, SLO 08:25, PAD 08:45'),
      createTrain('portion', 'WNC 08:12, SLO 08:20', { joins: 'main', ...delay }),
    ];
    const { getBoard, getService } = await startServer(t, { trains });

    const [row] = (await getBoard('from=WNC&to=PAD')).services;
    const { callingPoints } = await getService('portion', 'to=PAD');

    assert.deepEqual([row.etaTo, callingPoints.at(-1).expected], ['Delayed', 'Delayed']);
  });
}

test('earlier is truncated when the train that a portion joined fails to load', async (t) => {
  const trains = [
    createTrain('main', 'RDG 07:00, SLO 07:25, PAD 07:45'),
    createTrain('portion', 'WNC 07:12, SLO 07:20', { joins: 'main' }),
  ];
  const { getBoard, standIn } = await startServer(t, { trains });
  standIn.setFault({ product: 'service', status: 503 });

  const board = await getBoard('from=WNC&to=none&earlier=true');

  assert.equal(board.truncated, true);
});
