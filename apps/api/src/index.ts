export { systemClock, type Clock } from './common/clock';
export { parseSettings, type Settings } from './common/settings';
export { createServer } from './create-server';
