import { buildSearchIndex, searchStations } from '@/features/stations/model/stationSearch';
import { shortenStationName, syncStations } from '@/features/stations/model/stationStore';
import { stations } from '../support/builders';

const index = buildSearchIndex(stations.values());
const findFirstCode = (query) => searchStations(index, query)[0]?.crs;

test.each([
  ['kgx', 'KGX'],
  ['kings x', 'KGX'],
  ["King's Cross", 'KGX'],
  ['King’s Cross', 'KGX'],
  ['kingscross', 'KGX'],
  ['st pancras', 'STP'],
  ['St. Pancras', 'STP'],
  ['saint albans', 'SAC'],
  ['elephant and castle', 'EPH'],
  [' READING ', 'RDG'],
  ['reading station', 'RDG'],
  ['Rhoose Cardiff International Airport', 'RIA'],
  ['man picc', 'MAN'],
  ['liverpool st', 'LST'],
  ['clapham jn', 'CLJ'],
  ['stoke on trent', 'SOT'],
  ['padington', 'PAD'],
  ['waterloo', 'WAT'],
  ['zzzz', undefined],
  ['(*', undefined],
])('"%s" finds %s first', (query, expected) => {
  expect(findFirstCode(query)).toBe(expected);
});

test('every station is the first result for its own name', () => {
  const notFirst = [...stations.values()].filter(({ name, crs }) => findFirstCode(name) !== crs);
  expect(notFirst).toEqual([]);
});

test.each([
  ['London Paddington', 'Paddington'],
  ['London Bridge', 'London Bridge'],
  ['London Road (Brighton)', 'London Road (Brighton)'],
])('%s is shortened to %s', (name, expected) => {
  expect(shortenStationName(name)).toBe(expected);
});

test('the station list is requested with the ETag of the stored copy', async () => {
  const getStations = jest
    .fn()
    .mockResolvedValue({ etag: '"v2"', stations: [stations.get('RDG')] });

  await syncStations({ getStations });
  await syncStations({ getStations });

  expect(getStations.mock.calls).toEqual([[null], ['"v2"']]);
});
