import type { PropsWithChildren } from 'react';
import { useTheme } from '@/theme';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ListRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  caption?: string;
}

/** A settings or menu row. Its children sit at the trailing edge. */
export function ListRow({ icon, title, caption, children }: ListRowProps) {
  return (
    <Row gap="md">
      <IconTile name={icon} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="textCaption">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

interface FormRowProps {
  icon: IconName;
  label: string;
  value: string;
  isPlaceholder?: boolean;
}

export function FormRow({ icon, label, value, isPlaceholder }: FormRowProps) {
  const { isCompact } = useTheme();
  return (
    <Row gap="md">
      {!isCompact && <IconTile name={icon} />}
      <Column style={{ flexShrink: 1 }}>
        <Text variant="caption" color="textCaption">
          {label}
        </Text>
        <Text
          variant={isPlaceholder ? 'input' : 'cardTitle'}
          color={isPlaceholder ? 'textCaption' : 'text'}
        >
          {value}
        </Text>
      </Column>
    </Row>
  );
}
