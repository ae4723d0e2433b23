import { getItem } from '../arrays';
import { defineService, resolveRoute, splitCodes, type Corridor } from './corridor';
import { PROFILES } from './profiles';
import { BASE_HEADWAY_MINUTES } from './schedules';
import { getDistanceKm, getStation, stations, type Station } from './stations';

const LOCAL_LINE_CARRIAGES = 3;

/** A station in a tree whose root is on a corridor. */
interface TreeNode {
  station: Station;
  operatorCode: string;
  parent?: TreeNode;
}

/** Returns a root for each station with half-hourly trains, run by its slowest train's operator. */
function findRoots(corridors: readonly Corridor[]): Map<string, TreeNode> {
  const servicesByFallingSpeed = corridors
    .flatMap((corridor) => corridor.services.map((service) => ({ corridor, ...service })))
    .filter(({ headway = BASE_HEADWAY_MINUTES }) => headway <= BASE_HEADWAY_MINUTES)
    .filter(({ profile }) => PROFILES[profile].mode === 'train')
    .sort((first, second) => PROFILES[second.profile].speedKph - PROFILES[first.profile].speedKph);

  const rootByCrs = new Map<string, TreeNode>();
  for (const { corridor, stops, portion, operatorCode } of servicesByFallingSpeed) {
    const stopCodes = resolveRoute(corridor, stops).flatMap(({ crs, isStop }) =>
      isStop ? crs : [],
    );
    for (const crs of [...stopCodes, ...(portion ? splitCodes(portion) : [])]) {
      rootByCrs.set(crs, { station: getStation(crs), operatorCode });
    }
  }
  return rootByCrs;
}

/** Attaches each of `unserved` to the nearest attached station, by Prim's algorithm. */
function growForest(roots: readonly TreeNode[], unserved: readonly Station[]): TreeNode[] {
  const candidates = new Set(
    unserved.map((station) => ({ station, parent: getItem(roots, 0), distanceKm: Infinity })),
  );
  function updateCandidates(node: TreeNode): void {
    for (const candidate of candidates) {
      const distanceKm = getDistanceKm(node.station, candidate.station);
      if (distanceKm >= candidate.distanceKm) continue;
      candidate.parent = node;
      candidate.distanceKm = distanceKm;
    }
  }

  roots.forEach(updateCandidates);
  const nodes: TreeNode[] = [];
  while (candidates.size > 0) {
    const nearest = [...candidates].reduce((best, candidate) =>
      candidate.distanceKm < best.distanceKm ? candidate : best,
    );
    candidates.delete(nearest);
    const { station, parent } = nearest;
    const node = { station, parent, operatorCode: parent.operatorCode };
    nodes.push(node);
    updateCandidates(node);
  }
  return nodes;
}

function getPathFromRoot({ parent, station }: TreeNode): string[] {
  return [...(parent ? getPathFromRoot(parent) : []), station.crs];
}

/** Returns invented lines that connect every station without half-hourly trains on `corridors`. */
export function generateLocalLines(corridors: readonly Corridor[]): Corridor[] {
  const rootByCrs = findRoots(corridors);
  const unserved = stations.filter(({ crs }) => !rootByCrs.has(crs));
  const nodes = growForest([...rootByCrs.values()], unserved);
  const parents = new Set(nodes.map((node) => node.parent));
  return nodes
    .filter((node) => !parents.has(node))
    .map((leaf) => ({
      name: `${leaf.station.name} local line`,
      stations: getPathFromRoot(leaf),
      services: [defineService(leaf.operatorCode, 'local', LOCAL_LINE_CARRIAGES)],
    }));
}
