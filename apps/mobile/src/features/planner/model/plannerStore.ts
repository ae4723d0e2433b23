import { turnToPage } from '@/services/pageRequests';
import { createPersistedStore } from '@/services/persistedStore';
import { isInPast, plannerFormSchema, type PlannerForm } from './plannerForm';

const BLANK_FORM: PlannerForm = { fromCrs: null, toCrs: null, dateTime: null, arriveBy: false };

/** In some version 1 records, `dateTime` is named `when`. */
const legacyFormSchema = plannerFormSchema
  .omit({ dateTime: true })
  .extend({ when: plannerFormSchema.shape.dateTime })
  .transform(({ when, ...form }) => ({ ...form, dateTime: when }));

export const plannerStore = createPersistedStore(
  'planner',
  plannerFormSchema.or(legacyFormSchema),
  BLANK_FORM,
);

/** Restores the last search. A time that has since passed goes back to "now". */
export async function loadPlannerForm(): Promise<void> {
  await plannerStore.load();
  const { dateTime } = plannerStore.getState();
  if (dateTime && isInPast(dateTime, Date.now())) plannerStore.update({ dateTime: null });
}

export function openPlanner(fromCrs: string, toCrs: string): void {
  plannerStore.update({ ...BLANK_FORM, fromCrs, toCrs });
  turnToPage('planner');
}
