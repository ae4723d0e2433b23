import { SchedulerRegistry } from '@nestjs/schedule';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { TimetableService } from '../../src/modules/plan/timetable.service';
import { assertErrorReply } from '../support/assertions';
import {
  createTemporaryPath,
  formatFeed,
  writeTemporaryFile,
  zipFiles,
} from '../timetable/feed-builder';
import { formatTimes } from '../timetable/feed-planner';
import { startPlanServer, startReadyServer } from './plan-server';

const firstZip = await zipFiles(formatFeed({ schedules: [{ calls: ['RDG 0800', 'PAD 0830'] }] }));
const secondZip = await zipFiles(
  formatFeed({
    schedules: [{ calls: ['RDG 0900', 'QQA 0910', 'PAD 0930'] }],
    stations: [{ crs: 'QQA', name: 'THAMES PARKWAY', category: 2, minutes: 7 }],
  }),
);

/** Starts on `firstZip`, then refreshes from `bytes`. */
async function startAndRefresh(context, bytes) {
  const source = await writeTemporaryFile(firstZip);
  const server = await startReadyServer(context, source);
  await writeFile(source, bytes);
  return { ...server, refreshPromise: server.app.get(TimetableService).refreshTimetable() };
}

test('without a timetable source, /plan and /ready answer 503', async (context) => {
  const { app, postPlan } = await startPlanServer(context, undefined);
  assertErrorReply(await postPlan(), 503, 'no_timetable');
  assertErrorReply(await app.inject('/ready'), 503, 'no_timetable');
});

test('live boards do not wait for a download that hangs', async (context) => {
  const feedServer = createServer().listen(0, '127.0.0.1');
  context.after(() => feedServer.close().closeAllConnections());
  await once(feedServer, 'listening');
  const downloadStarted = once(feedServer, 'request');
  const { app, getBoard } = await startPlanServer(
    context,
    `http://127.0.0.1:${feedServer.address().port}/`,
  );
  await downloadStarted;
  assert.deepEqual((await getBoard()).services, []);
  assert.equal((await app.inject('/ready')).statusCode, 503);
});

test('a refresh swaps the timetable whole, and fails no request', async (context) => {
  const { planRoutes, refreshPromise } = await startAndRefresh(context, secondZip);
  let isRefreshed = false;
  refreshPromise.then(() => (isRefreshed = true));
  const answers = new Set();
  const recordAnswer = async () => answers.add((await planRoutes()).map(formatTimes).join());
  while (!isRefreshed) await recordAnswer();
  await recordAnswer();
  assert.deepEqual([...answers], ['08:00-08:30', '09:00-09:30']);
});

test('/stations follows the timetable', async (context) => {
  const { app, refreshPromise } = await startAndRefresh(context, secondZip);
  await refreshPromise;
  const station = (await app.inject('/stations')).json().find(({ crs }) => crs === 'QQA');
  assert.deepEqual(station, {
    crs: 'QQA',
    name: 'Thames Parkway',
    isMajor: true,
    interchangeMinutes: 7,
  });
});

test('the last good timetable keeps serving after a refusal', async (context) => {
  const { planRoutes, waitForLogEntry } = await startAndRefresh(
    context,
    secondZip.subarray(0, 500),
  );
  assert.match((await waitForLogEntry('Timetable refused')).cause, /truncated/);
  assert.deepEqual((await planRoutes()).map(formatTimes), ['08:00-08:30']);
});

test('a missing feed is tried again later', async (context) => {
  const source = createTemporaryPath();
  const { planRoutes, waitForLogEntry } = await startPlanServer(context, source);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const { retryDelayMs } = await waitForLogEntry('Timetable refused');
  await writeFile(source, firstZip);
  context.mock.timers.tick(retryDelayMs);
  context.mock.timers.reset();
  await waitForLogEntry('Timetable loaded');
  assert.deepEqual((await planRoutes()).map(formatTimes), ['08:00-08:30']);
});

test('the refresh is scheduled for 03:00 UK time every night', async (context) => {
  const { app } = await startPlanServer(context, undefined);
  const [first, second] = app.get(SchedulerRegistry).getCronJob('timetable-refresh').nextDates(2);
  assert.equal(first.toFormat('HH:mm z'), '03:00 Europe/London');
  assert.equal(second.diff(first, 'days').days, 1);
});
