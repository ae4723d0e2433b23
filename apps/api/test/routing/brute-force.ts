/**
 * The planner's rules, with none of its techniques: no routes, stops, bounds or time reversal. It
 * lists every unbeaten journey at every time of day, and a query then filters that list.
 */
import { getItem } from '../../src/routing/collections';
import { NO_TIME, type Link, type NetworkInput } from '../../src/routing/model';
import type { Query } from '../../src/routing/plan-journeys';

const HOUR = 60;

export interface Outcome {
  departure: number;
  arrival: number;
  penaltyMinutes: number;
}

interface Candidate extends Outcome {
  isLinkOnly: boolean;
}

/** A way to the destination that starts by boarding a trip of `operator`. */
interface Boarding extends Outcome {
  operator: string;
}

function isNoWorse(a: Outcome, b: Outcome): boolean {
  return (
    a.departure >= b.departure && a.arrival <= b.arrival && a.penaltyMinutes <= b.penaltyMinutes
  );
}

function addUnbeaten<Item>(items: Item[], item: Item, beats: (a: Item, b: Item) => boolean) {
  if (items.some((other) => beats(other, item))) return items;
  return [...items.filter((other) => !beats(item, other)), item];
}

export function getPenaltyMinutes(input: NetworkInput, station: number): number {
  return getItem(input.stations, station).isMajor ? 10 : 15;
}

export function getChangeMinutes(input: NetworkInput, station: number, ...operators: string[]) {
  const { operatorChanges, interchangeMinutes } = getItem(input.stations, station);
  const override = operatorChanges.find(
    (rule) => rule.arrivingOperator === operators[0] && rule.departingOperator === operators[1],
  );
  return override ? override.minutes : interchangeMinutes;
}

/** Returns, for each window of `link`, the last start that is in time to board at `departure`. */
function listLinkStarts(input: NetworkInput, link: Link, departure: number): number[] {
  const latestArrival = departure - getChangeMinutes(input, link.to);
  return link.windows
    .filter(({ start, minutes }) => start + minutes <= latestArrival)
    .map(({ end, minutes }) => Math.min(end, latestArrival - minutes));
}

/** Returns the ways from the start of `link` onto `boardings` at its end. */
function prependLink(input: NetworkInput, link: Link, boardings: readonly Boarding[][]): Outcome[] {
  const linkPenalty = link.mode === 'walk' ? 0 : getPenaltyMinutes(input, link.to);
  return getItem(boardings, link.to).map(({ departure, arrival, penaltyMinutes }) => ({
    departure: Math.max(...listLinkStarts(input, link, departure)),
    arrival,
    penaltyMinutes: penaltyMinutes + linkPenalty,
  }));
}

type Ending = Omit<Outcome, 'departure'>;

/** Returns the ways to finish for a passenger who leaves a trip of `operator` at `time`. */
type EndingFinder = (station: number, time: number, operator: string) => Ending[];

function createLastTripFinder(input: NetworkInput, destination: number): EndingFinder {
  const lastLinks = input.links.filter((link) => link.to === destination);
  return (station, time) => {
    if (station === destination) return [{ arrival: time, penaltyMinutes: 0 }];
    const readyTime = time + getChangeMinutes(input, station);
    return lastLinks
      .filter((link) => link.from === station)
      .flatMap(({ mode, windows }) =>
        windows
          .filter(({ end }) => end >= readyTime)
          .map(({ start, minutes }) => ({
            arrival: Math.max(start, readyTime) + minutes,
            penaltyMinutes: mode === 'walk' ? 0 : getPenaltyMinutes(input, station),
          })),
      );
  };
}

function createChangeFinder(input: NetworkInput, boardings: readonly Boarding[][]): EndingFinder {
  const linkOutcomes = input.stations.map((): Outcome[] => []);
  for (const link of input.links) {
    for (const outcome of prependLink(input, link, boardings)) {
      linkOutcomes[link.from] = addUnbeaten(getItem(linkOutcomes, link.from), outcome, isNoWorse);
    }
  }
  return (station, time, operator) => {
    const isCaught = (next: Boarding) =>
      time + getChangeMinutes(input, station, operator, next.operator) <= next.departure;
    return [
      ...getItem(boardings, station).filter(isCaught),
      ...getItem(linkOutcomes, station).filter(
        ({ departure }) => time + getChangeMinutes(input, station) <= departure,
      ),
    ].map(({ arrival, penaltyMinutes }) => ({
      arrival,
      penaltyMinutes: penaltyMinutes + getPenaltyMinutes(input, station),
    }));
  };
}

/** Tries every trip from every call to every later call, and adds what is new to `boardings`. */
function addBoardings(input: NetworkInput, boardings: Boarding[][], findEndings: EndingFinder) {
  const beatsEnding = (a: Ending, b: Ending) =>
    a.arrival <= b.arrival && a.penaltyMinutes <= b.penaltyMinutes;
  for (const { firstCall, lastCall, operator } of input.trips) {
    let endings: Ending[] = [];
    for (let call = lastCall; call >= firstCall; call--) {
      const station = input.calls.stations[call] ?? 0;
      const departure = input.calls.departures[call] ?? NO_TIME;
      const time = input.calls.arrivals[call] ?? NO_TIME;
      const ignoresOperators = getItem(input.stations, station).operatorChanges.length === 0;
      const beatsBoarding = (a: Boarding, b: Boarding) =>
        (ignoresOperators || a.operator === b.operator) && isNoWorse(a, b);
      for (const { arrival, penaltyMinutes } of departure === NO_TIME ? [] : endings) {
        const boarding = { departure, arrival, penaltyMinutes, operator };
        boardings[station] = addUnbeaten(getItem(boardings, station), boarding, beatsBoarding);
      }
      for (const ending of time === NO_TIME ? [] : findEndings(station, time, operator)) {
        endings = addUnbeaten(endings, ending, beatsEnding);
      }
    }
  }
}

/** Returns, by station, every unbeaten boarding. Each pass puts one more trip in front. */
function listBoardings(input: NetworkInput, destination: number): Boarding[][] {
  const boardings = input.stations.map((): Boarding[] => []);
  let findEndings = createLastTripFinder(input, destination);
  for (;;) {
    const known = new Set(boardings.flat());
    addBoardings(input, boardings, findEndings);
    const added = boardings.map((list) => list.filter((boarding) => !known.has(boarding)));
    if (added.every((list) => list.length === 0)) return boardings;
    findEndings = createChangeFinder(input, added);
  }
}

function listLinkOnlyOutcomes({ windows }: Link): Outcome[] {
  return windows.flatMap(({ start, end, minutes }) =>
    Array.from({ length: end - start + 1 }, (_, index) => ({
      departure: start + index,
      arrival: start + index + minutes,
      penaltyMinutes: 0,
    })),
  );
}

/** Returns a function that lists every unbeaten journey from an origin to `destination`. */
export function createCandidateLister(input: NetworkInput, destination: number) {
  const boardings = listBoardings(input, destination);
  return (origin: number): Candidate[] => {
    const firstLinks = input.links.filter((link) => link.from === origin);
    const linkOnly = firstLinks
      .filter((link) => link.to === destination)
      .flatMap(listLinkOnlyOutcomes);
    const withTrips = [
      ...getItem(boardings, origin),
      ...firstLinks.flatMap((link) => prependLink(input, link, boardings)),
    ];
    return [
      ...linkOnly.map((outcome) => ({ isLinkOnly: true, ...outcome })),
      ...withTrips.map((outcome) => ({ isLinkOnly: false, ...toOutcome(outcome) })),
    ].reduce<Candidate[]>((unbeaten, item) => addUnbeaten(unbeaten, item, isNoWorse), []);
  };
}

export function toOutcome({ departure, arrival, penaltyMinutes }: Outcome): Outcome {
  return { departure, arrival, penaltyMinutes };
}

function sortBy<Item>(items: readonly Item[], ...getKeys: ((item: Item) => number)[]): Item[] {
  return items.toSorted(
    (a, b) => getKeys.map((getKey) => getKey(a) - getKey(b)).find(Boolean) ?? 0,
  );
}

/** Returns the answer to `query`, given every unbeaten journey between its stations. */
export function selectOutcomes(
  candidates: readonly Candidate[],
  { time, now, arriveBy }: Query & { arriveBy: boolean },
): Outcome[] {
  const getNearMinutes = (item: Outcome) =>
    arriveBy ? time - item.arrival : item.departure - time;
  const getFarMinutes = (item: Outcome) => (arriveBy ? time - item.departure : item.arrival - time);
  const getScore = (item: Outcome) => item.arrival - item.departure + item.penaltyMinutes;
  const getPenalty = (item: Outcome) => item.penaltyMinutes;

  const inRange = sortBy(candidates, getNearMinutes)
    .filter((item) => item.departure >= now && getFarMinutes(item) <= 48 * HOUR)
    .filter((item) => getNearMinutes(item) >= 0 && getNearMinutes(item) <= 24 * HOUR);
  const firstLinkOnly = inRange.find((item) => item.isLinkOnly);
  const offered = inRange.filter((item) => !item.isLinkOnly || item === firstLinkOnly);

  let inWindow: Candidate[] = [];
  for (let hours = 1; hours <= 24 && inWindow.length < 5; hours++) {
    inWindow = offered.filter(
      (item) => getNearMinutes(item) - getNearMinutes(getItem(offered, 0)) <= hours * HOUR,
    );
  }
  const alwaysKept = sortBy(inWindow, getFarMinutes, getScore, getPenalty).slice(0, 1);
  const ranked = new Set([...alwaysKept, ...sortBy(inWindow, getScore, getFarMinutes, getPenalty)]);
  return sortBy([...ranked].slice(0, 5), getScore, (item) => item.arrival, getPenalty).map(
    toOutcome,
  );
}
