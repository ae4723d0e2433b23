import { bundledStations, stationSchema, type Station } from '@rightaway/shared';
import * as z from 'zod';
import { create } from 'zustand';
import type { RailApi } from '@/services/railApi';
import { readRecord, writeRecords } from '@/services/storage';

const RECORD_NAME = 'station-list';
const stationListSchema = z.object({
  etag: z.string().nullable(),
  stations: stationSchema.array(),
});

/** In these names "London" is not a prefix that commuters drop. */
const INSEPARABLE_LONDON_NAME = /^London (Bridge|Fields|Road)\b/;

export type StationMap = ReadonlyMap<string, Station>;

export function createStationMap(overlay: readonly Station[]): StationMap {
  return new Map([...bundledStations, ...overlay].map((station) => [station.crs, station]));
}

const useStationStore = create(() => ({ stations: createStationMap([]) }));

export function useStations(): StationMap {
  return useStationStore((state) => state.stations);
}

/** Returns `crs` itself for a station that is no longer listed, so that its journey still opens. */
export function getStationName(stations: StationMap, crs: string): string {
  return stations.get(crs)?.name ?? crs;
}

export function shortenStationName(name: string): string {
  return INSEPARABLE_LONDON_NAME.test(name) ? name : name.replace(/^London /, '');
}

export function getShortStationName(stations: StationMap, crs: string): string {
  return shortenStationName(getStationName(stations, crs));
}

/** Applies the stored station list, then the server's if it differs. Returns the ETag in use. */
export async function syncStations(railApi: RailApi): Promise<string | null> {
  // The record is only a cache, so an unreadable one is replaced.
  const stored = await readRecord(RECORD_NAME, stationListSchema).catch(() => null);
  if (stored) useStationStore.setState({ stations: createStationMap(stored.stations) });

  const storedEtag = stored?.etag ?? null;
  const fetched = await railApi.getStations(storedEtag);
  if (!fetched) return storedEtag;
  useStationStore.setState({ stations: createStationMap(fetched.stations) });
  await writeRecords({ [RECORD_NAME]: fetched });
  return fetched.etag;
}
