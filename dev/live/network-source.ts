import type { Network } from '../network/network';
import { getSeededConditions } from './disruption';
import { MAX_DELAY_MINUTES } from './incidents';
import { createLiveTrain } from './live-train';
import type { TrainSource } from './train-source';

export function createPunctualSource({ index }: Network): TrainSource {
  return {
    index,
    maxDelayMinutes: 0,
    getLiveTrain: (run, now) => createLiveTrain(run, { calls: [] }, now),
  };
}

export function createDisruptedSources({ index }: Network, seed: number): TrainSource[] {
  return [
    {
      index,
      maxDelayMinutes: MAX_DELAY_MINUTES + 1,
      getLiveTrain: (run, now) => createLiveTrain(run, getSeededConditions(seed, run, now), now),
    },
  ];
}
