import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui';
import { startTracking } from '@/features/detail';
import { useStations } from '@/features/stations';
import {
  describeLegRow,
  formatSpokenRow,
  TrainRow,
  type Ride,
  type TrainRowView,
} from '@/features/trains';
import { turnToPage } from '@/services/pageRequests';
import { spacing } from '@/theme';
import { describeChange, describeDirectRow } from '../model/entryView';
import type { EntryItem } from '../model/homeItems';
import { ChangeRow } from './ChangeRow';

export function EntryRow({ item }: { item: EntryItem }) {
  const { journey, entry, isOvertaking, trackedServiceId } = item;
  const stations = useStations();
  const directLeg = journey.legs.length === 1 ? journey.legs[0] : undefined;

  function describeRow(ride: Ride): TrainRowView {
    const view = directLeg
      ? describeDirectRow(ride, entry.otherRides, directLeg, stations)
      : describeLegRow(ride, stations);
    if (isOvertaking) view.badges.push({ label: 'Gets in first', tone: 'brand', icon: 'flash' });
    if (ride.serviceId === trackedServiceId)
      view.badges.push({ label: 'Tracking', tone: 'brand', icon: 'train' });
    return view;
  }

  function trackRide(legIndex: number) {
    startTracking({ journeyId: journey.id, rides: entry.rides, legIndex });
    turnToPage('detail');
  }

  return (
    <View testID="entry" style={styles.entry}>
      {entry.rides.map((ride, legIndex) => {
        const view = describeRow(ride);
        const change = entry.changes[legIndex];
        return (
          <Fragment key={legIndex}>
            <Touchable
              aria-label={formatSpokenRow(view)}
              accessibilityHint="Shows every stop"
              style={styles.ride}
              onPress={() => trackRide(legIndex)}
            >
              <TrainRow view={view} />
            </Touchable>
            {change && <ChangeRow {...describeChange(change, stations)} />}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: spacing.xs },
  ride: { paddingVertical: 7 },
});
