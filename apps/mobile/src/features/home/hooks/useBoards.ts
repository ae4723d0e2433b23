import { queryOptions, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getFreshness } from '@/features/trains';
import { getCurrentMinute, useNow, useTickTime } from '@/services/clock';
import { useIsOffline } from '@/services/connectivity';
import { getPollDelay, IMMEDIATE_POLL_MS } from '@/services/polling';
import { useRailApi, type RailApi } from '@/services/railApi';
import {
  boardSchema,
  getPairKey,
  mergeBoard,
  type Board,
  type BoardStates,
  type Pair,
} from '../model/board';
import {
  coversTimeRange,
  createDeparturesRequest,
  planBoardRequests,
  type BoardRequest,
  type OpenJourney,
} from '../model/boardRequests';
import { BOARD_KEY_PREFIX, useBoardCache } from './useBoardCache';

export const boardQuerySchemas = { board: boardSchema };

function createBoardQuery(railApi: RailApi, request: BoardRequest, isPolling: boolean) {
  const { pair, span } = request;
  return queryOptions({
    // The key omits the span, so that a moving span never empties a card.
    queryKey: [...BOARD_KEY_PREFIX, getPairKey(pair)],
    // useBoardCache delivers the results, and rows compare themselves by value.
    notifyOnChangeProps: [],
    structuralSharing: false,
    async queryFn({ client, queryKey, signal }): Promise<Board> {
      const cached = client.getQueryData<Board>(queryKey);
      const reply = await railApi.getDepartures(
        createDeparturesRequest(request, cached, getCurrentMinute()),
        signal,
      );
      return mergeBoard(cached, reply, span);
    },
    refetchInterval({ state }) {
      if (!isPolling) return false;
      const loadedSpan =
        state.status === 'success' && state.fetchStatus === 'idle' ? state.data?.span : undefined;
      const needsWiderSpan =
        loadedSpan && (!coversTimeRange(loadedSpan, span) || (span.earlier && !loadedSpan.earlier));
      return needsWiderSpan ? IMMEDIATE_POLL_MS : getPollDelay(state);
    },
  });
}

/** Loads and polls the board of every pair in `openJourneys`, with one request for each pair. */
export function useBoards(openJourneys: readonly OpenJourney[], isPolling: boolean): BoardStates {
  const railApi = useRailApi();
  const queryStates = useBoardCache();
  const now = useNow();
  const tickTime = useTickTime();
  const isOffline = useIsOffline();

  const requests = useMemo(() => {
    function getSettledRides(pair: Pair) {
      const state = queryStates.get(getPairKey(pair));
      return state?.data?.rides ?? (state?.errorUpdatedAt ? [] : null);
    }
    return planBoardRequests(openJourneys, getSettledRides, now);
  }, [openJourneys, now, queryStates]);

  useQueries({
    queries: useMemo(
      () => requests.map((request) => createBoardQuery(railApi, request, isPolling)),
      [isPolling, railApi, requests],
    ),
  });

  return useMemo(() => {
    const boards: BoardStates = {};
    for (const { pair, span } of requests) {
      const state = queryStates.get(getPairKey(pair));
      if (!state) continue;
      const { isLive, failure } = getFreshness(state, tickTime, isOffline);
      const board = state.data;
      boards[getPairKey(pair)] = {
        board,
        failure,
        isLive: isLive && board !== undefined && coversTimeRange(board.span, span),
      };
    }
    return boards;
  }, [isOffline, queryStates, requests, tickTime]);
}
