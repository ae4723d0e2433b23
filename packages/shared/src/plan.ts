import * as z from 'zod';
import { crsSchema, londonDateTimeSchema } from './primitives';

export const MAX_PLAN_DAYS_AHEAD = 90;

/** A station code as a caller may write it: any case, with surrounding spaces. */
export const crsInputSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'must be a three-letter station code');

// With an offset, zod's default precision requires seconds.
export const dateTimeInputSchema = z.union(
  [
    z.iso.datetime({ offset: true, local: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ],
  { error: 'must be an ISO 8601 datetime' },
);

export const planRequestSchema = z.object({
  fromCrs: crsInputSchema,
  toCrs: crsInputSchema,
  /** UK time when it has no offset. */
  dateTime: dateTimeInputSchema,
  arriveBy: z.boolean().default(false),
});

const segmentSchema = z.object({
  mode: z.enum(['train', 'walk', 'bus', 'metro', 'tube', 'ferry', 'transfer']),
  /** True for a fixed link, which has a duration and no timetable. */
  isLink: z.boolean(),
  fromCrs: crsSchema,
  toCrs: crsSchema,
  fromName: z.string(),
  toName: z.string(),
  departAt: londonDateTimeSchema,
  arriveAt: londonDateTimeSchema,
  operator: z.string().nullable(),
  /** Codes of the intermediate stops. */
  stops: z.array(crsSchema),
  /** The same stops, with names and times. */
  calls: z.array(z.object({ crs: crsSchema, name: z.string(), at: londonDateTimeSchema })),
});

export const plannedRouteSchema = z.object({
  id: z.string(),
  departCrs: crsSchema,
  arriveCrs: crsSchema,
  departAt: londonDateTimeSchema,
  arriveAt: londonDateTimeSchema,
  changes: z.int().nonnegative(),
  score: z.number(),
  segments: z.array(segmentSchema).min(1),
});

/** The reply of `GET /ready`. */
export const readinessSchema = z.object({ timetableDate: z.iso.date() });

export type PlanRequest = z.infer<typeof planRequestSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;
export type Readiness = z.infer<typeof readinessSchema>;
