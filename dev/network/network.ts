import { ScheduleIndex } from '../schedule/schedule-index';
import { corridors } from './corridors';
import { generateLocalLines } from './local-lines';
import { buildSchedules } from './schedules';

export type NetworkName = 'sample' | 'empty';

export interface Network {
  index: ScheduleIndex;
}

export function createNetwork(name: NetworkName): Network {
  const lines = name === 'sample' ? [...corridors, ...generateLocalLines(corridors)] : [];
  return { index: new ScheduleIndex(buildSchedules(lines, 'C')) };
}
