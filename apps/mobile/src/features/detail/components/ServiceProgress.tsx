import { useRef } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { Banner, Card, ScreenScroll, SkeletonRows, TextButton } from '@/components/ui';
import { useStations } from '@/features/stations';
import { Tip } from '@/features/tips';
import { failureTexts } from '@/features/trains';
import { spacing, useTextLayout } from '@/theme';
import type { ServiceState } from '../hooks/useServices';
import { describeRideStops, describeStops } from '../model/stopView';
import { stopTracking } from '../model/trackingStore';
import { ServiceSummaryCard } from './ServiceSummaryCard';
import { StopRow } from './StopRow';

/** Below this window height, at text scale 1, a fixed summary leaves too little room for stops. */
const MIN_FIXED_SUMMARY_HEIGHT = 640;
/** Keeps the previous stop visible above the train. */
const SCROLL_MARGIN = 70;

export function ServiceProgress({ state }: { state: ServiceState }) {
  const { ride, service, isLive, failure } = state;
  const stations = useStations();
  const { scale } = useTextLayout();
  const isSummaryFixed = useWindowDimensions().height / scale >= MIN_FIXED_SUMMARY_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const summaryHeight = useRef(0);

  const stops = service ? describeStops(service, ride, isLive) : describeRideStops(ride, stations);
  const trainIndex = stops.filter((stop) => stop.progress === 'beyond').length;

  /** Runs once, so that a refresh never moves a list that the user is reading. */
  function scrollToTrain(event: LayoutChangeEvent) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const offset = event.nativeEvent.layout.y - SCROLL_MARGIN;
    if (offset > SCROLL_MARGIN)
      scrollRef.current?.scrollTo({ y: summaryHeight.current + offset, animated: false });
  }

  const summary = <ServiceSummaryCard {...state} />;
  return (
    <>
      {isSummaryFixed && <View style={styles.fixedSummary}>{summary}</View>}
      <ScreenScroll ref={scrollRef} hasPagerBar>
        {!isSummaryFixed && (
          <View
            onLayout={(event) => {
              summaryHeight.current = event.nativeEvent.layout.height;
            }}
          >
            {summary}
          </View>
        )}
        <Card gap="none" style={styles.stops}>
          <View key={service ? 'allStops' : 'userStops'} role="list" aria-label="Calling points">
            {stops.map((stop, index) => (
              <StopRow
                key={index}
                stop={stop}
                isFirst={index === 0}
                isLast={index === stops.length - 1}
                isLive={isLive}
                onLayout={service && index === trainIndex ? scrollToTrain : undefined}
              />
            ))}
          </View>
          {!service && !failure && <SkeletonRows label="Loading stops" />}
        </Card>
        {!service && failure && (
          <Banner
            role="alert"
            tone="amber"
            icon="cloud-offline-outline"
            title="Could not load the other stops"
            message={failureTexts[failure].message}
          />
        )}
        <Tip message="Swipe right for Home. This train stays here until half an hour after it arrives." />
        <TextButton
          label="Stop tracking"
          icon="close-circle-outline"
          tone="neutral"
          onPress={stopTracking}
        />
      </ScreenScroll>
    </>
  );
}

const styles = StyleSheet.create({
  fixedSummary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  stops: { paddingVertical: spacing.sm },
});
