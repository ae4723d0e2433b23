import { View } from 'react-native';
import { Column, Pill, Row, Text } from '@/components/ui';
import { TIME_COLUMN_WIDTH } from '@/features/trains';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';
import type { ChangeView } from '../model/entryView';

export function ChangeRow({ margin, details }: ChangeView) {
  const styles = useStyles();
  const { scale, isCompact } = useTheme();
  const [firstDetail, ...otherDetails] = details;
  const spokenText = [margin.label, ...details]
    .join(', ')
    .replace('Plat ', 'platform ')
    .replace('→', 'to');
  return (
    <Row accessible role="group" aria-label={spokenText}>
      {!isCompact && (
        <View style={[styles.dots, { width: TIME_COLUMN_WIDTH * scale }]}>
          <View style={styles.dot} />
          <View style={styles.dot} />
          <View style={styles.dot} />
        </View>
      )}
      <Column fill gap="xxs">
        <Row wrap style={styles.marginLine}>
          <Pill {...margin} />
          {firstDetail && (
            <Text variant="caption" color="textCaption" shrink>
              {firstDetail}
            </Text>
          )}
        </Row>
        {otherDetails.length > 0 && (
          <Text variant="caption" color="textCaption">
            {otherDetails.join(' · ')}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { alignItems: 'center', gap: spacing.xs, paddingRight: spacing.lg },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  marginLine: { rowGap: spacing.xxs },
}));
