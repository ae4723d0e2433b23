import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRide, extendRideTo, findDestination } from '../../src/modules/service/ride';
import { toTrackedService } from '../../src/modules/service/tracked-service';
import { mapService } from '../../src/provider/map-service';
import { assertFields } from '../support/assertions';
import { createLocation, createService, SAMPLE_NOW, toInstant } from '../support/provider-samples';

function mapRoute(...locations) {
  return mapService(createService({ locations }), SAMPLE_NOW);
}

function createMainService(association) {
  const associations = [{ rid: 'portion', ...association }];
  return mapRoute(createLocation('RDG', '08:10'), createLocation('SLO', '08:24', { associations }));
}

const loader = {
  loadService: async () => mapRoute(createLocation('SLO', '08:30'), createLocation('WNC', '08:36')),
};

test('a "next" association is not a through train', async () => {
  const { stops } = createMainService({ category: 'next' });

  assert.equal(await extendRideTo(createRide(stops), 'WNC', loader), 'unreachable');
});

test('a cancelled association cancels the stops beyond it', async () => {
  const { stops } = createMainService({ category: 'join', isCancelled: true });

  const ride = await extendRideTo(createRide(stops), 'WNC', loader);

  assert.equal(findDestination(ride, 'WNC').isCancelled, true);
});

test('circular associations end the search', async () => {
  const association = { category: 'join', rid: 'loop' };
  const loop = mapRoute(
    createLocation('SLO', '08:30'),
    createLocation('SLO', '08:50', { associations: [association] }),
  );
  const ride = createRide(createMainService(association).stops);

  assert.equal(await extendRideTo(ride, 'PAD', { loadService: async () => loop }), 'unreachable');
});

test('a service does not expire at a join whose continuation is unknown', () => {
  const service = createMainService({ category: 'join' });
  const context = { ride: createRide(service.stops), toCrs: null, reasonTexts: new Map() };

  const tracked = toTrackedService(service, { ...context, now: toInstant('09:00') });

  assertFields(tracked, { state: 'tracking', finalArrival: null });
});
