import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFeed, TWYFORD_TO_OXFORD } from './feed-client';

function startWithTrain(testContext, changes = {}) {
  return startFeed(testContext, { trains: [{ ...TWYFORD_TO_OXFORD, ...changes }] });
}

test('actual times replace forecasts as the clock advances', async (t) => {
  const feed = await startWithTrain(t);
  feed.clock.set('2027-01-12T08:13');
  const [, reading] = await feed.fetchLocations('oxford');
  assert.deepEqual([reading.ata, reading.eta], ['2027-01-12T08:12:00', undefined]);
  assert.deepEqual([reading.atd, reading.etd], [undefined, '2027-01-12T08:14:00']);
});

test('a delay added en route leaves earlier actual times unchanged', async (t) => {
  const feed = await startWithTrain(t);
  feed.clock.advanceMinutes(7);
  feed.standIn.updateTrain('oxford', { delayMinutes: 6 });
  const [twyford, reading] = await feed.fetchLocations('oxford');
  assert.deepEqual([twyford.atd, reading.eta], ['2027-01-12T08:05:00', '2027-01-12T08:18:00']);
});

test('delayFrom leaves earlier stops on time', async (t) => {
  const feed = await startWithTrain(t, { delayMinutes: 6, delayFrom: 'DID' });
  const [, reading, didcot] = await feed.fetchLocations('oxford');
  assert.deepEqual([reading.etd, didcot.eta], ['2027-01-12T08:14:00', '2027-01-12T08:36:00']);
});

test('a train with an unknown delay stays listed, with no estimate', async (t) => {
  const feed = await startWithTrain(t, { delayUnknown: true });
  feed.clock.advanceMinutes(60);
  const row = await feed.fetchFirstRow('TWY', { time: '20270112T090000' });
  assert.deepEqual([row.departureType, row.etd], ['Delayed', undefined]);
});

test('a cancelled train has no type, and an estimate equal to its schedule', async (t) => {
  const feed = await startWithTrain(t, { cancelled: true });
  const row = await feed.fetchFirstRow('TWY');
  assert.deepEqual([row.isCancelled, row.departureType, row.etd], [true, undefined, row.std]);
});

test("a train's reason code is in the reason list", async (t) => {
  const feed = await startWithTrain(t, { cancelled: true, reason: 'a fallen tree' });
  const { cancelReason } = await feed.fetchFirstRow('TWY');
  const reason = (await feed.fetchReasons()).find(({ code }) => code === cancelReason.Value);
  assert.equal(reason.cancReason, 'This train is cancelled because of a fallen tree');
});

test('a train that is cut short names its new terminus', async (t) => {
  const feed = await startWithTrain(t, { cancelledStops: ['OXF'] });
  const row = await feed.fetchFirstRow('TWY', { filterCRS: 'OXF' });
  assert.equal(row.destination[0].crs, 'DID');
  assert.deepEqual([row.isCancelled, row.filterLocationCancelled], [false, true]);
});

test('the new terminus keeps its std, without an etd', async (t) => {
  const feed = await startWithTrain(t, { cancelledStops: ['OXF'] });
  const [, , { std, departureType, etd }] = await feed.fetchLocations('oxford');
  assert.deepEqual([std, departureType, etd], ['2027-01-12T08:31:00', 'Forecast', undefined]);
});

test('a hidden platform is still sent', async (t) => {
  const feed = await startWithTrain(t, { platformHidden: true });
  const row = await feed.fetchFirstRow('TWY');
  assert.deepEqual([row.platform, row.platformIsHidden], ['3', true]);
});

test('a platform can be changed', async (t) => {
  const feed = await startWithTrain(t);
  feed.standIn.updateTrain('oxford', { platforms: { TWY: '1' } });
  assert.equal((await feed.fetchFirstRow('TWY')).platform, '1');
});

test("a dividing train matches its portion's stops, and gives the portion's rid", async (t) => {
  const calls = [
    { crs: 'DID', depart: '08:34' },
    { crs: 'SWI', arrive: '08:50' },
  ];
  const portion = { id: 'swindon', dividesFrom: 'oxford', calls };
  const feed = await startFeed(t, { trains: [TWYFORD_TO_OXFORD, portion] });
  const row = await feed.fetchFirstRow('TWY', { filterCRS: 'SWI' });
  assert.deepEqual(
    row.destination.map(({ crs }) => crs),
    ['OXF', 'SWI'],
  );
  const [{ category, rid }] = row.subsequentLocations[1].associations;
  assert.deepEqual([category, rid], ['divide', feed.standIn.getServiceId('swindon')]);
});

test("a joining portion matches the main train's later stops", async (t) => {
  const calls = [
    { crs: 'BSK', depart: '08:00' },
    { crs: 'RDG', arrive: '08:10' },
  ];
  const feed = await startFeed(t, {
    trains: [TWYFORD_TO_OXFORD, { id: 'portion', joins: 'oxford', calls }],
  });
  const row = await feed.fetchFirstRow('BSK', { filterCRS: 'OXF' });
  const [{ category, rid }] = row.subsequentLocations.at(-1).associations;
  assert.deepEqual([category, rid], ['join', feed.standIn.getServiceId('oxford')]);
});

for (const [name, date, depart, arrive, expectedArrival] of [
  ['midnight', '2027-01-12', '23:50', '00:20', '2027-01-13T00:20:00'],
  ['the March clock change', '2027-03-28', '00:50', '01:20', '2027-03-28T02:20:00'],
  ['the October clock change', '2027-10-31', '01:50', '02:20', '2027-10-31T01:20:00'],
]) {
  test(`a 30-minute run across ${name} arrives at ${expectedArrival}`, async (t) => {
    const calls = [
      { crs: 'PAD', depart },
      { crs: 'RDG', arrive },
    ];
    const feed = await startFeed(t, { trains: [{ id: 'night', date, calls }] });
    assert.equal((await feed.fetchLocations('night'))[1].sta, expectedArrival);
  });
}

test("a replaced train's rid is no longer found", async (t) => {
  const feed = await startWithTrain(t);
  const rid = feed.standIn.getServiceId('oxford');
  feed.standIn.setTrains([{ ...TWYFORD_TO_OXFORD, id: 'replacement' }]);
  assert.equal((await feed.requestDetail(rid)).status, 404);
});

for (const [changes, expectedMessage] of [
  [{ delayMins: 5 }, /"oxford".*delayMins/],
  [{ cancelledStops: ['ZZZ'] }, /Unknown station code "ZZZ"/],
  [{ delayFrom: 'PAD' }, /"oxford" does not call at PAD/],
  [{ joins: 'absent' }, /No scripted train has the id "absent"/],
]) {
  test(`a script with ${JSON.stringify(changes)} is rejected`, async (t) => {
    await assert.rejects(startWithTrain(t, changes), expectedMessage);
  });
}
