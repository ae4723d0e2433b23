import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '@/theme';
import { IconButton } from './Button';
import { DocumentTitle } from './DocumentTitle';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 20;

/** The header of a pager page. Its children are buttons. */
export function PageHeader({
  overline,
  title,
  children,
}: PropsWithChildren<{ overline: string; title: string }>) {
  const { isCompact } = useTheme();
  const regularVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Column style={styles.pageHeader}>
      <DocumentTitle title={title} />
      <Text variant="label" color="brandText">
        {overline}
      </Text>
      <Row style={styles.titleRow}>
        <Column fill>
          <Text role="heading" variant={isCompact ? 'cardTitle' : regularVariant}>
            {title}
          </Text>
        </Column>
        {children}
      </Row>
    </Column>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  /** Shows Cancel in place of Back. */
  isForm?: boolean;
}

/** The header of a pushed screen. */
export function StackHeader({ title, isForm, children }: StackHeaderProps) {
  const { isCompact } = useTheme();
  return (
    <Row gap="md" style={styles.stackHeader}>
      <DocumentTitle title={title} />
      <IconButton
        label={isForm ? 'Cancel' : 'Back'}
        icon={isForm ? 'close' : 'chevron-back'}
        onPress={() => router.back()}
      />
      <Column fill>
        <Text role="heading" variant={isCompact ? 'cardTitle' : 'heading'}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function SectionHeader({ title, icon }: { title: string; icon?: IconName }) {
  return (
    <Row style={styles.sectionHeader}>
      {icon && <Icon name={icon} size={16} color="brand" />}
      <Text role="heading" aria-level={2} variant="section" color="textSecondary" shrink>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pageHeader: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
  titleRow: { minHeight: 44, marginTop: -spacing.xxs },
  stackHeader: { padding: spacing.lg, paddingBottom: spacing.md },
  sectionHeader: { paddingHorizontal: spacing.xs, paddingTop: spacing.xxs },
});
