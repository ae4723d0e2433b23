import { getClockTime, type Portion, type VehicleMode } from '@rightaway/shared';
import type { IconName } from '@/components/ui';
import { getShortStationName, shortenStationName, type StationMap } from '@/features/stations';
import { formatCount, formatFacts, UNKNOWN_VALUE } from '@/services/format';
import type { Tone } from '@/theme';
import type { Ride } from './ride';

export interface Badge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export interface PlatformView {
  mode: VehicleMode;
  number: string | null;
  hasChanged: boolean;
}

export interface TrainRowView {
  time: string;
  status: Badge;
  title: string;
  lines: string[];
  badges: Badge[];
  platform: PlatformView;
  isCancelled: boolean;
  isPast: boolean;
}

export const vehicleNames: Record<VehicleMode, string> = {
  train: 'Train',
  bus: 'Bus',
  ferry: 'Ferry',
};

/** `estimate` is "HH:MM" or one of the contract's estimate words. */
export function describeEstimate(estimate: string | null, isLive: boolean): Badge {
  if (estimate === 'Cancelled') return { label: estimate, tone: 'red' };
  if (estimate === 'No report' || estimate === null) return { label: 'No report', tone: 'neutral' };
  const label = estimate === 'On time' || estimate === 'Delayed' ? estimate : `Exp ${estimate}`;
  if (!isLive) return { label, tone: 'neutral' };
  return { label, tone: estimate === 'On time' ? 'green' : 'amber' };
}

function describeStatus({ status, etdFrom, departAt, stdFrom, freshness }: Ride): Badge {
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'red' };
  const departTime = departAt === null ? stdFrom : getClockTime(departAt);
  if (status === 'departed') {
    return { label: etdFrom === 'No report' ? 'Departed' : `Left ${departTime}`, tone: 'neutral' };
  }
  if (freshness === 'wasDue') {
    return { label: departTime === stdFrom ? 'Was due' : `Was due ${departTime}`, tone: 'neutral' };
  }
  return describeEstimate(etdFrom, freshness === 'live');
}

export function formatPortion({ kind, stationName, destinationName, position }: Portion): string {
  if (kind === 'join') return `Joins another train at ${stationName}: stay on board`;
  const portionName = position ?? shortenStationName(destinationName);
  return `Divides at ${stationName}: travel in the ${portionName} portion`;
}

/** `stationName` is given when the row must say which destination it means. */
function formatArrival(ride: Ride, stationName?: string): string | null {
  if (ride.toCrs === null) return null;
  const prefix = ride.etaTo === 'No report' ? 'Due' : 'Arr';
  const unknownTime = ride.etaTo === 'Delayed' ? 'delayed' : UNKNOWN_VALUE;
  const time = ride.arriveAt === null ? unknownTime : getClockTime(ride.arriveAt);
  return [prefix, stationName, time].filter(Boolean).join(' ');
}

function formatTerminus({ destinationName, via }: Ride): string {
  return via === null ? destinationName : `${destinationName} ${via}`;
}

function describeFacts(ride: Ride, arrivalStationName: string | undefined): string[] {
  const operator = ride.operator ?? UNKNOWN_VALUE;
  if (ride.status === 'cancelled') return [ride.reason ?? operator];
  const carriages =
    ride.carriages === null ? UNKNOWN_VALUE : formatCount(ride.carriages, 'carriage');
  const facts = [
    formatArrival(ride, arrivalStationName),
    operator,
    ride.mode === 'train' && carriages,
  ];
  return [formatFacts(facts)];
}

export function describePlatformChange({ platform, platformHistory }: Ride): Badge[] {
  const previousPlatform = platform === null ? undefined : platformHistory.at(-2);
  return previousPlatform
    ? [{ label: `Platform changed from ${previousPlatform}`, tone: 'amber' }]
    : [];
}

export function describeRide(ride: Ride, arrivalStationName?: string): TrainRowView {
  const isCancelled = ride.status === 'cancelled';
  const badges = describePlatformChange(ride);
  const hasChanged = badges.length > 0;
  if (ride.mode === 'bus') badges.push({ label: 'Bus, not a train', tone: 'amber', icon: 'bus' });

  if (ride.portion && !isCancelled)
    badges.push({ label: formatPortion(ride.portion), tone: 'brand' });
  return {
    time: ride.stdFrom,
    status: describeStatus(ride),
    title: formatTerminus(ride),
    lines: describeFacts(ride, arrivalStationName),
    badges,
    platform: {
      mode: ride.mode,
      number: ride.platform,
      hasChanged,
    },
    isCancelled,
    isPast: ride.status === 'departed' || ride.freshness === 'wasDue',
  };
}

export function describeLegRow(ride: Ride, stations: StationMap): TrainRowView {
  const view = describeRide(ride);
  const toName =
    ride.toCrs === null ? ride.destinationName : getShortStationName(stations, ride.toCrs);
  return {
    ...view,
    title: `${getShortStationName(stations, ride.fromCrs)} → ${toName}`,
    lines: [`${vehicleNames[ride.mode]} to ${formatTerminus(ride)}`, ...view.lines],
  };
}
