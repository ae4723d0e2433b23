import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapService } from '../../src/provider/map-service';
import { createLocation, createService, SAMPLE_NOW, toCallTime } from '../support/provider-samples';

function mapStops(middleFields, serviceFields) {
  const service = createService(serviceFields);
  service.locations[1] = createLocation('SLO', '08:24', middleFields);
  return mapService(service, SAMPLE_NOW).stops;
}

for (const flag of ['isPass', 'isOperational', 'serviceIsSupressed', 'serviceIsSuppressed']) {
  test(`a location with ${flag} is not a stop`, () => {
    assert.deepEqual(
      mapStops({ [flag]: true }).map(({ crs }) => crs),
      ['RDG', 'PAD'],
    );
  });
}

test('an actual time at a passing point marks the stops before it as passed', () => {
  const stops = mapStops({ isPass: true, atd: toCallTime('08:24'), departureType: 'Actual' });

  assert.deepEqual(
    stops.map(({ isPassed }) => isPassed),
    [true, false],
  );
});

test("a stop's carriages come from the formation at its location", () => {
  const formation = [{ tiploc: 'SLOTPL', coaches: [{}, {}] }];

  assert.deepEqual(
    mapStops({}, { formation }).map(({ carriages }) => carriages),
    [null, 2, null],
  );
});

test('the detached end is unknown once the train reverses', () => {
  assert.equal(mapStops({ detachFront: true, activities: 'T ' })[1].detachedEnd, 'front');
  assert.equal(mapStops({ detachFront: true, activities: 'T RM' })[1].detachedEnd, null);
});

test('a service that carries no passengers is unknown', () => {
  assert.throws(() => mapStops({}, { isPassengerService: false }), { code: 'unknown_service' });
});

test('a service with no calling points is an invalid reply, not an unknown service', () => {
  const json = createService({ locations: [] });

  assert.throws(() => mapService(json, SAMPLE_NOW), { code: 'provider_invalid_reply' });
});
