import { crc32 } from 'node:zlib';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { skipN } from 'pure-rand/utils/skipN';
import { getItem } from './arrays';

// The generator's first outputs are close to its seed.
const WARM_UP_COUNT = 8;

/** A random sequence that depends only on `key`. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(key: string) {
    this.generator = xoroshiro128plus(crc32(key));
    skipN(this.generator, WARM_UP_COUNT);
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  nextBoolean(probability: number): boolean {
    return uniformFloat32(this.generator) < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getItem(items, this.nextInteger(0, items.length - 1));
  }
}
