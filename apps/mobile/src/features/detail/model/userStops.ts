import type { CallingPoint, ServiceSummary, TrackedService } from '@rightaway/shared';
import { createRide, type Ride } from '@/features/trains';

export interface UserStops {
  boarding: CallingPoint | undefined;
  alighting: CallingPoint | undefined;
}

/** A circular service calls at a station twice, so the scheduled time selects the call. */
export function findUserStops(ride: Ride, stops: readonly CallingPoint[]): UserStops {
  const sourceStops = stops.filter((stop) => stop.crs === ride.fromCrs);
  const boarding =
    sourceStops.find((stop) => stop.departure?.scheduledAt === ride.scheduledDepartAt) ??
    sourceStops[0];
  const laterStops = stops.slice(boarding ? stops.indexOf(boarding) + 1 : 0);
  return {
    boarding,
    alighting: laterStops.find((stop) => stop.crs === ride.toCrs && stop.arrival),
  };
}

export function findTerminus(service: TrackedService): CallingPoint | undefined {
  return service.callingPoints.filter(({ state }) => state !== 'cancelled').at(-1);
}

function getRideStatus(
  boarding: CallingPoint,
  alighting: CallingPoint | undefined,
): ServiceSummary['status'] {
  const estimate = boarding.departure?.expected ?? 'Cancelled';
  if (estimate === 'Cancelled' || alighting?.state === 'cancelled') return 'cancelled';
  if (boarding.state === 'passed') return 'departed';
  return estimate === 'On time' || estimate === 'No report' ? 'onTime' : 'late';
}

/** Returns `ride` with the times in `service`, or null if `service` lacks one of its stations. */
export function updateRide(ride: Ride, service: TrackedService): Ride | null {
  const { boarding, alighting } = findUserStops(ride, service.callingPoints);
  if (!boarding || (ride.toCrs !== null && !alighting)) return null;
  const status = getRideStatus(boarding, alighting);
  const summary: ServiceSummary = {
    ...ride,
    status,
    destinationName: service.destinationName,
    reason: service.reason,
    finalArrivalAt: service.finalArrival,
    etdFrom: boarding.departure?.expected ?? 'Cancelled',
    departAt: boarding.departure?.expectedAt ?? null,
    platform: status === 'cancelled' ? null : boarding.platform,
    etaTo: alighting?.arrival?.expected ?? null,
    arriveAt: alighting?.arrival?.expectedAt ?? null,
    platformTo: alighting?.platform ?? null,
  };
  return createRide(summary, ride, Date.parse(service.fetchedAt));
}
