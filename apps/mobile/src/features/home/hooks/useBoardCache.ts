import {
  matchQuery,
  useQueryClient,
  type QueryCache,
  type QueryState,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Board } from '../model/board';

/** While other boards are still loading, a reply waits at most this long to be shown. */
const MAX_BATCH_DELAY_MS = 600;

export const BOARD_KEY_PREFIX = ['board', 'home'];

/** Keyed by `getPairKey`. */
type BoardQueryStates = ReadonlyMap<unknown, QueryState<Board>>;

function readStates(cache: QueryCache): BoardQueryStates {
  const queries = cache.findAll({ queryKey: BOARD_KEY_PREFIX });
  return new Map(
    queries.map(({ queryKey, state }) => [queryKey.at(-1), state as QueryState<Board>]),
  );
}

/** Returns the cached boards. The replies of one refresh are batched, so Home is rebuilt once. */
export function useBoardCache(): BoardQueryStates {
  const queryClient = useQueryClient();
  const cache = queryClient.getQueryCache();
  const [states, setStates] = useState(() => readStates(cache));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function flushBatch() {
      clearTimeout(timer);
      timer = undefined;
      setStates(readStates(cache));
    }
    const unsubscribe = cache.subscribe((event) => {
      const hasSettled =
        event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (!hasSettled || !matchQuery({ queryKey: BOARD_KEY_PREFIX }, event.query)) return;
      if (queryClient.isFetching({ queryKey: BOARD_KEY_PREFIX }) === 0) flushBatch();
      else timer ??= setTimeout(flushBatch, MAX_BATCH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [cache, queryClient]);

  return states;
}
