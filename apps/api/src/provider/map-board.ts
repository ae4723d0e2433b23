import type { VehicleMode } from '@rightaway/shared';
import { mapNotices } from './map-notices';
import { mapRow } from './map-row';
import type { Board, BoardRow } from './model';
import { ProviderError } from './provider-error';
import { boardSchema, parseReply, rowSchema, type RawBoard, type RawRow } from './reply-schemas';
import { resolveRouteStart } from './route-start';

const LIST_NAMES = { train: 'trainServices', bus: 'busServices', ferry: 'ferryServices' } as const;

interface TimedRow {
  row: RawRow;
  scheduledAt: number;
}

function getRouteKey({ origin, destination, platform }: RawRow): string {
  return [origin?.[0]?.crs, destination?.[0]?.crs, platform].join();
}

/**
 * Rows are in time order, and two trains on one route do not leave one platform in the same minute.
 * Both facts help to place a departure in the repeated October hour.
 */
function getEarliestDeparture(row: RawRow, previous: TimedRow | undefined): number {
  if (!previous) return 0;
  const isSameRoute = getRouteKey(row) === getRouteKey(previous.row);
  return previous.scheduledAt + (isSameRoute ? 1 : 0);
}

function mapRowList(board: RawBoard, mode: VehicleMode, now: number) {
  const results = (board[LIST_NAMES[mode]] ?? []).map((json) => rowSchema.safeParse(json));
  const rows: BoardRow[] = [];
  let previous: TimedRow | undefined;
  for (const { data: row } of results) {
    if (!row?.std) continue;
    const route = [{ ...row, sta: null }, ...(row.subsequentLocations ?? [])];
    const scheduledAt = resolveRouteStart(route, now, getEarliestDeparture(row, previous));
    previous = { row, scheduledAt };
    const mappedRow = mapRow(row, { board, mode, scheduledAt });
    if (mappedRow) rows.push(mappedRow);
  }
  return { rows, results, lastScheduledAt: previous?.scheduledAt };
}

/** Maps a plain or detailed departure board that the provider sent at `fetchedAt`. */
export function mapBoard(json: unknown, fetchedAt: number): Board {
  const board = parseReply(boardSchema, json, 'board');
  if (board.servicesAreUnavailable) {
    throw new ProviderError(
      'provider_unavailable',
      "The provider has withheld the board's services",
    );
  }
  const modes = ['train', 'bus', 'ferry'] as const;
  const lists = modes.map((mode) => mapRowList(board, mode, fetchedAt));
  const results = lists.flatMap((list) => list.results);
  const unreadableRowCount = results.filter(({ success }) => !success).length;
  if (unreadableRowCount > 0 && unreadableRowCount === results.length) {
    throw new ProviderError('provider_invalid_reply', "The provider's board has no readable row");
  }
  return {
    fetchedAt,
    rows: lists.flatMap((list) => list.rows),
    notices: mapNotices(board),
    receivedRowCount: results.length,
    unreadableRowCount,
    isTruncated: board.isTruncated ?? false,
    lastScheduledAt: lists.find((list) => list.lastScheduledAt)?.lastScheduledAt ?? null,
  };
}
