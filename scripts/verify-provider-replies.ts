// Runs the mappers on replies that National Rail's staff feed sent in May 2025. They are not ours
// to distribute, so their directory is an argument.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { serviceSummarySchema, trackedServiceSchema } from '@rightaway/shared';
import { resolveDepartures } from '../apps/api/src/modules/departures/departure';
import { toServiceSummary } from '../apps/api/src/modules/departures/service-summary';
import { createRide } from '../apps/api/src/modules/service/ride';
import { toTrackedService } from '../apps/api/src/modules/service/tracked-service';
import { mapBoard } from '../apps/api/src/provider/map-board';
import { mapReasonTexts } from '../apps/api/src/provider/map-reasons';
import { mapService } from '../apps/api/src/provider/map-service';

const BOARD_FETCHED_AT = Date.parse('2025-05-22T00:00:18+01:00');
const SERVICE_FETCHED_AT = Date.parse('2025-05-21T16:22:31+01:00');

const replyDirectory = process.argv[2] ?? '';
if (!replyDirectory) {
  console.error('Usage: tsx scripts/verify-provider-replies.ts <reply directory>');
  process.exit(2);
}

function readReply(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(replyDirectory, fileName), 'utf8'));
}

const reasonTexts = mapReasonTexts(readReply('staff-ref-reason-codes.json'));
const board = mapBoard(readReply('staff-arrdep-details-HAB-past.json'), BOARD_FETCHED_AT);
const service = mapService(readReply('staff-service-by-rid-future.json'), SERVICE_FETCHED_AT);
const trackedService = trackedServiceSchema.omit({ fetchedAt: true, stale: true }).parse(
  toTrackedService(service, {
    ride: createRide(service.stops),
    toCrs: null,
    reasonTexts,
    now: SERVICE_FETCHED_AT,
  }),
);

async function listServicesTo(toCrs: string | null) {
  const now = BOARD_FETCHED_AT;
  const request = { fromCrs: 'HAB', toCrs, after: null, until: null, includesEarlier: true };
  const loader = { loadService: () => assert.fail('A "next" association was followed') };
  const departures = await resolveDepartures(board.rows, { request, loader, now });
  return departures.map((departure) =>
    serviceSummarySchema.parse(toServiceSummary(departure, { ...request, reasonTexts, now })),
  );
}

await test('every row of the board is read, with its actual departure', async () => {
  const services = await listServicesTo(null);

  assert.deepEqual(
    services.map((row) => [row.stdFrom, row.etdFrom, row.status, row.operator, row.carriages]),
    [
      ['20:15', '20:14', 'departed', 'EMR', null],
      ['20:28', '20:30', 'departed', 'TransPennine', 6],
      ['20:32', '20:34', 'departed', 'EMR', null],
      ['20:44', '20:47', 'departed', 'TransPennine', 3],
      ['21:27', '21:44', 'departed', 'TransPennine', 3],
      ['21:33', '21:32', 'departed', 'EMR', null],
      ['21:44', '21:47', 'departed', 'TransPennine', 6],
    ],
  );
});

await test('a late row has its arrival, platforms and reason', async () => {
  const row = (await listServicesTo('CLE')).find(({ stdFrom }) => stdFrom === '21:27');

  assert.equal(row?.arriveAt, '2025-05-21T22:02:00+01:00');
  assert.deepEqual([row.platform, row.platformTo], ['2', '4']);
  assert.match(row.reason ?? '', /delayed by a fault/);
});

await test('only the train that stops at Stallingborough is listed to it', async () => {
  const services = await listServicesTo('SLL');

  assert.deepEqual(
    services.map((row) => [row.stdFrom, row.staTo, row.etaTo]),
    [['20:32', '20:37', 'No report']],
  );
});

await test('the service has its passenger stops and final arrival', () => {
  const codes = trackedService.callingPoints.map(({ crs }) => crs);

  assert.deepEqual(codes, ['CLE', 'GMB', 'HAB', 'BTB', 'SCU', 'DON', 'MHS', 'SHF']);
  assert.equal(trackedService.finalArrival, '2025-05-21T23:20:00+01:00');
});

await test('the service shows only the platform that is not hidden', () => {
  const stops = trackedService.callingPoints.filter(({ platform }) => platform !== null);

  assert.deepEqual(
    stops.map(({ crs, platform }) => [crs, platform]),
    [['MHS', '1']],
  );
});

await test('every reason code is read', () => {
  assert.equal(reasonTexts.size, 416);
});
