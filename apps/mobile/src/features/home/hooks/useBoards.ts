import { queryOptions, useQueries, useQueryClient } from '@tanstack/react-query';
import { getFreshness } from '@/features/trains';
import { getCurrentMinute, useNow } from '@/services/clock';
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
  type JourneyDemand,
} from '../model/boardRequests';

export const boardQuerySchemas = { board: boardSchema };

/** The key omits the span, so that a moving span never empties a card. */
function getBoardKey(pair: Pair): string[] {
  return ['board', 'home', getPairKey(pair)];
}

function createBoardQuery(railApi: RailApi, request: BoardRequest, isPolling: boolean) {
  const { pair, span } = request;
  return queryOptions({
    queryKey: getBoardKey(pair),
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

/** Loads and polls the board of every pair in `demands`, with one request for each pair. */
export function useBoards(demands: readonly JourneyDemand[], isPolling: boolean): BoardStates {
  const railApi = useRailApi();
  const queryClient = useQueryClient();
  const now = useNow();
  const isOffline = useIsOffline();

  // The queries below render this hook again whenever one of these states changes.
  function getSettledRides(pair: Pair) {
    const state = queryClient.getQueryState<Board>(getBoardKey(pair));
    return state?.data?.rides ?? (state?.errorUpdatedAt ? [] : null);
  }

  const requests = planBoardRequests(demands, getSettledRides, now);
  return useQueries({
    queries: requests.map((request) => createBoardQuery(railApi, request, isPolling)),
    combine(queries) {
      const states: BoardStates = {};
      requests.forEach(({ pair, span }, index) => {
        const query = queries[index];
        if (!query) return;
        const { isLive, failure } = getFreshness(query, now, isOffline);
        const board = query.data;
        states[getPairKey(pair)] = {
          board,
          failure,
          isLive: isLive && board !== undefined && coversTimeRange(board.span, span),
        };
      });
      return states;
    },
  });
}
