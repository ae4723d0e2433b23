import { TopTabs } from 'expo-router/js-top-tabs';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { FocusBoundary, swipeListeners } from '@/components/ui';
import { useHasStarted } from '@/services/startup';
import { useReducedMotion } from '@/theme';
import { PagerBar, type PagerBarProps } from '../components/PagerBar';
import { pages } from '../model/pages';

// Android's Back goes to Home and then exits. A browser's Back retraces the pages visited.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'initialRoute';

export function PagerLayout() {
  const { width } = useWindowDimensions();
  const hasStarted = useHasStarted();
  const isMotionReduced = useReducedMotion();
  return (
    <TopTabs
      initialRouteName="index"
      initialLayout={{ width }}
      backBehavior={BACK_BEHAVIOR}
      overScrollMode="never"
      tabBarPosition="bottom"
      tabBar={({ state, position }: PagerBarProps) => (
        <PagerBar state={state} position={position} />
      )}
      screenLayout={({ children }: { children: ReactElement }) => (
        <FocusBoundary>{children}</FocusBoundary>
      )}
      screenListeners={swipeListeners}
      screenOptions={{ animationEnabled: !isMotionReduced, lazy: !hasStarted }}
    >
      {pages.map(({ name }) => (
        <TopTabs.Screen key={name} name={name} />
      ))}
    </TopTabs>
  );
}
