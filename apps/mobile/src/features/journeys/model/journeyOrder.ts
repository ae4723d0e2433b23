import type { Journey, WindowTimes } from './journey';

export const sectionNames = ['spotlight', 'active', 'other'] as const;
export type SectionName = (typeof sectionNames)[number];

function getMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Windows use the device's local time, and include both ends. */
export function isWindowActive(window: WindowTimes, now: Date): boolean {
  const minute = now.getHours() * 60 + now.getMinutes();
  const start = getMinuteOfDay(window.start);
  const end = getMinuteOfDay(window.end);
  const hasStartedToday = window.days.includes(now.getDay()) && minute >= start;
  if (start <= end) return hasStartedToday && minute <= end;

  const yesterday = (now.getDay() + 6) % 7;
  return hasStartedToday || (window.days.includes(yesterday) && minute <= end);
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
