import { MS_PER_MINUTE } from '@rightaway/shared';
import type { StationMap } from '@/features/stations';
import type { Badge } from '@/features/trains';
import { formatDuration } from '@/services/format';
import { describeEmptyLeg, describeFailedPairs } from './availabilityNotes';
import { getPairKey, isTruncated, listPairs, type BoardStates } from './board';
import type { OpenJourney } from './boardRequests';
import { buildDirectEntries, findOvertakingEntry } from './directEntries';
import { describeDisruption } from './disruptionNotes';
import { isCatchable, type Entry, type EntryGroups } from './entries';
import { collectLegData, type LegData } from './legData';
import type { Note } from './note';
import { buildOptionEntries } from './optionEntries';

export interface CardInput extends OpenJourney {
  boards: BoardStates;
  stations: StationMap;
  now: number;
}

export type EarlierState = 'hidden' | 'loading' | 'failed' | 'truncated' | 'complete';

/** The content of an open journey's card. */
export interface JourneyCard extends EntryGroups {
  countdown: Badge | null;
  isLoading: boolean;
  isTruncated: boolean;
  earlierState: EarlierState;
  notes: Note[];
  notices: string[];
  overtakingEntryId: string | undefined;
  trackedServiceId: string | undefined;
}

function describeCountdown(
  entries: readonly Entry[],
  legs: readonly LegData[],
  now: number,
): Badge | null {
  const next = entries.find((entry) => isCatchable(entry) && entry.rides[0]?.departAt);
  const ride = next?.rides[0];
  if (!ride || next.rides.some(({ freshness }) => freshness !== 'live')) {
    return entries.length > 0 && legs.some((leg) => !leg.isLive)
      ? { label: 'Not live', tone: 'neutral' }
      : null;
  }
  const minutes = (ride.departMs - now) / MS_PER_MINUTE;
  // The label names the train unless it is the one at the top of the card.
  if (ride.serviceId !== entries[0]?.rides[0]?.serviceId) {
    return {
      label: `${ride.stdFrom} ${minutes > 0 ? `in ${formatDuration(minutes)}` : 'due now'}`,
      tone: 'brand',
    };
  }
  const verb = ride.etdFrom === 'No report' ? 'Due' : 'Leaves';
  return {
    label: minutes > 0 ? `${verb} in ${formatDuration(minutes)}` : 'Due now',
    tone: 'brand',
  };
}

function getEarlierState({ journey, boards, showsEarlier }: CardInput): EarlierState {
  if (!showsEarlier) return 'hidden';
  const states = journey.legs.flatMap(listPairs).map((pair) => boards[getPairKey(pair)]);
  const pendingStates = states.filter((state) => !state?.board?.span.earlier);
  if (pendingStates.length > 0)
    return pendingStates.some((state) => state?.failure) ? 'failed' : 'loading';
  return states.some((state) => state?.board && isTruncated(state.board, 'earlier'))
    ? 'truncated'
    : 'complete';
}

export function buildJourneyCard(input: CardInput): JourneyCard {
  const { journey, boards, tracked, showsEarlier, stations, now } = input;
  const trackedLegs = tracked?.rides.map((ride, index) => ({
    ride,
    fetchedMs: tracked.fetchTimes[index] ?? 0,
  }));
  const legs = journey.legs.map((leg, index) =>
    collectLegData(leg, boards, trackedLegs?.[index], now),
  );
  const directLeg = legs.length === 1 ? legs[0] : undefined;
  const { current, earlier } = directLeg
    ? buildDirectEntries(directLeg, showsEarlier)
    : buildOptionEntries(legs, showsEarlier);
  const isLoading = legs.some(({ missingPairs }) =>
    missingPairs.some(({ failure }) => failure === null),
  );
  const legBoards = legs.flatMap((leg) => leg.boards);
  return {
    current,
    earlier,
    isLoading,
    // A pair that is still loading may hold an earlier train.
    countdown: isLoading ? null : describeCountdown(current, legs, now),
    isTruncated: legBoards.some((board) => isTruncated(board, 'upcoming')),
    earlierState: getEarlierState(input),
    notes: [
      ...describeFailedPairs(legs, stations),
      ...(directLeg ? [] : describeDisruption(legs, current, stations)),
      ...describeEmptyLeg(legs, stations),
    ],
    notices: legBoards.flatMap((board) => board.notices),
    overtakingEntryId: directLeg && findOvertakingEntry(current)?.id,
    trackedServiceId: tracked?.serviceId,
  };
}
