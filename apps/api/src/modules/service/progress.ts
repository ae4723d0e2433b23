import { SERVICE_RETENTION_MS } from '@rightaway/shared';
import type { Stop } from '../../provider/model';
import { getBestKnownTime, hasOccurred } from '../../provider/stop-event';

export type PassengerStop = Stop & { crs: string };

export function listPassengerStops(stops: Stop[]): PassengerStop[] {
  return stops.filter((stop): stop is PassengerStop => stop.crs !== null);
}

/** Returns the passenger stops that are not cancelled, or all of them if no journey is left. */
export function listEffectiveStops(stops: Stop[]): PassengerStop[] {
  const passengerStops = listPassengerStops(stops);
  const servedStops = passengerStops.filter(({ isCancelled }) => !isCancelled);
  return servedStops.length > 1 ? servedStops : passengerStops;
}

export function findTerminus(stops: Stop[]): PassengerStop | undefined {
  return listEffectiveStops(stops).at(-1);
}

function getLastReportedDelayMs(stops: Stop[]): number {
  const event = stops
    .flatMap(({ arrival, departure }) => [arrival, departure])
    .findLast((candidate) => candidate?.report === 'actual');
  return event ? Math.max(0, getBestKnownTime(event) - event.scheduledAt) : 0;
}

export function getFinalArrival(stops: Stop[]): number | null {
  const arrival = findTerminus(stops)?.arrival;
  if (!arrival) return null;
  // By its schedule alone, a late train would expire as soon as it arrived unlogged.
  if (arrival.report === 'unlogged') return arrival.scheduledAt + getLastReportedDelayMs(stops);
  return getBestKnownTime(arrival);
}

/** A train can be held long past a final arrival that the provider has stopped updating. */
function isStillRunning(stops: Stop[], now: number): boolean {
  if (hasOccurred(findTerminus(stops)?.arrival)) return false;
  return stops.some(({ isCancelled, isPassed, arrival, departure }) =>
    [arrival, departure].some((event) => {
      if (!event || isCancelled) return false;
      if (event.report === 'delayed') return !isPassed;
      return event.liveAt !== null && now - event.liveAt <= SERVICE_RETENTION_MS;
    }),
  );
}

export function hasExpired(stops: Stop[], now: number): boolean {
  const finalArrival = getFinalArrival(stops);
  if (finalArrival === null) return false;
  return now - finalArrival > SERVICE_RETENTION_MS && !isStillRunning(stops, now);
}
