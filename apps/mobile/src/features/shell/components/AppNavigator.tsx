import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { fontScaleMultipliers, settingsStore } from '@/features/settings';
import { useStationSync } from '@/features/stations';
import { useExpertNotice } from '@/features/tips';
import { FontScaleContext, useColors } from '@/theme';
import { EnvironmentPill } from './EnvironmentPill';
import { ToastHost } from './ToastHost';

export function AppNavigator() {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const fontScale = settingsStore.useValue((settings) => settings.fontScale);
  useExpertNotice();
  useStationSync();

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => {
    void setBackgroundColorAsync(colors.canvasBottom);
  }, [colors]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvasBottom } }}
    >
      <FontScaleContext value={fontScaleMultipliers[fontScale]}>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }} />
        <EnvironmentPill />
        <ToastHost />
      </FontScaleContext>
    </ThemeProvider>
  );
}
