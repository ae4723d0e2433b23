import { MS_PER_MINUTE } from '@rightaway/shared';
import { useSyncExternalStore } from 'react';

// Polling, unlike one long timeout, also follows a clock adjustment or a resume from sleep.
const CLOCK_POLL_MS = 1000;

export function getCurrentMinute(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function notifyListeners(): void {
  for (const listener of listeners) listener();
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(notifyListeners, CLOCK_POLL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

let tickTimeMs = 0;

function getTickTime(): number {
  if (tickTimeMs - (tickTimeMs % MS_PER_MINUTE) !== getCurrentMinute()) tickTimeMs = Date.now();
  return tickTimeMs;
}

/** Like `useNow`, but not rounded: after a resume, the minute may be nearly over. */
export function useTickTime(): number {
  return useSyncExternalStore(subscribeToClock, getTickTime);
}
