import { TopTabs } from 'expo-router/js-top-tabs';
import { useWindowDimensions } from 'react-native';
import { swipeListeners } from '@/components/ui';
import { useHasStarted } from '@/services/startup';
import { useReducedMotion } from '@/theme';
import { TopTabsBar, type TopTabsBarProps } from '../components/TopTabsBar';
import { pages } from '../model/pages';

export function PagerLayout() {
  const { width } = useWindowDimensions();
  const hasStarted = useHasStarted();
  const isMotionReduced = useReducedMotion();
  return (
    <TopTabs
      initialRouteName="index"
      initialLayout={{ width }}
      // Android's Back goes to Home and then exits.
      backBehavior="initialRoute"
      overScrollMode="never"
      tabBarPosition="bottom"
      tabBar={({ state, position, jumpTo }: TopTabsBarProps) => (
        <TopTabsBar state={state} position={position} jumpTo={jumpTo} />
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
