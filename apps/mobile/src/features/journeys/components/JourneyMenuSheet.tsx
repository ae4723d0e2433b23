import { ListRow, Sheet, Touchable, type IconName } from '@/components/ui';
import { useNow } from '@/services/clock';
import { showSaveFailure } from '@/services/toast';
import { openJourneyEditor, openNewJourneyEditor } from '../model/editorLink';
import type { Journey } from '../model/journey';
import { reverseLegs } from '../model/journeyForm';
import { getSectionName, groupJourneys } from '../model/journeyOrder';
import { swapJourneys, toggleSpotlight, useJourneyStore } from '../model/journeyStore';

export function JourneyMenuSheet({ journey, onClose }: { journey: Journey; onClose: () => void }) {
  const journeys = useJourneyStore((state) => state.journeys);
  const now = new Date(useNow());
  const siblings = groupJourneys(journeys, now)[getSectionName(journey, now)];
  const index = siblings.indexOf(journey);
  const [above, below] = [siblings[index - 1], siblings[index + 1]];
  const returnLegs = reverseLegs(journey.legs);

  function renderAction(icon: IconName, title: string, runAction: () => void | Promise<void>) {
    return (
      <Touchable
        aria-label={title}
        onPress={() => {
          onClose();
          Promise.resolve(runAction()).catch(showSaveFailure);
        }}
      >
        <ListRow icon={icon} title={title} />
      </Touchable>
    );
  }

  return (
    <Sheet title={journey.name} onClose={onClose}>
      {renderAction('create-outline', 'Edit', () => openJourneyEditor(journey.id))}
      {renderAction(
        journey.spotlight ? 'star' : 'star-outline',
        journey.spotlight ? 'Remove from Spotlight' : 'Spotlight',
        () => toggleSpotlight(journey),
      )}
      {above && renderAction('arrow-up', 'Move up', () => swapJourneys(journey, above))}
      {below && renderAction('arrow-down', 'Move down', () => swapJourneys(journey, below))}
      {returnLegs.length > 0 &&
        renderAction('repeat', 'Add return journey', () => openNewJourneyEditor(returnLegs))}
    </Sheet>
  );
}
