import {
  CANCELLED_RETENTION_MINUTES,
  crsInputSchema,
  dateTimeInputSchema,
  DEFAULT_BOARD_SPAN_MINUTES,
  MAX_BOARD_OFFSET_MINUTES,
  MS_PER_MINUTE,
} from '@rightaway/shared';
import * as z from 'zod';
import { ApiError } from '../../common/api-error';
import { HALF_HOUR_MS, roundDown, roundUp } from '../../common/instants';
import { parseLondonDateTime } from '../../common/london-time';
import { destinationParameterSchema } from '../service/destination-parameter';

const DEFAULT_SPAN_MS = DEFAULT_BOARD_SPAN_MINUTES * MS_PER_MINUTE;

const instantSchema = z
  .string()
  // An unescaped "+" in a query string arrives as a space.
  .transform((text) => text.trim().replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(dateTimeInputSchema)
  .transform(parseLondonDateTime);

export const boardQuerySchema = z
  .object({
    from: crsInputSchema,
    to: destinationParameterSchema,
    after: instantSchema.optional(),
    until: instantSchema.optional(),
    earlier: z.stringbool({ error: 'must be true or false' }).default(false),
  })
  .refine(({ from, to }) => from !== to, { path: ['to'], error: 'must differ from `from`' })
  .refine(({ after = -Infinity, until = Infinity }) => after <= until, {
    path: ['until'],
    error: 'must not be before `after`',
  });

export type BoardQuery = z.infer<typeof boardQuerySchema>;

/** A query with its times rounded outward, so that callers with similar spans share a reply. */
export interface BoardRequest {
  fromCrs: string;
  toCrs: string | null;
  after: number | null;
  until: number | null;
  includesEarlier: boolean;
}

/** A range of scheduled departure times. Both ends are included. */
export interface Span {
  start: number;
  end: number;
}

function assertWithinRange(name: string, instant: number | undefined, now: number): void {
  if (instant === undefined) return;
  if (Math.abs(instant - now) <= MAX_BOARD_OFFSET_MINUTES * MS_PER_MINUTE) return;
  const message = `${name}: must be within ${MAX_BOARD_OFFSET_MINUTES} minutes of the current time`;
  throw new ApiError(400, 'invalid_request', message);
}

export function toBoardRequest(query: BoardQuery, now: number): BoardRequest {
  const { after, until } = query;
  assertWithinRange('after', after, now);
  assertWithinRange('until', until, now);
  const end = until ?? (after === undefined ? null : Math.max(after, now) + DEFAULT_SPAN_MS);
  return {
    fromCrs: query.from,
    toCrs: query.to,
    after: after === undefined ? null : roundDown(after, HALF_HOUR_MS),
    until: end === null ? null : roundUp(end, HALF_HOUR_MS),
    includesEarlier: query.earlier,
  };
}

function getRetentionStart(now: number): number {
  return roundDown(now, MS_PER_MINUTE) - CANCELLED_RETENTION_MINUTES * MS_PER_MINUTE;
}

/** The provider adds late trains that were scheduled before the span's start. */
export function getUpcomingSpan({ after, until }: BoardRequest, now: number): Span {
  return {
    start: after !== null && after > now ? after : getRetentionStart(now),
    end: until ?? now + DEFAULT_SPAN_MS,
  };
}

/** Returns the earliest departure time at which a cancelled service is listed. */
export function getListingStart(request: BoardRequest, now: number): number {
  return Math.min(getUpcomingSpan(request, now).start, request.after ?? Infinity);
}
