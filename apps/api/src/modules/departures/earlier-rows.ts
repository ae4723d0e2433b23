import { MS_PER_MINUTE, SERVICE_RETENTION_MS } from '@rightaway/shared';
import { HOUR_MS, roundDown } from '../../common/instants';
import type { BoardRow } from '../../provider/model';
import { getFinalArrival } from '../service/progress';
import { getScheduledDeparture, haveAllPortionsExpired, listStops } from './board-row';
import type { PageReader } from './page-reader';
import {
  mergeRowSets,
  readBuses,
  readSpan,
  toPageQuery,
  type RowSet,
  type SpanQuery,
} from './paging';

/** Covers the longest runs in the country, which are the Highland sleepers. */
const MAX_LOOKBACK_MS = 14 * HOUR_MS;
const BUS_LOOKBACK_MS = 3 * HOUR_MS;
const DELAY_ALLOWANCE_MS = HOUR_MS;

// Each length divides the one before, so slice boundaries, and their cache keys, are stable.
const MAX_SLICE_MS = 112 * MS_PER_MINUTE;
const MIN_SLICE_MS = MAX_SLICE_MS / 16;
const MAX_PAGES_PER_SLICE = 3;

interface EarlierQuery {
  fromCrs: string;
  toCrs: string | null;
  after: number | null;
  end: number;
  now: number;
}

/** Returns the longest slice that a few pages can cover, when one covers `pageSpanMs`. */
function getSliceLength(pageSpanMs: number): number {
  let sliceMs = MAX_SLICE_MS;
  while (sliceMs > MIN_SLICE_MS && sliceMs > pageSpanMs * MAX_PAGES_PER_SLICE) sliceMs /= 2;
  return sliceMs;
}

/**
 * Reads the span in slices, newest first, until `reader` stops. Pages only run forwards, so a
 * busier station gets shorter slices: the page limit must cut the oldest trains, not the newest.
 */
async function readSlices(reader: PageReader, query: Required<SpanQuery>) {
  const rowSets: RowSet[] = [];
  let end = query.end;
  let sliceMs = MAX_SLICE_MS;
  let newestGapAt = -Infinity;
  while (end >= query.start) {
    const slice = { ...query, start: roundDown(end, sliceMs), end };
    const firstPage = await reader.readPage(toPageQuery(slice), query.isRelevant);
    if (!firstPage) {
      newestGapAt = Math.max(newestGapAt, end);
      break;
    }
    sliceMs = getSliceLength(firstPage.coveredUntil - slice.start);
    const isSliceTooLong = roundDown(end, sliceMs) > slice.start;
    if (isSliceTooLong) continue;

    const rowSet = await readSpan(reader, slice);
    rowSets.push(rowSet);
    if (!rowSet.isComplete) newestGapAt = Math.max(newestGapAt, end);
    end = slice.start - 1;
  }
  return { rows: mergeRowSets(rowSets).rows, newestGapAt };
}

/** Returns how long ago a train like those in `rows` can have left and still be listed. */
function getRequiredLookback(rows: BoardRow[]): number {
  const runDurations = rows.flatMap((row) => {
    const finalArrival = getFinalArrival(listStops(row));
    return finalArrival === null ? [] : finalArrival - getScheduledDeparture(row);
  });
  if (runDurations.length === 0) return MAX_LOOKBACK_MS;
  return Math.max(...runDurations) + DELAY_ALLOWANCE_MS + SERVICE_RETENTION_MS;
}

/** Reads past departures from detailed pages, since only those give the final arrival. */
export async function readEarlierRows(reader: PageReader, query: EarlierQuery): Promise<RowSet> {
  const { fromCrs, toCrs, after, end, now } = query;
  const createSpanQuery = (lookbackMs: number): Required<SpanQuery> => ({
    fromCrs,
    toCrs,
    mode: 'train',
    isDetailed: true,
    start: Math.max(after ?? -Infinity, roundDown(now - lookbackMs, HOUR_MS)),
    end,
    isRelevant: (row) => !haveAllPortionsExpired(row, now),
  });
  if (after !== null && after > end) return { rows: [], isComplete: true };

  const [{ rows, newestGapAt }, buses] = await Promise.all([
    readSlices(reader, createSpanQuery(MAX_LOOKBACK_MS)),
    readBuses(reader, createSpanQuery(BUS_LOOKBACK_MS)),
  ]);
  return mergeRowSets([{ rows, isComplete: newestGapAt < now - getRequiredLookback(rows) }, buses]);
}
