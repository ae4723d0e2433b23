import {
  matchQuery,
  useQueryClient,
  type QueryCache,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getFreshness } from '@/features/trains';
import type { Board } from '../model/board';

/** While other boards are still loading, a reply waits at most this long to be shown. */
const BATCH_DELAY_MS = 400;
/** The wait when the board on screen is still live, so that nobody is waiting for the reply. */
const LIVE_BATCH_DELAY_MS = 3000;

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
    let shownStates = readStates(cache);
    function flushBatch() {
      clearTimeout(timer);
      timer = undefined;
      shownStates = readStates(cache);
      setStates(shownStates);
    }
    const unsubscribe = cache.subscribe((event) => {
      const hasSettled =
        event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (!hasSettled || !matchQuery({ queryKey: BOARD_KEY_PREFIX }, event.query)) return;
      const shownState = shownStates.get((event.query.queryKey as QueryKey).at(-1));
      const isLive = shownState && getFreshness(shownState, Date.now(), false).isLive;
      if (queryClient.isFetching({ queryKey: BOARD_KEY_PREFIX }) === 0) flushBatch();
      else timer ??= setTimeout(flushBatch, isLive ? LIVE_BATCH_DELAY_MS : BATCH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [cache, queryClient]);

  return states;
}
