import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

/** Refetches the queries in use whose key has `page` as its second element. */
export function useManualRefresh(page: 'home' | 'detail') {
  const queryClient = useQueryClient();
  // A native RefreshControl retracts unless this changes within its onRefresh callback.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshPage = useCallback(() => {
    setIsRefreshing(true);
    void queryClient
      .refetchQueries({ type: 'active', predicate: ({ queryKey }) => queryKey[1] === page })
      .finally(() => setIsRefreshing(false));
  }, [page, queryClient]);
  return { refreshPage, isRefreshing };
}
