import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_TIME } from '../../src/routing/model';
import { createNetwork } from '../../src/routing/network';
import { planJourneys } from '../../src/routing/plan-journeys';
import { createCandidateLister, selectOutcomes, toOutcome } from './brute-force';
import { assertIsFeasible } from './journey-assertions';

const STATION_COUNT = 8;
const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 150 };

const stationArbitrary = fc.nat(STATION_COUNT - 1);
const operatorArbitrary = fc.constantFrom('AA', 'BB', 'CC');

const interchangeArbitrary = fc.record({
  isMajor: fc.boolean(),
  interchangeMinutes: fc.nat(8),
  operatorChanges: fc.array(
    fc.record({
      arrivingOperator: operatorArbitrary,
      departingOperator: operatorArbitrary,
      minutes: fc.nat(15),
    }),
    { maxLength: 2 },
  ),
});

/** Stations may repeat, which makes loops, and each run has its own delays, which overtake. */
function createLineArbitrary(periodMinutes) {
  const callArbitrary = fc.record({
    station: stationArbitrary,
    hopMinutes: fc.nat(20),
    dwellMinutes: fc.integer({ min: -1, max: 3 }),
    activity: fc.constantFrom('both', 'both', 'both', 'both', 'pickUp', 'setDown'),
  });
  const runArbitrary = fc.record({
    start: fc.nat(periodMinutes),
    operator: operatorArbitrary,
    delays: fc.array(fc.nat(25), { maxLength: 5 }),
  });
  return fc.record({
    calls: fc.array(callArbitrary, { minLength: 2, maxLength: 5 }),
    runs: fc.array(runArbitrary, { minLength: 1, maxLength: 8 }),
  });
}

function createLinkArbitrary(periodMinutes) {
  const windowArbitrary = fc
    .tuple(fc.nat(periodMinutes), fc.nat(90), fc.nat(30))
    .map(([start, length, minutes]) => ({ start, end: start + length, minutes }));
  return fc
    .record({
      from: stationArbitrary,
      to: stationArbitrary,
      mode: fc.constantFrom('walk', 'tube'),
      windows: fc.array(windowArbitrary, { minLength: 1, maxLength: 3 }),
    })
    .filter(({ from, to }) => from !== to);
}

function createInput({ stations, lines, links }) {
  const trips = [];
  const rows = [];
  for (const { calls, runs } of lines) {
    for (const { start, operator, delays } of runs) {
      const firstCall = rows.length;
      trips.push({ firstCall, lastCall: firstCall + calls.length - 1, operator, mode: 'train' });
      let time = start;
      calls.forEach(({ station, hopMinutes, dwellMinutes, activity }, index) => {
        // A negative dwell is real: public arrivals are rounded up, and departures down.
        const arrival = time + hopMinutes + (delays[index] ?? 0) + Math.max(0, -dwellMinutes);
        const departure = arrival + dwellMinutes;
        time = Math.max(arrival, departure);
        rows.push({
          station,
          arrival: activity === 'pickUp' ? NO_TIME : arrival,
          departure: activity === 'setDown' ? NO_TIME : departure,
        });
      });
    }
  }
  const calls = {
    stations: Int16Array.from(rows, (row) => row.station),
    arrivals: Int16Array.from(rows, (row) => row.arrival),
    departures: Int16Array.from(rows, (row) => row.departure),
  };
  return { stations, trips, calls, links };
}

/** Returns how many journeys were compared. */
function compareWithBruteForce({ periodMinutes, arriveBy }) {
  const specificationArbitrary = fc.record({
    stations: fc.array(interchangeArbitrary, {
      minLength: STATION_COUNT,
      maxLength: STATION_COUNT,
    }),
    lines: fc.array(createLineArbitrary(periodMinutes), { minLength: 3, maxLength: 10 }),
    links: fc.array(createLinkArbitrary(periodMinutes), { maxLength: 10 }),
    destination: stationArbitrary,
    time: fc.nat(periodMinutes),
    noticeMinutes: fc.nat(2 * periodMinutes),
  });
  let journeyCount = 0;
  const property = fc.property(specificationArbitrary, (specification) => {
    const { destination, time, noticeMinutes } = specification;
    const input = createInput(specification);
    const network = createNetwork(input, { arriveBy });
    const listCandidates = createCandidateLister(input, destination);
    for (let origin = 0; origin < STATION_COUNT; origin++) {
      if (origin === destination) continue;
      const query = { origin, destination, time, now: time - noticeMinutes, arriveBy };
      const journeys = planJourneys(network, query);
      assert.deepEqual(journeys.map(toOutcome), selectOutcomes(listCandidates(origin), query));
      for (const journey of journeys) assertIsFeasible(input, journey, query);
      journeyCount += journeys.length;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
  return journeyCount;
}

for (const [direction, arriveBy] of [
  ['departing', false],
  ['arriving', true],
]) {
  for (const [period, periodMinutes] of [
    ['two hours', 120],
    ['eight hours', 480],
    ['three days', 4320],
  ]) {
    test(`${direction} routes equal brute force on random networks that run for ${period}`, () => {
      const journeyCount = compareWithBruteForce({ periodMinutes, arriveBy });
      assert.ok(journeyCount > PROPERTY_OPTIONS.numRuns, `only ${journeyCount} journeys compared`);
    });
  }
}
