import type { ReasonCodes, ReasonTexts, Service, Stop } from '../../provider/model';
import { isLate } from '../../provider/stop-event';
import { listEffectiveStops, listPassengerStops } from './progress';

// `sources` are stops and services, most specific first.

export function findCancelReason(sources: ReasonCodes[], texts: ReasonTexts): string | null {
  const [code] = sources.flatMap(({ cancelReasonCode }) => cancelReasonCode ?? []);
  return code === undefined ? null : (texts.get(code)?.cancel ?? null);
}

export function findDelayReason(sources: ReasonCodes[], texts: ReasonTexts): string | null {
  const [code] = sources.flatMap(({ delayReasonCode }) => delayReasonCode ?? []);
  return code === undefined ? null : (texts.get(code)?.delay ?? null);
}

/** The provider's sentences all say that the train is cancelled, even when it only skips a stop. */
function describeSkippedStops(cancelReason: string | null): string | null {
  const cause = cancelReason?.match(/^This [a-z ]+? cancelled (.+)/)?.[1];
  return cause ? `Some stops are cancelled ${cause}` : null;
}

export function findTrackingReason(
  service: Service,
  destination: Stop | undefined,
  texts: ReasonTexts,
): string | null {
  const stops = listPassengerStops(service.stops);
  const cancelledStops = stops.filter(({ isCancelled }) => isCancelled);
  const cancelReason =
    cancelledStops.length > 0 ? findCancelReason([...cancelledStops, service], texts) : null;
  const isWhollyCancelled = listEffectiveStops(stops).some(({ isCancelled }) => isCancelled);
  if (isWhollyCancelled || destination?.isCancelled) return cancelReason;

  const lateStops = stops.filter(({ arrival, departure }) => isLate(arrival) || isLate(departure));
  const delayReason = lateStops.length > 0 ? findDelayReason([...lateStops, service], texts) : null;
  return delayReason ?? describeSkippedStops(cancelReason);
}
