import { MS_PER_MINUTE } from '@rightaway/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsForeground } from '@/services/appState';
import { getPollDelay } from '@/services/polling';
import { useRailApi } from '@/services/railApi';
import { useHasStarted } from '@/services/startup';
import { syncStations } from '../model/stationStore';

const SYNC_INTERVAL_MS = 30 * MS_PER_MINUTE;

export function useStationSync(): void {
  const railApi = useRailApi();
  const isForeground = useIsForeground();
  useQuery({
    queryKey: ['stationSync'],
    queryFn: () => syncStations(railApi),
    enabled: useHasStarted(),
    refetchInterval: ({ state }) => isForeground && getPollDelay(state, SYNC_INTERVAL_MS),
    notifyOnChangeProps: [],
  });
}
