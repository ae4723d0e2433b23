import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { List, PullToRefresh } from '@/components/ui';
import { useJourneyStore } from '@/features/journeys';
import { Tip } from '@/features/tips';
import { useManualRefresh } from '@/services/refresh';
import { useHasStarted } from '@/services/startup';
import type { HomeItem } from '../model/homeItems';
import { HomeListItem } from './HomeListItem';

const DRAW_DISTANCE = 400;

const renderItem = ({ item }: ListRenderItemInfo<HomeItem>) => <HomeListItem item={item} />;
const getItemKey = (item: HomeItem) => item.key;
const getItemType = (item: HomeItem) =>
  item.type === 'entry' ? item.entry.rides.length : item.type;

function selectFirstCard(items: HomeItem[]): HomeItem[] {
  const lastIndex = items.findIndex((item) => 'isLastInCard' in item && item.isLastInCard);
  return lastIndex < 0 ? items : items.slice(0, lastIndex + 1);
}

function chooseTip(items: readonly HomeItem[]): string {
  const entries = items.filter((item) => item.type === 'entry');
  if (entries.length === 0)
    return 'Give a journey your travel times, and it opens by itself when it is time to go.';
  if (!entries.some((item) => item.trackedServiceId))
    return 'Tap a train to follow it stop by stop.';
  if (entries.some((item) => item.entry.changes.length > 0)) {
    return 'Green means 5 minutes or more to change. Amber is tight, and red is likely to be missed.';
  }
  return 'Already on board? Earlier services lists the trains that have left.';
}

export const HomeList = memo(function HomeList({ items }: { items: HomeItem[] }) {
  const { refreshPage, isRefreshing } = useManualRefresh('home');
  const hasStarted = useHasStarted();
  // The first frame holds only the top card, so that the next train does not wait for the rest.
  const hasPainted = useHasStarted(0);
  const lastSaved = useJourneyStore((state) => state.lastSaved);
  const lastScrolledTo = useRef(lastSaved);
  const listRef = useRef<FlashListRef<HomeItem>>(null);
  const shownItems = hasPainted ? items : selectFirstCard(items);

  useEffect(() => {
    if (lastSaved === lastScrolledTo.current) return;
    lastScrolledTo.current = lastSaved;
    const index = items.findIndex(
      (item) => item.type === 'header' && item.journey.id === lastSaved?.id,
    );
    const hasSectionHeader = items[index - 1]?.type === 'section';
    if (index >= 0)
      void listRef.current?.scrollToIndex({ index: hasSectionHeader ? index - 1 : index });
  }, [items, lastSaved]);

  return (
    <List
      hasPagerBar
      ref={listRef}
      testID="home-list"
      data={shownItems}
      drawDistance={hasStarted ? DRAW_DISTANCE : 0}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshPage} />}
      ListFooterComponent={hasPainted ? <Tip message={chooseTip(items)} /> : null}
    />
  );
});
