import { memo } from 'react';
import { Column, Screen } from '@/components/ui';
import { useNextFrameValue } from '@/services/pageTurn';
import { DetailContent } from '../components/DetailContent';
import { getTrackedRide, trackingStore } from '../model/trackingStore';

// The router renders a page again on every page turn.
export const DetailScreen = memo(function DetailScreen() {
  const tracking = trackingStore.useValue((state) => state);
  // A tapped train renders once the page is moving. Until then, the previous train is hidden.
  const shownTracking = useNextFrameValue(tracking);
  const isReplaced =
    getTrackedRide(shownTracking)?.serviceId !== getTrackedRide(tracking)?.serviceId;
  return (
    <Screen>
      <Column fill collapsable={false} style={{ opacity: isReplaced ? 0 : 1 }}>
        <DetailContent tracking={shownTracking} />
      </Column>
    </Screen>
  );
});
