import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { assertErrorReply, assertFields } from '../support/assertions';
import { formatFeed, writeTemporaryFile, zipFiles } from '../timetable/feed-builder';
import { startReadyServer } from './plan-server';

const files = formatFeed({ schedules: [{ calls: ['RDG 0800', 'SLO 0814 0815', 'PAD 0830'] }] });
const source = await writeTemporaryFile(await zipFiles(files));
const { app, clock, postPlan, planRoutes, logLines } = await startReadyServer({ after }, source);

beforeEach(() => clock.set('2027-01-12T07:00:30'));

async function getFirstDeparture(fields) {
  return (await planRoutes(fields))[0]?.departAt;
}

test('routes are gzipped on request, and never cached', async () => {
  const { headers, rawPayload } = await app.inject({
    method: 'POST',
    url: '/plan',
    headers: { 'accept-encoding': 'gzip' },
    payload: { fromCrs: 'RDG', toCrs: 'PAD', dateTime: '2027-01-12T07:00' },
  });

  assertFields(headers, { 'content-encoding': 'gzip', 'cache-control': 'no-store' });
  assert.deepEqual(JSON.parse(gunzipSync(rawPayload)), await planRoutes());
});

test('a route has its times, changes, score and every stop', async () => {
  const times = { departAt: '2027-01-12T08:00:00+00:00', arriveAt: '2027-01-12T08:30:00+00:00' };
  const segment = {
    mode: 'train',
    isLink: false,
    fromCrs: 'RDG',
    toCrs: 'PAD',
    fromName: 'Reading',
    toName: 'London Paddington',
    ...times,
    operator: 'GWR',
    stops: ['SLO'],
    calls: [{ crs: 'SLO', name: 'Slough', at: '2027-01-12T08:14:00+00:00' }],
  };
  const id = `RDG_PAD_${times.departAt}_${times.arriveAt}`;
  assert.deepEqual(await planRoutes(), [
    {
      id,
      departCrs: 'RDG',
      arriveCrs: 'PAD',
      ...times,
      changes: 0,
      score: 30,
      segments: [segment],
    },
  ]);
});

test("/ready gives the timetable's date", async () => {
  assert.deepEqual((await app.inject('/ready')).json(), { timetableDate: '2027-01-07' });
});

test('lower-case and padded station codes are accepted', async () => {
  assert.deepEqual(await planRoutes({ fromCrs: ' rdg', toCrs: 'Pad ' }), await planRoutes());
});

test('a dateTime with an offset needs no seconds', async () => {
  assert.equal(
    await getFirstDeparture({ dateTime: '2027-01-12T08:30+01:00' }),
    '2027-01-12T08:00:00+00:00',
  );
});

test('a known station that the timetable lacks has no routes', async () => {
  assert.deepEqual(await planRoutes({ toCrs: 'PNZ' }), []);
});

for (const [name, fields, code, message] of [
  ['the same station twice', { toCrs: 'rdg' }, 'same_station', /^Choose two different stations$/],
  ['an unknown origin', { fromCrs: 'QQQ' }, 'unknown_station', /QQQ/],
  ['an unknown destination', { toCrs: 'QQQ' }, 'unknown_station', /QQQ/],
  ['a time six minutes ago', { dateTime: '2027-01-12T06:54' }, 'time_in_past', /past/],
  ['the first minute of day 91', { dateTime: '2027-04-13T00:00' }, 'date_too_far', /90 days/],
  ['an impossible date', { dateTime: '2027-02-30T08:00' }, 'invalid_request', /dateTime/],
  ['a missing station', { toCrs: undefined }, 'invalid_request', /toCrs/],
]) {
  test(`${name} is refused`, async () => {
    assertErrorReply(await postPlan(fields), 400, code, message);
  });
}

test('the last minute of day 90 is accepted', async () => {
  assert.equal(
    await getFirstDeparture({ dateTime: '2027-04-12T23:59' }),
    '2027-04-13T08:00:00+01:00',
  );
});

test('a train in the current minute is offered', async () => {
  clock.set('2027-01-12T08:00:45');
  assert.equal(
    await getFirstDeparture({ dateTime: '2027-01-12T08:00' }),
    '2027-01-12T08:00:00+00:00',
  );
});

test('a phone five minutes slow is answered, without the train that has left', async () => {
  clock.set('2027-01-12T08:03:45');
  assert.equal(
    await getFirstDeparture({ dateTime: '2027-01-12T07:58' }),
    '2027-01-13T08:00:00+00:00',
  );
});

test('a time with no offset is UK time', async () => {
  assert.equal(
    await getFirstDeparture({ dateTime: '2027-04-01T07:30' }),
    '2027-04-01T08:00:00+01:00',
  );
});

test('a time with an offset is that instant', async () => {
  assert.equal(
    await getFirstDeparture({ dateTime: '2027-04-01T07:30:00Z' }),
    '2027-04-02T08:00:00+01:00',
  );
});

test('"now" is not in the past during the second 01:30 of October', async () => {
  clock.set('2027-10-31T01:30:00+00:00');
  assert.equal(
    await getFirstDeparture({ dateTime: '2027-10-31T01:30' }),
    '2027-10-31T08:00:00+00:00',
  );
});

test('"arriving" finds the last train that is in time', async () => {
  const departure = await getFirstDeparture({ dateTime: '2027-01-14T08:29', arriveBy: true });
  assert.equal(departure, '2027-01-13T08:00:00+00:00');
});

test('concurrent requests each get their own answer', async () => {
  const dates = Array.from({ length: 15 }, (_, index) => `2027-02-${10 + index}`);
  const departures = await Promise.all(
    dates.map((date) => getFirstDeparture({ dateTime: `${date}T07:00` })),
  );
  assert.deepEqual(
    departures,
    dates.map((date) => `${date}T08:00:00+00:00`),
  );
});

test('a burst beyond the queue is shed with 503', async () => {
  const responses = await Promise.all(Array.from({ length: 300 }, () => postPlan()));
  assert.equal(responses[0].statusCode, 200);
  assertErrorReply(responses.at(-1), 503, 'overloaded');
});

test('the stations asked for stay out of the log', async () => {
  await planRoutes();
  assert.doesNotMatch(logLines.join(''), /RDG|PAD/);
});
