import { trackedServiceSchema, type TrackedService } from '@rightaway/shared';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { getFreshness, isOlderReply, type Freshness, type Ride } from '@/features/trains';
import { useNow, useTickTime } from '@/services/clock';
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

function getServiceKey(page: ServiceOptions['page'], ride: Ride) {
  return ['service', page, ride.serviceId, ride.toCrs];
}

/** Loads the calling points of each of `rides`. */
export function useServices(
  rides: readonly Ride[],
  { page, isPolling }: ServiceOptions,
): ServiceState[] {
  const railApi = useRailApi();
  const now = useNow();
  const tickTime = useTickTime();
  const isOffline = useIsOffline();
  return useQueries({
    queries: rides.map((ride) =>
      queryOptions({
        queryKey: getServiceKey(page, ride),
        async queryFn({ client, queryKey, signal }): Promise<TrackedService> {
          const reply = await railApi.getService(ride.serviceId, ride.toCrs, signal);
          const selectNewer = (cached: TrackedService | undefined) =>
            cached && isOlderReply(reply, cached) ? { ...cached, stale: reply.stale } : reply;
          // Home does not poll while off screen, and the signal may be gone when it returns.
          if (page === 'detail') client.setQueryData(getServiceKey('home', ride), selectNewer);
          return selectNewer(client.getQueryData(queryKey));
        },
        enabled: ({ state }) => !isExpiryFinal(ride, state.data, now),
        refetchInterval: ({ state }) => isPolling && getPollDelay(state),
      }),
    ),
    combine: (queries) =>
      queries.flatMap((query, index) => {
        const ride = rides[index];
        if (!ride) return [];
        const freshness = getFreshness(query, tickTime, isOffline);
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
