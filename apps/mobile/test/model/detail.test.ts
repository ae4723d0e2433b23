import { isPastRetention } from '@/features/detail/model/expiry';
import { describeRunningState, formatHeadline } from '@/features/detail/model/progress';
import { describeStops } from '@/features/detail/model/stopView';
import {
  recordPlatform,
  startTracking,
  trackingStore,
} from '@/features/detail/model/trackingStore';
import { findUserStops, updateRide } from '@/features/detail/model/userStops';
import { buildRide, buildService, toDateTime, toEpochMs } from '../support/builders';

const ride = buildRide('train', 'RDG 08:02', 'PAD 08:27');

test.each([
  [['SWI 07:29', 'RDG 08:02', 'PAD 08:27'], 'Not yet left Swindon'],
  [['SWI 07:29, passed', 'RDG 08:02, at', 'PAD 08:27'], 'At Reading, platform 10'],
  [['SWI 07:29, passed', 'DID 07:46 07:50'], 'Between Swindon and Didcot Parkway, 4 min late'],
  [
    ['SWI 07:29, passed', 'DID 07:46 Cancelled, cancelled', 'RDG 08:02'],
    'Between Swindon and Reading',
  ],
  [
    ['SWI 07:29, passed', 'RDG 08:02, at', 'PAD 08:27 Cancelled, cancelled'],
    'Arrived at Reading, platform 10',
  ],
  [['RDG 08:02 Cancelled, cancelled', 'PAD 08:27 Cancelled, cancelled'], 'This train is cancelled'],
])('the headline for %j is "%s"', (stops, expected) => {
  expect(formatHeadline(buildService(stops), true)).toBe(expected);
});

test('a stale headline does not claim a current position', () => {
  const service = buildService(['SWI 07:29, passed', 'RDG 08:02, at', 'PAD 08:27']);
  expect(formatHeadline(service, false)).toBe('Last seen at Reading, platform 10');
});

test('a punctual train that no longer calls at the user’s stop is not "On time"', () => {
  const service = buildService(['RDG 08:02', 'SLO 08:15', 'PAD 08:27 Cancelled, cancelled']);
  expect(
    describeRunningState(service, findUserStops(ride, service.callingPoints), true).label,
  ).toBe('Not calling at London Paddington');
});

test('on a loop, the user’s stops are the calls of the tapped ride', () => {
  const service = buildService([
    'RDG 07:00, passed',
    'PAD 07:30, passed',
    'RDG 08:02',
    'PAD 08:27',
  ]);
  expect(describeStops(service, ride, true).map(({ badges }) => badges[0]?.label)).toEqual([
    undefined,
    undefined,
    'Get on',
    'Get off',
  ]);
});

test('a ride that has left the board takes its times from the service', () => {
  const service = buildService(['RDG 08:02 08:03, passed', 'PAD 08:27 08:33']);
  expect(updateRide(ride, service)).toMatchObject({
    status: 'departed',
    etaTo: '08:33',
    arriveMs: toEpochMs('08:33'),
  });
});

test.each([
  ['09:09', false],
  ['09:10', true],
])('at %s the retention of a train delayed to 08:40 has ended: %s', (time, expected) => {
  const service = buildService(['RDG 08:02, passed', 'PAD 08:27 08:40']);
  expect(isPastRetention(ride, service, toEpochMs(time))).toBe(expected);
});

describe('a train cut short at the boarding station', () => {
  const service = buildService(['SWI 07:29, passed', 'RDG 08:02']);
  const blankRide = buildRide('train', 'RDG 08:02', null);

  test('is not "On time"', () => {
    const userStops = findUserStops(blankRide, service.callingPoints);
    expect(describeRunningState(service, userStops, true)).toEqual({
      label: 'Terminates at Reading',
      tone: 'red',
    });
  });

  test('does not say "Get on"', () => {
    expect(describeStops(service, blankRide, true)[1]).toMatchObject({
      status: { label: 'Terminates here' },
      badges: [{ label: 'Your stop' }],
    });
  });
});

test('a failed refresh does not expire a train that was just seen "Delayed"', () => {
  const service = buildService(['RDG 08:02, passed', 'PAD 08:27 Delayed'], {
    fetchedAt: toDateTime('09:05'),
  });
  expect(isPastRetention(ride, service, toEpochMs('09:06'))).toBe(false);
});

test('another train’s platform is not recorded for the tracked one', () => {
  startTracking({ journeyId: null, rides: [{ ...ride, platformHistory: ['4'] }], legIndex: 0 });

  recordPlatform(buildService(['RDG 08:17', 'PAD 08:48'], { serviceId: 'other' }));

  expect(trackingStore.getState().rides[0].platformHistory).toEqual(['4']);
});
