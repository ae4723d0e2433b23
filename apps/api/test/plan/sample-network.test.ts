import { createManualClock, startStandIn } from '@rightaway/dev';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startReadyServer } from './plan-server';

const MS_PER_HOUR = 3_600_000;

const standIn = await startStandIn({
  clock: createManualClock('2027-01-12T07:00'),
  network: 'sample',
});
after(() => standIn.close());
const { planRoutes } = await startReadyServer({ after }, standIn.serverEnv.TIMETABLE_SOURCE);

function getHours({ departAt, arriveAt }) {
  return (Date.parse(arriveAt) - Date.parse(departAt)) / MS_PER_HOUR;
}

test('Reading to Cambridge crosses London by tube', async () => {
  const [best] = await planRoutes({ fromCrs: 'RDG', toCrs: 'CBG' });
  assert.deepEqual(
    best.segments.map(({ mode }) => mode),
    ['train', 'tube', 'train'],
  );
  assert.equal(best.segments[1].fromName, 'London Paddington');
  assert.ok(getHours(best) < 3, `takes ${getHours(best)} hours`);
});

test('Penzance to Aberdeen takes most of a day, with few changes', async () => {
  const routes = await planRoutes({ fromCrs: 'PNZ', toCrs: 'ABD' });
  const [best] = routes;
  assert.equal(routes.length, 5);
  assert.ok(getHours(best) > 10 && getHours(best) < 16, `takes ${getHours(best)} hours`);
  assert.ok(best.changes <= 4, `has ${best.changes} changes`);
});
