import { formatAlternatives } from '@/features/journeys';
import { getShortStationName, type StationMap } from '@/features/stations';
import { failureTexts } from '@/features/trains';
import { formatList } from '@/services/format';
import { isTruncated } from './board';
import { listRunningRides, type LegData } from './legData';
import type { Note } from './note';

/** Names the pairs that failed and have nothing cached. */
export function describeFailedPairs(legs: readonly LegData[], stations: StationMap): Note[] {
  const failedPairs = legs
    .flatMap(({ missingPairs }) => missingPairs)
    .filter(({ failure }) => failure !== null);
  const failure = failedPairs[0]?.failure;
  if (!failure) return [];
  const pairNames = failedPairs.map(({ pair: { fromCrs, toCrs } }) =>
    [fromCrs, toCrs].flatMap((crs) => (crs ? getShortStationName(stations, crs) : [])).join(' to '),
  );
  const hasAnyBoard = legs.some(({ boards }) => boards.length > 0);
  return [
    {
      tone: 'amber',
      icon: 'cloud-offline-outline',
      title: hasAnyBoard ? `Could not load ${formatList(pairNames)}` : 'Could not load your trains',
      message: failureTexts[failure].message,
      action: { kind: 'retry' },
    },
  ];
}

/** Explains the first leg that has loaded and has no running train. */
export function describeEmptyLeg(legs: readonly LegData[], stations: StationMap): Note[] {
  const emptyLeg = legs.find((leg) => listRunningRides(leg).length === 0);
  if (!emptyLeg || emptyLeg.missingPairs.length > 0) return [];
  const { sourceCrs, destCrs } = emptyLeg.leg;
  const from = `from ${formatAlternatives(sourceCrs, stations)}`;
  const route = destCrs.length > 0 ? `${from} to ${formatAlternatives(destCrs, stations)}` : from;

  if (!emptyLeg.isLive || emptyLeg.boards.some((board) => isTruncated(board, 'upcoming'))) {
    return [
      {
        tone: 'neutral',
        icon: 'time-outline',
        title: `No times to show ${route}`,
        message: 'There may be trains that the last update did not list.',
      },
    ];
  }

  const fromCrs = legs[0]?.leg.sourceCrs[0];
  const toCrs = legs.at(-1)?.leg.destCrs[0] ?? destCrs[0];
  const subject = destCrs.length > 0 ? 'No direct trains' : 'No trains';
  const period = emptyLeg === legs[0] ? 'in the next two hours' : 'to connect with';
  const note: Note = {
    tone: 'neutral',
    icon: 'moon-outline',
    title: legs.length > 1 ? `${subject} ${route} ${period}` : `${subject} ${period}`,
  };
  if (!fromCrs || !toCrs || fromCrs === toCrs) return [note];
  return [
    {
      ...note,
      message: 'The planner can look for later trains and other routes.',
      action: { kind: 'plan', fromCrs, toCrs },
    },
  ];
}
