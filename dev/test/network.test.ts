import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appendToGroup } from '../arrays';
import { defineCorridor, resolveRoute, splitCodes } from '../network/corridor';
import { corridors } from '../network/corridors';
import { hubCodes } from '../network/hubs';
import { links } from '../network/links';
import { buildSampleSchedules } from '../network/sample-network';
import { getDistanceKm, getStation, isKnownCrs, stations } from '../network/stations';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../schedule/london-time';
import { CALL_KINDS, groupByPattern } from '../schedule/model';
import { ScheduleIndex } from '../schedule/schedule-index';

const SUNDAY_MIDNIGHT = Date.parse('2027-01-10T00:00Z');
// Where the real line reverses or curves back on itself.
const SHARP_TURNS = splitCodes('AHT BRY BTT CMN EBN EXD FTW GLO GLT HFX LLE MAN STG THS WFF WFI');

const schedules = buildSampleSchedules();
const index = new ScheduleIndex(schedules);
const patterns = [...groupByPattern(schedules).keys()];
const routes = corridors.flatMap((corridor) => [
  corridor.stations,
  ...corridor.services.filter(({ portion }) => portion).map(({ portion }) => splitCodes(portion)),
]);

function getStops({ calls }) {
  return calls.filter(({ kind }) => !CALL_KINDS[kind].isPass);
}

/** Returns true when the angle at `station` is under 60 degrees. */
function isSharpTurn(previous, station, next) {
  const inKm = getDistanceKm(previous, station);
  const outKm = getDistanceKm(station, next);
  return getDistanceKm(previous, next) ** 2 < inKm ** 2 + outKm ** 2 - inKm * outKm;
}

function findReachableCodes(startCrs, stopLists) {
  const nextCodesByCrs = new Map();
  for (const stops of stopLists) {
    stops
      .slice(1)
      .forEach(({ crs }, stopIndex) => appendToGroup(nextCodesByCrs, stops[stopIndex].crs, crs));
  }
  const reachableCodes = new Set([startCrs]);
  for (const crs of reachableCodes) {
    for (const nextCrs of nextCodesByCrs.get(crs) ?? []) reachableCodes.add(nextCrs);
  }
  return reachableCodes;
}

function findHourOfDepartures(crs, hour) {
  const startAt = SUNDAY_MIDNIGHT + hour * HOUR_MS;
  return index.findDepartures(crs, startAt, startAt + HOUR_MS - 1);
}

function findDirectTrains(fromCrs, toCrs, hour) {
  return findHourOfDepartures(fromCrs, hour).flatMap(({ run, callIndex, scheduledAt }) => {
    const [boardingCall, ...calls] = run.schedule.pattern.calls.slice(callIndex);
    const stop = getStops({ calls }).find(({ crs }) => crs === toCrs);
    if (!stop) return [];
    const durationMinutes = stop.arrivalOffset - boardingCall.departureOffset;
    return { departureMinute: (scheduledAt - SUNDAY_MIDNIGHT) / MINUTE_MS, durationMinutes };
  });
}

test('every code in the network data is a real station', () => {
  const linkCodes = links.flatMap(({ fromCrs, toCrs }) => [fromCrs, toCrs]);
  const unknownCodes = [...routes.flat(), ...hubCodes, ...linkCodes].filter(
    (crs) => !isKnownCrs(crs),
  );
  assert.deepEqual(unknownCodes, []);
});

test('stations are in geographical order', () => {
  const turnCodes = routes.flatMap((route) =>
    route
      .slice(1, -1)
      .filter((_, start) => isSharpTurn(...route.slice(start, start + 3).map(getStation))),
  );
  assert.deepEqual([...new Set(turnCodes)].sort(), SHARP_TURNS);
});

test('a stop that is out of order on its corridor is rejected', () => {
  const corridor = defineCorridor('Henley', 'TWY WGV SHI HOT');
  assert.throws(() => resolveRoute(corridor, 'TWY SHI WGV'), /WGV .* "Henley"/);
});

test('every station can be reached from Reading, and can reach it', () => {
  const stopLists = patterns.map(getStops);
  const reversedLists = stopLists.map((stops) => stops.toReversed());
  assert.equal(findReachableCodes('RDG', stopLists).size, stations.length);
  assert.equal(findReachableCodes('RDG', reversedLists).size, stations.length);
});

test('every station has a train in every half hour of the day', () => {
  const underserved = stations.filter(({ crs }) => {
    const halfHours = index
      .findDepartures(crs, SUNDAY_MIDNIGHT, SUNDAY_MIDNIGHT + DAY_MS - 1)
      .filter(({ run }) => run.schedule.pattern.mode === 'train')
      .map(({ scheduledAt }) => Math.floor(scheduledAt / (30 * MINUTE_MS)));
    return new Set(halfHours).size < 48;
  });
  assert.deepEqual(underserved, []);
});

test('Clapham Junction has at least 100 departures in every daytime hour', () => {
  for (let hour = 7; hour < 23; hour++) assert.ok(findHourOfDepartures('CLJ', hour).length >= 100);
});

test('every train takes at least a minute between stops', () => {
  const instantArrivals = patterns
    .map(getStops)
    .flatMap((stops) =>
      stops
        .slice(1)
        .filter((stop, previous) => stop.arrivalOffset <= stops[previous].departureOffset),
    );
  assert.deepEqual(instantArrivals, []);
});

for (const [fromCrs, toCrs, minMinutes, maxMinutes] of [
  ['RDG', 'PAD', 22, 28],
  ['RDG', 'OXF', 21, 27],
  ['VIC', 'BTN', 50, 65],
  ['EDB', 'GLQ', 42, 55],
  ['EUS', 'MAN', 120, 135],
  ['KGX', 'EDB', 240, 275],
]) {
  test(`the fastest train from ${fromCrs} to ${toCrs} takes ${minMinutes} to ${maxMinutes} minutes`, () => {
    const minutes = Math.min(
      ...findDirectTrains(fromCrs, toCrs, 9).map((train) => train.durationMinutes),
    );
    assert.ok(minutes >= minMinutes && minutes <= maxMinutes, `${minutes} minutes`);
  });
}

test('Twyford to Oxford has both amber and green connections at Reading in every hour', () => {
  for (let hour = 0; hour < 24; hour++) {
    const onwardTrains = [hour, hour + 1].flatMap((onwardHour) =>
      findDirectTrains('RDG', 'OXF', onwardHour),
    );
    const margins = findDirectTrains('TWY', 'RDG', hour).flatMap((first) =>
      onwardTrains.map(
        (onward) => onward.departureMinute - first.departureMinute - first.durationMinutes,
      ),
    );
    assert.ok(
      margins.some((margin) => margin >= 0 && margin <= 4),
      `amber in hour ${hour}`,
    );
    assert.ok(
      margins.some((margin) => margin >= 5 && margin <= 15),
      `green in hour ${hour}`,
    );
  }
});

test('no train starts twice when the clocks go forward', () => {
  const changeAt = Date.parse('2027-03-28T01:00Z');
  assert.equal(index.findDepartures('HOT', changeAt, changeAt + HOUR_MS - 1).length, 2);
});
