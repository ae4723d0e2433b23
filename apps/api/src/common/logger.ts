import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

export type { Logger };

export const LOGGER = Symbol('LOGGER');

/** Never log keys, caller addresses, request URLs or the stations that a caller asked for. */
export function createLogger({ logLevel, logStream }: Settings): Logger {
  return pino({ level: logLevel }, logStream);
}
