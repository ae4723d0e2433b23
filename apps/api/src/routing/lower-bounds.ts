import { getItem } from './collections';
import { findDistances, GraphBuilder, type Graph } from './graph';
import type { NetworkLink } from './links';
import { NO_TIME } from './model';
import type { Route, StopCalls } from './routes';
import type { Stop } from './stops';

/** By stop, the least that the rest of a journey costs. */
export interface LowerBounds {
  minutes: Int16Array;
  /** For a passenger who leaves the stop on a trip, and for one who alights there. */
  boardingPenalties: Int16Array;
  alightingPenalties: Int16Array;
}

/** Returns the bounds towards the station `destination`, which `lastLinks` lead to. */
export type LowerBoundFinder = (
  destination: number,
  lastLinks: readonly NetworkLink[],
) => LowerBounds;

interface Topology {
  stops: readonly Stop[];
  routes: readonly Route[];
  calls: StopCalls;
  links: readonly NetworkLink[];
}

/** Returns the least time that a trip of `route` takes from call `position - 1` to `position`. */
function getMinHopMinutes(route: Route, position: number, { arrivals, departures }: StopCalls) {
  let minMinutes = Infinity;
  for (const { firstCall } of route) {
    const call = firstCall + position;
    const start = Math.max(arrivals[call - 1] ?? NO_TIME, departures[call - 1] ?? NO_TIME);
    const arrival = arrivals[call] ?? NO_TIME;
    const departure = departures[call] ?? NO_TIME;
    if (arrival !== NO_TIME) minMinutes = Math.min(minMinutes, arrival - start);
    if (departure !== NO_TIME) minMinutes = Math.min(minMinutes, departure - start);
  }
  return minMinutes;
}

/** Starts a graph whose first nodes are the stops. The stops of a station get equal bounds. */
function createStopGraph(stops: readonly Stop[], nodeCount: number): GraphBuilder {
  const graph = new GraphBuilder(nodeCount);
  stops.forEach(({ station }, stop) => {
    if (stop === station) return;
    graph.addEdge(stop, station, 0);
    graph.addEdge(station, stop, 0);
  });
  return graph;
}

/** One node per stop. Nobody ever waits in this graph. */
function createMinutesGraph({ stops, routes, calls, links }: Topology): Graph {
  const graph = createStopGraph(stops, stops.length);
  for (const route of routes) {
    const { firstCall, lastCall } = getItem(route, 0);
    for (let call = firstCall + 1; call <= lastCall; call++) {
      const hopMinutes = getMinHopMinutes(route, call - firstCall, calls);
      graph.addEdge(calls.stops[call - 1] ?? 0, calls.stops[call] ?? 0, hopMinutes);
    }
  }
  for (const { from, to, alightingMinutes, minMinutes, boardingMinutes } of links) {
    graph.addEdge(from, to, alightingMinutes + minMinutes + boardingMinutes);
  }
  return graph.build();
}

/** Returns each route's set of stops, except for sets that another one contains. */
function findMaximalStopSets({ stops, routes, calls }: Topology): Set<number>[] {
  const stopLists = routes
    .map((route) => getItem(route, 0))
    .map(({ firstCall, lastCall }) => calls.stops.subarray(firstCall, lastCall + 1))
    .sort((a, b) => b.length - a.length);
  const stopSets: Set<number>[] = [];
  const setsByStop = stops.map((): Set<number>[] => []);
  for (const stopList of stopLists) {
    const overlappingSets = getItem(setsByStop, stopList[0] ?? 0);
    if (overlappingSets.some((other) => stopList.every((stop) => other.has(stop)))) continue;
    const stopSet = new Set(stopList);
    stopSets.push(stopSet);
    for (const stop of stopSet) getItem(setsByStop, stop).push(stopSet);
  }
  return stopSets;
}

/** One node for boarding at each stop, then one for alighting at each stop, then the routes. */
function createPenaltyGraph(topology: Topology): Graph {
  const { stops, links } = topology;
  const graph = createStopGraph(stops, 2 * stops.length);
  stops.forEach(({ station, changePenalty }, stop) => {
    if (stop === station) graph.addEdge(stops.length + stop, stop, changePenalty);
    else graph.addEdge(stops.length + stop, stops.length + station, 0);
  });
  for (const stopSet of findMaximalStopSets(topology)) {
    const routeNode = graph.addNode();
    for (const stop of stopSet) {
      graph.addEdge(stop, routeNode, 0);
      graph.addEdge(routeNode, stops.length + getItem(stops, stop).station, 0);
    }
  }
  for (const { from, to, middleLegPenalty } of links) {
    graph.addEdge(stops.length + from, to, middleLegPenalty);
  }
  return graph.build();
}

export function createLowerBoundFinder(topology: Topology): LowerBoundFinder {
  const minutesGraph = createMinutesGraph(topology);
  const penaltyGraph = createPenaltyGraph(topology);
  const { stops } = topology;

  return (destination, lastLinks) => {
    const minutes = findDistances(minutesGraph, [
      { node: destination, distance: 0 },
      ...lastLinks.map(({ from, alightingMinutes, minMinutes }) => ({
        node: from,
        distance: alightingMinutes + minMinutes,
      })),
    ]);
    const penalties = findDistances(penaltyGraph, [
      { node: stops.length + destination, distance: 0 },
      ...lastLinks.map(({ from, lastLegPenalty }) => ({
        node: stops.length + from,
        distance: lastLegPenalty,
      })),
    ]);
    return {
      minutes,
      boardingPenalties: penalties,
      alightingPenalties: penalties.subarray(stops.length),
    };
  };
}
