import { turnToPage } from '@/services/pageRequests';
import { createPersistedStore } from '@/services/persistedStore';
import { isInPast, plannerFormSchema, type PlannerForm } from './plannerForm';

const BLANK_FORM: PlannerForm = { fromCrs: null, toCrs: null, dateTime: null, arriveBy: false };

export const plannerStore = createPersistedStore('planner', plannerFormSchema, BLANK_FORM);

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
