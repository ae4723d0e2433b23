import { getClockTime, getOperatorShortName, type ServiceSummary } from '@rightaway/shared';
import { formatLondonDateTime } from '../../common/london-time';
import type { ReasonTexts } from '../../provider/model';
import { isLate } from '../../provider/stop-event';
import { toCallTime } from '../service/call-time';
import { getFinalArrival } from '../service/progress';
import { findCancelReason, findDelayReason } from '../service/reason';
import { describePortion } from '../service/ride';
import { hasDeparted } from './board-row';
import { isCancelledForJourney, type Departure } from './departure';

interface SummaryContext {
  fromCrs: string;
  toCrs: string | null;
  reasonTexts: ReasonTexts;
  now: number;
}

function getStatus(departure: Departure, now: number): ServiceSummary['status'] {
  if (isCancelledForJourney(departure)) return 'cancelled';
  if (hasDeparted(departure.row, now)) return 'departed';
  return isLate(departure.row.source.departure) ? 'late' : 'onTime';
}

function findReason(departure: Departure, texts: ReasonTexts): string | null {
  const { row, destination } = departure;
  const sources = destination ? [row, destination] : [row];
  if (isCancelledForJourney(departure)) return findCancelReason(sources, texts);
  const isRunningLate = isLate(row.source.departure) || isLate(destination?.arrival);
  return isRunningLate ? findDelayReason(sources, texts) : null;
}

export function toServiceSummary(
  departure: Departure,
  { fromCrs, toCrs, reasonTexts, now }: SummaryContext,
): ServiceSummary {
  const { row, ride, destination } = departure;
  const isCancelled = isCancelledForJourney(departure);
  const departureTime = toCallTime(row.source.departure, { isCancelled });
  const arrival = destination?.arrival;
  const arrivalTime = arrival && toCallTime(arrival, { isCancelled });
  const isOwnPortionKnown = toCrs === null || destination !== undefined;
  const finalArrival = isOwnPortionKnown ? getFinalArrival(ride.stops) : null;
  return {
    serviceId: row.serviceId,
    originName: row.originName,
    destinationName: row.destinationName,
    via: row.via,
    operator: getOperatorShortName(row.operatorCode ?? '') ?? row.operatorName,
    mode: row.mode,
    status: getStatus(departure, now),
    reason: findReason(departure, reasonTexts),
    carriages: isCancelled ? null : row.source.carriages,
    portion: destination && !isCancelled ? describePortion(ride, destination) : null,
    fromCrs,
    stdFrom: getClockTime(departureTime.scheduledAt),
    etdFrom: departureTime.expected,
    scheduledDepartAt: departureTime.scheduledAt,
    departAt: departureTime.expectedAt,
    platform: isCancelled ? null : row.source.platform,
    toCrs,
    staTo: arrivalTime ? getClockTime(arrivalTime.scheduledAt) : null,
    etaTo: arrivalTime?.expected ?? null,
    scheduledArriveAt: arrivalTime?.scheduledAt ?? null,
    arriveAt: arrivalTime?.expectedAt ?? null,
    platformTo: isCancelled ? null : (destination?.platform ?? null),
    finalArrivalAt: finalArrival === null ? null : formatLondonDateTime(finalArrival),
  };
}
