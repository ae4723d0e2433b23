import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLiveDepartures } from '../live/departures';
import { createDisruptedNetwork } from '../live/live-network';
import { buildSampleSchedules } from '../network/sample-network';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../schedule/london-time';
import { getOriginInstant } from '../schedule/run';
import { startFeed } from './feed-client';

const MORNING = Date.parse('2027-01-12T08:00Z');
const HOURS_OF_A_WEEK = Array.from({ length: 7 * 24 }, (_, hour) => MORNING + hour * HOUR_MS);

const schedules = buildSampleSchedules();
const network = createDisruptedNetwork(schedules, 1);

function findNextHour(crs, now, { sources = network.sources, mode = 'train' } = {}) {
  const query = { crs, mode, startAt: now, endAt: now + HOUR_MS - 1 };
  return [...findLiveDepartures(sources, query, now)].map(({ train, callIndex }) => ({
    calls: train.calls,
    call: train.calls[callIndex],
    scheduledCall: train.run.schedule.pattern.calls[callIndex],
  }));
}

function getDelayMinutes({ departure }) {
  return Math.floor((departure.expectedAt - departure.scheduledAt) / MINUTE_MS);
}

const dayOfDepartures = HOURS_OF_A_WEEK.slice(0, 24).flatMap((now) => findNextHour('CLJ', now));

for (const [name, isMatch] of Object.entries({
  'a late train': ({ call }) => getDelayMinutes(call) >= 5,
  'a delay with no estimate': ({ call }) => call.departure.state === 'delayed',
  'a cancelled train': ({ calls }) => calls.every((call) => call.isCancelled),
  'a train cut short': ({ calls }) => !calls[0].isCancelled && calls.at(-1).isCancelled,
  'a skipped stop': ({ calls, call }) => call.isCancelled && !calls.at(-1).isCancelled,
  'a platform change': ({ call, scheduledCall }) => call.platform !== scheduledCall.platform,
  'a hidden platform': ({ calls }) => calls[0].isPlatformHidden,
  'an unreported stop': ({ calls }) => calls.some((call) => call.arrival.state === 'unreported'),
  'a dividing train': ({ calls }) => calls[0].carriages > calls.at(-1).carriages,
  'a joining train': ({ calls }) => calls[0].carriages < calls.at(-1).carriages,
  'a loop': ({ calls }) => calls[0].crs === calls.at(-1).crs,
})) {
  test(`a day at Clapham Junction includes ${name}`, () => {
    assert.ok(dayOfDepartures.some(isMatch));
  });
}

test('most trains are on time', () => {
  const punctual = dayOfDepartures.filter(
    ({ call }) => !call.isCancelled && getDelayMinutes(call) === 0,
  );
  assert.ok(punctual.length > 0.7 * dayOfDepartures.length);
});

test('the seed alone decides the disruption', () => {
  const findWithSeed = (seed) =>
    findNextHour('RDG', MORNING, createDisruptedNetwork(schedules, seed));
  assert.deepEqual(findWithSeed(2), findWithSeed(2));
  assert.notDeepEqual(findWithSeed(2), findWithSeed(3));
});

test('an actual time never changes once reported', () => {
  const [source] = network.sources;
  const getActualTimes = (run, now) =>
    source
      .getLiveTrain(run, now)
      .calls.flatMap(({ arrival, departure }) => [arrival, departure])
      .filter(({ state }) => state === 'actual')
      .map(({ expectedAt }) => expectedAt);

  for (const { run } of source.index.findDepartures('TWY', MORNING, MORNING + DAY_MS)) {
    const finalTimes = getActualTimes(run, MORNING + 2 * DAY_MS);
    for (let minutes = 0; minutes < 90; minutes += 7) {
      const now = getOriginInstant(run) + minutes * MINUTE_MS;
      assert.deepEqual(
        getActualTimes(run, now),
        finalTimes.filter((time) => time < now),
      );
    }
  }
});

test('buses run exactly while a notice says that the branch is closed', () => {
  const hasClosureNotice = (now) => network.getNotices('HOT', now).join().includes('Buses replace');
  const busHours = HOURS_OF_A_WEEK.filter(
    (now) => findNextHour('HOT', now, { mode: 'bus' }).length > 0,
  );
  assert.deepEqual(busHours, HOURS_OF_A_WEEK.filter(hasClosureNotice));
  assert.ok(findNextHour('HOT', busHours[0]).at(-1).call.isCancelled);
});

test("every board row agrees with its train's details", async (t) => {
  const feed = await startFeed(t, { network: 'sample' });
  const selectLiveFields = ({ sta, eta, ata, std, etd, atd, departureType, platform }) => [
    sta,
    eta,
    ata,
    std,
    etd,
    atd,
    departureType,
    platform,
  ];

  for (const crs of ['RDG', 'CLJ', 'BHM', 'LDS', 'GLC']) {
    const { trainServices } = await feed.fetchBoard(crs, { time: '20270112T075500' });
    for (const row of trainServices) {
      const { locations } = await (await feed.requestDetail(row.rid)).json();
      const boardCalls = [row, ...row.subsequentLocations].map(selectLiveFields);
      assert.deepEqual(boardCalls, locations.slice(-boardCalls.length).map(selectLiveFields));
    }
  }
});

test('without disruption, every train is on time', async (t) => {
  const feed = await startFeed(t, { network: 'sample', disruption: false });
  const board = await feed.fetchBoard('CLJ', { operation: 'GetDepartureBoardByCRS', numRows: 149 });
  const punctualRows = board.trainServices.filter((row) => row.etd === row.std && !row.isCancelled);
  assert.equal(punctualRows.length, 149);
});
