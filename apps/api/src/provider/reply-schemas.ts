import { crsSchema } from '@rightaway/shared';
import * as z from 'zod';
import { ProviderError } from './provider-error';
import { serviceIdSchema } from './service-id';
import { parseWallClockTime } from './wall-clock';

// A malformed descriptive field reads as unknown. A malformed flag or scheduled time fails its
// whole object, because a guess could show a cancelled or hidden service as running.

const UNSET_TIME_PREFIX = '0001-01-01';

function createOptionalSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullish().catch(undefined);
}

/** The provider sends an enum as its name, or as its index in `names`. */
function createEnumSchema<const Names extends readonly string[]>(names: Names) {
  const indexSchema = z.int().transform((index): Names[number] | undefined => names[index]);
  return createOptionalSchema(z.union([z.enum(names), indexSchema]));
}

const flagSchema = z.boolean().nullish();
const textSchema = createOptionalSchema(z.string().transform((text) => text.trim() || undefined));
const reasonSchema = createOptionalSchema(z.object({ Value: z.int() }));
const reportTypeSchema = createEnumSchema(['Forecast', 'Actual', 'NoLog', 'Delayed']);
const liveTimeSchema = createOptionalSchema(z.string().transform(parseWallClockTime));

const scheduledTimeSchema = z
  .string()
  .transform((text) => (text.startsWith(UNSET_TIME_PREFIX) ? undefined : parseWallClockTime(text)))
  .refine((time) => time !== null)
  .nullish();

const formationSchema = z.object({
  tiploc: textSchema,
  coaches: createOptionalSchema(z.array(z.unknown())),
});

const associationSchema = z.object({
  category: createEnumSchema(['join', 'divide', 'LinkFrom', 'LinkTo', 'next']),
  rid: createOptionalSchema(serviceIdSchema),
  destCRS: textSchema,
  isCancelled: flagSchema,
});

const locationSchema = z.object({
  locationName: textSchema,
  tiploc: textSchema,
  crs: createOptionalSchema(crsSchema),
  sta: scheduledTimeSchema,
  eta: liveTimeSchema,
  ata: liveTimeSchema,
  arrivalType: reportTypeSchema,
  std: scheduledTimeSchema,
  etd: liveTimeSchema,
  atd: liveTimeSchema,
  departureType: reportTypeSchema,
  platform: textSchema,
  platformIsHidden: flagSchema,
  isCancelled: flagSchema,
  isPass: flagSchema,
  isOperational: flagSchema,
  // Replies use the first spelling, and the provider's Swagger file the second.
  serviceIsSupressed: flagSchema,
  serviceIsSuppressed: flagSchema,
  length: createOptionalSchema(z.int().nonnegative()),
  activities: createOptionalSchema(z.string()),
  detachFront: createOptionalSchema(z.boolean()),
  associations: z.array(associationSchema).nullish(),
  cancelReason: reasonSchema,
  delayReason: reasonSchema,
});

const identitySchema = z.object({
  rid: serviceIdSchema,
  operator: textSchema,
  operatorCode: textSchema,
  isPassengerService: flagSchema,
  cancelReason: reasonSchema,
  delayReason: reasonSchema,
});

const endPointsSchema = createOptionalSchema(
  z.array(z.object({ locationName: z.string(), crs: textSchema, via: textSchema })).min(1),
);

export const rowSchema = locationSchema.extend({
  ...identitySchema.shape,
  origin: endPointsSchema,
  destination: endPointsSchema,
  currentOrigins: endPointsSchema,
  currentDestinations: endPointsSchema,
  formation: createOptionalSchema(formationSchema),
  isOperationalCall: flagSchema,
  filterLocationCancelled: flagSchema,
  filterLocationOperational: flagSchema,
  subsequentLocations: createOptionalSchema(z.array(locationSchema).min(1)),
});

/** Rows are parsed one by one, so that an unreadable row does not fail the board. */
const rowListSchema = z.array(z.unknown()).nullish();

export const boardSchema = z.object({
  generatedAt: z.string(),
  crs: z.string(),
  locationName: textSchema,
  isTruncated: flagSchema,
  platformsAreHidden: flagSchema,
  servicesAreUnavailable: flagSchema,
  nrccMessages: createOptionalSchema(
    z.array(createOptionalSchema(z.object({ xhtmlMessage: textSchema }))),
  ),
  trainServices: rowListSchema,
  busServices: rowListSchema,
  ferryServices: rowListSchema,
});

export const serviceSchema = identitySchema.extend({
  serviceType: createEnumSchema(['train', 'bus', 'ferry']),
  isReverseFormation: createOptionalSchema(z.boolean()),
  formation: createOptionalSchema(z.array(formationSchema)),
  locations: z.array(locationSchema),
});

export const reasonListSchema = z.array(
  z.object({ code: z.int(), lateReason: textSchema, cancReason: textSchema }),
);

export type RawBoard = z.infer<typeof boardSchema>;
export type RawFormation = z.infer<typeof formationSchema>;
export type RawIdentity = z.infer<typeof identitySchema>;
export type RawLocation = z.infer<typeof locationSchema>;
export type RawRow = z.infer<typeof rowSchema>;

/** Parses a whole reply. `description` completes the error message "…is not a valid". */
export function parseReply<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
  description: string,
): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const message = `The provider's reply is not a valid ${description}`;
  throw new ProviderError('provider_invalid_reply', message);
}
