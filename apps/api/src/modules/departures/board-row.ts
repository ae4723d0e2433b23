import { MS_PER_MINUTE } from '@rightaway/shared';
import { HOUR_MS } from '../../common/instants';
import type { BoardRow, Stop } from '../../provider/model';
import { getBestKnownTime } from '../../provider/stop-event';
import { hasExpired } from '../service/progress';

/** A train with no departure report counts as gone this long after its last known time. */
const UNREPORTED_DEPARTURE_MS = 10 * MS_PER_MINUTE;

/** How much later than a row's own service an associated one is assumed to terminate, at most. */
const MAX_PORTION_OVERRUN_MS = 3 * HOUR_MS;

export function getScheduledDeparture(row: BoardRow): number {
  return row.source.departure.scheduledAt;
}

export function listStops({ source, laterStops }: BoardRow): Stop[] {
  return [source, ...(laterStops ?? [])];
}

export function hasDeparted({ source, mode }: BoardRow, now: number): boolean {
  if (source.isCancelled) return false;
  if (source.isPassed) return true;
  if (source.departure.report === 'delayed') return false;
  // Buses and ferries never report, so they are gone once their scheduled minute ends.
  const graceMs = mode === 'train' ? UNREPORTED_DEPARTURE_MS : MS_PER_MINUTE;
  return now >= getBestKnownTime(source.departure) + graceMs;
}

export function haveAllPortionsExpired(row: BoardRow, now: number): boolean {
  const stops = listStops(row);
  const hasPortions = stops.some(({ associations }) => associations.length > 0);
  return hasExpired(stops, hasPortions ? now - MAX_PORTION_OVERRUN_MS : now);
}

/** Returns each call once: its first copy with calling points, or else its first copy. */
export function deduplicateRows(rows: BoardRow[]): BoardRow[] {
  const rowsByCall = new Map<string, BoardRow>();
  for (const row of rows) {
    // A circular service calls at the source twice under one serviceId.
    const key = [row.serviceId, getScheduledDeparture(row)].join();
    const keptRow = rowsByCall.get(key);
    if (!keptRow || (row.laterStops && !keptRow.laterStops)) rowsByCall.set(key, row);
  }
  return [...rowsByCall.values()];
}
