import { useRecyclingState } from '@shopify/flash-list';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

export function NoticeRow({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text]);
  return (
    <Touchable
      aria-label={`Station notice: ${text}`}
      aria-expanded={isExpanded}
      style={{ paddingVertical: spacing.md }}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Row align="flex-start">
        <Icon name="megaphone-outline" size={17} color="amber" />
        <Column fill>
          <Text variant="caption" color="textSecondary" numberOfLines={isExpanded ? undefined : 1}>
            {text}
          </Text>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textCaption" />
      </Row>
    </Touchable>
  );
}
