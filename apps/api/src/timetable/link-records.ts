import { getOrCreate } from '../routing/collections';
import type { Mode } from '../routing/model';
import { MINUTES_PER_DAY } from './calendar';
import { FeedError } from './feed-error';
import { parseInteger, parseSlashedDay, parseWeekdayMask, readTime } from './fields';
import type { LinkedPair, LinkRule } from './timetable';

const modeByName = new Map<string, Mode>([
  ['WALK', 'walk'],
  ['TUBE', 'tube'],
  ['BUS', 'bus'],
  ['METRO', 'metro'],
  ['TRAM', 'metro'],
  ['FERRY', 'ferry'],
]);

interface LinkRecord {
  originCrs: string;
  destinationCrs: string;
  rule: LinkRule;
}

/** Parses a line of the ALF file, such as `M=WALK,O=AAA,D=BBB,T=5,S=0001,E=2359,P=4`. */
export function parseLinkRecord(line: string): LinkRecord {
  const fields = line.trim().split(',');
  const getField = (key: string, defaultValue?: string) => {
    const value = fields.find((field) => field.startsWith(`${key}=`))?.slice(2) ?? defaultValue;
    if (value === undefined) throw new FeedError(`missing field ${key}`);
    return value;
  };
  const startTime = readTime(getField('S'));
  const endTime = readTime(getField('E'));
  return {
    originCrs: getField('O'),
    destinationCrs: getField('D'),
    rule: {
      mode: modeByName.get(getField('M')) ?? 'transfer',
      minutes: parseInteger('link time', getField('T')),
      startTime,
      endTime: endTime < startTime ? endTime + MINUTES_PER_DAY : endTime,
      priority: parseInteger('priority', getField('P')),
      firstDay: parseSlashedDay(getField('F', '01/01/2000')),
      lastDay: parseSlashedDay(getField('U', '31/12/2099')),
      weekdayMask: parseWeekdayMask(getField('R', '1111111')),
    },
  };
}

/** Groups `records` by their two stations, in either order. Unknown stations are left out. */
export function groupLinkRecords(
  records: readonly LinkRecord[],
  stationByCrs: ReadonlyMap<string, number>,
): LinkedPair[] {
  const pairsByKey = new Map<string, LinkedPair>();
  for (const { originCrs, destinationCrs, rule } of records) {
    const origin = stationByCrs.get(originCrs);
    const destination = stationByCrs.get(destinationCrs);
    if (origin === undefined || destination === undefined || origin === destination) continue;
    const stations: LinkedPair['stations'] =
      origin < destination ? [origin, destination] : [destination, origin];
    getOrCreate(pairsByKey, stations.join(), () => ({ stations, rules: [] })).rules.push(rule);
  }
  return [...pairsByKey.values()];
}
