import type { PropsWithChildren } from 'react';
import { spacing } from '@/theme';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** A card for a screen without content. Its children are the next actions. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <Card gap="lg" style={{ paddingVertical: spacing.xl }}>
      <Illustration name={illustration} />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
