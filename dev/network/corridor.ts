import type { PROFILES } from './profiles';

export interface ServiceOptions {
  /** Codes and ranges of the corridor's stations, such as 'PAD SLO MAI-DID'. Default: all. */
  stops?: string;
  /** Minutes between trains by day. Default: 30. */
  headway?: number;
  /** The minute of the day of the first outbound and first inbound train. Default: calculated. */
  firstMinutes?: [outbound: number, inbound: number];
  /** CRS:outbound/inbound entries, such as 'TWY:3/4 RDG:14'. Default: seeded. */
  platforms?: string;
  /** Half of the train divides at the first of these stations outbound, and joins inbound. */
  portion?: string;
  /** The line closes now and then, and buses replace its trains. */
  hasReplacementBuses?: boolean;
}

/** Trains that run in both directions at a fixed interval. */
export interface Service extends ServiceOptions {
  operatorCode: string;
  profile: keyof typeof PROFILES;
  /** 0 when the operator does not report it. */
  carriages: number;
}

export interface Corridor {
  name: string;
  /** Station codes in outbound order. A loop repeats some. */
  stations: readonly string[];
  services: readonly Service[];
}

export function splitCodes(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function defineService(
  operatorCode: string,
  profile: Service['profile'],
  carriages: number,
  options: ServiceOptions = {},
): Service {
  return { operatorCode, profile, carriages, ...options };
}

export function defineCorridor(name: string, stations: string, ...services: Service[]): Corridor {
  return { name, stations: splitCodes(stations), services };
}

export interface RoutePoint {
  crs: string;
  isStop: boolean;
}

/** Returns the corridor's stations from the first of `stops` to the last, in outbound order. */
export function resolveRoute({ name, stations }: Corridor, stops?: string): RoutePoint[] {
  if (stops === undefined) return stations.map((crs) => ({ crs, isStop: true }));

  const stopIndexes = new Set<number>();
  let searchIndex = 0;
  const findNextIndex = (crs: string) => {
    searchIndex = stations.indexOf(crs, searchIndex);
    if (searchIndex < 0) throw new Error(`Stop ${crs} is missing or out of order on "${name}"`);
    return searchIndex;
  };
  for (const range of splitCodes(stops)) {
    const firstIndex = findNextIndex(range.slice(0, 3));
    const lastIndex = findNextIndex(range.slice(-3));
    for (let index = firstIndex; index <= lastIndex; index++) stopIndexes.add(index);
  }
  return stations
    .map((crs, index) => ({ crs, isStop: stopIndexes.has(index) }))
    .slice(Math.min(...stopIndexes), Math.max(...stopIndexes) + 1);
}
