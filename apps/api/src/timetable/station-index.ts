import { bundledStations, DEFAULT_INTERCHANGE_MINUTES, type Station } from '@rightaway/shared';
import type { TiplocRecord } from './schedule-reader';
import type { OperatorChangeRecord, StationRecord } from './station-records';
import { NO_STATION, type TimetableStation } from './timetable';

const bundledNameByCrs = new Map(bundledStations.map(({ crs, name }) => [crs, name]));

/** Converts the feed's capitals, as in "ST JOHN'S-ON-SEA", to "St John's-on-Sea". */
function toProperName(feedName: string): string {
  return feedName
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<![a-z'])[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/(?<=[ -])(And|By|For|In|Of|On|The|Under|Upon)(?=[ -])/g, (word) =>
      word.toLowerCase(),
    );
}

/** Numbers the feed's stations. The MSN file describes them, and TI records fill its gaps. */
export class StationIndex {
  readonly stations: TimetableStation[] = [];
  /** Holds minor codes as well as main ones. */
  readonly stationByCrs = new Map<string, number>();
  private readonly stationByTiploc = new Map<string, number>();
  private readonly msnStationCount: number;

  constructor(
    stationRecords: readonly StationRecord[],
    tiplocRecords: readonly TiplocRecord[],
    private readonly operatorChanges: readonly OperatorChangeRecord[],
  ) {
    const mainRecordsFirst = stationRecords.toSorted(
      (a, b) => Number(a.isSubsidiary) - Number(b.isSubsidiary),
    );
    for (const record of mainRecordsFirst) this.addTiploc(record.tiploc, record);
    for (const { minorCrs, tiploc } of stationRecords) {
      if (!this.stationByCrs.has(minorCrs))
        this.stationByCrs.set(minorCrs, this.findStation(tiploc));
    }
    this.msnStationCount = this.stations.length;

    const defaults = { isMajor: false, interchangeMinutes: DEFAULT_INTERCHANGE_MINUTES };
    for (const { tiploc, crs, name } of tiplocRecords) {
      if (!this.stationByTiploc.has(tiploc)) this.addTiploc(tiploc, { crs, name, ...defaults });
    }
  }

  /** Returns the station at `tiploc`, which in the ZTR file is a code padded with dashes. */
  findStation(tiploc: string): number {
    const station = tiploc.endsWith('----')
      ? this.stationByCrs.get(tiploc.slice(0, 3))
      : this.stationByTiploc.get(tiploc);
    return station ?? NO_STATION;
  }

  /**
   * Returns the MSN stations that are bundled or have one of `trainTiplocs`. ZTR locations do not
   * count: their trains are Irish, heritage or fictitious.
   */
  listPassengerStations(trainTiplocs: readonly string[]): Station[] {
    const trainStations = new Set(trainTiplocs.map((tiploc) => this.stationByTiploc.get(tiploc)));
    return this.stations
      .slice(0, this.msnStationCount)
      .filter(({ crs }, station) => bundledNameByCrs.has(crs) || trainStations.has(station))
      .map(({ crs, name, isMajor, interchangeMinutes }) => ({
        crs,
        name,
        isMajor,
        interchangeMinutes,
      }));
  }

  private addTiploc(tiploc: string, { crs, name, isMajor, interchangeMinutes }: Station): void {
    let station = this.stationByCrs.get(crs);
    if (station === undefined) {
      station = this.stations.length;
      this.stationByCrs.set(crs, station);
      this.stations.push({
        crs,
        name: bundledNameByCrs.get(crs) ?? toProperName(name),
        isMajor,
        interchangeMinutes,
        operatorChanges: this.operatorChanges.filter((change) => change.crs === crs),
      });
    }
    this.stationByTiploc.set(tiploc, station);
  }
}
