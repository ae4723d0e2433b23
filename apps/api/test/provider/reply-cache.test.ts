import { createManualClock } from '@rightaway/dev';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ProviderError } from '../../src/provider/provider-error';
import { ReplyCache } from '../../src/provider/reply-cache';

const FIRST_FETCHED_AT = '2027-01-12T08:00:00+00:00';

/** Returns a cache whose "board" entry was loaded at 08:00:00. */
async function createWarmCache() {
  const clock = createManualClock(FIRST_FETCHED_AT);
  const queue = { isCongested: false, assertCapacity: () => undefined };
  const cache = new ReplyCache({ clock, queue, maxBytes: 2000, staleMaxAgeMs: 300_000 });
  const getJson = async (key = 'board', loadReply = async () => ({ fetchedAt: clock.now() })) =>
    JSON.parse((await cache.getReply(key, loadReply)).body.identity);
  await getJson();
  return { clock, queue, getJson };
}

test('a congested queue extends the life of a reply to 50 seconds', async () => {
  const { clock, queue, getJson } = await createWarmCache();
  queue.isCongested = true;

  clock.set('2027-01-12T08:00:49');
  assert.equal((await getJson()).fetchedAt, FIRST_FETCHED_AT);
  clock.set('2027-01-12T08:00:50');
  assert.equal((await getJson()).fetchedAt, '2027-01-12T08:00:50+00:00');
});

test('a full queue gives the last reply, marked stale', async () => {
  const { clock, queue, getJson } = await createWarmCache();
  queue.assertCapacity = () => {
    throw new ProviderError('overloaded', 'Full');
  };
  clock.advanceMinutes(1);

  assert.deepEqual(await getJson(), { fetchedAt: FIRST_FETCHED_AT, stale: true });
});

test('a programming error is not hidden by a stale reply', async () => {
  const { clock, getJson } = await createWarmCache();
  clock.advanceMinutes(1);

  await assert.rejects(
    getJson('board', () => Promise.reject(new TypeError())),
    TypeError,
  );
});

test('the least recently used reply is evicted at the size limit', async () => {
  const { clock, getJson } = await createWarmCache();
  for (let index = 0; index < 20; index++) await getJson(`other ${index}`);
  clock.set('2027-01-12T08:00:01');

  assert.equal((await getJson()).fetchedAt, '2027-01-12T08:00:01+00:00');
});
