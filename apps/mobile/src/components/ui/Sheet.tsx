import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  Animated,
  Easing,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing, useReducedMotion } from '@/theme';
import { Button, IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 240;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [isMotionReduced, translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Row>
              <Column fill>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              </Column>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </Row>
            {children}
          </ScrollView>
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </View>
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button label={confirmLabel} tone="red" onPress={onConfirm} />
      <Button label={cancelLabel} tone="neutral" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.lg + spacing.xs, gap: spacing.md },
}));
