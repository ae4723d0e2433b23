import * as z from 'zod';
import { isKnownCrs } from '../network/stations';
import { REASONS } from './reasons';

const crsSchema = z
  .string()
  .refine(isKnownCrs, { error: ({ input }) => `Unknown station code ${JSON.stringify(input)}` });
const timeSchema = z.iso.time({ precision: -1 });

const callSchema = z
  .strictObject({
    crs: crsSchema,
    /** HH:MM. Either time defaults to the other; a time before the origin's is the next day. */
    arrive: timeSchema.optional(),
    depart: timeSchema.optional(),
    platform: z.string().optional(),
    /** For an intermediate call that is not an ordinary stop. */
    kind: z.enum(['pass', 'operational', 'pickUp', 'setDown']).optional(),
  })
  .refine((call) => call.arrive ?? call.depart, 'A call needs arrive or depart');

const changesSchema = z.strictObject({
  /** Negative for an early train. */
  delayMinutes: z.number().optional(),
  /** "Delayed" with no estimate: the train does not move until this is unset. */
  delayUnknown: z.boolean().optional(),
  /** The first station whose arrival is delayed. Default: the origin. */
  delayFrom: crsSchema.optional(),
  cancelled: z.boolean().optional(),
  /** Cancelling the final stops cuts the train short. */
  cancelledStops: z.array(crsSchema).optional(),
  /** Stops reported as NoLog once passed. */
  unreportedStops: z.array(crsSchema).optional(),
  suppressedStops: z.array(crsSchema).optional(),
  reason: z.enum(REASONS).optional(),
  /** Platform changes, by station code. */
  platforms: z.record(crsSchema, z.string()).optional(),
  platformHidden: z.boolean().optional(),
});

const trainSchema = changesSchema.extend({
  id: z.string(),
  calls: z.array(callSchema).min(2),
  operatorCode: z.string().length(2).optional(),
  carriages: z.int().positive().optional(),
  mode: z.enum(['train', 'bus', 'ferry']).optional(),
  /** The origin date. Default: the clock's UK date when the train is set. */
  date: z.iso.date().optional(),
  /** Starts in the second 01:00 to 01:59 of the night when clocks go back. */
  inRepeatedHour: z.boolean().optional(),
  /** The id of the train from which this portion divides at its first call. */
  dividesFrom: z.string().optional(),
  /** The id of the train that this portion joins at its last call. */
  joins: z.string().optional(),
});

export type ScriptedCall = z.infer<typeof callSchema>;
export type ScriptedTrain = z.infer<typeof trainSchema>;
export type TrainChanges = z.infer<typeof changesSchema>;

function findOffRouteCrs(train: ScriptedTrain): string | undefined {
  const { delayFrom, cancelledStops, unreportedStops, suppressedStops, platforms = {} } = train;
  return [delayFrom, cancelledStops, unreportedStops, suppressedStops, Object.keys(platforms)]
    .flat()
    .find((crs) => crs !== undefined && !train.calls.some((call) => call.crs === crs));
}

/** Tests are not type-checked, so a mistake in a script has to fail at run time. */
export function parseScriptedTrain(train: ScriptedTrain): ScriptedTrain {
  const { data, error } = trainSchema.safeParse(train);
  if (error) throw new Error(`Scripted train "${train.id}": ${z.prettifyError(error)}`);
  const offRouteCrs = findOffRouteCrs(data);
  if (offRouteCrs) throw new Error(`Scripted train "${train.id}" does not call at ${offRouteCrs}`);
  return data;
}
