import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { FocusBoundary } from '@/components/ui';
import { useStationSync } from '@/features/stations';
import { useExpertNotice } from '@/features/tips';
import { useColors } from '@/theme';
import { EnvironmentLabel } from './EnvironmentLabel';
import { ToastHost } from './ToastHost';

// In a browser, a card hides the screen below it. The pager would then measure zero and unmount
// its side pages, losing their state.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** A component of its own, so that its updates do not render the navigator. */
function BackgroundTasks() {
  useExpertNotice();
  useStationSync();
  return null;
}

export function AppNavigator() {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => {
    void setBackgroundColorAsync(colors.canvasBottom);
  }, [colors]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvasBottom } }}
    >
      <StatusBar style="auto" />
      <EnvironmentLabel>
        <Stack
          screenOptions={{ headerShown: false, presentation: PRESENTATION }}
          screenLayout={({ children }) => <FocusBoundary>{children}</FocusBoundary>}
        />
      </EnvironmentLabel>
      <ToastHost />
      <BackgroundTasks />
    </ThemeProvider>
  );
}
