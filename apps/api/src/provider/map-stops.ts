import type { VehicleMode } from '@rightaway/shared';
import { EventMapper } from './map-events';
import { mapReasonCodes } from './map-identity';
import type { Association, Stop } from './model';
import type { RawFormation, RawLocation } from './reply-schemas';
import { hasOccurred, markStopDelayed } from './stop-event';

const REVERSAL_ACTIVITY = 'RM';

interface RouteContext {
  mode: VehicleMode;
  /** The instant of the route's first scheduled time. */
  routeStart: number;
  formations: RawFormation[];
  isReverseFormation?: boolean | null;
}

export function isPassengerLocation(location: RawLocation): boolean {
  const { isPass, isOperational, serviceIsSupressed, serviceIsSuppressed, sta, std } = location;
  const isHidden = [isPass, isOperational, serviceIsSupressed, serviceIsSuppressed].includes(true);
  return !isHidden && Boolean(sta ?? std);
}

function mapPlatform({ platform, platformIsHidden }: RawLocation, mode: VehicleMode) {
  if (!platform || platformIsHidden) return null;
  return mode === 'train' && platform.toUpperCase() !== 'BUS' ? platform : null;
}

function countCarriages({ length, tiploc }: RawLocation, formations: RawFormation[]) {
  if (length) return length;
  const coaches = formations.find((formation) => formation.tiploc === tiploc)?.coaches ?? [];
  return coaches.length > 0 ? coaches.length : null;
}

function mapAssociations({ associations }: RawLocation): Association[] {
  return (associations ?? []).flatMap(({ category, rid, destCRS, isCancelled }) => {
    if (!rid || (category !== 'divide' && category !== 'join')) return [];
    return {
      kind: category,
      serviceId: rid,
      destinationCrs: destCRS ?? null,
      isCancelled: isCancelled ?? false,
    };
  });
}

function hasReversal({ activities }: RawLocation): boolean {
  return activities?.match(/../g)?.includes(REVERSAL_ACTIVITY) ?? false;
}

function mapDetachedEnd({ detachFront }: RawLocation): Stop['detachedEnd'] {
  if (typeof detachFront !== 'boolean') return null;
  return detachFront ? 'front' : 'rear';
}

/** Maps a route, without the passing points and hidden stops where nothing divides or joins. */
export function mapStops(locations: RawLocation[], context: RouteContext): Stop[] {
  const { mode, routeStart, formations, isReverseFormation } = context;
  // Buses and ferries are not tracked, so any live time on them only repeats the schedule.
  const hasLiveTimes = mode === 'train';
  const eventMapper = new EventMapper(routeStart, hasLiveTimes);
  const lastActualIndex = locations.findLastIndex(({ ata, atd }) => ata ?? atd);
  // No later time can be forecast while a departure is delayed with no estimate.
  const delayedIndex = locations.findIndex(
    ({ departureType, atd, isCancelled }, index) =>
      departureType === 'Delayed' && !atd && !isCancelled && index >= lastActualIndex,
  );
  // After a reversal, which end is the front depends on where the passenger boarded.
  const reversalIndex = isReverseFormation ? 0 : locations.findIndex(hasReversal);

  return locations.flatMap((location, index) => {
    const { arrival, departure } = eventMapper.mapLocation(location);
    const crs = isPassengerLocation(location) ? (location.crs ?? null) : null;
    const associations = mapAssociations(location);
    if (crs === null && associations.length === 0) return [];
    const stop: Stop = {
      crs,
      locationId: location.tiploc ?? null,
      name: location.locationName ?? crs ?? '',
      arrival,
      departure,
      platform: mapPlatform(location, mode),
      carriages: countCarriages(location, formations),
      isCancelled: location.isCancelled ?? false,
      isPassed: index < lastActualIndex || Boolean(location.atd) || hasOccurred(departure),
      associations,
      detachedEnd: reversalIndex !== -1 && index >= reversalIndex ? null : mapDetachedEnd(location),
      ...mapReasonCodes(location),
    };
    return hasLiveTimes && delayedIndex !== -1 && index > delayedIndex
      ? markStopDelayed(stop)
      : stop;
  });
}
