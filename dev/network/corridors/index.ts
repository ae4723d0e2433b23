import type { Corridor } from '../corridor';
import { angliaCorridors } from './anglia';
import { intercityCorridors } from './intercity';
import { midlandsCorridors } from './midlands';
import { northEastCorridors } from './north-east';
import { northLondonCorridors } from './north-london';
import { northWestCorridors } from './north-west';
import { scotlandCorridors } from './scotland';
import { southEasternCorridors } from './south-eastern';
import { southWesternCorridors } from './south-western';
import { southernCorridors } from './southern';
import { thamesValleyCorridors } from './thames-valley';
import { walesCorridors } from './wales';
import { westCountryCorridors } from './west-country';

export const corridors: readonly Corridor[] = [
  ...thamesValleyCorridors,
  ...intercityCorridors,
  ...southWesternCorridors,
  ...southernCorridors,
  ...southEasternCorridors,
  ...northLondonCorridors,
  ...angliaCorridors,
  ...westCountryCorridors,
  ...walesCorridors,
  ...midlandsCorridors,
  ...northWestCorridors,
  ...northEastCorridors,
  ...scotlandCorridors,
];
