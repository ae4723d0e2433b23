import type { DepartureBoard } from '@rightaway/shared';
import { FollowUpLoader } from '../../provider/follow-up-loader';
import type { RailStore } from '../../provider/rail-store';
import type { ReasonStore } from '../../provider/reason-store';
import type { LiveReply } from '../../provider/reply-cache';
import { getUpcomingSpan, type BoardRequest } from './board-request';
import { deduplicateRows } from './board-row';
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
  if (request.includesEarlier) {
    const earlierReader = new PageReader(store, loader, MAX_EARLIER_PAGE_COUNT);
    const end = Math.min(now, span.end);
    pendingRowSets.push(readEarlierRows(earlierReader, { fromCrs, toCrs, after, end, now }));
  }
  const { rows, isComplete } = mergeRowSets(await Promise.all(pendingRowSets));

  const candidateRows = deduplicateRows(rows).filter((row) => mayBeListed(row, request, now));
  const departures = await resolveDepartures(candidateRows, { request, loader, now });
  return {
    services: departures
      .filter((departure) => isListed(departure, request, now))
      .map((departure) => toServiceSummary(departure, { fromCrs, toCrs, reasonTexts, now })),
    notices: firstPage.notices,
    truncated: !isComplete || departures.some((item) => isMissingStops(item, request, now)),
    fetchedAt: loader.getOldestFetchedAt(firstPage),
  };
}
