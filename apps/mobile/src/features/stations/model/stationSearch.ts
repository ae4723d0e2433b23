import type { Station } from '@rightaway/shared';
import { matchSorter } from 'match-sorter';
import { shortenStationName } from './stationStore';

export const MAX_QUERY_LENGTH = 60;
const MAX_FUZZY_RESULTS = 20;

const canonicalWords = new Map([
  ['saint', 'st'],
  ['x', 'cross'],
  ['rd', 'road'],
  ['jn', 'junction'],
  ['jct', 'junction'],
  ['intl', 'international'],
]);

interface IndexEntry {
  station: Station;
  name: string;
  /** The name without its "London" prefix. */
  shortName: string;
  /** Each word of the name after a space, so that a substring search finds a word's prefix. */
  wordList: string;
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .replace(/[&+]/g, ' and ')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

function normalizeName(text: string): string {
  return splitWords(text)
    .map((word) => canonicalWords.get(word) ?? word)
    .join(' ')
    .replace(/( (rail|railway|train))? station$/, '');
}

/** Returns the entries in tie-break order: London termini, major stations, then shorter names. */
export function buildSearchIndex(stations: Iterable<Station>): IndexEntry[] {
  const entries = Array.from(stations, (station) => {
    const name = normalizeName(station.name);
    const shortenedName = shortenStationName(station.name);
    const shortName = shortenedName === station.name ? name : normalizeName(shortenedName);
    return { station, name, shortName, wordList: ` ${name}`.replace(/ st\b/, ' st saint') };
  });
  return entries.sort(
    (a, b) =>
      Number(a.name === a.shortName) - Number(b.name === b.shortName) ||
      Number(b.station.isMajor) - Number(a.station.isMajor) ||
      a.name.length - b.name.length,
  );
}

export function searchStations(index: IndexEntry[], input: string): Station[] {
  const query = normalizeName(input);
  if (query === '') return [];
  const crs = input.trim().toUpperCase();
  const queryWords = query.split(' ');
  const wordPrefixes = queryWords.map((word) => ` ${word}`);

  const candidates = index.filter(
    ({ station, wordList }) =>
      station.crs === crs || wordPrefixes.every((prefix) => wordList.includes(prefix)),
  );
  const matches = new Set([
    ...candidates.filter(({ station }) => station.crs === crs),
    ...candidates.filter(({ name }) => name === query),
    ...candidates.filter(({ shortName }) => shortName === query),
    ...candidates.filter(
      ({ name, shortName }) => name.startsWith(query) || shortName.startsWith(query),
    ),
    ...candidates,
  ]);
  if (matches.size > 0) return Array.from(matches, (entry) => entry.station);

  // Fuzzy matching finds "padington" and "kingscross", but is too noisy beside direct matches.
  const fuzzyMatches = matchSorter(index, query, { keys: ['name'] }).slice(0, MAX_FUZZY_RESULTS);
  if (fuzzyMatches.length > 0) return fuzzyMatches.map((entry) => entry.station);

  // The query may end in words that the name lacks, as in "gatwick airport south terminal".
  return searchStations(index, queryWords.slice(0, -1).join(' '));
}
