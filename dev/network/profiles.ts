import type { Pattern } from '../schedule/model';

/** The performance of one kind of service, from which its running times are calculated. */
export interface Profile extends Pick<Pattern, 'mode' | 'category'> {
  /** Cruising speed along the straight lines between stations. */
  speedKph: number;
  /** Time lost to braking and accelerating for one stop. */
  stopPenaltyMinutes: number;
  dwellMinutes: number;
  hubDwellMinutes: number;
}

const stopping = {
  mode: 'train',
  category: 'OO',
  stopPenaltyMinutes: 1,
  dwellMinutes: 0.5,
  hubDwellMinutes: 1,
} as const;

const express = {
  mode: 'train',
  category: 'XX',
  stopPenaltyMinutes: 2,
  dwellMinutes: 1,
  hubDwellMinutes: 2,
} as const;

export const PROFILES = {
  highSpeed: { ...express, speedKph: 155, dwellMinutes: 2 },
  intercity: { ...express, speedKph: 130 },
  fast: { ...express, speedKph: 112, stopPenaltyMinutes: 1.5 },
  regional: { ...express, speedKph: 90, stopPenaltyMinutes: 1.5 },
  outer: { ...stopping, speedKph: 115 },
  local: { ...stopping, speedKph: 85 },
  metro: { ...stopping, speedKph: 65, stopPenaltyMinutes: 0.7 },
  rural: { ...stopping, speedKph: 58 },
  sleeper: { ...express, category: 'XZ', speedKph: 90, hubDwellMinutes: 5 },
  coach: { ...stopping, mode: 'bus', category: 'BS', speedKph: 50 },
  replacementBus: { ...stopping, mode: 'bus', category: 'BR', speedKph: 28 },
  ferry: { ...stopping, mode: 'ferry', category: 'SS', speedKph: 21 },
} satisfies Record<string, Profile>;
