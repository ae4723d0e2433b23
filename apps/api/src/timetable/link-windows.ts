import type { Link, LinkWindow, Mode } from '../routing/model';
import { includesDay } from './calendar';
import type { TimeSpan } from './time-span';
import type { LinkedPair, LinkRule } from './timetable';

interface ModeWindow extends LinkWindow {
  mode: Mode;
}

/** Returns the parts of `window` that lie outside `other`. */
function subtractWindow(window: ModeWindow, other: LinkWindow): ModeWindow[] {
  const before = { ...window, end: Math.min(window.end, other.start - 1) };
  const after = { ...window, start: Math.max(window.start, other.end + 1) };
  return [before, after].filter(({ start, end }) => start <= end);
}

function overlaps(window: LinkWindow, other: { start: number; end: number }): boolean {
  return Math.max(window.start, other.start) <= Math.min(window.end, other.end);
}

/** Returns disjoint windows. Where rules overlap, the highest priority wins, then the quickest. */
function resolveWindows(rules: readonly LinkRule[], span: TimeSpan): ModeWindow[] {
  const windows: ModeWindow[] = [];
  for (const rule of rules.toSorted((a, b) => b.priority - a.priority || a.minutes - b.minutes)) {
    for (const day of span.days) {
      if (!includesDay(rule, day)) continue;
      const window = {
        start: span.convertClockTime(day, rule.startTime),
        end: span.convertClockTime(day, rule.endTime),
        minutes: rule.minutes,
        mode: rule.mode,
      };
      if (!overlaps(window, span)) continue;
      let parts = [window];
      for (const stronger of windows.filter((other) => overlaps(window, other))) {
        parts = parts.flatMap((part) => subtractWindow(part, stronger));
      }
      windows.push(...parts);
    }
  }
  return windows;
}

/** Returns the links that are in force during `span`: one per pair, mode and direction. */
export function listLinks(pairs: readonly LinkedPair[], span: TimeSpan): Link[] {
  return pairs.flatMap(({ stations: [first, second], rules }) => {
    const pairWindows = resolveWindows(rules, span);
    return [...new Set(pairWindows.map(({ mode }) => mode))].flatMap((mode) => {
      const windows = pairWindows.filter((window) => window.mode === mode);
      return [
        { from: first, to: second, mode, windows },
        { from: second, to: first, mode, windows },
      ];
    });
  });
}
