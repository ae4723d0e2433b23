import {
  clockTimeSchema,
  crsSchema,
  MAX_PLAN_DAYS_AHEAD,
  MS_PER_MINUTE,
  type PlanRequest,
} from '@rightaway/shared';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { getUkDateTime, type UkDateTime } from '@/services/ukTime';

/** Nothing can arrive by "now", so an unset arrival time lies this far ahead. */
const DEFAULT_ARRIVAL_LEAD_MS = 120 * MS_PER_MINUTE;

export const plannerFormSchema = z.object({
  fromCrs: crsSchema.nullable(),
  toCrs: crsSchema.nullable(),
  /** UK time. Null follows the clock. */
  dateTime: z.object({ date: z.iso.date(), time: clockTimeSchema }).nullable(),
  arriveBy: z.boolean(),
});

export type PlannerForm = z.infer<typeof plannerFormSchema>;

export interface PlannerErrors {
  stations?: string;
  dateTime?: string;
}

export const TIME_IN_PAST = 'That time has passed. Choose a later one.';
export const DATE_TOO_FAR = `Choose a date within the next ${MAX_PLAN_DAYS_AHEAD} days.`;

export function getMaxPlanDate(now: number): string {
  return format(addDays(parseISO(getUkDateTime(now).date), MAX_PLAN_DAYS_AHEAD), 'yyyy-MM-dd');
}

function getDefaultInstant({ arriveBy }: PlannerForm, now: number): number {
  return arriveBy ? now + DEFAULT_ARRIVAL_LEAD_MS : now;
}

export function resolveDateTime(form: PlannerForm, now: number): UkDateTime {
  return form.dateTime ?? getUkDateTime(getDefaultInstant(form, now));
}

export function isInPast({ date, time }: UkDateTime, now: number): boolean {
  const current = getUkDateTime(now);
  return date < current.date || (date === current.date && time < current.time);
}

export function validatePlannerForm(
  { fromCrs, toCrs, dateTime }: PlannerForm,
  now: number,
): PlannerErrors {
  const errors: PlannerErrors = {};
  if (!fromCrs || !toCrs) errors.stations = 'Choose where you are going from and to';
  else if (fromCrs === toCrs) errors.stations = 'Choose two different stations';
  if (dateTime && isInPast(dateTime, now)) errors.dateTime = TIME_IN_PAST;
  else if (dateTime && dateTime.date > getMaxPlanDate(now)) errors.dateTime = DATE_TOO_FAR;
  return errors;
}

/** Returns null when `form` is invalid. */
export function createPlanRequest(form: PlannerForm, now: number): PlanRequest | null {
  const { fromCrs, toCrs, dateTime, arriveBy } = form;
  if (!fromCrs || !toCrs || Object.keys(validatePlannerForm(form, now)).length > 0) return null;
  const isoDateTime = dateTime
    ? `${dateTime.date}T${dateTime.time}:00`
    : new Date(getDefaultInstant(form, now)).toISOString();
  return { fromCrs, toCrs, dateTime: isoDateTime, arriveBy };
}
