import type { StopEvent } from './model';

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
