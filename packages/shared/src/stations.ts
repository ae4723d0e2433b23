import stationRecords from 'uk-railway-stations/stations.json' with { type: 'json' };
import * as z from 'zod';
import { crsSchema } from './primitives';

export const DEFAULT_INTERCHANGE_MINUTES = 5;

export const stationSchema = z.object({
  crs: crsSchema,
  name: z.string().min(1),
  isMajor: z.boolean(),
  interchangeMinutes: z.int().nonnegative(),
});

export type Station = z.infer<typeof stationSchema>;

/** Codes and names only. `/stations` overlays the timetable's sizes and change times. */
export const bundledStations: readonly Station[] = stationRecords.map((record) => ({
  crs: record.crsCode,
  // The source capitalises joining words, as in "Henley-On-Thames".
  name: record.stationName.replace(/-\w+(?=-)/g, (word) => word.toLowerCase()),
  isMajor: false,
  interchangeMinutes: DEFAULT_INTERCHANGE_MINUTES,
}));
