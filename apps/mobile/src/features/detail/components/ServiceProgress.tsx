import { useRef } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { Card, ScreenScroll } from '@/components/ui';
import { Tip } from '@/features/tips';
import { spacing, useTheme } from '@/theme';
import { describeStops } from '../model/stopView';
import { ServiceSummaryCard, type ServiceProps } from './ServiceSummaryCard';
import { StopRow } from './StopRow';
import { StopTrackingButton } from './StopTrackingButton';

/** Below this window height, at text scale 1, a fixed summary leaves too little room for stops. */
const MIN_FIXED_SUMMARY_HEIGHT = 640;
/** Keeps the previous stop visible above the train. */
const SCROLL_MARGIN = 70;

export function ServiceProgress(props: ServiceProps) {
  const { ride, service, isLive } = props;
  const { scale } = useTheme();
  const isSummaryFixed = useWindowDimensions().height / scale >= MIN_FIXED_SUMMARY_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const summaryHeight = useRef(0);

  const stops = describeStops(service, ride, isLive);
  const trainIndex = stops.filter((stop) => stop.progress === 'beyond').length;

  /** Runs once, so that a refresh never moves a list that the user is reading. */
  function scrollToTrain(event: LayoutChangeEvent) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const offset = event.nativeEvent.layout.y - SCROLL_MARGIN;
    if (offset > SCROLL_MARGIN)
      scrollRef.current?.scrollTo({ y: summaryHeight.current + offset, animated: false });
  }

  const summary = <ServiceSummaryCard {...props} />;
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
          <View role="list" aria-label="Calling points">
            {stops.map((stop, index) => (
              <StopRow
                key={index}
                stop={stop}
                isFirst={index === 0}
                isLast={index === stops.length - 1}
                isLive={isLive}
                onLayout={index === trainIndex ? scrollToTrain : undefined}
              />
            ))}
          </View>
        </Card>
        <Tip message="Swipe right for Home. This train stays here until half an hour after it arrives." />
        <StopTrackingButton />
      </ScreenScroll>
    </>
  );
}

const styles = StyleSheet.create({
  fixedSummary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  stops: { paddingVertical: spacing.sm },
});
