import { Row, TextButton } from '@/components/ui';
import { setCardToggle } from '../model/cardViewStore';
import type { FooterItem } from '../model/homeItems';

export function CardFooter({ item }: { item: FooterItem }) {
  const { journeyId, showsEarlier, extraCount, isExpanded } = item;
  return (
    <Row justify="space-between">
      <TextButton
        label="Earlier services"
        icon={showsEarlier ? 'time' : 'time-outline'}
        trailingIcon={showsEarlier ? 'chevron-up' : undefined}
        aria-expanded={showsEarlier}
        onPress={() => setCardToggle('earlierById', journeyId, !showsEarlier)}
      />
      {extraCount > 0 && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `${extraCount} more`}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={() => setCardToggle('expandedById', journeyId, !isExpanded)}
        />
      )}
    </Row>
  );
}
