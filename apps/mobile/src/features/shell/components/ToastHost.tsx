import { useEffect } from 'react';
import { Banner, BottomOverlay, IconButton, useContentPadding } from '@/components/ui';
import { dismissToast, useToastStore } from '@/services/toast';
import { createThemedStyles } from '@/theme';

const TOAST_DURATION_MS = 12_000;

export function ToastHost() {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const padding = useContentPadding({ hasPagerBar: true });

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isFailure = toast.kind === 'failure';
  return (
    <BottomOverlay style={padding}>
      <Banner
        role="alert"
        tone={isFailure ? 'red' : 'brand'}
        icon={isFailure ? 'alert-circle' : 'ribbon'}
        title={toast.message}
        style={styles.toast}
        action={<IconButton label="Dismiss" icon="close" isPlain onPress={dismissToast} />}
      />
    </BottomOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    borderWidth: 1,
    borderColor: colors.track,
    boxShadow: `0 4px 20px 4px ${colors.shadow}`,
  },
}));
