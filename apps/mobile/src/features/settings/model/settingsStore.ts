import * as z from 'zod';
import { createPersistedStore } from '@/services/persistedStore';

export const EXPERT_LAUNCH_COUNT = 20;
export const EXPERT_JOURNEY_COUNT = 3;
export const fontScaleMultipliers = { s: 0.9, m: 1, l: 1.15, xl: 1.3 };

const settingsSchema = z.object({
  fontScale: z.enum(['s', 'm', 'l', 'xl']).default('m'),
  tipsEnabled: z.boolean().default(true),
  launchCount: z.int().default(0),
  journeysSavedCount: z.int().default(0),
  expert: z.boolean().default(false),
  hasSeenExpertNotice: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsStore = createPersistedStore(
  'settings',
  settingsSchema,
  settingsSchema.parse({}),
);

/** Adds one to `counter`, and grants Expert status once both thresholds are met. */
export function incrementCounter(counter: 'launchCount' | 'journeysSavedCount'): void {
  const settings = { ...settingsStore.getState() };
  settings[counter] += 1;
  settings.expert ||=
    settings.launchCount >= EXPERT_LAUNCH_COUNT &&
    settings.journeysSavedCount >= EXPERT_JOURNEY_COUNT;
  settingsStore.update(settings);
}
