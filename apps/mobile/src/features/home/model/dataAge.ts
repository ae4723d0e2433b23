import type { ServiceState } from '@/features/detail';
import type { Freshness } from '@/features/trains';
import type { BoardStates } from './board';

export interface DataAge extends Freshness {
  /** The fetch time of the oldest data on Home. */
  fetchedAt: string;
}

/** Returns null when Home shows no train data. */
export function summarizeDataAge(
  boards: BoardStates,
  services: readonly ServiceState[],
): DataAge | null {
  const sources: DataAge[] = [
    ...Object.values(boards).flatMap((state) =>
      state?.board ? { ...state, fetchedAt: state.board.fetchedAt } : [],
    ),
    ...services.flatMap((state) =>
      state.service && !state.isExpired ? { ...state, fetchedAt: state.service.fetchedAt } : [],
    ),
  ];
  const [oldest] = sources.sort((a, b) => Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt));
  if (!oldest) return null;
  return {
    fetchedAt: oldest.fetchedAt,
    isLive: sources.every(({ isLive }) => isLive),
    failure: sources.find(({ failure }) => failure !== null)?.failure ?? null,
  };
}
