import { IconButton } from '@/components/ui';
import type { Journey } from '@/features/journeys';
import { setMenuJourney } from '../model/cardViewStore';

export function MenuButton({ journey }: { journey: Journey }) {
  return (
    <IconButton
      label={`Options for ${journey.name}`}
      icon="ellipsis-horizontal"
      isPlain
      onPress={() => setMenuJourney(journey)}
    />
  );
}
