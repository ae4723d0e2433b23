import stationRecords from 'uk-railway-stations/stations.json' with { type: 'json' };

export interface Station {
  crs: string;
  name: string;
  /** Kilometres on a plane that approximates the National Grid. */
  eastingKm: number;
  northingKm: number;
}

const KM_PER_DEGREE = 111.2;
const GRID_ORIGIN = { latitude: 49, longitude: -2, eastingKm: 400, northingKm: -100 };

export const stations: readonly Station[] = stationRecords.map((record) => {
  const kmPerLongitudeDegree = KM_PER_DEGREE * Math.cos((record.lat * Math.PI) / 180);
  return {
    crs: record.crsCode,
    name: record.stationName,
    eastingKm: GRID_ORIGIN.eastingKm + (record.long - GRID_ORIGIN.longitude) * kmPerLongitudeDegree,
    northingKm: GRID_ORIGIN.northingKm + (record.lat - GRID_ORIGIN.latitude) * KM_PER_DEGREE,
  };
});

const stationByCrs = new Map(stations.map((station) => [station.crs, station]));

export function isKnownCrs(crs: string): boolean {
  return stationByCrs.has(crs);
}

export function getStation(crs: string): Station {
  const station = stationByCrs.get(crs);
  if (!station) throw new Error(`Unknown station code "${crs}"`);
  return station;
}

export function getDistanceKm(from: Station, to: Station): number {
  return Math.sqrt((from.eastingKm - to.eastingKm) ** 2 + (from.northingKm - to.northingKm) ** 2);
}
