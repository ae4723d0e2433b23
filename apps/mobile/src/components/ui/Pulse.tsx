import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '@/theme';

export interface PulseProps extends PropsWithChildren {
  durationMs: number;
  /** Evenly spaced values for one cycle. The object must be a constant. */
  keyframes: { opacity: number[]; scale: number[] };
}

/** Repeats a fade and scale of its children off the JavaScript thread, unless motion is reduced. */
export function Pulse({ durationMs, keyframes, children }: PulseProps) {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [durationMs, isMotionReduced, progress]);

  function interpolateValues(outputRange: number[]) {
    const inputRange = outputRange.map((_, index) => index / (outputRange.length - 1));
    return progress.interpolate({ inputRange, outputRange });
  }

  return (
    <Animated.View
      style={{
        opacity: interpolateValues(keyframes.opacity),
        transform: [{ scale: interpolateValues(keyframes.scale) }],
      }}
    >
      {children}
    </Animated.View>
  );
}
