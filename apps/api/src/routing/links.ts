import { getItem } from './collections';
import { UNREACHABLE, type Interchange, type Link } from './model';
import { getChangePenalty, getLinkPenalty } from './penalty';

export interface NetworkLink extends Link {
  minMinutes: number;
  /** The change times at the two ends, which apply where a trip is left or boarded. */
  alightingMinutes: number;
  boardingMinutes: number;
  /** Penalty steps when the link is the first leg, lies between two trips, or is the last leg. */
  firstLegPenalty: number;
  middleLegPenalty: number;
  lastLegPenalty: number;
}

export function createNetworkLink(
  { from, to, mode, windows }: Link,
  stations: readonly Interchange[],
  { isMirrored }: { isMirrored: boolean },
): NetworkLink {
  const fromStation = getItem(stations, from);
  const toStation = getItem(stations, to);
  // A change counts where the passenger really alights, whichever way the search runs.
  const [realFrom, realTo] = isMirrored ? [toStation, fromStation] : [fromStation, toStation];
  return {
    from,
    to,
    mode,
    windows: windows.toSorted((a, b) => a.start - b.start),
    minMinutes: Math.min(UNREACHABLE, ...windows.map((window) => window.minutes)),
    alightingMinutes: fromStation.interchangeMinutes,
    boardingMinutes: toStation.interchangeMinutes,
    firstLegPenalty: getLinkPenalty(mode, toStation),
    middleLegPenalty: getChangePenalty(realFrom) + getLinkPenalty(mode, realTo),
    lastLegPenalty: getLinkPenalty(mode, fromStation),
  };
}

/** Returns the earliest arrival over `link` from `readyTime`, waiting if that helps. */
export function getLinkArrival({ windows }: NetworkLink, readyTime: number): number {
  let arrival = UNREACHABLE;
  for (const { start, end, minutes } of windows) {
    if (start >= arrival) break;
    if (end >= readyTime) arrival = Math.min(arrival, Math.max(start, readyTime) + minutes);
  }
  return arrival;
}

/** Returns the latest departure over `link` that arrives at exactly `arrival`. */
export function getLinkDeparture({ windows }: NetworkLink, arrival: number): number {
  const departures = windows
    .filter(({ start, end, minutes }) => start <= arrival - minutes && arrival - minutes <= end)
    .map(({ minutes }) => arrival - minutes);
  return Math.max(...departures);
}
