import { useRef, useState, type TouchEvent } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Icon } from './Icon';

const TRIGGER_DISTANCE = 80;

/** React Native Web has no pull gesture. It passes the scroll view to this wrapper as a child. */
export function PullToRefresh({ onRefresh, children }: RefreshControlProps) {
  const styles = useStyles();
  const origin = useRef<{ clientX: number; clientY: number }>(undefined);
  const [progress, setProgress] = useState(0);

  function startPull(event: TouchEvent) {
    const isAtTop = event.currentTarget.firstElementChild?.scrollTop === 0;
    origin.current = isAtTop ? event.touches[0] : undefined;
  }

  function updatePull(event: TouchEvent) {
    const touch = event.touches[0];
    if (!origin.current || !touch) return;
    const deltaX = touch.clientX - origin.current.clientX;
    const deltaY = touch.clientY - origin.current.clientY;
    setProgress(deltaY > Math.abs(deltaX) * 2 ? Math.min(1, deltaY / TRIGGER_DISTANCE) : 0);
  }

  function finishPull() {
    if (progress === 1) onRefresh?.();
    setProgress(0);
  }

  return (
    <div
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
      onTouchStart={startPull}
      onTouchMove={updatePull}
      onTouchEnd={finishPull}
      onTouchCancel={() => setProgress(0)}
    >
      {children}
      {progress > 0 && (
        <View style={[styles.indicator, { opacity: progress, top: progress * spacing.xl }]}>
          <Icon name={progress === 1 ? 'refresh' : 'arrow-down'} />
        </View>
      )}
    </div>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brandWash,
  },
}));
