import { getClockTime, type CallTime } from '@rightaway/shared';
import { formatLondonDateTime } from '../../common/london-time';
import type { Stop, StopEvent } from '../../provider/model';

export function toCallTime(event: StopEvent, { isCancelled }: Pick<Stop, 'isCancelled'>): CallTime {
  const scheduledAt = formatLondonDateTime(event.scheduledAt);
  // The provider gives a cancelled stop an estimate equal to its schedule, so this check is first.
  if (isCancelled) return { scheduledAt, expectedAt: null, expected: 'Cancelled', isActual: false };
  if (event.report === 'delayed') {
    return { scheduledAt, expectedAt: null, expected: 'Delayed', isActual: false };
  }
  if (event.liveAt === null) {
    return { scheduledAt, expectedAt: scheduledAt, expected: 'No report', isActual: false };
  }
  const expectedAt = formatLondonDateTime(event.liveAt);
  return {
    scheduledAt,
    expectedAt,
    expected: event.liveAt === event.scheduledAt ? 'On time' : getClockTime(expectedAt),
    isActual: event.report === 'actual',
  };
}
