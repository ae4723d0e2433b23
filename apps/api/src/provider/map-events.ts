import type { StopEvent } from './model';
import type { RawLocation } from './reply-schemas';
import { MAX_EARLY_RUNNING_MS, SCHEDULE_TOLERANCE_MS } from './route-start';
import { isLate } from './stop-event';
import { resolveWallClockTime, type WallClockTime } from './wall-clock';

interface RawEvent {
  scheduled?: WallClockTime | null;
  estimated?: WallClockTime | null;
  actual?: WallClockTime | null;
  type: RawLocation['arrivalType'];
}

function mapLiveEvent({ estimated, actual, type }: RawEvent, scheduledAt: number): StopEvent {
  const notBefore = scheduledAt - MAX_EARLY_RUNNING_MS;
  if (actual) {
    return { scheduledAt, liveAt: resolveWallClockTime(actual, notBefore), report: 'actual' };
  }
  if (type === 'Delayed') return { scheduledAt, liveAt: null, report: 'delayed' };
  if (type === 'NoLog' || type === 'Actual') {
    return { scheduledAt, liveAt: null, report: 'unlogged' };
  }
  if (!estimated) return { scheduledAt, liveAt: null, report: 'none' };
  return { scheduledAt, liveAt: resolveWallClockTime(estimated, notBefore), report: 'forecast' };
}

/** Maps one route's arrivals and departures. Each depends on the one before, so call in order. */
export class EventMapper {
  private previousEvent: StopEvent;

  constructor(
    routeStart: number,
    private readonly hasLiveTimes: boolean,
  ) {
    this.previousEvent = { scheduledAt: routeStart, liveAt: null, report: 'none' };
  }

  mapLocation({ sta, eta, ata, arrivalType, std, etd, atd, departureType }: RawLocation) {
    return {
      arrival: this.mapEvent({ scheduled: sta, estimated: eta, actual: ata, type: arrivalType }),
      departure: this.mapEvent({
        scheduled: std,
        estimated: etd,
        actual: atd,
        type: departureType,
      }),
    };
  }

  private mapEvent(rawEvent: RawEvent): StopEvent | null {
    if (!rawEvent.scheduled) return null;
    const notBefore = this.previousEvent.scheduledAt - SCHEDULE_TOLERANCE_MS;
    const scheduledAt = resolveWallClockTime(rawEvent.scheduled, notBefore);
    const event: StopEvent = this.hasLiveTimes
      ? mapLiveEvent(rawEvent, scheduledAt)
      : { scheduledAt, liveAt: null, report: 'none' };
    // An event with no report is shown at its scheduled time, which a late train will not meet.
    if (event.report === 'none' && isLate(this.previousEvent)) event.report = 'delayed';
    this.previousEvent = event;
    return event;
  }
}
