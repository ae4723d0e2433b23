import { MS_PER_MINUTE } from '@rightaway/shared';

export const HALF_HOUR_MS = 30 * MS_PER_MINUTE;
export const HOUR_MS = 60 * MS_PER_MINUTE;

export function roundDown(milliseconds: number, stepMs: number): number {
  return Math.floor(milliseconds / stepMs) * stepMs;
}

export function roundUp(milliseconds: number, stepMs: number): number {
  return Math.ceil(milliseconds / stepMs) * stepMs;
}
