import { useDeferredValue, useEffect } from 'react';
import { markRideStale } from '@/features/trains';
import { useNow } from '@/services/clock';
import { POLL_INTERVAL_MS } from '@/services/polling';
import type { ServiceState } from '../hooks/useServices';
import { recordPlatform } from '../model/trackingStore';
import { RidePreview } from './RidePreview';
import { ServiceProgress } from './ServiceProgress';

export function TrackedTrain({
  ride,
  service,
  isLive,
  failure,
  trackedAtMs,
}: ServiceState & { trackedAtMs: number }) {
  const now = useNow();
  useEffect(() => {
    if (service) recordPlatform(service);
  }, [service]);

  // A long list of stops renders at low priority, so that it does not block the page turn.
  const showsStops = useDeferredValue(service !== undefined, false);
  if (service && showsStops)
    return <ServiceProgress ride={ride} service={service} isLive={isLive} />;

  const isRideStale = failure !== null || now - trackedAtMs > POLL_INTERVAL_MS;
  return (
    <RidePreview
      ride={isRideStale ? markRideStale(ride, now) : ride}
      failure={service ? null : failure}
    />
  );
}
