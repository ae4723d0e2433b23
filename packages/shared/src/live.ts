import * as z from 'zod';
import { clockTimeSchema, crsSchema, londonDateTimeSchema, MS_PER_MINUTE } from './primitives';

/** How long after its final arrival a service stays in Detail and "Earlier services". */
export const SERVICE_RETENTION_MS = 30 * MS_PER_MINUTE;

/** Length of the span that `/departures` covers when the request has no `until`. */
export const DEFAULT_BOARD_SPAN_MINUTES = 120;

/** The furthest that `after` and `until` may lie from the current time. */
export const MAX_BOARD_OFFSET_MINUTES = 24 * 60;

/** Minutes for which a cancelled service stays listed after it was due. */
export const CANCELLED_RETENTION_MINUTES = 10;

const estimateSchema = z.union([
  z.enum(['On time', 'Delayed', 'No report', 'Cancelled']),
  clockTimeSchema,
]);

const vehicleModeSchema = z.enum(['train', 'bus', 'ferry']);

/** A divide or join that the passenger rides through. */
const portionSchema = z.object({
  kind: z.enum(['divide', 'join']),
  stationName: z.string(),
  /** Terminus of the passenger's portion. */
  destinationName: z.string(),
  position: z.enum(['front', 'rear']).nullable(),
});

const serviceIdentitySchema = z.object({
  serviceId: z.string().min(1),
  originName: z.string(),
  /** The terminus as platform boards show it. Several termini are joined with " & ". */
  destinationName: z.string(),
  /** The short name on a board ("GWR"), and the full name on a tracked service. */
  operator: z.string().nullable(),
  carriages: z.int().positive().nullable(),
  mode: vehicleModeSchema,
  /** Why the service is late or cancelled. */
  reason: z.string().nullable(),
  portion: portionSchema.nullable(),
});

/**
 * One service between one pair of stations. Train datetimes are whole minutes.
 * `departAt` and `arriveAt` are the actual or estimated time, the scheduled time when the estimate
 * is "No report", and null when it is "Delayed" or "Cancelled".
 */
export const serviceSummarySchema = serviceIdentitySchema.extend({
  fromCrs: crsSchema,
  toCrs: crsSchema.nullable(),
  stdFrom: clockTimeSchema,
  etdFrom: estimateSchema,
  staTo: clockTimeSchema.nullable(),
  etaTo: estimateSchema.nullable(),
  platform: z.string().nullable(),
  platformTo: z.string().nullable(),
  status: z.enum(['onTime', 'late', 'cancelled', 'departed']),
  scheduledDepartAt: londonDateTimeSchema,
  scheduledArriveAt: londonDateTimeSchema.nullable(),
  departAt: londonDateTimeSchema.nullable(),
  arriveAt: londonDateTimeSchema.nullable(),
  finalArrivalAt: londonDateTimeSchema.nullable(),
  /** Route text such as "via Greenwich". */
  via: z.string().nullable(),
});

const freshnessSchema = z.object({
  /** When the provider answered. */
  fetchedAt: londonDateTimeSchema,
  /** True when the server could not refresh the data and served an older copy. */
  stale: z.boolean(),
});

export const departureBoardSchema = freshnessSchema.extend({
  /** A circular service appears once for each call at the source station. */
  services: z.array(serviceSummarySchema),
  notices: z.array(z.string()),
  truncated: z.boolean(),
  /** Present when a board with earlier services is truncated in only one of its two parts. */
  truncatedPart: z.enum(['upcoming', 'earlier']).optional(),
});

/** An arrival or a departure. `expectedAt` follows the rule for a summary's `departAt`. */
const callTimeSchema = z.object({
  scheduledAt: londonDateTimeSchema,
  expectedAt: londonDateTimeSchema.nullable(),
  expected: estimateSchema,
  isActual: z.boolean(),
});

/** `scheduled`, `expected` and `actual` describe the departure, or the arrival if there is none. */
const callingPointSchema = z.object({
  crs: crsSchema,
  name: z.string(),
  scheduled: clockTimeSchema,
  expected: estimateSchema,
  actual: clockTimeSchema.nullable(),
  platform: z.string().nullable(),
  state: z.enum(['passed', 'at', 'upcoming', 'cancelled']),
  /** Null where passengers cannot alight. */
  arrival: callTimeSchema.nullable(),
  /** Null where passengers cannot board. */
  departure: callTimeSchema.nullable(),
});

export const trackedServiceSchema = serviceIdentitySchema.extend({
  ...freshnessSchema.shape,
  callingPoints: z.array(callingPointSchema),
  finalArrival: londonDateTimeSchema.nullable(),
  state: z.enum(['tracking', 'expired']),
});

export type VehicleMode = z.infer<typeof vehicleModeSchema>;
export type Portion = z.infer<typeof portionSchema>;
export type ServiceSummary = z.infer<typeof serviceSummarySchema>;
export type DepartureBoard = z.infer<typeof departureBoardSchema>;
export type CallTime = z.infer<typeof callTimeSchema>;
export type CallingPoint = z.infer<typeof callingPointSchema>;
export type TrackedService = z.infer<typeof trackedServiceSchema>;
