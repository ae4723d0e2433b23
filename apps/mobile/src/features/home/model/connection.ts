import { MS_PER_MINUTE } from '@rightaway/shared';
import type { Ride } from '@/features/trains';

export const MIN_MARGIN_MINUTES = -5;
export const GREEN_MARGIN_MINUTES = 5;
export const MAX_WAIT_MINUTES = 120;

export type MarginLevel = 'sameTrain' | 'green' | 'amber' | 'red' | 'unknown';

export interface Connection {
  level: MarginLevel;
  /** Null when either train is delayed without an estimate. */
  minutes: number | null;
}

/** A ride to a blank destination has no arrival, and sorts by its departure. */
export function getArrivalMs(ride: Ride): number {
  return ride.arriveMs ?? ride.departMs;
}

/** Uses the scheduled time of a train that has no estimate. */
function getGapMinutes(inbound: Ride, onward: Ride): number {
  return (onward.departMs - getArrivalMs(inbound)) / MS_PER_MINUTE;
}

export function canConnect(inbound: Ride, onward: Ride, minMargin = MIN_MARGIN_MINUTES): boolean {
  if (inbound.toCrs !== onward.fromCrs) return false;
  if (inbound.serviceId === onward.serviceId) {
    return Date.parse(onward.scheduledDepartAt) > Date.parse(inbound.scheduledDepartAt);
  }
  const gapMinutes = getGapMinutes(inbound, onward);
  return gapMinutes >= minMargin && gapMinutes <= MAX_WAIT_MINUTES;
}

export function getConnection(inbound: Ride, onward: Ride): Connection {
  const minutes =
    inbound.arriveAt === null || onward.departAt === null ? null : getGapMinutes(inbound, onward);
  if (inbound.serviceId === onward.serviceId) return { level: 'sameTrain', minutes };
  if (minutes === null) return { level: 'unknown', minutes };
  if (minutes < 0) return { level: 'red', minutes };
  return { level: minutes < GREEN_MARGIN_MINUTES ? 'amber' : 'green', minutes };
}
