import type { Portion } from '@rightaway/shared';
import type { Association, Service, Stop } from '../../provider/model';
import { getBestKnownTime, markStopDelayed } from '../../provider/stop-event';
import { findTerminus } from './progress';

/** The most divides and joins that one ride passes through. Also ends circular associations. */
const MAX_TRANSFER_COUNT = 3;

const OPPOSITE_ENDS = { front: 'rear', rear: 'front' } as const;

export interface ServiceLoader {
  /** Resolves to undefined when the service cannot be loaded. */
  loadService(serviceId: string): Promise<Service | undefined>;
}

/** A point where the passenger's carriages continue as an associated service. */
interface Transfer {
  stopIndex: number;
  association: Association;
}

/** The stops that a passenger passes without leaving their seat. */
export interface Ride {
  stops: Stop[];
  transfers: Transfer[];
}

export function createRide(stops: Stop[]): Ride {
  return { stops, transfers: [] };
}

/** A circular route repeats stations, so this is the first usable call after boarding. */
export function findDestination({ stops }: Ride, toCrs: string | null): Stop | undefined {
  if (toCrs === null) return undefined;
  const calls = stops.slice(1).filter(({ crs, arrival }) => crs === toCrs && arrival);
  return calls.find(({ isCancelled }) => !isCancelled) ?? calls[0];
}

/** Both services list an association, so this leaves out the ones that lead backwards. */
function listOnwardTransfers({ stops, transfers }: Ride): Transfer[] {
  if (transfers.length >= MAX_TRANSFER_COUNT) return [];
  const serviceStartIndex = transfers.at(-1)?.stopIndex ?? 0;
  return stops.flatMap(({ associations }, stopIndex) =>
    associations
      .filter(({ kind }) => kind === 'divide' || stopIndex === stops.length - 1)
      .flatMap((association) => (stopIndex > serviceStartIndex ? { stopIndex, association } : [])),
  );
}

/** True when the passenger's carriages are not expected in time for the forecast departure. */
function isLateForTransfer({ arrival }: Stop, { departure, isPassed }: Stop): boolean {
  if (!arrival || !departure || isPassed) return false;
  return arrival.report === 'delayed' || getBestKnownTime(arrival) > getBestKnownTime(departure);
}

async function followTransfer(ride: Ride, transfer: Transfer, loader: ServiceLoader) {
  const { stopIndex, association } = transfer;
  const arrivalStop = ride.stops[stopIndex];
  const stops = (await loader.loadService(association.serviceId))?.stops ?? [];
  const departureIndex = stops.findIndex((stop) => stop.locationId === arrivalStop?.locationId);
  const departureStop = stops[departureIndex];
  if (!arrivalStop || !departureStop) return undefined;

  // The other service may still run, but this passenger's carriages will not be part of it.
  const isBroken = association.isCancelled || arrivalStop.isCancelled;
  const isDelayed = isLateForTransfer(arrivalStop, departureStop);
  const applyDelay = (stop: Stop) => (isDelayed ? markStopDelayed(stop) : stop);
  const onwardStops = stops.slice(departureIndex + 1).map(applyDelay);
  const { departure, isPassed, carriages } = applyDelay(departureStop);
  const remainingStops = isBroken
    ? [arrivalStop, ...onwardStops.map((stop) => ({ ...stop, isCancelled: true }))]
    : [{ ...arrivalStop, departure, isPassed, carriages }, ...onwardStops];
  return {
    stops: [...ride.stops.slice(0, stopIndex), ...remainingStops],
    transfers: [...ride.transfers, transfer],
  };
}

/**
 * Extends `ride` through divides and joins until it reaches `toCrs`. Returns "unreachable" when no
 * portion calls there, and "unknown" when a portion that might could not be loaded.
 */
export async function extendRideTo(
  ride: Ride,
  toCrs: string,
  loader: ServiceLoader,
): Promise<Ride | 'unreachable' | 'unknown'> {
  if (findDestination(ride, toCrs)) return ride;
  // Trying the portion that terminates at `toCrs` first saves loading the others.
  const getRank = ({ association }: Transfer) => (association.destinationCrs === toCrs ? 0 : 1);
  const transfers = listOnwardTransfers(ride).sort((left, right) => getRank(left) - getRank(right));
  let hasUnknownPortion = false;
  for (const transfer of transfers) {
    const extendedRide = await followTransfer(ride, transfer, loader);
    const result = extendedRide ? await extendRideTo(extendedRide, toCrs, loader) : 'unknown';
    if (result === 'unknown') hasUnknownPortion = true;
    else if (result !== 'unreachable') return result;
  }
  return hasUnknownPortion ? 'unknown' : 'unreachable';
}

/** Returns the join at the last stop of `ride`, beyond which it runs as another service. */
export function findFinalJoin(ride: Ride): Transfer | undefined {
  return listOnwardTransfers(ride).find(
    ({ association }) => association.kind === 'join' && !association.isCancelled,
  );
}

/** Extends `ride` through joins to its terminus, or as far as the services can be loaded. */
export async function extendRideToTerminus(ride: Ride, loader: ServiceLoader): Promise<Ride> {
  const join = findFinalJoin(ride);
  const extendedRide = join && (await followTransfer(ride, join, loader));
  return extendedRide ? extendRideToTerminus(extendedRide, loader) : ride;
}

/** Describes the first divide before `destination`, or else the first join. */
export function describePortion(ride: Ride, destination: Stop | undefined): Portion | null {
  const { stops, transfers } = ride;
  const destinationIndex = destination ? stops.indexOf(destination) : stops.length - 1;
  const destinationName = findTerminus(stops)?.name ?? '';
  const portions = stops.slice(0, destinationIndex).flatMap((stop, index): Portion | [] => {
    if (index === 0 || stop.isCancelled) return [];
    const names = { stationName: stop.name, destinationName };
    const transferKind = transfers.find(({ stopIndex }) => stopIndex === index)?.association.kind;
    if (transferKind === 'join') return { kind: 'join', ...names, position: null };
    const divides = stop.associations.filter(
      ({ kind, isCancelled }) => kind === 'divide' && !isCancelled,
    );
    if (divides.length === 0) return [];
    // Three portions have a middle one, which the provider cannot describe.
    const detachedEnd = divides.length === 1 ? stop.detachedEnd : null;
    const position = detachedEnd && (transferKind ? detachedEnd : OPPOSITE_ENDS[detachedEnd]);
    return { kind: 'divide', ...names, position };
  });
  return portions.find(({ kind }) => kind === 'divide') ?? portions[0] ?? null;
}
