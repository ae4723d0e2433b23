import { getShortStationName, getStationName, type StationMap } from '@/features/stations';
import type { LegStations, WindowTimes } from './journey';

/** Monday first, with each day's number in `Date.getDay`. */
export const weekdays = [
  { day: 1, name: 'Monday' },
  { day: 2, name: 'Tuesday' },
  { day: 3, name: 'Wednesday' },
  { day: 4, name: 'Thursday' },
  { day: 5, name: 'Friday' },
  { day: 6, name: 'Saturday' },
  { day: 0, name: 'Sunday' },
];

/** A longer route line would push the next train down the card. */
const MAX_NAMED_STATIONS = 5;

const dayRangeLabels: Partial<Record<string, string>> = {
  'Mon, Tue, Wed, Thu, Fri': 'Mon–Fri',
  'Mon, Tue, Wed, Thu, Fri, Sat': 'Mon–Sat',
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Every day',
};

/** Returns the name of a journey whose name was left blank, or null before it has a source. */
export function getDefaultName(legs: readonly LegStations[], stations: StationMap): string | null {
  const fromCrs = legs[0]?.sourceCrs[0];
  const toCrs = legs.at(-1)?.destCrs[0];
  if (!fromCrs) return null;
  const fromName = getStationName(stations, fromCrs);
  return toCrs ? `${fromName} to ${getStationName(stations, toCrs)}` : `From ${fromName}`;
}

export function formatAlternatives(crsCodes: readonly string[], stations: StationMap): string {
  return crsCodes.map((crs) => getShortStationName(stations, crs)).join(' or ');
}

export function formatRoute(legs: readonly LegStations[], stations: StationMap): string {
  const sourceCrs = legs[0]?.sourceCrs ?? [];
  if (legs[0]?.destCrs.length === 0)
    return `All trains from ${formatAlternatives(sourceCrs, stations)}`;

  const waypoints = [sourceCrs, ...legs.map((leg) => leg.destCrs)];
  const isAbbreviated = waypoints.flat().length > MAX_NAMED_STATIONS;
  return waypoints
    .map((crsCodes) => {
      if (crsCodes.length === 0) return 'any train';
      if (!isAbbreviated || crsCodes.length === 1) return formatAlternatives(crsCodes, stations);
      return `${formatAlternatives(crsCodes.slice(0, 1), stations)} +${crsCodes.length - 1}`;
    })
    .join(' → ');
}

export function formatWindow({ days, start }: WindowTimes): string {
  const dayList = weekdays
    .filter(({ day }) => days.includes(day))
    .map(({ name }) => name.slice(0, 3))
    .join(', ');
  return `${dayRangeLabels[dayList] ?? dayList} ${start}`;
}
