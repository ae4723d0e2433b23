import type { BoardRow } from '../../provider/model';
import { getBestKnownTime } from '../../provider/stop-event';
import { getFinalArrival, hasExpired, SERVICE_RETENTION_MS } from '../service/progress';
import { getListingStart, getUpcomingSpan, type BoardRequest } from './board-request';
import { hasDeparted, haveAllPortionsExpired } from './board-row';
import { isCancelledForJourney, type Departure } from './departure';

function getLatestDeparture({ source: { departure } }: BoardRow): number {
  return Math.max(departure.scheduledAt, getBestKnownTime(departure));
}

/** Rules out the rows that no portion can qualify, before any portion is loaded. */
export function mayBeListed(row: BoardRow, request: BoardRequest, now: number): boolean {
  const { departure, isCancelled } = row.source;
  if (departure.report === 'delayed' && !isCancelled && !hasDeparted(row, now)) return true;
  if (getLatestDeparture(row) >= getListingStart(request, now)) return true;
  if (isCancelled || request.after !== null) return false;
  return request.includesEarlier && !haveAllPortionsExpired(row, now);
}

/** Decides for a row that passed `mayBeListed`. */
export function isListed(departure: Departure, request: BoardRequest, now: number): boolean {
  const { row, ride } = departure;
  const departAt = getLatestDeparture(row);
  if (!hasDeparted(row, now)) return true;
  const isRecent = departAt >= getUpcomingSpan(request, now).start;
  if (isRecent && isCancelledForJourney(departure)) return true;
  if (!request.includesEarlier) return false;
  // With no final arrival, only a recent departure proves that the train qualifies.
  if (getFinalArrival(ride.stops) === null) return now - departAt <= SERVICE_RETENTION_MS;
  return !hasExpired(ride.stops, now);
}

/** True when the board needed this row's calling points and could not load them. */
export function isMissingStops(departure: Departure, request: BoardRequest, now: number): boolean {
  const { row, destination } = departure;
  if (isCancelledForJourney(departure)) return false;
  if (!hasDeparted(row, now)) return request.toCrs !== null && !destination;
  return request.includesEarlier && !(request.toCrs === null ? row.laterStops : destination);
}
