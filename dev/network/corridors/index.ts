import type { Corridor } from '../corridor';
import { intercityCorridors } from './intercity';
import { thamesValleyCorridors } from './thames-valley';

export const corridors: readonly Corridor[] = [...thamesValleyCorridors, ...intercityCorridors];
