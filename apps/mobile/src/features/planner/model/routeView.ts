import {
  getCalendarDate,
  getClockTime,
  MS_PER_MINUTE,
  type PlannedRoute,
  type Segment,
} from '@rightaway/shared';
import type { IconName } from '@/components/ui';
import { MAX_LEGS, type LegStations } from '@/features/journeys';
import {
  formatCount,
  formatDate,
  formatDuration,
  formatFacts,
  UNKNOWN_VALUE,
} from '@/services/format';

export const segmentModes: Record<Segment['mode'], { name: string; icon: IconName }> = {
  train: { name: 'Train', icon: 'train-outline' },
  walk: { name: 'Walk', icon: 'walk-outline' },
  bus: { name: 'Bus', icon: 'bus-outline' },
  metro: { name: 'Metro', icon: 'subway-outline' },
  tube: { name: 'Tube', icon: 'subway-outline' },
  ferry: { name: 'Ferry', icon: 'boat-outline' },
  transfer: { name: 'Transfer', icon: 'swap-horizontal-outline' },
};

export function getMinutesBetween(start: string, end: string): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE);
}

export function formatRouteSummary({ departAt, arriveAt, changes }: PlannedRoute): string {
  const changeText = changes === 0 ? 'no changes' : formatCount(changes, 'change');
  return `${formatDuration(getMinutesBetween(departAt, arriveAt))} · ${changeText}`;
}

/** Returns the day of `dateTime`, or null when it is `requestedDate`. */
export function formatOtherDay(dateTime: string, requestedDate: string): string | null {
  const date = getCalendarDate(dateTime);
  return date === requestedDate ? null : formatDate(date);
}

/** `routes` are in score order, so the first is the best. */
export function listRouteLabels(route: PlannedRoute, routes: readonly PlannedRoute[]): string[] {
  if (routes.length < 2) return [];
  const firstArrival = Math.min(...routes.map(({ arriveAt }) => Date.parse(arriveAt)));
  const earliest = routes.find(({ arriveAt }) => Date.parse(arriveAt) === firstArrival);
  return [
    ...(route === routes[0] ? ['Best route'] : []),
    ...(route === earliest ? ['Earliest arrival'] : []),
  ];
}

export function describeSegment(segment: Segment): { title: string; caption: string } {
  const { mode, fromName, toName, departAt, arriveAt, operator, calls } = segment;
  const modeName = segmentModes[mode].name;
  if (segment.isLink) {
    return {
      title: `${modeName} to ${toName}`,
      caption: `${getMinutesBetween(departAt, arriveAt)} min from ${fromName}`,
    };
  }
  const facts = [
    mode !== 'train' && modeName,
    operator ?? UNKNOWN_VALUE,
    calls.length === 0 ? 'non-stop' : formatCount(calls.length, 'stop'),
    `arr ${getClockTime(arriveAt)}`,
  ];
  return { title: `${fromName} → ${toName}`, caption: formatFacts(facts) };
}

/** Returns the route as a journey's legs, or null if it has too many or a link between two. */
export function convertToLegs({ segments }: PlannedRoute): LegStations[] | null {
  const timetabled = segments.filter((segment) => !segment.isLink);
  const hasInnerLink = segments.slice(1, -1).some((segment) => segment.isLink);
  if (hasInnerLink || timetabled.length === 0 || timetabled.length > MAX_LEGS) return null;
  return timetabled.map(({ fromCrs, toCrs }) => ({ sourceCrs: [fromCrs], destCrs: [toCrs] }));
}
