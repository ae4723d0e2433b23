import { MS_PER_MINUTE, SERVICE_RETENTION_MINUTES, type TrackedService } from '@rightaway/shared';
import type { Ride } from '@/features/trains';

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

/** The rule for data that is not live. A live reply carries the server's own verdict. */
export function isPastRetention(
  ride: Ride,
  service: TrackedService | undefined,
  now: number,
): boolean {
  const finalArrival = service?.finalArrival ?? ride.finalArrivalAt;
  return (
    finalArrival !== null &&
    now >= Date.parse(finalArrival) + SERVICE_RETENTION_MINUTES * MS_PER_MINUTE
  );
}
