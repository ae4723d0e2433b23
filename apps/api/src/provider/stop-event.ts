import type { Stop, StopEvent } from './model';

export function getBestKnownTime({ liveAt, scheduledAt }: StopEvent): number {
  return liveAt ?? scheduledAt;
}

export function isLate(event: StopEvent | null | undefined): boolean {
  if (!event) return false;
  return event.report === 'delayed' || getBestKnownTime(event) > event.scheduledAt;
}

export function hasOccurred(event: StopEvent | null | undefined): boolean {
  return event?.report === 'actual' || event?.report === 'unlogged';
}

function markEventDelayed(event: StopEvent | null): StopEvent | null {
  return event && !hasOccurred(event) ? { ...event, liveAt: null, report: 'delayed' } : event;
}

/** Replaces the forecasts of `stop` with a delay of unknown length. */
export function markStopDelayed(stop: Stop): Stop {
  const { arrival, departure } = stop;
  return { ...stop, arrival: markEventDelayed(arrival), departure: markEventDelayed(departure) };
}
