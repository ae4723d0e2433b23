import {
  MS_PER_MINUTE,
  type CallingPoint,
  type CallTime,
  type TrackedService,
} from '@rightaway/shared';
import type { Badge } from '@/features/trains';
import type { UserStops } from './userStops';

interface Position {
  /** The stop that the service is at, or has most recently left. */
  current: CallingPoint | undefined;
  next: CallingPoint | undefined;
}

export function findPosition(stops: readonly CallingPoint[]): Position {
  const current = stops.filter(({ state }) => state === 'at' || state === 'passed').at(-1);
  const laterStops = stops.slice(current ? stops.indexOf(current) + 1 : 0);
  return { current, next: laterStops.find(({ state }) => state === 'upcoming') };
}

function getDelayMinutes({ scheduledAt, expectedAt }: CallTime): number {
  return (Date.parse(expectedAt ?? scheduledAt) - Date.parse(scheduledAt)) / MS_PER_MINUTE;
}

/** Returns the next arrival or departure, or the final arrival of a service that has finished. */
function findNextCallTime({ current, next }: Position): CallTime | null {
  if (!next) return current?.arrival ?? null;
  if (current?.state === 'at' && current.departure) return current.departure;
  return current ? (next.arrival ?? next.departure) : (next.departure ?? next.arrival);
}

export function formatHeadline(service: TrackedService, isLive: boolean): string {
  const position = findPosition(service.callingPoints);
  const { current, next } = position;
  if (!current && !next) return `This ${service.mode} is cancelled`;
  if (service.mode !== 'train') return `This ${service.mode} has no live position`;
  if (!current)
    return `${isLive ? 'Not yet left' : 'Starts from'} ${next?.name ?? service.originName}`;

  const platformSuffix = current.platform === null ? '' : `, platform ${current.platform}`;
  if (!next) return `Arrived at ${current.name}${platformSuffix}`;
  if (current.state === 'at')
    return `${isLive ? 'At' : 'Last seen at'} ${current.name}${platformSuffix}`;

  const callTime = findNextCallTime(position);
  const delayMinutes = callTime ? getDelayMinutes(callTime) : 0;
  const delaySuffix = delayMinutes > 0 ? `, ${delayMinutes} min late` : '';
  return `${isLive ? 'Between' : 'Last seen between'} ${current.name} and ${next.name}${delaySuffix}`;
}

export function describeRunningState(
  service: TrackedService,
  { boarding, alighting }: UserStops,
  isLive: boolean,
): Badge {
  const callTime = findNextCallTime(findPosition(service.callingPoints));
  if (!callTime || boarding?.departure?.expected === 'Cancelled')
    return { label: 'Cancelled', tone: 'red' };
  if (boarding && !boarding.departure)
    return { label: `Terminates at ${boarding.name}`, tone: 'red' };
  if (alighting?.state === 'cancelled')
    return { label: `Not calling at ${alighting.name}`, tone: 'red' };
  if (!isLive) return { label: 'Not live', tone: 'neutral' };
  if (callTime.expected === 'No report') return { label: 'No report', tone: 'neutral' };
  if (callTime.expected === 'Delayed') return { label: 'Delayed', tone: 'amber' };
  const delayMinutes = getDelayMinutes(callTime);
  return delayMinutes > 0
    ? { label: `${delayMinutes} min late`, tone: 'amber' }
    : { label: 'On time', tone: 'green' };
}
