import {
  CANCELLED_RETENTION_MINUTES,
  departureBoardSchema,
  MS_PER_MINUTE,
  type DepartureBoard,
} from '@rightaway/shared';
import * as z from 'zod';
import type { LegStations } from '@/features/journeys';
import { createRide, getRideKey, rideSchema, type Freshness, type Ride } from '@/features/trains';

/** The server caches for five minutes at most, so a larger step back is a corrected clock. */
const MAX_REPLY_LAG_MS = 10 * MS_PER_MINUTE;

/** The departures that a request covers, in minutes from the time of the request. */
const spanSchema = z.object({
  afterMinutes: z.number(),
  untilMinutes: z.number(),
  earlier: z.boolean(),
});

export const boardSchema = departureBoardSchema
  .omit({ services: true })
  .extend({ rides: rideSchema.array(), span: spanSchema });

export type Span = z.infer<typeof spanSchema>;
export type Board = z.infer<typeof boardSchema>;

export interface Pair {
  fromCrs: string;
  toCrs: string | null;
}

export interface BoardState extends Freshness {
  board: Board | undefined;
}

/** Keyed by `getPairKey`. */
export type BoardStates = Partial<Record<string, BoardState>>;

export function getPairKey({ fromCrs, toCrs }: Pair): string {
  return `${fromCrs}-${toCrs ?? 'none'}`;
}

export function listPairs({ sourceCrs, destCrs }: LegStations): Pair[] {
  const destinations = destCrs.length > 0 ? destCrs : [null];
  return sourceCrs.flatMap((fromCrs) => destinations.map((toCrs) => ({ fromCrs, toCrs })));
}

export function isCancellationCurrent(ride: Ride, now: number): boolean {
  return (
    now <=
    Math.max(ride.departMs, ride.lastEstimateMs) + CANCELLED_RETENTION_MINUTES * MS_PER_MINUTE
  );
}

/** Applies `reply` to the cached board, keeping platform history and recent cancellations. */
export function mergeBoard(previous: Board | undefined, reply: DepartureBoard, span: Span): Board {
  const { services, ...metadata } = reply;
  const fetchedMs = Date.parse(reply.fetchedAt);
  const lagMs = previous ? Date.parse(previous.fetchedAt) - fetchedMs : 0;
  if (previous && lagMs > 0 && lagMs < MAX_REPLY_LAG_MS)
    return { ...previous, span, stale: reply.stale };

  const previousRides = new Map(previous?.rides.map((ride) => [getRideKey(ride), ride]));
  const rides = services.map((service) =>
    createRide(service, previousRides.get(getRideKey(service)), fetchedMs),
  );
  const listedKeys = new Set(services.map(getRideKey));
  const droppedCancellations = (previous?.rides ?? []).filter(
    (ride) =>
      ride.status === 'cancelled' &&
      !listedKeys.has(getRideKey(ride)) &&
      isCancellationCurrent(ride, fetchedMs),
  );
  return { ...metadata, span, rides: [...rides, ...droppedCancellations] };
}
