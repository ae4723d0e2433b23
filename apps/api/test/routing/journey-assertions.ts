import assert from 'node:assert/strict';
import { getItem } from '../../src/routing/collections';
import type { Journey, Leg, NetworkInput, Trip } from '../../src/routing/model';
import { getChangeMinutes, getPenaltyMinutes } from './brute-force';

function isRideOn({ calls }: NetworkInput, trip: Trip, leg: Leg): boolean {
  if (trip.operator !== leg.operator || trip.mode !== leg.mode) return false;
  const laterCalls = [...leg.intermediateCalls, { station: leg.to, arrival: leg.arrival }];
  for (let call = trip.firstCall; call + laterCalls.length <= trip.lastCall; call++) {
    const isMatch =
      calls.stations[call] === leg.from &&
      calls.departures[call] === leg.departure &&
      laterCalls.every(
        ({ station, arrival }, index) =>
          calls.stations[call + 1 + index] === station &&
          calls.arrivals[call + 1 + index] === arrival,
      );
    if (isMatch) return true;
  }
  return false;
}

function isInTimetable(input: NetworkInput, leg: Leg): boolean {
  if (leg.operator !== null) return input.trips.some((trip) => isRideOn(input, trip, leg));
  const { departure, arrival } = leg;
  return input.links
    .filter(({ from, to, mode }) => from === leg.from && to === leg.to && mode === leg.mode)
    .flatMap((link) => link.windows)
    .some(
      ({ start, end, minutes }) =>
        start <= departure && departure <= end && departure + minutes === arrival,
    );
}

/** Asserts that a passenger could make `journey`, and that its totals are those of its legs. */
export function assertIsFeasible(
  input: NetworkInput,
  { legs, departure, arrival, penaltyMinutes }: Journey,
  { origin, destination }: { origin: number; destination: number },
): void {
  const firstLeg = getItem(legs, 0);
  const lastLeg = getItem(legs, legs.length - 1);
  assert.deepEqual([firstLeg.from, firstLeg.departure], [origin, departure]);
  assert.deepEqual([lastLeg.to, lastLeg.arrival], [destination, arrival]);
  for (const leg of legs) assert.ok(isInTimetable(input, leg), 'a leg is not in the timetable');

  legs.slice(1).forEach((leg, index) => {
    const previous = getItem(legs, index);
    assert.equal(leg.from, previous.to);
    assert.ok(previous.operator !== null || leg.operator !== null, 'two links in a row');
    const minutes = getChangeMinutes(input, leg.from, previous.operator ?? '', leg.operator ?? '');
    assert.ok(previous.arrival + minutes <= leg.departure, 'a change is too short');
  });

  const changeLegs = legs.filter((leg) => leg.mode !== 'walk').slice(0, -1);
  const expectedPenalty = changeLegs.reduce(
    (sum, leg) => sum + getPenaltyMinutes(input, leg.to),
    0,
  );
  assert.equal(penaltyMinutes, expectedPenalty);
}
