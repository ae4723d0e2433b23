import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { radii, sizes, spacing, tones, useColors, type Tone } from '@/theme';
import { useAnnouncement } from './announcement';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface BannerProps extends Pick<ViewProps, 'role' | 'aria-label' | 'style'> {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
}

export function Banner({ tone, icon, title, message, action, style, ...props }: BannerProps) {
  const { text, background } = tones[tone];
  const backgroundColor = useColors()[background];
  useAnnouncement(props.role === 'alert' || props.role === 'status' ? title : undefined);
  return (
    <Row style={[styles.banner, { backgroundColor }, style]} {...props}>
      <Icon name={icon} color={text} />
      <Column fill style={styles.content}>
        {title !== undefined && (
          <Text variant="label" color={text}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="caption" color={text}>
            {message}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
    paddingHorizontal: spacing.md,
  },
  content: { paddingVertical: spacing.sm },
});
