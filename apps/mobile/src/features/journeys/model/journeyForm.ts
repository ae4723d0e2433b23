import * as z from 'zod';
import { legStationsSchema, MAX_LEGS, windowTimesSchema, type LegStations } from './journey';

export const MAX_NAME_LENGTH = 80;
export const MAX_WINDOWS = 7;

function validateLegs(legs: LegStations[], context: z.RefinementCtx): void {
  legs.forEach(({ sourceCrs, destCrs }, index) => {
    const addIssue = (side: keyof LegStations, message: string) =>
      context.addIssue({ code: 'custom', path: [index, side], message });

    if (destCrs.length === 0 && index < legs.length - 1) {
      addIssue('destCrs', 'Add the station where you change. Only the last leg can be left blank.');
    }
    if (destCrs.some((crs) => sourceCrs.includes(crs))) {
      addIssue('destCrs', 'A station cannot be in both From and To.');
    }
    const changeStations = legs[index - 1]?.destCrs ?? [];
    if (changeStations.length > 0 && !sourceCrs.some((crs) => changeStations.includes(crs))) {
      addIssue('sourceCrs', `Leg ${index + 1} must start from a station where leg ${index} ends.`);
    }
  });
}

export const journeyFormSchema = z.object({
  name: z.string().overwrite((name) => name.trim().replace(/\s+/g, ' ')),
  spotlight: z.boolean(),
  legs: legStationsSchema.array().min(1).max(MAX_LEGS).superRefine(validateLegs),
  windows: windowTimesSchema
    .refine(({ start, end }) => start !== end, {
      path: ['end'],
      error: 'Choose different start and end times.',
    })
    .array(),
});

export type JourneyForm = z.infer<typeof journeyFormSchema>;

/** Returns the legs of the return journey. A leg without a destination has no reverse. */
export function reverseLegs(legs: readonly LegStations[]): LegStations[] {
  return legs
    .filter((leg) => leg.destCrs.length > 0)
    .map((leg) => ({ sourceCrs: leg.destCrs, destCrs: leg.sourceCrs }))
    .reverse();
}
