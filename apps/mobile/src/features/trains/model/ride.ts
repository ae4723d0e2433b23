import { serviceSummarySchema, type ServiceSummary } from '@rightaway/shared';
import * as z from 'zod';

/** One service between one pair of stations, with what the app remembers of earlier replies. */
export const rideSchema = serviceSummarySchema.extend({
  /** The best-known times in epoch milliseconds: the scheduled ones when there is no estimate. */
  departMs: z.number(),
  arriveMs: z.number().nullable(),
  /** When the service was last expected to leave. A cancellation does not change it. */
  lastEstimateMs: z.number(),
  /** The last two distinct platforms seen, oldest first. */
  platformHistory: z.string().array(),
  /** "wasDue" is a stale ride whose departure time has passed. */
  freshness: z.enum(['live', 'stale', 'wasDue']),
});

export type Ride = z.infer<typeof rideSchema>;

/** Includes the scheduled time, because a circular service leaves one station twice. */
export function getRideKey(ride: ServiceSummary): string {
  return `${ride.serviceId} ${ride.fromCrs} ${ride.toCrs ?? ''} ${ride.scheduledDepartAt}`;
}

/** An unreported arrival carries the scheduled time, which is wrong for a service known to be late. */
function isUnreportedLateArrival(summary: ServiceSummary, previous: Ride | undefined): boolean {
  if (summary.etaTo !== 'No report') return false;
  const isLate = (expectedAt: string | null, scheduledAt: string | null) =>
    scheduledAt !== null &&
    (expectedAt === null || Date.parse(expectedAt) > Date.parse(scheduledAt));
  return (
    isLate(summary.departAt, summary.scheduledDepartAt) ||
    (previous !== undefined && isLate(previous.arriveAt, previous.scheduledArriveAt))
  );
}

export function createRide(
  summary: ServiceSummary,
  previous: Ride | undefined,
  fetchedMs: number,
): Ride {
  const departMs = Date.parse(summary.departAt ?? summary.scheduledDepartAt);
  const arriveAt = summary.arriveAt ?? summary.scheduledArriveAt;
  const history = previous?.platformHistory ?? [];
  const { platform, status } = summary;
  // A service that is "Delayed" without an estimate can leave at any moment.
  const estimateMs = summary.etdFrom === 'Delayed' ? Math.max(departMs, fetchedMs) : departMs;
  return {
    ...summary,
    arriveAt: isUnreportedLateArrival(summary, previous) ? null : summary.arriveAt,
    departMs,
    arriveMs: arriveAt === null ? null : Date.parse(arriveAt),
    lastEstimateMs: status === 'cancelled' && previous ? previous.lastEstimateMs : estimateMs,
    platformHistory:
      platform === null || platform === history.at(-1) ? history : [...history.slice(-1), platform],
    freshness: 'live',
  };
}

export function markRideStale(ride: Ride, now: number): Ride {
  return { ...ride, freshness: ride.departMs < now ? 'wasDue' : 'stale' };
}

/** True while a passenger at the source station can still board. */
export function isBoardable(ride: Ride): boolean {
  return ride.status !== 'cancelled' && ride.status !== 'departed' && ride.freshness !== 'wasDue';
}
