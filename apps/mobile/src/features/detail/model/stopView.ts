import {
  getClockTime,
  type CallingPoint,
  type CallTime,
  type TrackedService,
} from '@rightaway/shared';
import {
  describeEstimate,
  describePlatformChange,
  type Badge,
  type PlatformView,
  type Ride,
} from '@/features/trains';
import { findPosition } from './progress';
import { findTerminus, findUserStops, updateRide } from './userStops';

export interface StopView {
  name: string;
  time: string;
  status: Badge;
  badges: Badge[];
  platform: PlatformView;
  isCancelled: boolean;
  /** Where the service is relative to this stop. "leaving" is between it and the next. */
  progress: 'beyond' | 'leaving' | 'at' | 'before';
}

function formatActual(verb: string, callTime: CallTime | null): string | null {
  return callTime?.isActual && callTime.expectedAt
    ? `${verb} ${getClockTime(callTime.expectedAt)}`
    : null;
}

/** `callTime` is the arrival or the departure, whichever the row's time column shows. */
function describeStopStatus(stop: CallingPoint, callTime: CallTime | null, isLive: boolean): Badge {
  if (stop.state === 'cancelled') return { label: 'Cancelled', tone: 'red' };
  const estimate = describeEstimate(callTime?.expected ?? null, isLive);
  if (stop.state === 'upcoming') return estimate;
  const arrived = formatActual('Arrived', stop.arrival);
  if (callTime === stop.arrival) return { label: arrived ?? 'No report', tone: 'neutral' };
  if (stop.state === 'passed') {
    return { label: formatActual('Left', stop.departure) ?? 'Passed, no report', tone: 'neutral' };
  }
  return { ...estimate, label: `${arrived ?? 'Arrived'} · ${estimate.label}` };
}

export function describeStops(service: TrackedService, ride: Ride, isLive: boolean): StopView[] {
  const stops = service.callingPoints;
  const { boarding, alighting } = findUserStops(ride, stops);
  const { current, next } = findPosition(stops);
  const currentIndex = current && service.mode === 'train' ? stops.indexOf(current) : -1;
  const terminus = findTerminus(service);

  function getProgress(stop: CallingPoint, index: number): StopView['progress'] {
    if (index !== currentIndex) return index < currentIndex ? 'beyond' : 'before';
    return stop.state === 'passed' && next ? 'leaving' : 'at';
  }

  function describeAction(stop: CallingPoint): Badge[] {
    if (stop !== boarding && stop !== alighting) return [];
    const [label, callTime] =
      stop === boarding ? ['Get on', stop.departure] : ['Get off', stop.arrival];
    const isServed = callTime !== null && callTime.expected !== 'Cancelled';
    return [{ label: isServed ? label : 'Your stop', tone: 'brand' }];
  }

  return stops.map((stop, index) => {
    const showsArrival = stop === alighting || stop === terminus;
    const callTime =
      (showsArrival ? stop.arrival : stop.departure) ?? stop.arrival ?? stop.departure;
    const platformBadges =
      stop === boarding ? describePlatformChange(updateRide(ride, service) ?? ride) : [];
    const endsAtBoarding = stop === boarding && stop.state !== 'cancelled' && !stop.departure;
    return {
      name: stop.name,
      time: callTime ? getClockTime(callTime.scheduledAt) : stop.scheduled,
      status: endsAtBoarding
        ? { label: 'Terminates here', tone: 'red' }
        : describeStopStatus(stop, callTime, isLive),
      badges: [...describeAction(stop), ...platformBadges],
      platform: {
        mode: service.mode,
        number: stop.platform,
        hasChanged: platformBadges.length > 0,
      },
      isCancelled: stop.state === 'cancelled',
      progress: getProgress(stop, index),
    };
  });
}
