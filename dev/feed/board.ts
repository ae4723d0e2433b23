import { getItem } from '../arrays';
import { findLiveDepartures, type LiveDeparture } from '../live/departures';
import { canAlight, type LiveCall } from '../live/live-train';
import type { TrainSource } from '../live/train-source';
import { getStation } from '../network/stations';
import { formatWithOffset } from '../schedule/london-time';
import { CALL_KINDS } from '../schedule/model';
import type { BoardQuery } from './board-query';
import type { Fault } from './faults';
import {
  formatCallFields,
  formatIdentity,
  formatLocation,
  formatLocationName,
  omitIfEmpty,
} from './fields';

interface BoardContext {
  sources: readonly TrainSource[];
  notices: readonly string[];
  fault: Fault | undefined;
  now: number;
}

const UNREADABLE_ROW = { rid: 7, std: 'soon', stdSpecified: true, destination: 'unknown' };

function findOnwardStops({ onwardRoutes }: LiveDeparture, crs: string | undefined): LiveCall[] {
  return onwardRoutes.flatMap((route) =>
    route.filter((call) => call.crs === crs && CALL_KINDS[call.kind].canAlight),
  );
}

/** A loop's two directions share a destination, so the feed names the halfway stop. */
function formatVia({ train, callIndex }: LiveDeparture): string | undefined {
  if (getItem(train.calls, 0).crs !== getItem(train.calls, -1).crs) return undefined;
  const stops = train.calls.filter((call) => call.kind === 'stop');
  const halfwayStop = stops[Math.floor(stops.length / 2)];
  if (!halfwayStop || train.calls.indexOf(halfwayStop) <= callIndex) return undefined;
  return `via ${getStation(halfwayStop.crs).name}`;
}

function formatEndPoint(call: LiveCall, via?: string) {
  return {
    via: call.kind === 'terminus' ? via : undefined,
    isOperationalEndPoint: false,
    futureChangeToSpecified: false,
    ...formatLocationName(call),
  };
}

function formatRow(departure: LiveDeparture, { crs, filterCrs, hasDetails }: BoardQuery) {
  const { train, callIndex, onwardRoutes } = departure;
  const call = getItem(train.calls, callIndex);
  const laterCalls = train.calls.slice(callIndex + 1);
  const filterStops = findOnwardStops(departure, filterCrs);
  return {
    origin: [formatEndPoint(getItem(train.calls, 0))],
    destination: onwardRoutes.map((route) =>
      formatEndPoint(route.findLast(canAlight) ?? getItem(route, -1), formatVia(departure)),
    ),
    formation: { serviceLoading: {} },
    activities: CALL_KINDS[call.kind].activity,
    length: call.carriages ?? 0,
    detachFront: false,
    futureDelay: false,
    futureCancellation: laterCalls.some((laterCall) => laterCall.isCancelled),
    isCircularRoute: findOnwardStops(departure, crs).length > 0,
    filterLocationCancelled: filterStops.length > 0 && !filterStops.some(canAlight),
    filterLocationOperational: false,
    isOperationalCall: false,
    ...formatIdentity(train),
    ...formatCallFields(call),
    isCancelled: call.isCancelled || call.departure.state === 'curtailed',
    subsequentLocations: hasDetails
      ? laterCalls.map((laterCall) => formatLocation(train.run, laterCall))
      : undefined,
  };
}

function findPage(query: BoardQuery, { sources, now }: BoardContext) {
  const departures: LiveDeparture[] = [];
  for (const departure of findLiveDepartures(sources, query, now)) {
    if (query.filterCrs && findOnwardStops(departure, query.filterCrs).length === 0) continue;
    if (departures.length === query.rowCount) return { departures, isTruncated: true };
    departures.push(departure);
  }
  return { departures, isTruncated: false };
}

/** Builds the reply to either departure board operation. */
export function buildBoard(query: BoardQuery, context: BoardContext) {
  const { notices, fault, now } = context;
  const { departures, isTruncated } = findPage(query, context);
  const rows: object[] = departures.map((departure) => formatRow(departure, query));
  if (fault?.unreadableRow) rows.unshift(UNREADABLE_ROW);
  return {
    [`${query.mode}Services`]: fault?.servicesUnavailable ? undefined : omitIfEmpty(rows),
    isTruncated,
    generatedAt: formatWithOffset(now),
    locationName: getStation(query.crs).name,
    crs: query.crs,
    filterLocationName: query.filterCrs && getStation(query.filterCrs).name,
    filtercrs: query.filterCrs,
    filterType: 'to',
    nrccMessages: omitIfEmpty(
      notices.map((xhtmlMessage) => ({ category: 'Station', severity: 'Minor', xhtmlMessage })),
    ),
    platformsAreHidden: false,
    servicesAreUnavailable: fault?.servicesUnavailable ?? false,
    Xmlns: { Count: 20 },
  };
}
