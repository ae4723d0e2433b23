import type { TrackedService } from '@rightaway/shared';
import * as z from 'zod';
import { rideSchema, type Ride } from '@/features/trains';
import { createPersistedStore } from '@/services/persistedStore';
import { updateRide } from './userStops';

const trackingSchema = z.object({
  journeyId: z.string().nullable(),
  /** The row or option that was tapped: one ride for each leg. Empty when nothing is tracked. */
  rides: rideSchema.array(),
  /** The index in `rides` of the service that Detail shows. */
  legIndex: z.int(),
  trackedAtMs: z.number().default(0),
});

export type Tracking = z.infer<typeof trackingSchema>;

const NOT_TRACKING: Tracking = { journeyId: null, rides: [], legIndex: 0, trackedAtMs: 0 };

export const trackingStore = createPersistedStore('tracking', trackingSchema, NOT_TRACKING);

/** Returns the ride that Detail shows. */
export function getTrackedRide({ rides, legIndex }: Tracking): Ride | undefined {
  return rides[legIndex];
}

export function startTracking(tracking: Omit<Tracking, 'trackedAtMs'>): void {
  trackingStore.update({ ...tracking, trackedAtMs: Date.now() });
}

/** Stores the tracked ride's platform from `service`, so that a later change can be marked. */
export function recordPlatform(service: TrackedService): void {
  const tracking = trackingStore.getState();
  const ride = getTrackedRide(tracking);
  if (ride?.serviceId !== service.serviceId) return;
  const platformHistory = updateRide(ride, service)?.platformHistory;
  if (!platformHistory || platformHistory === ride.platformHistory) return;
  trackingStore.update({
    rides: tracking.rides.map((other) => (other === ride ? { ...ride, platformHistory } : other)),
  });
}

export function stopTracking(): void {
  trackingStore.update(NOT_TRACKING);
}
