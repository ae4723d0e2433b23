import { trackingStore } from '../model/trackingStore';
import { useServices, type ServiceState } from './useServices';

/** Returns undefined when no service is tracked. */
export function useTrackedService({ isPolling }: { isPolling: boolean }): ServiceState | undefined {
  const ride = trackingStore.useValue(({ rides, legIndex }) => rides[legIndex]);
  return useServices(ride ? [ride] : [], { page: 'detail', isPolling })[0];
}

export function useIsTracking(): boolean {
  return useTrackedService({ isPolling: false })?.isExpired === false;
}
