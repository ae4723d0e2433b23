import type { Schedule } from '../schedule/model';
import { corridors } from './corridors';
import { generateLocalLines } from './local-lines';
import { buildSchedules } from './schedules';

export function buildSampleSchedules(): Schedule[] {
  return buildSchedules([...corridors, ...generateLocalLines(corridors)]);
}
