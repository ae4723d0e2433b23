import type { Station } from '@rightaway/shared';
import { StyleSheet } from 'react-native';
import { Icon, Pill, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

interface StationRowProps {
  station: Station;
  query: string;
  isRecent: boolean;
  onSelect: (crs: string) => void;
}

export function StationRow({ station: { crs, name }, query, isRecent, onSelect }: StationRowProps) {
  const matchIndex = name.toLowerCase().indexOf(query.toLowerCase());
  const [matchStart, matchEnd] = matchIndex < 0 ? [0, 0] : [matchIndex, matchIndex + query.length];
  return (
    <Touchable aria-label={`${name}, ${crs}`} style={styles.row} onPress={() => onSelect(crs)}>
      <Text variant="bodyStrong" shrink style={styles.name}>
        {name.slice(0, matchStart)}
        <Text variant="section" color="brandText">
          {name.slice(matchStart, matchEnd)}
        </Text>
        {name.slice(matchEnd)}
      </Text>
      {isRecent && <Icon name="time-outline" size={17} color="textCaption" />}
      <Pill label={crs} tone="neutral" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  name: { flexGrow: 1 },
});
