import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsForeground } from './appState';
import { POLL_INTERVAL_MS } from './polling';
import { useRailApi } from './railApi';

const useConnectivityStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  useConnectivityStore.setState({ isOffline });
}

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}

/** Calls `listener` each time the app comes back online. Returns the unsubscribe function. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previous) => {
    if (previous.isOffline && !state.isOffline) listener();
  });
}

/**
 * Follows the system's connectivity flag, and probes the server while offline. The flag can be
 * wrong in both directions, so the result of any request overrides it.
 */
export function useConnectivityMonitor(): void {
  const railApi = useRailApi();
  const { isConnected } = useNetworkState();
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isConnected !== undefined) setOffline(!isConnected);
  }, [isConnected]);

  useEffect(() => {
    if (!isOffline || !isForeground) return;
    const timer = setInterval(() => {
      // The HTTP client records the outcome, so a rejection needs no further handling.
      railApi.checkHealth().catch(() => undefined);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, isForeground, railApi]);
}
