import { getItem } from './collections';
import { UNREACHABLE } from './model';

/** A directed graph. The edges into node `n` run from `offsets[n]` up to `offsets[n + 1]`. */
export interface Graph {
  offsets: Int32Array;
  sources: Int32Array;
  weights: Int16Array;
}

export class GraphBuilder {
  private readonly incomingEdges: Map<number, number>[];

  constructor(nodeCount: number) {
    this.incomingEdges = Array.from({ length: nodeCount }, () => new Map<number, number>());
  }

  addNode(): number {
    return this.incomingEdges.push(new Map()) - 1;
  }

  /** Of parallel edges, the one with the lowest `weight` is kept. */
  addEdge(source: number, target: number, weight: number): void {
    const weightBySource = getItem(this.incomingEdges, target);
    if (weight < (weightBySource.get(source) ?? UNREACHABLE)) weightBySource.set(source, weight);
  }

  build(): Graph {
    const offsets = [0];
    const sources: number[] = [];
    const weights: number[] = [];
    for (const weightBySource of this.incomingEdges) {
      weightBySource.forEach((weight, source) => {
        sources.push(source);
        weights.push(weight);
      });
      offsets.push(sources.length);
    }
    return {
      offsets: new Int32Array(offsets),
      sources: new Int32Array(sources),
      weights: new Int16Array(weights),
    };
  }
}

/**
 * Returns each node's distance to the nearest of `targets`, which have distances of their own.
 * This is Dijkstra's algorithm with a bucket queue, since the weights are small integers.
 */
export function findDistances(
  { offsets, sources, weights }: Graph,
  targets: readonly { node: number; distance: number }[],
): Int16Array {
  const distances = new Int16Array(offsets.length - 1).fill(UNREACHABLE);
  const buckets: number[][] = [];
  const enqueueNode = (node: number, distance: number) => {
    if (distance >= (distances[node] ?? 0)) return;
    distances[node] = distance;
    while (buckets.length <= distance) buckets.push([]);
    buckets[distance]?.push(node);
  };

  for (const { node, distance } of targets) enqueueNode(node, distance);
  for (let distance = 0; distance < buckets.length; distance++) {
    for (const node of buckets[distance] ?? []) {
      if (distances[node] !== distance) continue;
      const endEdge = offsets[node + 1] ?? 0;
      for (let edge = offsets[node] ?? 0; edge < endEdge; edge++) {
        enqueueNode(sources[edge] ?? 0, distance + (weights[edge] ?? 0));
      }
    }
  }
  return distances;
}
