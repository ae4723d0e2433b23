import { clockTimeSchema, crsSchema } from '@rightaway/shared';
import * as z from 'zod';

export const MAX_LEGS = 3;
export const MAX_STATIONS_PER_SIDE = 3;

export const legStationsSchema = z.object({
  sourceCrs: crsSchema.array().min(1, 'Add the station you leave from.').max(MAX_STATIONS_PER_SIDE),
  destCrs: crsSchema.array().max(MAX_STATIONS_PER_SIDE),
});

export const windowTimesSchema = z.object({
  start: clockTimeSchema,
  end: clockTimeSchema,
  /** 0 is Sunday. A window belongs to the day on which it starts. */
  days: z.int().min(0).max(6).array().min(1, 'Choose at least one day.'),
});

const childIds = { id: z.string(), journeyId: z.string() };

export const journeySchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  spotlight: z.boolean(),
  sortIndex: z.int(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  legs: legStationsSchema
    .extend({ ...childIds, order: z.int() })
    .array()
    .min(1)
    .max(MAX_LEGS),
  windows: windowTimesSchema.extend(childIds).array(),
});

export type LegStations = z.infer<typeof legStationsSchema>;
export type WindowTimes = z.infer<typeof windowTimesSchema>;
export type Journey = z.infer<typeof journeySchema>;
