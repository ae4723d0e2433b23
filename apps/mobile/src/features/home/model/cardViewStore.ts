import { create } from 'zustand';
import type { Journey } from '@/features/journeys';

interface CardViewState {
  earlierById: Partial<Record<string, boolean>>;
  expandedById: Partial<Record<string, boolean>>;
  /** The journey whose options sheet is open. */
  menuJourney: Journey | null;
}

/** The toggles of each card, by journey ID. They reset when the app restarts. */
export const useCardViewStore = create<CardViewState>(() => ({
  earlierById: {},
  expandedById: {},
  menuJourney: null,
}));

export function setCardToggle(
  toggle: 'earlierById' | 'expandedById',
  journeyId: string,
  isOn: boolean,
): void {
  useCardViewStore.setState((state) => ({ [toggle]: { ...state[toggle], [journeyId]: isOn } }));
}

export function setMenuJourney(menuJourney: Journey | null): void {
  useCardViewStore.setState({ menuJourney });
}
