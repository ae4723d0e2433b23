import { crsSchema } from '@rightaway/shared';
import { router } from 'expo-router';
import * as z from 'zod';
import { createPersistedStore } from '@/services/persistedStore';

const MAX_RECENT_STATIONS = 8;

interface PickerRequest {
  title: string;
  onSelect: (crs: string) => void;
}

export const recentStationsStore = createPersistedStore(
  'recent-stations',
  z.object({ crsCodes: crsSchema.array() }),
  { crsCodes: [] },
);

/** Route parameters cannot carry a callback, so the pending request is held here. */
let pendingRequest: PickerRequest | null = null;

export function getPickerRequest(): PickerRequest | null {
  return pendingRequest;
}

export function clearPickerRequest(): void {
  pendingRequest = null;
}

export function openStationPicker(request: PickerRequest): void {
  pendingRequest = request;
  router.navigate('/stations');
}

export function addRecentStation(crs: string): void {
  const otherCodes = recentStationsStore.getState().crsCodes.filter((code) => code !== crs);
  recentStationsStore.update({ crsCodes: [crs, ...otherCodes].slice(0, MAX_RECENT_STATIONS) });
}
