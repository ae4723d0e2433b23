import {
  getClockTime,
  type CallingPoint,
  type CallTime,
  type TrackedService,
} from '@rightaway/shared';
import { describeEstimate, type Badge, type PlatformView, type Ride } from '@/features/trains';
import { findPosition } from './progress';
import { findUserStops } from './userStops';

export interface StopView {
  name: string;
  time: string;
  status: Badge;
  action: 'Get on' | 'Get off' | null;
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
  const terminus = stops.filter(({ state }) => state !== 'cancelled').at(-1);

  function getProgress(stop: CallingPoint, index: number): StopView['progress'] {
    if (index !== currentIndex) return index < currentIndex ? 'beyond' : 'before';
    return stop.state === 'passed' && next ? 'leaving' : 'at';
  }

  function getAction(stop: CallingPoint): StopView['action'] {
    if (stop === boarding) return 'Get on';
    return stop === alighting ? 'Get off' : null;
  }

  return stops.map((stop, index) => {
    const showsArrival = stop === alighting || stop === terminus;
    const callTime =
      (showsArrival ? stop.arrival : stop.departure) ?? stop.arrival ?? stop.departure;
    const hasChanged =
      stop === boarding &&
      stop.platform !== null &&
      ride.platformHistory.some((seen) => seen !== stop.platform);
    return {
      name: stop.name,
      time: callTime ? getClockTime(callTime.scheduledAt) : stop.scheduled,
      status: describeStopStatus(stop, callTime, isLive),
      action: getAction(stop),
      platform: { mode: service.mode, number: stop.platform, hasChanged },
      isCancelled: stop.state === 'cancelled',
      progress: getProgress(stop, index),
    };
  });
}
