import { format } from 'date-fns/format';
import type { Journey, WindowTimes } from './journey';

export const sectionNames = ['spotlight', 'active', 'other'] as const;
export type SectionName = (typeof sectionNames)[number];

/** Windows use the device's local time, and include both ends. */
export function isWindowActive({ start, end, days }: WindowTimes, now: Date): boolean {
  const time = format(now, 'HH:mm');
  const hasStartedToday = days.includes(now.getDay()) && time >= start;
  if (start <= end) return hasStartedToday && time <= end;

  const yesterday = (now.getDay() + 6) % 7;
  return hasStartedToday || (days.includes(yesterday) && time <= end);
}

export function getSectionName(journey: Journey, now: Date): SectionName {
  if (journey.spotlight) return 'spotlight';
  return journey.windows.some((window) => isWindowActive(window, now)) ? 'active' : 'other';
}

export function groupJourneys(
  journeys: readonly Journey[],
  now: Date,
): Record<SectionName, Journey[]> {
  const groups: Record<SectionName, Journey[]> = { spotlight: [], active: [], other: [] };
  for (const journey of [...journeys].sort((a, b) => a.sortIndex - b.sortIndex)) {
    groups[getSectionName(journey, now)].push(journey);
  }
  return groups;
}
