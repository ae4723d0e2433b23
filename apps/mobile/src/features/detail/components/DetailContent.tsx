import { memo, useEffect } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  PageHeader,
  ScreenScroll,
  type IllustrationName,
} from '@/components/ui';
import { shortenStationName } from '@/features/stations';
import { Tip } from '@/features/tips';
import { formatFetchTime, formatStaleNotice, getRideKey, StaleBanner } from '@/features/trains';
import { useIsForeground } from '@/services/appState';
import { useNow } from '@/services/clock';
import { subscribeToReconnect } from '@/services/connectivity';
import { turnToPage } from '@/services/pageRequests';
import { useManualRefresh } from '@/services/refresh';
import { useTrackedService } from '../hooks/useTrackedService';
import type { Tracking } from '../model/trackingStore';
import { TrackedTrain } from './TrackedTrain';

function IdleDetail(props: { illustration: IllustrationName; title: string; message: string }) {
  return (
    <>
      <PageHeader overline="Stop by stop" title="Your train" />
      <ScreenScroll hasPagerBar>
        <EmptyState {...props}>
          <Button
            label="See your trains"
            icon="arrow-back"
            tone="brand"
            onPress={() => turnToPage('index')}
          />
        </EmptyState>
        <Tip message="Track your first train, and Home keeps its connection live while you are on board." />
      </ScreenScroll>
    </>
  );
}

export const DetailContent = memo(function DetailContent({ tracking }: { tracking: Tracking }) {
  const now = useNow();
  const state = useTrackedService(tracking, { isPolling: useIsForeground() });
  const { refreshPage, isRefreshing } = useManualRefresh('detail');
  const isExpiryUnconfirmed = state?.isExpired && !state.isLive;

  useEffect(() => {
    if (isExpiryUnconfirmed) return subscribeToReconnect(refreshPage);
  }, [isExpiryUnconfirmed, refreshPage]);

  if (!state) {
    return (
      <IdleDetail
        illustration="platform"
        title="Tap a train on Home to track it"
        message="You will see where it is, with the time and platform at every stop."
      />
    );
  }

  const { ride, service, failure } = state;
  const title = `${ride.stdFrom} to ${shortenStationName((service ?? ride).destinationName)}`;
  if (state.isExpired) {
    return (
      <IdleDetail
        illustration="terminus"
        title="This service is no longer tracked"
        message={`The ${title} was due to finish its journey at least half an hour ago.`}
      />
    );
  }

  return (
    <>
      <PageHeader
        overline={
          service
            ? `Last updated ${formatFetchTime(service.fetchedAt, now)}`
            : 'As last seen on Home'
        }
        title={title}
      >
        <IconButton
          label="Refresh this train"
          icon="refresh"
          isBusy={isRefreshing}
          onPress={refreshPage}
        />
      </PageHeader>
      {service && failure && (
        <StaleBanner
          notice={formatStaleNotice(service.fetchedAt, now)}
          failure={failure}
          onRetry={refreshPage}
        />
      )}
      <TrackedTrain key={getRideKey(ride)} {...state} trackedAtMs={tracking.trackedAtMs} />
    </>
  );
});
