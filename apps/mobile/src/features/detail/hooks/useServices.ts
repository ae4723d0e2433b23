import { trackedServiceSchema, type TrackedService } from '@rightaway/shared';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { getFreshness, type Freshness, type Ride } from '@/features/trains';
import { useNow } from '@/services/clock';
import { useIsOffline } from '@/services/connectivity';
import { getPollDelay } from '@/services/polling';
import { useRailApi } from '@/services/railApi';
import { isExpiryFinal, isPastRetention } from '../model/expiry';

export const serviceQuerySchemas = { service: trackedServiceSchema };

export interface ServiceState extends Freshness {
  ride: Ride;
  service: TrackedService | undefined;
  isExpired: boolean;
}

interface ServiceOptions {
  /** Home and Detail have separate queries, so that each refreshes on its own timer. */
  page: 'home' | 'detail';
  isPolling: boolean;
}

/** Loads the calling points of each of `rides`. */
export function useServices(
  rides: readonly Ride[],
  { page, isPolling }: ServiceOptions,
): ServiceState[] {
  const railApi = useRailApi();
  const now = useNow();
  const isOffline = useIsOffline();
  return useQueries({
    queries: rides.map((ride) =>
      queryOptions({
        queryKey: ['service', page, ride.serviceId, ride.toCrs],
        queryFn: ({ signal }) => railApi.getService(ride.serviceId, ride.toCrs, signal),
        enabled: ({ state }) => !isExpiryFinal(ride, state.data, now),
        refetchInterval: ({ state }) => isPolling && getPollDelay(state),
      }),
    ),
    combine: (queries) =>
      queries.flatMap((query, index) => {
        const ride = rides[index];
        if (!ride) return [];
        const freshness = getFreshness(query, now, isOffline);
        const isFinal = isExpiryFinal(ride, query.data, now);
        const isExpired = isFinal || (!freshness.isLive && isPastRetention(ride, query.data, now));
        // The times of a finished service cannot change, so they do not go stale.
        return {
          ...freshness,
          isLive: freshness.isLive || isFinal,
          ride,
          service: query.data,
          isExpired,
        };
      }),
  });
}
