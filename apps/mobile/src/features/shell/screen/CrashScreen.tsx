import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Button, Column, EmptyState, Screen, ScreenScroll } from '@/components/ui';
import { SettingsTheme } from '../components/SettingsTheme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <SettingsTheme>
      <Screen>
        <ScreenScroll>
          <Column fill justify="center">
            <EmptyState
              illustration="stopSignal"
              title="Something went wrong"
              message="Rightaway had to stop. Your saved journeys are safe on this phone."
            >
              <Button label="Try again" icon="refresh" onPress={() => void retry()} />
            </EmptyState>
          </Column>
        </ScreenScroll>
      </Screen>
    </SettingsTheme>
  );
}
