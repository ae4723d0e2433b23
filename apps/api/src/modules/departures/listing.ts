import { SERVICE_RETENTION_MS } from '@rightaway/shared';
import { HOUR_MS } from '../../common/instants';
import type { BoardRow } from '../../provider/model';
import { getBestKnownTime } from '../../provider/stop-event';
import { getFinalArrival, hasExpired } from '../service/progress';
import { findFinalJoin } from '../service/ride';
import { getListingStart, getUpcomingSpan, type BoardRequest } from './board-request';
import { getScheduledDeparture, hasDeparted, haveAllPortionsExpired } from './board-row';
import { isCancelledForJourney, type Departure } from './departure';

/** A cancellation erases a late train's estimate, so only the app knows how long to show it. */
const EARLIER_CANCELLATION_MS = 3 * HOUR_MS;

function getLatestDeparture({ source: { departure } }: BoardRow): number {
  return Math.max(departure.scheduledAt, getBestKnownTime(departure));
}

/** Rules out the rows that no portion can qualify, before any portion is loaded. */
export function mayBeListed(row: BoardRow, request: BoardRequest, now: number): boolean {
  const { departure, isCancelled } = row.source;
  if (departure.report === 'delayed' && !isCancelled && !hasDeparted(row, now)) return true;
  if (getLatestDeparture(row) >= getListingStart(request, now)) return true;
  if (!request.includesEarlier || request.after !== null) return false;
  if (isCancelled) return now - getScheduledDeparture(row) <= EARLIER_CANCELLATION_MS;
  return !haveAllPortionsExpired(row, now);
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
  const { row, ride, destination } = departure;
  if (isCancelledForJourney(departure)) return false;
  if (!hasDeparted(row, now)) return request.toCrs !== null && !destination;
  if (!request.includesEarlier) return false;
  const hasUnloadedJoin = findFinalJoin(ride) !== undefined;
  return hasUnloadedJoin || !(request.toCrs === null ? row.laterStops : destination);
}
