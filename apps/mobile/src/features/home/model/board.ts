import {
  CANCELLED_RETENTION_MINUTES,
  departureBoardSchema,
  MS_PER_MINUTE,
  type DepartureBoard,
} from '@rightaway/shared';
import * as z from 'zod';
import type { LegStations } from '@/features/journeys';
import {
  createRide,
  getRideKey,
  isOlderReply,
  rideSchema,
  type Freshness,
  type Ride,
} from '@/features/trains';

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

export function isTruncated(board: Board, part: 'upcoming' | 'earlier'): boolean {
  return board.truncated && (board.truncatedPart === undefined || board.truncatedPart === part);
}

export function isCancellationCurrent(ride: Ride, now: number): boolean {
  return (
    now <=
    Math.max(ride.departMs, ride.lastEstimateMs) + CANCELLED_RETENTION_MINUTES * MS_PER_MINUTE
  );
}

function isOutsideSpan(ride: Ride, { span, fetchedAt }: Board): boolean {
  if (ride.status === 'departed') return !span.earlier;
  const minutesAhead = Math.max(0, (ride.departMs - Date.parse(fetchedAt)) / MS_PER_MINUTE);
  return minutesAhead < span.afterMinutes || minutesAhead > span.untilMinutes;
}

/** Applies `reply` to the cached board, keeping platform history and recent cancellations. */
export function mergeBoard(previous: Board | undefined, reply: DepartureBoard, span: Span): Board {
  const { services, ...metadata } = reply;
  const fetchedMs = Date.parse(reply.fetchedAt);

  const previousRides = new Map(previous?.rides.map((ride) => [getRideKey(ride), ride]));
  const rides = services.map((service) =>
    createRide(service, previousRides.get(getRideKey(service)), fetchedMs),
  );
  if (previous && isOlderReply(reply, previous)) {
    // The older reply may cover a wider span, so it can add rides but not change them.
    const addedRides = rides.filter(
      (ride) => !previousRides.has(getRideKey(ride)) && isOutsideSpan(ride, previous),
    );
    return {
      ...previous,
      span,
      stale: reply.stale,
      truncated: reply.truncated,
      truncatedPart: reply.truncatedPart,
      rides: [...previous.rides, ...addedRides],
    };
  }

  const listedKeys = new Set(services.map(getRideKey));
  const droppedCancellations = (previous?.rides ?? []).filter(
    (ride) =>
      ride.status === 'cancelled' &&
      !listedKeys.has(getRideKey(ride)) &&
      isCancellationCurrent(ride, fetchedMs),
  );
  return { ...metadata, span, rides: [...rides, ...droppedCancellations] };
}
