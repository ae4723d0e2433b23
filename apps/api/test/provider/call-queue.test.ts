import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CallQueue } from '../../src/provider/call-queue';

function createQueue(t, callsPerSecond) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const queue = new CallQueue(callsPerSecond);
  const startedCalls = [];
  const results = [];
  const addCall = (name, priority = 'primary') => {
    const result = queue.run(async () => startedCalls.push(name), priority);
    results.push(result);
    return result;
  };
  t.after(() => {
    queue.close();
    return Promise.allSettled(results);
  });
  return { queue, addCall, startedCalls };
}

test('calls are spaced evenly', (t) => {
  const { addCall, startedCalls } = createQueue(t, 40);
  for (const name of ['first', 'second', 'third']) addCall(name);

  t.mock.timers.tick(24);
  assert.deepEqual(startedCalls, ['first']);
  t.mock.timers.tick(1);
  assert.deepEqual(startedCalls, ['first', 'second']);
});

test('a primary call overtakes queued follow-up calls', (t) => {
  const { addCall, startedCalls } = createQueue(t, 40);
  addCall('running');
  addCall('follow-up', 'followUp');
  addCall('primary');

  t.mock.timers.tick(25);

  assert.deepEqual(startedCalls, ['running', 'primary']);
});

test('a backlog of follow-up calls refuses new primary calls', async (t) => {
  const { addCall } = createQueue(t, 2);
  for (const name of ['running', 'second', 'third']) addCall(name, 'followUp');

  await assert.rejects(addCall('primary'), { code: 'overloaded' });
});

test('the pause doubles with each consecutive backoff', (t) => {
  const { queue, addCall, startedCalls } = createQueue(t, 40);
  queue.backOff(0);
  t.mock.timers.tick(400);
  queue.backOff(0);
  addCall('retry');

  t.mock.timers.tick(799);
  assert.deepEqual(startedCalls, []);
  t.mock.timers.tick(1);
  assert.deepEqual(startedCalls, ['retry']);
});

test('calls are refused at once during a long Retry-After', async (t) => {
  const { queue, addCall } = createQueue(t, 40);
  queue.backOff(30_000);

  await assert.rejects(addCall('refused'), { code: 'overloaded' });
});
