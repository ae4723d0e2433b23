import { crc32 } from 'node:zlib';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { skipN } from 'pure-rand/utils/skipN';
import { getItem } from './arrays';

// The generator's first outputs are close to its seed.
const WARM_UP_COUNT = 8;

export interface Random {
  /** Both bounds are inclusive. */
  nextInteger: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Returns a generator whose sequence depends only on `key`. */
export function createRandom(key: string): Random {
  const generator = xoroshiro128plus(crc32(key));
  skipN(generator, WARM_UP_COUNT);
  return {
    nextInteger: (min, max) => uniformInt(generator, min, max),
    nextBoolean: (probability) => uniformFloat32(generator) < probability,
    pickItem: (items) => getItem(items, uniformInt(generator, 0, items.length - 1)),
  };
}
