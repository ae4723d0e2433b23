import type { PropsWithChildren } from 'react';
import { fontScaleMultipliers, settingsStore } from '@/features/settings';
import { ThemeProvider } from '@/theme';

export function SettingsTheme({ children }: PropsWithChildren) {
  const fontScale = settingsStore.useValue((settings) => settings.fontScale);
  return <ThemeProvider fontScale={fontScaleMultipliers[fontScale]}>{children}</ThemeProvider>;
}
