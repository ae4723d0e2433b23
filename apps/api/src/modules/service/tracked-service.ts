import { getClockTime, type CallingPoint, type TrackedService } from '@rightaway/shared';
import { formatLondonDateTime } from '../../common/london-time';
import type { ReasonTexts, Service, Stop } from '../../provider/model';
import { hasOccurred } from '../../provider/stop-event';
import { toCallTime } from './call-time';
import {
  getFinalArrival,
  hasExpired,
  listEffectiveStops,
  listPassengerStops,
  type PassengerStop,
} from './progress';
import { findTrackingReason } from './reason';
import { describePortion, findDestination, findFinalJoin, type Ride } from './ride';

interface TrackingContext {
  ride: Ride;
  toCrs: string | null;
  reasonTexts: ReasonTexts;
  now: number;
}

function getStopState({ isCancelled, isPassed, arrival, departure }: Stop): CallingPoint['state'] {
  if (isCancelled) return 'cancelled';
  if (isPassed) return 'passed';
  // After an unlogged arrival the train may already have left, unless it goes no further.
  const isAtStop = departure ? arrival?.report === 'actual' : hasOccurred(arrival);
  return isAtStop ? 'at' : 'upcoming';
}

function toCallingPoint(stop: PassengerStop): CallingPoint | null {
  const arrival = stop.arrival && toCallTime(stop.arrival, stop);
  const departure = stop.departure && toCallTime(stop.departure, stop);
  const time = departure ?? arrival;
  if (!time) return null;
  return {
    crs: stop.crs,
    name: stop.name,
    scheduled: getClockTime(time.scheduledAt),
    expected: time.expected,
    actual: time.isActual && time.expectedAt ? getClockTime(time.expectedAt) : null,
    platform: stop.isCancelled ? null : stop.platform,
    state: getStopState(stop),
    arrival,
    departure,
  };
}

/** A shortened route still lists an arrival at its new origin and a departure at its new end. */
function listCallingPoints(stops: Stop[]): CallingPoint[] {
  const effectiveStops = listEffectiveStops(stops);
  return listPassengerStops(stops)
    .map((stop) => {
      if (stop === effectiveStops.at(-1) && stop.arrival) return { ...stop, departure: null };
      if (stop === effectiveStops[0] && stop.departure) return { ...stop, arrival: null };
      return stop;
    })
    .flatMap((stop) => toCallingPoint(stop) ?? []);
}

/** The length changes where a train divides or joins, so this is the length where it is now. */
function getCurrentCarriages(stops: Stop[]): number | null {
  const knownStops = stops.filter(({ isCancelled, carriages }) => !isCancelled && carriages);
  return (knownStops.find(({ isPassed }) => !isPassed) ?? knownStops.at(-1))?.carriages ?? null;
}

export function toTrackedService(
  service: Service,
  { ride, toCrs, reasonTexts, now }: TrackingContext,
): Omit<TrackedService, 'fetchedAt' | 'stale'> {
  const { stops } = ride;
  const effectiveStops = listEffectiveStops(stops);
  const destination = findDestination(ride, toCrs);
  const finalArrival = getFinalArrival(stops);
  // The service beyond a final join failed to load, and the passenger may still be aboard it.
  const mayContinue = !destination && findFinalJoin(ride) !== undefined;
  return {
    serviceId: service.serviceId,
    originName: effectiveStops[0]?.name ?? '',
    destinationName: effectiveStops.at(-1)?.name ?? '',
    operator: service.operatorName,
    carriages: getCurrentCarriages(stops),
    mode: service.mode,
    reason: findTrackingReason({ ...service, stops }, destination, reasonTexts),
    portion: describePortion(ride, destination),
    callingPoints: listCallingPoints(stops),
    finalArrival: finalArrival === null || mayContinue ? null : formatLondonDateTime(finalArrival),
    state: !mayContinue && hasExpired(stops, now) ? 'expired' : 'tracking',
  };
}
