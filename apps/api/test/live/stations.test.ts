import { bundledStations } from '@rightaway/shared';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StationDirectory } from '../../src/common/station-directory';
import { startServer } from '../support/test-server';

const READING = { crs: 'RDG', name: 'Reading', isMajor: true, interchangeMinutes: 7 };

function requestIfChanged(app, etag) {
  return app.inject({ url: '/stations', headers: { 'if-none-match': etag } });
}

test('the bundled stations are served before a timetable loads', async (t) => {
  const { app } = await startServer(t);

  assert.deepEqual((await app.inject('/stations')).json(), bundledStations);
});

test('an unchanged list gives a 304', async (t) => {
  const { app } = await startServer(t);
  const { etag } = (await app.inject('/stations')).headers;

  const response = await requestIfChanged(app, etag);

  assert.deepEqual([response.statusCode, response.body, response.headers.etag], [304, '', etag]);
});

test("a timetable's stations overlay the list and change its ETag", async (t) => {
  const { app } = await startServer(t);
  const { etag } = (await app.inject('/stations')).headers;
  app.get(StationDirectory).replaceAll([READING, { ...READING, crs: 'QQQ' }]);

  const stations = (await requestIfChanged(app, etag)).json();

  assert.equal(stations.length, bundledStations.length + 1);
  assert.deepEqual(
    stations.find(({ crs }) => crs === 'RDG'),
    READING,
  );
});
