import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Banner, IconButton, useContentPadding } from '@/components/ui';
import { dismissToast, useToastStore } from '@/services/toast';
import { createThemedStyles, sizes } from '@/theme';

const TOAST_DURATION_MS = 12_000;

export function ToastHost() {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const padding = useContentPadding({ hasPagerBar: true });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isFailure = toast.kind === 'failure';
  return (
    <View style={[styles.anchor, padding]}>
      <Banner
        role="alert"
        tone={isFailure ? 'red' : 'brand'}
        icon={isFailure ? 'alert-circle' : 'ribbon'}
        title={toast.message}
        style={styles.toast}
        action={<IconButton label="Dismiss" icon="close" isPlain onPress={dismissToast} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    pointerEvents: 'box-none',
  },
  toast: {
    borderWidth: 1,
    borderColor: colors.track,
    boxShadow: `0 4px 20px 4px ${colors.shadow}`,
  },
}));
