import { getClockTime } from '@rightaway/shared';
import type { LegStations } from '@/features/journeys';
import { getShortStationName, type StationMap } from '@/features/stations';
import {
  describeRide,
  isBoardable,
  type Badge,
  type Ride,
  type TrainRowView,
} from '@/features/trains';
import { UNKNOWN_VALUE } from '@/services/format';
import type { Change } from './entries';

export interface ChangeView {
  margin: Badge;
  details: string[];
}

/** Describes how `other`, the same train between another pair, differs from the row's `ride`. */
function describeOtherRide(ride: Ride, other: Ride, stations: StationMap): string[] {
  const isOtherSource = other.fromCrs !== ride.fromCrs && other.toCrs === ride.toCrs;
  const isOtherDestination = other.fromCrs === ride.fromCrs && other.toCrs !== ride.toCrs;
  if (!isBoardable(ride) || (!isOtherSource && !isOtherDestination)) return [];
  const name = getShortStationName(stations, isOtherSource ? other.fromCrs : (other.toCrs ?? ''));
  if (other.status === 'cancelled') return [`Not calling at ${name}`];
  const dateTime = isOtherSource ? other.departAt : other.arriveAt;
  const time = dateTime === null ? 'delayed' : getClockTime(dateTime);
  return [
    isOtherSource
      ? `Also from ${name} ${time}, plat ${other.platform ?? UNKNOWN_VALUE}`
      : `Also to ${name} ${time}`,
  ];
}

export function describeDirectRow(
  ride: Ride,
  otherRides: readonly Ride[],
  leg: LegStations,
  stations: StationMap,
): TrainRowView {
  const labelledCrs = leg.destCrs.length > 1 && ride.toCrs;
  const view = describeRide(
    ride,
    labelledCrs ? getShortStationName(stations, labelledCrs) : undefined,
  );
  const sourceLines =
    leg.sourceCrs.length > 1 ? [`From ${getShortStationName(stations, ride.fromCrs)}`] : [];
  const otherLines = otherRides.flatMap((other) => describeOtherRide(ride, other, stations));
  return { ...view, lines: [...sourceLines, ...view.lines, ...otherLines] };
}

function describeMargin({ level, minutes, inbound, onward }: Change): Badge {
  const greenTone =
    inbound.freshness === 'live' && onward.freshness === 'live' ? 'green' : 'neutral';
  if (level === 'sameTrain') return { label: 'Stay on this train', tone: greenTone, icon: 'train' };
  if (minutes === null)
    return { label: 'Time to change unknown', tone: 'neutral', icon: 'help-circle' };
  if (level === 'red') return { label: `−${-minutes} min`, tone: 'red', icon: 'close-circle' };
  const label = `${minutes} min to change`;
  if (level === 'amber') return { label, tone: 'amber', icon: 'warning' };
  return {
    label,
    tone: greenTone,
    icon: greenTone === 'green' ? 'checkmark-circle' : 'time-outline',
  };
}

function formatPlatforms({ platformTo }: Ride, { platform, mode }: Ride): string[] {
  if (mode !== 'train' || (platformTo === null && platform === null)) return [];
  return [
    platformTo === platform
      ? 'Same platform'
      : `Plat ${platformTo ?? UNKNOWN_VALUE} → ${platform ?? UNKNOWN_VALUE}`,
  ];
}

function formatFallback({ stdFrom, etdFrom, status }: Ride): string {
  return status === 'late' ? `${stdFrom} (exp ${etdFrom})` : stdFrom;
}

export function describeChange(change: Change, stations: StationMap): ChangeView {
  const { level, minutes, inbound, onward, fallback } = change;
  const margin = describeMargin(change);
  if (level === 'sameTrain') return { margin, details: [] };

  const details = formatPlatforms(inbound, onward);
  const advisedMinutes = stations.get(onward.fromCrs)?.interchangeMinutes ?? 0;
  if (level === 'red') details.unshift('Likely to be missed');
  if (level === 'red' || level === 'amber') {
    details.push(`If missed: ${fallback ? formatFallback(fallback) : 'no later train listed'}`);
  }
  if (level === 'green' && minutes !== null && minutes < advisedMinutes)
    details.push(`Station advises ${advisedMinutes} min`);
  if (inbound.etaTo === 'No report' || onward.etdFrom === 'No report')
    details.push('By the timetable, not live');
  return { margin, details };
}
