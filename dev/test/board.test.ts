import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFeed, TWYFORD_TO_OXFORD } from './feed-client';

const TWELVE_TRAINS = Array.from({ length: 12 }, (_, index) => ({
  ...TWYFORD_TO_OXFORD,
  id: `train-${index}`,
}));

test('an empty board has no list keys', async (t) => {
  const feed = await startFeed(t);
  const board = await feed.fetchBoard('TWY');
  assert.equal(board.locationName, 'Twyford');
  assert.ok(!('trainServices' in board) && !('nrccMessages' in board));
});

test('a detailed board is truncated at nine rows', async (t) => {
  const feed = await startFeed(t, { trains: TWELVE_TRAINS });
  const board = await feed.fetchBoard('TWY', { numRows: 149 });
  assert.deepEqual([board.trainServices.length, board.isTruncated], [9, true]);
});

test('a plain board lists every row, without locations', async (t) => {
  const feed = await startFeed(t, { trains: TWELVE_TRAINS });
  const board = await feed.fetchBoard('TWY', { operation: 'GetDepartureBoardByCRS', numRows: 149 });
  assert.deepEqual([board.trainServices.length, board.isTruncated], [12, false]);
  assert.equal(board.trainServices[0].subsequentLocations, undefined);
});

test('timeWindow excludes later trains', async (t) => {
  const feed = await startFeed(t, { trains: [TWYFORD_TO_OXFORD] });
  assert.equal((await feed.fetchBoard('TWY', { timeWindow: 4 })).trainServices, undefined);
  assert.equal((await feed.fetchBoard('TWY', { timeWindow: 5 })).trainServices.length, 1);
});

test('the filter matches an intermediate stop, but not a passing point', async (t) => {
  const calls = TWYFORD_TO_OXFORD.calls.with(2, { crs: 'DID', depart: '08:30', kind: 'pass' });
  const feed = await startFeed(t, { trains: [{ id: 'fast', calls }] });
  assert.equal((await feed.fetchBoard('TWY', { filterCRS: 'RDG' })).trainServices.length, 1);
  assert.equal((await feed.fetchBoard('TWY', { filterCRS: 'DID' })).trainServices, undefined);
});

test('a late train is listed after its scheduled time, until it leaves', async (t) => {
  const feed = await startFeed(t, { trains: [{ ...TWYFORD_TO_OXFORD, delayMinutes: 10 }] });
  assert.equal(
    (await feed.fetchFirstRow('TWY', { time: '20270112T081000' })).etd,
    '2027-01-12T08:15:00',
  );
  assert.equal(
    (await feed.fetchBoard('TWY', { time: '20270112T081600' })).trainServices,
    undefined,
  );
});

test('a bus is listed only when buses are requested, and has no live time', async (t) => {
  const feed = await startFeed(t, { trains: [{ ...TWYFORD_TO_OXFORD, mode: 'bus' }] });
  assert.equal((await feed.fetchBoard('TWY')).trainServices, undefined);
  const [bus] = (await feed.fetchBoard('TWY', { services: 'B' })).busServices;
  assert.deepEqual([bus.std, bus.etdSpecified], ['2027-01-12T08:05:00', false]);
});

test('a loop is marked circular, and names its halfway stop', async (t) => {
  const calls = [...TWYFORD_TO_OXFORD.calls, { crs: 'TWY', arrive: '09:30' }];
  const feed = await startFeed(t, { trains: [{ id: 'loop', calls }] });
  const { isCircularRoute, destination } = await feed.fetchFirstRow('TWY');
  assert.deepEqual([isCircularRoute, destination[0].via], [true, 'via Didcot Parkway']);
});

test('notices keep their markup', async (t) => {
  const feed = await startFeed(t);
  feed.standIn.setNotices('TWY', ['<p>Lift closed</p>']);
  assert.equal((await feed.fetchBoard('TWY')).nrccMessages[0].xhtmlMessage, '<p>Lift closed</p>');
});

test('summer times are UK wall-clock times, and only generatedAt has an offset', async (t) => {
  const feed = await startFeed(t, { now: '2027-04-26T07:02Z', trains: [TWYFORD_TO_OXFORD] });
  const board = await feed.fetchBoard('TWY', { time: '20270426T080200' });
  assert.equal(board.generatedAt, '2027-04-26T08:02:00.0000000+01:00');
  assert.equal(board.trainServices[0].etd, '2027-04-26T08:05:00');
});

test('a board time in the repeated hour means the occurrence nearer the clock', async (t) => {
  const calls = [
    { crs: 'HHY', depart: '01:05' },
    { crs: 'NXG', arrive: '01:35' },
  ];
  const trains = [
    { id: 'summer', calls },
    { id: 'winter', calls, inRepeatedHour: true },
  ];
  const feed = await startFeed(t, { now: '2027-10-31T01:00+00:00', trains });
  const row = await feed.fetchFirstRow('HHY', { time: '20271031T010000' });
  assert.equal(row.rid, feed.standIn.getServiceId('winter'));
});

for (const [name, crs, parameters] of [
  ['an unknown station', 'ZZZ', {}],
  ['a lower-case station', 'twy', {}],
  ['an unknown filter station', 'TWY', { filterCRS: 'ZZZ' }],
  ['a malformed time', 'TWY', { time: '0800' }],
]) {
  test(`${name} gets a 400`, async (t) => {
    const feed = await startFeed(t);
    assert.equal((await feed.requestBoard(crs, parameters)).status, 400);
  });
}
