import type { QueryState } from '@tanstack/react-query';

export const POLL_INTERVAL_MS = 60_000;

/** The shortest `refetchInterval`: react-query treats 0 as "never". */
export const IMMEDIATE_POLL_MS = 1;

/**
 * Returns a `refetchInterval` counted from the last attempt, failed or not. A page that becomes
 * visible therefore refreshes only what is due, and never retries a failure early.
 */
export function getPollDelay(state: QueryState, intervalMs = POLL_INTERVAL_MS): number | false {
  if (state.fetchStatus === 'fetching') return false;
  const elapsedMs = Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
  return Math.min(intervalMs, Math.max(IMMEDIATE_POLL_MS, intervalMs - elapsedMs));
}
