import { getItem } from '../arrays';
import { Random } from '../random';
import type { Call, CallKind, Pattern } from '../schedule/model';
import { splitCodes, type RoutePoint, type Service } from './corridor';
import { getPlatformCount } from './hubs';
import { PROFILES } from './profiles';
import { getDistanceKm, getStation } from './stations';

export type Direction = 'outbound' | 'inbound';

const COUPLING_DWELL_MINUTES = 5;

function choosePlatform(service: Service, crs: string, direction: Direction, routeKey: string) {
  const entry = splitCodes(service.platforms ?? '').find((item) => item.startsWith(`${crs}:`));
  if (entry) return getItem(entry.slice(4).split('/'), direction === 'outbound' ? 0 : -1);

  const pairCount = Math.floor((getPlatformCount(crs) ?? 2) / 2);
  const pairNumber = new Random(`${crs}:${routeKey}`).nextInteger(1, pairCount);
  return String(direction === 'outbound' ? 2 * pairNumber : 2 * pairNumber - 1);
}

function getDwellMinutes(service: Service, crs: string): number {
  if (service.portion?.startsWith(crs)) return COUPLING_DWELL_MINUTES;
  const { dwellMinutes, hubDwellMinutes } = PROFILES[service.profile];
  return getPlatformCount(crs) === undefined ? dwellMinutes : hubDwellMinutes;
}

/** Calculates the times and platforms of `service` along `route`, which is in running order. */
export function buildPattern(
  service: Service,
  route: readonly RoutePoint[],
  direction: Direction,
): Pattern {
  const { mode, category, speedKph, stopPenaltyMinutes } = PROFILES[service.profile];
  const { operatorCode, hasReplacementBuses } = service;
  const routeKey = `${operatorCode}:${service.profile}:${route.length}`;
  const calls: Call[] = [];

  function addCall(crs: string, kind: CallKind, arrival: number, departure = arrival): void {
    const hasPlatform = mode === 'train' && kind !== 'pass' && kind !== 'junction';
    calls.push({
      crs,
      kind,
      arrivalOffset: Math.round(arrival),
      departureOffset: Math.round(departure),
      platform: hasPlatform ? choosePlatform(service, crs, direction, routeKey) : undefined,
      carriages: service.carriages,
    });
  }

  let previousStation = getStation(getItem(route, 0).crs);
  let elapsedMinutes = 0;
  addCall(previousStation.crs, 'origin', 0);
  for (const point of route.slice(1)) {
    const station = getStation(point.crs);
    elapsedMinutes += (getDistanceKm(previousStation, station) / speedKph) * 60;
    previousStation = station;
    if (!point.isStop) {
      addCall(point.crs, 'pass', elapsedMinutes);
    } else if (point === route.at(-1)) {
      if (mode === 'train') addCall(point.crs, 'junction', elapsedMinutes);
      addCall(point.crs, 'terminus', elapsedMinutes + stopPenaltyMinutes + 1);
    } else {
      const arrival = elapsedMinutes + stopPenaltyMinutes;
      elapsedMinutes = arrival + getDwellMinutes(service, point.crs);
      addCall(point.crs, 'stop', arrival, elapsedMinutes);
    }
  }
  return { operatorCode, mode, category, calls, hasReplacementBuses };
}
