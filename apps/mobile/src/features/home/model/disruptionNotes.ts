import { MS_PER_MINUTE } from '@rightaway/shared';
import { getShortStationName, type StationMap } from '@/features/stations';
import type { Ride } from '@/features/trains';
import { formatList } from '@/services/format';
import { isTruncated } from './board';
import { canConnect, getArrivalMs, MAX_WAIT_MINUTES, MIN_MARGIN_MINUTES } from './connection';
import type { Entry } from './entries';
import { groupByService } from './groupRides';
import { listRunningRides, type LegData } from './legData';
import type { Note } from './note';
import { MAX_OPTIONS } from './optionSearch';
import { filterReachableRides } from './reachability';

const MAX_NAMED_TRAINS = 3;

/** Returns "08:05 from Twyford and 08:19 from Reading", with one name for each train. */
function formatTrains(rides: readonly Ride[], stations: StationMap): string {
  const names = [...groupByService(rides).values()]
    .flatMap((trainRides) => trainRides.slice(0, 1))
    .map((ride) => `${ride.stdFrom} from ${getShortStationName(stations, ride.fromCrs)}`);
  const unnamedCount = names.length - MAX_NAMED_TRAINS;
  return formatList(
    unnamedCount > 0 ? [...names.slice(0, MAX_NAMED_TRAINS), `${unnamedCount} more`] : names,
  );
}

/** Returns each leg's rides that the user could have taken within the period that `entries` cover. */
function listRelevantRides(legs: readonly LegData[], entries: readonly Entry[]): Ride[][] {
  return filterReachableRides(
    legs.map((leg) => leg.currentRides),
    MIN_MARGIN_MINUTES,
  ).map((rides, legIndex) => {
    const lastDepartMs =
      entries.length < MAX_OPTIONS
        ? Infinity
        : Math.max(...entries.map((entry) => entry.rides[legIndex]?.departMs ?? 0));
    return rides.filter((ride) => ride.departMs <= lastDepartMs);
  });
}

function coversWaitAfter(inbound: Ride, leg: LegData): boolean {
  const requiredMs = getArrivalMs(inbound) + MAX_WAIT_MINUTES * MS_PER_MINUTE;
  return (
    leg.isLive &&
    leg.boards.every(
      (board) =>
        !isTruncated(board, 'upcoming') &&
        Date.parse(board.fetchedAt) + board.span.untilMinutes * MS_PER_MINUTE >= requiredMs,
    )
  );
}

/** Returns why `inbound` leads to no complete option, or null if it does or the boards cannot tell. */
function explainMissingConnection(
  inbound: Ride,
  [leg, ...laterLegs]: readonly LegData[],
  stations: StationMap,
): string | null {
  if (!leg || inbound.toCrs === null || !coversWaitAfter(inbound, leg)) return null;
  const stationRides = listRunningRides(leg).filter((ride) => ride.fromCrs === inbound.toCrs);
  const onwardRides = stationRides.filter((ride) => canConnect(inbound, ride));
  if (onwardRides.length > 0) return explainStrandedTrain(onwardRides, laterLegs, stations);

  const missed = stationRides.filter((ride) => ride.departMs < getArrivalMs(inbound)).at(-1);
  // A train that is delayed without an estimate may yet be caught.
  if (missed?.departAt === null) return null;
  return missed
    ? `The ${missed.stdFrom} will be missed. No later connection in the next two hours.`
    : `No connection at ${getShortStationName(stations, inbound.toCrs)} within two hours.`;
}

/** Returns the first ride's explanation when none of `rides` leads to a complete option. */
function explainStrandedTrain(
  rides: readonly Ride[],
  onwardLegs: readonly LegData[],
  stations: StationMap,
): string | null {
  let firstMessage: string | null = null;
  for (const ride of rides.filter(
    ({ toCrs }) => toCrs !== null && onwardLegs[0]?.leg.sourceCrs.includes(toCrs),
  )) {
    const message = explainMissingConnection(ride, onwardLegs, stations);
    if (message === null) return null;
    firstMessage ??= message;
  }
  return firstMessage;
}

function describeStrandedTrains(
  firstRides: readonly Ride[],
  onwardLegs: readonly LegData[],
  stations: StationMap,
): Note[] {
  const ridesByMessage = new Map<string, Ride[]>();
  for (const trainRides of groupByService(firstRides).values()) {
    const message = explainStrandedTrain(trainRides, onwardLegs, stations);
    if (message)
      ridesByMessage.set(message, [...(ridesByMessage.get(message) ?? []), ...trainRides]);
  }
  return Array.from(ridesByMessage, ([message, rides]) => ({
    tone: 'red',
    icon: 'close-circle-outline',
    title: formatTrains(rides, stations),
    message,
  }));
}

/** Names the trains of a journey with changes that form no option with a known margin. */
export function describeDisruption(
  legs: readonly LegData[],
  entries: readonly Entry[],
  stations: StationMap,
): Note[] {
  const relevantRides = listRelevantRides(legs, entries);
  const cancelled = relevantRides.flat().filter((ride) => ride.status === 'cancelled');
  const running = relevantRides.map((rides) => rides.filter((ride) => ride.status !== 'cancelled'));
  const delayed = running
    .flat()
    .filter((ride) => ride.etdFrom === 'Delayed' || ride.etaTo === 'Delayed');
  const unused = (running[0] ?? []).filter(
    (ride) => !entries.some(({ rides }) => rides[0]?.serviceId === ride.serviceId),
  );

  const notes = describeStrandedTrains(unused, legs.slice(1), stations);
  if (cancelled.length > 0) {
    const reasons = new Set(cancelled.map((ride) => ride.reason));
    const message = reasons.size === 1 ? (cancelled[0]?.reason ?? undefined) : undefined;
    notes.push({
      tone: 'red',
      icon: 'close-circle-outline',
      title: `Cancelled: ${formatTrains(cancelled, stations)}`,
      message,
    });
  }
  if (delayed.length > 0) {
    notes.push({
      tone: 'amber',
      icon: 'hourglass-outline',
      title: `Delayed with no estimate: ${formatTrains(delayed, stations)}`,
    });
  }
  return notes;
}
