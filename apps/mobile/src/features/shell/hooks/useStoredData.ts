import { useQuery } from '@tanstack/react-query';
import { trackingStore } from '@/features/detail';
import { loadJourneys, openJourneysStore } from '@/features/journeys';
import { loadPlannerForm } from '@/features/planner';
import { incrementCounter, settingsStore } from '@/features/settings';
import { recentStationsStore } from '@/features/stations';

// The root layout mounts again after a crash, which is not a launch.
let hasCountedLaunch = false;

async function loadStoredData(): Promise<true> {
  await Promise.all([
    loadJourneys(),
    loadPlannerForm(),
    openJourneysStore.load(),
    recentStationsStore.load(),
    settingsStore.load(),
    trackingStore.load(),
  ]);
  if (!hasCountedLaunch) incrementCounter('launchCount');
  hasCountedLaunch = true;
  return true;
}

/** Reads the user's data once, after the query cache is restored. Returns true when both are in memory. */
export function useStoredData(): boolean {
  return useQuery({
    queryKey: ['storedData'],
    queryFn: loadStoredData,
    staleTime: 'static',
    throwOnError: true,
  }).isSuccess;
}
