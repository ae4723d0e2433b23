import {
  MS_PER_MINUTE,
  SERVICE_RETENTION_MS,
  type CallingPoint,
  type TrackedService,
} from '@rightaway/shared';
import type { Ride } from '@/features/trains';
import { findTerminus } from './userStops';

/** No service runs this long, so tracking ends even if the server never confirms the arrival. */
const MAX_TRACKING_MS = 24 * 60 * MS_PER_MINUTE;

/** True when no later reply can show the service still running, so polling can stop. */
export function isExpiryFinal(
  ride: Ride,
  service: TrackedService | undefined,
  now: number,
): boolean {
  return (service?.state === 'expired' && !service.stale) || now - ride.departMs > MAX_TRACKING_MS;
}

/** Returns the time until which `service` may not have reached `stop`, by its last reply. */
export function getArrivalDeadline(
  service: TrackedService,
  stop: CallingPoint | undefined,
): number {
  if (service.mode !== 'train' || stop?.state !== 'upcoming' || !stop.arrival) return 0;
  const arrivalMs = Date.parse(stop.arrival.expectedAt ?? stop.arrival.scheduledAt);
  return Math.max(arrivalMs, Date.parse(service.fetchedAt)) + SERVICE_RETENTION_MS;
}

/** The expiry rule for data that is not live. A live reply has its own `state`. */
export function isPastRetention(
  ride: Ride,
  service: TrackedService | undefined,
  now: number,
): boolean {
  const finalArrival = service?.finalArrival ?? ride.finalArrivalAt;
  if (finalArrival === null || now < Date.parse(finalArrival) + SERVICE_RETENTION_MS) return false;
  return !service || now >= getArrivalDeadline(service, findTerminus(service));
}
