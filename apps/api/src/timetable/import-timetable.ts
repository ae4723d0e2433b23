import { NO_TIME } from '../routing/model';
import { findMember, getMember, listMembers, type FeedMember } from './feed-archive';
import { readFeedDate } from './feed-date';
import { describeError, FeedError } from './feed-error';
import { openFeedZip } from './feed-source';
import { groupLinkRecords, parseLinkRecord } from './link-records';
import { CHANGES_ONLY_MESSAGE, ScheduleReader } from './schedule-reader';
import { StationIndex } from './station-index';
import { parseOperatorChangeRecord, parseStationRecord } from './station-records';
import { NO_STATION, type ScheduleCalls, type Timetable } from './timetable';

async function readSchedules(members: readonly FeedMember[]): Promise<ScheduleReader> {
  const reader = new ScheduleReader();
  for (const member of [getMember(members, 'MCA'), findMember(members, 'ZTR')]) {
    if (!member) continue;
    await member.forEachLine((line) => reader.readLine(line));
    reader.finishFile(member.name);
    if (reader.callReader.rowCount === 0) {
      throw new FeedError(`${member.name} is empty: it has no passenger schedules`);
    }
  }
  return reader;
}

/** Returns the TIPLOCs that have a public call, and those that have one by a train. */
function findServedTiplocs(reader: ScheduleReader, calls: ScheduleCalls, tiplocs: string[]) {
  const publicFlags = new Uint8Array(tiplocs.length);
  const trainFlags = new Uint8Array(tiplocs.length);
  for (const schedules of reader.schedulesByUid.values()) {
    for (const { startRow, endRow, mode } of schedules) {
      for (let row = startRow; row < endRow; row++) {
        if (calls.arrivals[row] === NO_TIME && calls.departures[row] === NO_TIME) continue;
        const location = calls.locations[row] ?? 0;
        publicFlags[location] = 1;
        if (mode === 'train') trainFlags[location] = 1;
      }
    }
  }
  return {
    publicTiplocs: [...new Set(tiplocs.filter((_, location) => publicFlags[location]))],
    trainTiplocs: tiplocs.filter((_, location) => trainFlags[location]),
  };
}

async function readTimetable(members: readonly FeedMember[]): Promise<Timetable> {
  if (findMember(members, 'CFA')) throw new FeedError(CHANGES_ONLY_MESSAGE);
  const stationMember = getMember(members, 'MSN');
  const stationRecords = await stationMember.parseRecords(parseStationRecord);
  if (stationRecords.length === 0) {
    throw new FeedError(`${stationMember.name} is empty: it has no stations`);
  }
  const linkRecords = await findMember(members, 'ALF')?.parseRecords(parseLinkRecord);
  const operatorChanges = await findMember(members, 'TSI')?.parseRecords(parseOperatorChangeRecord);
  const reader = await readSchedules(members);

  const index = new StationIndex(stationRecords, reader.tiplocRecords, operatorChanges ?? []);
  const calls = reader.callReader.getCalls();
  const tiplocs = [...reader.callReader.locationByKey.keys()].map((key) => key.slice(0, 7));
  const { publicTiplocs, trainTiplocs } = findServedTiplocs(reader, calls, tiplocs);
  return {
    date: await readFeedDate(members),
    stations: index.stations,
    passengerStations: index.listPassengerStations(trainTiplocs),
    stationByLocation: Int16Array.from(tiplocs, (tiploc) => index.findStation(tiploc)),
    unknownTiplocs: publicTiplocs
      .filter((tiploc) => index.findStation(tiploc) === NO_STATION)
      .map((tiploc) => tiploc.trim()),
    schedulesByUid: reader.schedulesByUid,
    scheduleCount: reader.scheduleCount,
    calls,
    associationGroups: [...reader.associationsByKey.values()],
    linkedPairs: groupLinkRecords(linkRecords ?? [], index.stationByCrs),
  };
}

/** Reads the feed at `source`, a path or an http(s) URL. Every refusal is a `FeedError`. */
export async function importTimetable(source: string): Promise<Timetable> {
  const rejectAsUnreadable = (error: unknown) => {
    throw new FeedError(`the zip cannot be read: ${describeError(error)}`);
  };
  const zip = await openFeedZip(source).catch(rejectAsUnreadable);
  try {
    return await readTimetable(await listMembers(zip).catch(rejectAsUnreadable));
  } finally {
    zip.close();
  }
}
