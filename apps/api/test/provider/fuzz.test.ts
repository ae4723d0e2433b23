import { serviceSummarySchema, trackedServiceSchema } from '@rightaway/shared';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveDepartures } from '../../src/modules/departures/departure';
import { toServiceSummary } from '../../src/modules/departures/service-summary';
import { createRide, extendRideToTerminus } from '../../src/modules/service/ride';
import { toTrackedService } from '../../src/modules/service/tracked-service';
import { mapBoard } from '../../src/provider/map-board';
import { mapReasonTexts } from '../../src/provider/map-reasons';
import { mapService } from '../../src/provider/map-service';
import { ProviderError } from '../../src/provider/provider-error';
import {
  createBoard,
  createLocation,
  createRow,
  createService,
  SAMPLE_NOW,
} from '../support/provider-samples';

const context = { fromCrs: 'RDG', toCrs: 'PAD', reasonTexts: new Map(), now: SAMPLE_NOW };
const loader = { loadService: async () => mapService(createService(), SAMPLE_NOW) };

const locations = [
  createLocation('TWY', '08:15', { isPass: true, atd: '2027-01-12T08:15:30' }),
  createLocation('MAI', '08:20', { isCancelled: true, cancelReason: { Value: 100 }, length: 4 }),
  createLocation('SLO', '08:24', {
    associations: [{ category: 'join', rid: '2', destCRS: 'PAD' }],
  }),
];

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, true, false, '', 0, 3, -1, 1e300, [], {}),
  fc.constantFrom('Actual', 'NoLog', 'Delayed', 'divide', 'RDG', '<a href="x"><p>&#0;'),
  fc.constantFrom(
    '0001-01-01T00:00:00',
    '2027-02-30T08:00:00',
    '2027-01-12T24:00:00',
    '2027-03-28T01:30:00',
    '2027-10-31T01:30:00',
    '2999-12-31T23:59:59.9999999',
  ),
);

/** Returns a [container, key] pair for every value inside `json`. */
function listProperties(json) {
  if (typeof json !== 'object' || json === null) return [];
  return Object.keys(json).flatMap((key) => [[json, key], ...listProperties(json[key])]);
}

function applyMutations(sample, mutations) {
  const root = { json: structuredClone(sample) };
  for (const [index, replacement] of mutations) {
    const properties = listProperties(root);
    const [container, key] = properties[index % properties.length];
    container[key] = structuredClone(replacement);
  }
  return root.json;
}

async function assertResultOrProviderError(sample, mapAndValidate) {
  const outcomes = new Set();
  const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), replacementArbitrary), { minLength: 1 });
  const property = fc.asyncProperty(mutationsArbitrary, async (mutations) => {
    try {
      await mapAndValidate(applyMutations(sample, mutations));
      outcomes.add('result');
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      outcomes.add('error');
    }
  });
  await fc.assert(property, { seed: 20270112, numRuns: 1500 });
  assert.deepEqual(outcomes, new Set(['result', 'error']));
}

test('a mutated board gives valid rows or a provider error', async () => {
  const sample = createBoard({
    trainServices: [createRow({ subsequentLocations: locations })],
    busServices: [createRow()],
    nrccMessages: [{ xhtmlMessage: '<p>Delays</p>' }],
  });

  await assertResultOrProviderError(sample, async (json) => {
    const { rows } = mapBoard(json, SAMPLE_NOW);
    const request = { toCrs: 'PAD', includesEarlier: true };
    for (const departure of await resolveDepartures(rows, { request, loader, now: SAMPLE_NOW })) {
      serviceSummarySchema.parse(toServiceSummary(departure, context));
    }
  });
});

test('a mutated service gives valid calling points or a provider error', async () => {
  const sample = createService({ locations: [createLocation('RDG', '08:10'), ...locations] });
  const schema = trackedServiceSchema.omit({ fetchedAt: true, stale: true });

  await assertResultOrProviderError(sample, async (json) => {
    const service = mapService(json, SAMPLE_NOW);
    const ride = await extendRideToTerminus(createRide(service.stops), loader);
    schema.parse(toTrackedService(service, { ...context, ride }));
  });
});

test('a mutated reason list gives texts or a provider error', async () => {
  const sample = [{ code: 100, lateReason: 'Delayed by fog', cancReason: 'Cancelled by fog' }];

  await assertResultOrProviderError(sample, (json) => {
    const texts = [...mapReasonTexts(json).values()].flatMap(Object.values);
    assert.ok(texts.every((text) => text === null || typeof text === 'string'));
  });
});
