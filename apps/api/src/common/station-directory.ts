import { Injectable } from '@nestjs/common';
import { bundledStations, type Station } from '@rightaway/shared';
import { ApiError } from './api-error';

function indexByCrs(stations: readonly Station[]): Map<string, Station> {
  return new Map(stations.map((station) => [station.crs, station]));
}

/** The bundled station list, overlaid with the stations of the current timetable. */
@Injectable()
export class StationDirectory {
  private stations = bundledStations;
  private stationsByCrs = indexByCrs(bundledStations);

  /** Returns the same array until the next `replaceAll`. */
  getAll(): readonly Station[] {
    return this.stations;
  }

  find(crs: string): Station | undefined {
    return this.stationsByCrs.get(crs);
  }

  /** Like `find`, but throws a 400 for an unknown `crs`. */
  getOrThrow(crs: string): Station {
    const station = this.find(crs);
    if (!station) throw new ApiError(400, 'unknown_station', `Unknown station code ${crs}`);
    return station;
  }

  /** Replaces the overlay. Bundled stations that are missing from `stations` stay valid. */
  replaceAll(stations: readonly Station[]): void {
    this.stationsByCrs = indexByCrs([...bundledStations, ...stations]);
    this.stations = [...this.stationsByCrs.values()];
  }
}
