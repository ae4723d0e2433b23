import { MS_PER_MINUTE } from '@rightaway/shared';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { IconButton, PageHeader } from '@/components/ui';
import { openNewJourneyEditor } from '@/features/journeys';
import { formatStaleNotice, StaleBanner } from '@/features/trains';
import { useNow } from '@/services/clock';
import { formatDate } from '@/services/format';
import { useManualRefresh } from '@/services/refresh';
import { getUkDateTime } from '@/services/ukTime';
import type { DataAge } from '../model/dataAge';

function formatOverline(dataAge: DataAge | null, now: number): string {
  const { date, time } = getUkDateTime(now);
  const clockText = `${formatDate(date, 'EEEE')} ${time}`;
  if (!dataAge || dataAge.failure) return clockText;
  // While old data is being refreshed, a banner would move the rows when it disappeared.
  if (!dataAge.isLive) return `${formatStaleNotice(dataAge.fetchedAt, now)} · updating`;
  const ageMinutes = Math.floor((now - Date.parse(dataAge.fetchedAt)) / MS_PER_MINUTE);
  return `${clockText} · updated ${ageMinutes < 1 ? 'just now' : `${ageMinutes} min ago`}`;
}

export function HomeHeader({
  hasJourneys,
  dataAge,
}: {
  hasJourneys: boolean;
  dataAge: DataAge | null;
}) {
  const now = useNow();
  const { refreshPage, isRefreshing } = useManualRefresh('home');
  return (
    <>
      <PageHeader
        overline={formatOverline(dataAge, now)}
        title={hasJourneys ? 'Your trains' : 'Rightaway'}
      >
        {/* A mouse and a keyboard have no pull gesture. */}
        {hasJourneys && Platform.OS === 'web' && (
          <IconButton
            label="Refresh your trains"
            icon="refresh"
            isBusy={isRefreshing}
            onPress={refreshPage}
          />
        )}
        {hasJourneys && (
          <IconButton label="Add a journey" icon="add" onPress={() => openNewJourneyEditor()} />
        )}
        <IconButton label="Menu" icon="menu" onPress={() => router.navigate('/menu')} />
      </PageHeader>
      {dataAge?.failure && (
        <StaleBanner
          notice={formatStaleNotice(dataAge.fetchedAt, now)}
          failure={dataAge.failure}
          onRetry={refreshPage}
        />
      )}
    </>
  );
}
