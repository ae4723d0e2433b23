import type { Station } from '@rightaway/shared';
import { Column, Pill, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

interface StationRowProps {
  station: Station;
  query: string;
  onSelect: (crs: string) => void;
}

export function StationRow({ station: { crs, name }, query, onSelect }: StationRowProps) {
  const matchIndex = name.toLowerCase().indexOf(query.toLowerCase());
  const [matchStart, matchEnd] = matchIndex < 0 ? [0, 0] : [matchIndex, matchIndex + query.length];
  return (
    <Touchable
      aria-label={`${name}, ${crs}`}
      style={{ paddingVertical: spacing.md }}
      onPress={() => onSelect(crs)}
    >
      <Row>
        <Column fill>
          <Text variant="bodyStrong">
            {name.slice(0, matchStart)}
            <Text variant="section" color="brandText">
              {name.slice(matchStart, matchEnd)}
            </Text>
            {name.slice(matchEnd)}
          </Text>
        </Column>
        <Pill label={crs} tone="neutral" />
      </Row>
    </Touchable>
  );
}
