import { useMutation, useQueryClient } from '@tanstack/react-query';

/** Refetches the queries in use whose key has `page` as its second element. */
export function useManualRefresh(page: 'home' | 'detail') {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      queryClient.refetchQueries({
        type: 'active',
        predicate: ({ queryKey }) => queryKey[1] === page,
      }),
  });
  return { refreshPage: mutate, isRefreshing: isPending };
}
