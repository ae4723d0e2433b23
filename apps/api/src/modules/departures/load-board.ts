import type { DepartureBoard } from '@rightaway/shared';
import { FollowUpLoader } from '../../provider/follow-up-loader';
import type { RailStore } from '../../provider/rail-store';
import type { ReasonStore } from '../../provider/reason-store';
import type { LiveReply } from '../../provider/reply-cache';
import { getUpcomingSpan, type BoardRequest } from './board-request';
import { deduplicateRows, hasDeparted } from './board-row';
import { resolveDepartures } from './departure';
import { readEarlierRows } from './earlier-rows';
import { isListed, isMissingStops, mayBeListed } from './listing';
import { PageReader } from './page-reader';
import {
  mergeRowSets,
  readBuses,
  readCancelledTrains,
  readSpan,
  toPageQuery,
  type SpanQuery,
} from './paging';
import { toServiceSummary } from './service-summary';

const MAX_UPCOMING_PAGE_COUNT = 32;
const MAX_EARLIER_PAGE_COUNT = 12;

interface BoardSources {
  store: RailStore;
  reasons: ReasonStore;
  now: number;
}

function describeTruncation(
  { includesEarlier }: BoardRequest,
  { upcoming, earlier }: Record<'upcoming' | 'earlier', boolean>,
): Pick<DepartureBoard, 'truncated' | 'truncatedPart'> {
  if (!includesEarlier || upcoming === earlier) return { truncated: upcoming };
  return { truncated: true, truncatedPart: upcoming ? 'upcoming' : 'earlier' };
}

/** Rejects only when the first page fails. Any later failure gives a truncated board. */
export async function loadBoard(
  request: BoardRequest,
  { store, reasons, now }: BoardSources,
): Promise<LiveReply<DepartureBoard>> {
  const { fromCrs, toCrs, after } = request;
  const span = getUpcomingSpan(request, now);
  const query: SpanQuery = { fromCrs, toCrs, mode: 'train', isDetailed: toCrs !== null, ...span };
  const loader = new FollowUpLoader(store);
  const reader = new PageReader(store, loader, MAX_UPCOMING_PAGE_COUNT);
  const [firstPage, reasonTexts] = await Promise.all([
    reader.readFirstPage(toPageQuery(query)),
    reasons.getTexts(),
  ]);

  const pendingRowSets = [readSpan(reader, query), readBuses(reader, query)];
  if (after !== null && after < span.start) {
    pendingRowSets.push(readCancelledTrains(reader, { ...query, start: after, end: span.start }));
  }
  const earlierReader = new PageReader(store, loader, MAX_EARLIER_PAGE_COUNT);
  const earlierQuery = { fromCrs, toCrs, after, end: Math.min(now, span.end), now };
  const [upcoming, earlier] = await Promise.all([
    Promise.all(pendingRowSets).then(mergeRowSets),
    request.includesEarlier ? readEarlierRows(earlierReader, earlierQuery) : mergeRowSets([]),
  ]);

  const { rows } = mergeRowSets([upcoming, earlier]);
  const candidateRows = deduplicateRows(rows).filter((row) => mayBeListed(row, request, now));
  const departures = await resolveDepartures(candidateRows, { request, loader, now });
  const incomplete = departures.filter((departure) => isMissingStops(departure, request, now));
  const truncation = describeTruncation(request, {
    upcoming: !upcoming.isComplete || incomplete.some(({ row }) => !hasDeparted(row, now)),
    earlier: !earlier.isComplete || incomplete.some(({ row }) => hasDeparted(row, now)),
  });
  return {
    services: departures
      .filter((departure) => isListed(departure, request, now))
      .map((departure) => toServiceSummary(departure, { fromCrs, toCrs, reasonTexts, now })),
    notices: firstPage.notices,
    ...truncation,
    fetchedAt: loader.getOldestFetchedAt(firstPage),
  };
}
