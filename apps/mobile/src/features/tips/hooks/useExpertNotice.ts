import { useEffect } from 'react';
import { settingsStore } from '@/features/settings';
import { showToast } from '@/services/toast';

/** Marks reaching Expert status, once. */
export function useExpertNotice(): void {
  const isDue = settingsStore.useValue(
    (settings) => settings.expert && !settings.hasSeenExpertNotice,
  );
  useEffect(() => {
    if (!isDue) return;
    showToast('achievement', 'You are now an Expert User. You can switch tips off in the menu.');
    settingsStore.update({ hasSeenExpertNotice: true });
  }, [isDue]);
}
