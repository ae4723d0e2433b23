import { useSettledState } from '@/services/pageTurn';
import { getTrackedRide, trackingStore, type Tracking } from '../model/trackingStore';
import { useServices, type ServiceState } from './useServices';

/** Returns undefined when no service is tracked. */
export function useTrackedService(
  tracking: Tracking,
  { isPolling }: { isPolling: boolean },
): ServiceState | undefined {
  const ride = getTrackedRide(tracking);
  return useServices(ride ? [ride] : [], { page: 'detail', isPolling })[0];
}

export function useIsTracking(): boolean {
  const tracking = useSettledState(trackingStore);
  return useTrackedService(tracking, { isPolling: false })?.isExpired === false;
}
