import { MS_PER_MINUTE } from '@rightaway/shared';
import { HALF_HOUR_MS, HOUR_MS, roundDown, roundUp } from '../../common/instants';
import type { BoardRow, PageQuery } from '../../provider/model';
import { MAX_DETAILED_WINDOW_MINUTES } from '../../provider/rail-client';
import type { Span } from './board-request';
import { getScheduledDeparture } from './board-row';
import type { PageReader, RowPredicate } from './page-reader';

/** Per span and kind of page. */
const MAX_PAGE_COUNT = 16;

export interface SpanQuery extends Omit<PageQuery, 'windowMinutes'>, Span {
  /** Marks the rows that need live times. By default, all those in the span do. */
  isRelevant?: RowPredicate;
}

export interface RowSet {
  /** May hold a row twice, since pages overlap. */
  rows: BoardRow[];
  isComplete: boolean;
}

export function mergeRowSets(rowSets: RowSet[]): RowSet {
  return {
    rows: rowSets.flatMap(({ rows }) => rows),
    isComplete: rowSets.every(({ isComplete }) => isComplete),
  };
}

/** Returns the span's first page. Windows are coarse so that similar spans share pages. */
export function toPageQuery(query: SpanQuery): PageQuery {
  const { fromCrs, toCrs, mode, isDetailed, start, end } = query;
  const spanMinutes = roundUp(Math.max(end - start, 0) + 1, HOUR_MS) / MS_PER_MINUTE;
  const windowMinutes = isDetailed
    ? MAX_DETAILED_WINDOW_MINUTES
    : Math.max(spanMinutes, MAX_DETAILED_WINDOW_MINUTES);
  return { fromCrs, toCrs, mode, isDetailed, start, windowMinutes };
}

/** Reads every row in the span, from the plain board where detailed pages cannot finish it. */
export async function readSpan(reader: PageReader, query: SpanQuery): Promise<RowSet> {
  const { end, isRelevant = () => true } = query;
  const rowSets: RowSet[] = [];
  let start = query.start;
  let coveredUntil = -Infinity;
  const isInSpan = (row: BoardRow) => getScheduledDeparture(row) <= end;
  const isUnread = (row: BoardRow) =>
    getScheduledDeparture(row) >= coveredUntil && isInSpan(row) && isRelevant(row);

  while (rowSets.length < MAX_PAGE_COUNT) {
    const page = await reader.readPage(toPageQuery({ ...query, start }), isUnread);
    if (!page) return { ...mergeRowSets(rowSets), isComplete: false };
    rowSets.push({ rows: page.rows.filter(isInSpan), isComplete: page.unreadableRowCount === 0 });
    coveredUntil = page.coveredUntil;
    if (coveredUntil > end) return mergeRowSets(rowSets);

    // A window's end moves every minute. Rounding it keeps the next page's cache key steady.
    const nextStart = page.isTruncated ? coveredUntil : roundDown(coveredUntil, HALF_HOUR_MS);
    // Late trains lead every page. Once they fill one, the next page would repeat it.
    if (nextStart <= start) break;
    start = nextStart;
  }
  if (!query.isDetailed) return { ...mergeRowSets(rowSets), isComplete: false };
  const remainder = await readSpan(reader, { ...query, start, isDetailed: false });
  return mergeRowSets([...rowSets, remainder]);
}

/** Buses are rare, so one plain page per source decides whether any pair needs to ask for them. */
export async function readBuses(reader: PageReader, query: SpanQuery): Promise<RowSet> {
  const busQuery = { ...query, mode: 'bus' } as const;
  const start = roundDown(query.start, HALF_HOUR_MS);
  const allBuses = await readSpan(reader, { ...busQuery, start, toCrs: null, isDetailed: false });
  const rows = allBuses.rows.filter((row) => getScheduledDeparture(row) >= query.start);
  return query.isDetailed && rows.length > 0 ? readSpan(reader, busQuery) : { ...allBuses, rows };
}

/** Reads the trains in a past span that were cancelled. They need no calling points. */
export async function readCancelledTrains(reader: PageReader, query: SpanQuery): Promise<RowSet> {
  const { rows, isComplete } = await readSpan(reader, { ...query, isDetailed: false });
  return { rows: rows.filter(({ source }) => source.isCancelled), isComplete };
}
