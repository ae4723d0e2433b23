import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import type { PropsWithChildren } from 'react';
import { useHasStarted } from '@/services/startup';
import { radii, useColors } from '@/theme';
import { PagerBar } from '../components/PagerBar';
import { PageScroller } from '../components/PageScroller';
import { pages } from '../model/pages';
import classNames from '../pager.module.css';

/** In a browser, TopTabs renders React on every frame of a swipe, so any other work stalls it. */
function ScrollingTabsNavigator({ children }: PropsWithChildren) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    initialRouteName: 'index',
    // The browser's Back retraces the pages visited.
    backBehavior: 'fullHistory',
  });
  const hasStarted = useHasStarted();
  const { brandWash } = useColors();

  function selectPage(index: number) {
    const route = state.routes[index];
    if (route) navigation.navigate(route.name);
  }

  return (
    <NavigationContent>
      <div className={classNames.pager}>
        <PageScroller selectedIndex={state.index} onSelect={selectPage}>
          {state.routes.map(({ key }, index) => {
            const isHidden = index !== state.index;
            return (
              <div key={key} className={classNames.page} inert={isHidden} aria-hidden={isHidden}>
                {(hasStarted || !isHidden) && descriptors[key]?.render()}
              </div>
            );
          })}
        </PageScroller>
        <PagerBar selectedIndex={state.index}>
          <div
            data-testid="pager-highlight"
            className={classNames.highlight}
            style={{
              background: brandWash,
              borderRadius: radii.pill,
              translate: `${100 * state.index}%`,
            }}
          />
        </PagerBar>
      </div>
    </NavigationContent>
  );
}

const ScrollingTabs = withLayoutContext(ScrollingTabsNavigator);

export function PagerLayout() {
  return (
    <ScrollingTabs>
      {pages.map(({ name }) => (
        <ScrollingTabs.Screen key={name} name={name} />
      ))}
    </ScrollingTabs>
  );
}
