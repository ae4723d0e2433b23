import type { BoardRow, Stop } from '../../provider/model';
import {
  createRide,
  extendRideTo,
  extendRideToTerminus,
  findDestination,
  type Ride,
  type ServiceLoader,
} from '../service/ride';
import type { BoardRequest } from './board-request';
import { getScheduledDeparture, hasDeparted, listStops } from './board-row';

/** A board row, followed to the requested destination. */
export interface Departure {
  row: BoardRow;
  ride: Ride;
  /** Undefined when the request has no destination, or its call could not be loaded. */
  destination: Stop | undefined;
}

interface ResolveContext {
  request: BoardRequest;
  loader: ServiceLoader;
  now: number;
}

const NULL_LOADER: ServiceLoader = { loadService: () => Promise.resolve(undefined) };

async function loadStops(row: BoardRow, loader: ServiceLoader): Promise<Stop[] | undefined> {
  if (row.laterStops) return listStops(row);
  const stops = (await loader.loadService(row.serviceId))?.stops ?? [];
  const sourceIndex = stops.findIndex(
    ({ crs, departure }) =>
      crs === row.source.crs && departure?.scheduledAt === getScheduledDeparture(row),
  );
  return sourceIndex === -1 ? undefined : [row.source, ...stops.slice(sourceIndex + 1)];
}

/** Returns null when passengers on `row` cannot alight at the requested destination. */
async function resolveDeparture(row: BoardRow, context: ResolveContext): Promise<Departure | null> {
  const { request, now } = context;
  const { toCrs, includesEarlier } = request;
  // The arrival of a cancelled train is not worth a provider call.
  const loader = row.source.isCancelled ? NULL_LOADER : context.loader;
  const unresolved = { row, ride: createRide(listStops(row)), destination: undefined };
  let ride = unresolved.ride;
  if (toCrs !== null) {
    const stops = await loadStops(row, loader);
    const result = stops ? await extendRideTo(createRide(stops), toCrs, loader) : 'unknown';
    if (result === 'unknown') return unresolved;
    if (result === 'unreachable') return row.isDestinationCancelled ? unresolved : null;
    ride = result;
  }
  // An earlier service is listed by its final arrival, which can lie beyond a join.
  if (includesEarlier && hasDeparted(row, now)) ride = await extendRideToTerminus(ride, loader);
  return { row, ride, destination: findDestination(ride, toCrs) };
}

/** Follows each of `rows` to the requested destination, and returns them in scheduled order. */
export async function resolveDepartures(
  rows: BoardRow[],
  context: ResolveContext,
): Promise<Departure[]> {
  // The loader serves a limited number of services, so the rows nearest to now ask first.
  const getDistance = (row: BoardRow) => Math.abs(getScheduledDeparture(row) - context.now);
  const nearestRows = rows.toSorted((left, right) => getDistance(left) - getDistance(right));
  const results = await Promise.all(nearestRows.map((row) => resolveDeparture(row, context)));
  return results
    .filter((departure) => departure !== null)
    .sort((left, right) => getScheduledDeparture(left.row) - getScheduledDeparture(right.row));
}

/** True when the service no longer calls at the source, or at the destination. */
export function isCancelledForJourney({ row, destination }: Departure): boolean {
  return row.source.isCancelled || row.isDestinationCancelled || destination?.isCancelled === true;
}
