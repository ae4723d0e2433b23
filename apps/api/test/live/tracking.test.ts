import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertErrorReply, assertFields } from '../support/assertions';
import { createService } from '../support/provider-samples';
import { startServer } from '../support/test-server';
import { createTrain } from '../support/trains';

const ROUTE = 'OXF 07:30, DID 07:45, RDG 08:10, TWY 08:15 pass, SLO 08:25, PAD 08:45';

function startWithTrain(t, options) {
  return startServer(t, { trains: [createTrain('a', ROUTE, options)] });
}

function listStates({ callingPoints }) {
  return callingPoints.map(({ crs, state }) => `${crs} ${state}`).join(', ');
}

test('a service has its identity and the state of each passenger stop', async (t) => {
  const { getService } = await startWithTrain(t, { carriages: 5 });

  const service = await getService('a');

  assertFields(service, {
    originName: 'Oxford',
    destinationName: 'London Paddington',
    operator: 'Great Western Railway',
    carriages: 5,
    finalArrival: '2027-01-12T08:45:00+00:00',
    state: 'tracking',
  });
  assert.equal(
    listStates(service),
    'OXF passed, DID passed, RDG upcoming, SLO upcoming, PAD upcoming',
  );
});

test('a passed stop has its actual time, and a later one its estimate', async (t) => {
  const { getService } = await startWithTrain(t, { delayMinutes: 4 });

  const [, passedStop, nextStop] = (await getService('a')).callingPoints;

  assertFields(passedStop, { scheduled: '07:45', expected: '07:49', actual: '07:49' });
  assertFields(nextStop, { scheduled: '08:10', expected: '08:14', actual: null, platform: '4' });
});

test('a train is at a stop between its arrival and its departure', async (t) => {
  const train = createTrain('a', 'OXF 07:30, RDG 08:02, PAD 08:30');
  train.calls[1].arrive = '07:58';
  const { getService } = await startServer(t, { trains: [train] });

  assert.equal(listStates(await getService('a')), 'OXF passed, RDG at, PAD upcoming');
});

test('a stop that was passed unreported has no actual time', async (t) => {
  const { getService } = await startWithTrain(t, { unreportedStops: ['DID'] });

  const [, stop] = (await getService('a')).callingPoints;

  assertFields(stop, { state: 'passed', expected: 'No report', actual: null });
});

test('one-way stops lack the arrival or the departure', async (t) => {
  const trains = [createTrain('a', 'OXF 08:10, DID 08:20 pickUp, RDG 08:40 setDown, PAD 09:10')];
  const { getService } = await startServer(t, { trains });

  const [, pickUp, setDown] = (await getService('a')).callingPoints;

  assertFields(pickUp, { scheduled: '08:20', arrival: null });
  assertFields(setDown, { scheduled: '08:40', departure: null });
});

test('a train cut short ends at its last running stop', async (t) => {
  const { getService } = await startWithTrain(t, { cancelledStops: ['SLO', 'PAD'] });

  const service = await getService('a');

  assert.equal(
    listStates(service),
    'OXF passed, DID passed, RDG upcoming, SLO cancelled, PAD cancelled',
  );
  assertFields(service.callingPoints[2], { expected: 'On time', departure: null });
  assertFields(service.callingPoints[3], { expected: 'Cancelled', platform: null });
  assertFields(service, {
    destinationName: 'Reading',
    finalArrival: '2027-01-12T08:10:00+00:00',
  });
});

for (const [description, options, query, expectedOpening] of [
  ['a late train', { delayMinutes: 7 }, '', 'This train is running late'],
  ['a cancelled train', { cancelled: true }, '', 'This train is cancelled'],
  ['a skipped destination', { cancelledStops: ['SLO'] }, 'to=SLO', 'This train is cancelled'],
  ['another skipped stop', { cancelledStops: ['SLO'] }, 'to=PAD', 'Some stops are cancelled'],
]) {
  test(`the reason for ${description} begins "${expectedOpening}"`, async (t) => {
    const { getService } = await startWithTrain(t, { ...options, reason: 'a fallen tree' });

    const { reason } = await getService('a', query);

    assert.equal(reason, `${expectedOpening} because of a fallen tree`);
  });
}

for (const [description, options, time, expectedState] of [
  ['30 minutes after its final arrival', {}, '09:15', 'tracking'],
  ['31 minutes after its final arrival', {}, '09:16', 'expired'],
  ['30 minutes after a delayed final arrival', { delayMinutes: 20 }, '09:35', 'tracking'],
  ['31 minutes after a cancelled final arrival', { cancelled: true }, '09:16', 'expired'],
  ['while held with no estimate', { delayUnknown: true, delayFrom: 'SLO' }, '10:30', 'tracking'],
]) {
  test(`a service is ${expectedState} ${description}`, async (t) => {
    const { getService, clock } = await startWithTrain(t, options);
    clock.set(`2027-01-12T${time}`);

    assert.equal((await getService('a')).state, expectedState);
  });
}

for (const serviceId of ['ab/c+d==', '1234567PADTON__', '98765RDNGSTN_', '../a?b#c%2F']) {
  test(`the serviceId ${serviceId} passes through unchanged`, async (t) => {
    const { app, standIn } = await startServer(t);
    const body = JSON.stringify(createService({ rid: serviceId }));
    standIn.setFault({ product: 'service', body });

    const response = await app.inject(`/service/${encodeURIComponent(serviceId)}`);

    assert.equal(standIn.getRequests('service')[0].parameters.rid, serviceId);
    assert.equal(response.json().serviceId, serviceId);
  });
}

for (const length of [65, 500]) {
  test(`a serviceId of ${length} characters is refused`, async (t) => {
    const { app } = await startServer(t);

    assertErrorReply(await app.inject(`/service/${'1'.repeat(length)}`), 400, 'invalid_request');
  });
}

for (const [description, fault, status, code] of [
  ['does not know the id', {}, 404, 'unknown_service'],
  ['answers null', { body: 'null' }, 404, 'unknown_service'],
  ['has moved the product', { status: 404 }, 502, 'provider_unavailable'],
  ['fails', { status: 500, body: '{"Message":"Service not found"}' }, 502, 'provider_unavailable'],
]) {
  test(`the reply is ${status} when the provider ${description}`, async (t) => {
    const { app, standIn } = await startServer(t);
    standIn.setFault(fault);

    assertErrorReply(await app.inject('/service/202701120000000'), status, code);
  });
}

test('a service that the provider loses is served stale, not as unknown', async (t) => {
  const { getService, standIn, clock } = await startWithTrain(t);
  const freshService = await getService('a');
  standIn.setFault({ body: 'null' });
  clock.advanceMinutes(20);

  assert.deepEqual(await getService('a'), { ...freshService, stale: true });
});

test('a late train whose final arrival is unreported does not expire on arrival', async (t) => {
  const options = { delayMinutes: 45, unreportedStops: ['PAD'] };
  const trains = [createTrain('a', 'RDG 06:40, SLO 06:55, PAD 07:10', options)];
  const { getService } = await startServer(t, { trains });

  const service = await getService('a');

  assertFields(service, { state: 'tracking', finalArrival: '2027-01-12T07:55:00+00:00' });
});

test('no later stop is on time while the train is delayed with no estimate', async (t) => {
  const { app, standIn } = await startServer(t);
  const service = createService();
  service.locations[1].departureType = 'Delayed';
  standIn.setFault({ product: 'service', body: JSON.stringify(service) });

  const { callingPoints } = (await app.inject(`/service/${service.rid}`)).json();

  assert.deepEqual(
    callingPoints.map(({ expected }) => expected),
    ['On time', 'Delayed', 'Delayed'],
  );
});
