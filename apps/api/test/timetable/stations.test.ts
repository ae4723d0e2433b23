import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOneDayPlanner, formatTimes, importFeed } from './feed-planner';

const schedules = [{ calls: ['RDG 0800', 'PAD 0830'] }];

async function findPassengerStation(crs, feed) {
  const { passengerStations } = await importFeed({ schedules, ...feed });
  return passengerStations.find((station) => station.crs === crs);
}

test('a station keeps its proper name, and takes its size and change time from its main row', async () => {
  const stations = [
    { crs: 'PAD', tiploc: 'PADLOW', minorCrs: 'PDX', name: 'PADDINGTON LOW LEVEL', category: 9 },
    { crs: 'PAD', name: 'PADDINGTON', category: 3, minutes: 15 },
  ];
  assert.deepEqual(await findPassengerStation('PAD', { stations }), {
    crs: 'PAD',
    name: 'London Paddington',
    isMajor: true,
    interchangeMinutes: 15,
  });
});

for (const [category, isMajor] of [
  [0, false],
  [1, false],
  [2, true],
  [9, false],
]) {
  test(`a station of category ${category} is ${isMajor ? 'major' : 'minor'}`, async () => {
    const station = await findPassengerStation('RDG', { stations: [{ crs: 'RDG', category }] });
    assert.equal(station.isMajor, isMajor);
  });
}

test('an unknown change time is five minutes', async () => {
  const station = await findPassengerStation('RDG', { stations: [{ crs: 'RDG', minutes: '' }] });
  assert.equal(station.interchangeMinutes, 5);
});

test("a new station is listed, without the feed's capitals", async () => {
  const station = await findPassengerStation('QQA', {
    schedules: [{ calls: ['RDG 0800', 'QQA 0830'] }],
    stations: [{ crs: 'QQA', name: "KING'S MEAD-ON-SEA  (KENT)" }],
  });
  assert.equal(station.name, "King's Mead-on-Sea (Kent)");
});

for (const [name, feed] of [
  ['a location with no calls', {}],
  ['a bus stop', { schedules: [{ status: 'B', calls: ['RDG 0800', 'QQA 0830'] }] }],
  ['a depot', { schedules: [{ calls: ['RDG 0800', ['QQA 0830', { activity: 'TFN' }]] }] }],
  [
    'a location that only ZTR trains serve',
    { extraSchedules: [{ calls: ['RDG---- 0930', 'QQA---- 2359'] }] },
  ],
]) {
  test(`${name} is not a passenger station`, async () => {
    assert.equal(
      await findPassengerStation('QQA', { ...feed, stations: [{ crs: 'QQA' }] }),
      undefined,
    );
  });
}

test("a passenger can change between a station's TIPLOCs", async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [{ calls: ['OXF 0730', 'RDGBAY 0755'] }, ...schedules],
    stations: [{ crs: 'RDG' }, { crs: 'RDG', tiploc: 'RDGBAY', minorCrs: 'RDZ', category: 9 }],
  });
  assert.deepEqual(planRoutes('OXF', 'PAD').map(formatTimes), ['07:30-08:30']);
});

const feedWithMissingStations = {
  schedules: [{ calls: ['RDG 0800', 'UPMNLT 0810', 'NOCODE 0820', 'PAD 0830'] }],
  tiplocs: [{ tiploc: 'UPMNLT', name: 'UPMINSTER UNDERGROUND', crs: 'ZUM' }],
};

test('a stop that the station file lacks takes its code from its TI record', async () => {
  const planRoutes = await createOneDayPlanner(feedWithMissingStations);
  assert.deepEqual(planRoutes('RDG', 'PAD')[0].segments[0].calls, [
    { crs: 'ZUM', name: 'Upminster Underground', at: '2027-01-12T08:10:00+00:00' },
  ]);
});

test('a stop with no code anywhere is reported', async () => {
  assert.deepEqual((await importFeed(feedWithMissingStations)).unknownTiplocs, ['NOCODE']);
});
