import { useFocusEffect } from 'expo-router';
import { memo, useCallback } from 'react';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  IconButton,
  Screen,
  ScreenScroll,
} from '@/components/ui';
import { JourneyMenuSheet, openNewJourneyEditor, useJourneyStore } from '@/features/journeys';
import { Tip } from '@/features/tips';
import { formatCount } from '@/services/format';
import { spacing } from '@/theme';
import { HomeHeader } from '../components/HomeHeader';
import { HomeList } from '../components/HomeList';
import { useHome } from '../hooks/useHome';
import { setMenuJourney, useCardViewStore } from '../model/cardViewStore';

// The router renders a page again on every page turn.
export const HomeScreen = memo(function HomeScreen() {
  const { items, dataAge } = useHome();
  const unreadableCount = useJourneyStore((state) => state.unreadableCount);
  const menuJourney = useCardViewStore((state) => state.menuJourney);
  useFocusEffect(useCallback(() => () => setMenuJourney(null), []));
  const hasJourneys = items.length > 0;
  return (
    <Screen>
      <HomeHeader hasJourneys={hasJourneys} dataAge={dataAge} />
      {unreadableCount > 0 && (
        <Banner
          role="alert"
          tone="amber"
          icon="alert-circle-outline"
          title={`${formatCount(unreadableCount, 'saved journey')} could not be opened`}
          message="Nothing was deleted. Updating Rightaway may help."
          style={{ marginHorizontal: spacing.lg, marginBottom: spacing.sm }}
          action={
            <IconButton
              label="Dismiss"
              icon="close"
              isPlain
              onPress={() => useJourneyStore.setState({ unreadableCount: 0 })}
            />
          }
        />
      )}
      {hasJourneys ? (
        <HomeList items={items} />
      ) : (
        <ScreenScroll hasPagerBar>
          <Column gap="md" justify="center" style={{ flexGrow: 0.8 }}>
            <EmptyState
              illustration="departing"
              title="Your commute at a glance"
              message="Save the trips you make most. The right one is at the top when it’s time to go."
            >
              <Button
                label="Add your first journey"
                icon="add"
                onPress={() => openNewJourneyEditor()}
              />
            </EmptyState>
            <Tip message="Swipe right to plan a one-off trip." />
          </Column>
        </ScreenScroll>
      )}
      {menuJourney && (
        <JourneyMenuSheet journey={menuJourney} onClose={() => setMenuJourney(null)} />
      )}
    </Screen>
  );
});
