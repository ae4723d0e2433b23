import { Banner, Card, Divider, ScreenScroll, SkeletonRows } from '@/components/ui';
import { useStations } from '@/features/stations';
import { describeLegRow, failureTexts, TrainRow, type Ride } from '@/features/trains';
import type { FailureKind } from '@/services/railApi';
import { StopTrackingButton } from './StopTrackingButton';

/** Shows what the tapped row knew, until the service's stops are ready. */
export function RidePreview({ ride, failure }: { ride: Ride; failure: FailureKind | null }) {
  const stations = useStations();
  return (
    <ScreenScroll hasPagerBar>
      <Card>
        <TrainRow view={describeLegRow(ride, stations)} />
        <Divider />
        {failure ? (
          <Banner
            role="alert"
            tone="amber"
            icon="cloud-offline-outline"
            title="Could not load the stops"
            message={failureTexts[failure].message}
          />
        ) : (
          <SkeletonRows label="Loading stops" rowCount={2} />
        )}
      </Card>
      {failure && <StopTrackingButton />}
    </ScreenScroll>
  );
}
