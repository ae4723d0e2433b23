import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, EmptyState, Screen, ScreenScroll, StackHeader } from '@/components/ui';
import { useStations, type StationMap } from '@/features/stations';
import { JourneyEditor } from '../components/JourneyEditor';
import { NEW_JOURNEY_ID, parseLegsParam } from '../model/editorLink';
import type { Journey } from '../model/journey';
import type { JourneyForm } from '../model/journeyForm';
import { useJourneyStore } from '../model/journeyStore';
import { getDefaultName } from '../model/journeyText';

function convertToForm(
  { name, spotlight, legs, windows }: Journey,
  stations: StationMap,
): JourneyForm {
  // A generated name is shown blank, so that it follows a change of stations.
  return { name: name === getDefaultName(legs, stations) ? '' : name, spotlight, legs, windows };
}

export function JourneyEditorScreen() {
  const { id, legs } = useLocalSearchParams();
  const stations = useStations();
  // Read once, so that deleting the journey does not replace the form during the transition.
  const [journey] = useState(() =>
    useJourneyStore.getState().journeys.find((saved) => saved.id === id),
  );

  if (journey)
    return <JourneyEditor journey={journey} defaultValues={convertToForm(journey, stations)} />;
  if (id === NEW_JOURNEY_ID) {
    return (
      <JourneyEditor
        defaultValues={{ name: '', spotlight: false, legs: parseLegsParam(legs), windows: [] }}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Edit journey" />
      <ScreenScroll>
        <EmptyState
          illustration="stopSignal"
          title="Journey not found"
          message="It may have been deleted, or saved on another phone."
        >
          <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
