import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { useState, type PropsWithChildren } from 'react';
import { serviceQuerySchemas } from '@/features/detail';
import { boardQuerySchemas } from '@/features/home';
import { useConnectivityMonitor } from '@/services/connectivity';
import { createPersistOptions, createQueryClient } from '@/services/queryCache';
import { RailApiContext, type RailApi } from '@/services/railApi';
import { fontAssets } from '@/theme';
import { AppNavigator } from '../components/AppNavigator';
import { SettingsTheme } from '../components/SettingsTheme';
import { useStoredData } from '../hooks/useStoredData';

/** Waits for local data and fonts, and never for the network. */
function StartupGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isDataLoaded = useStoredData();
  useConnectivityMonitor();
  return isDataLoaded && (areFontsLoaded || fontError) ? children : null;
}

export function AppRoot({ railApi }: { railApi: RailApi }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({ ...boardQuerySchemas, ...serviceQuerySchemas }),
  );
  return (
    <RailApiContext value={railApi}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <StartupGate>
          <SettingsTheme>
            <AppNavigator />
          </SettingsTheme>
        </StartupGate>
      </PersistQueryClientProvider>
    </RailApiContext>
  );
}
