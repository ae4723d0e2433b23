import { useEffect, useRef } from 'react';
import { useReducedMotion } from '@/theme';
import type { PulseProps } from './Pulse';

/** In a browser, Animated renders React on every frame. A Web Animation runs in the compositor. */
export function Pulse({ durationMs, keyframes, children }: PulseProps) {
  const ref = useRef<HTMLDivElement>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = ref.current?.animate(keyframes, {
      duration: durationMs,
      easing: 'ease-out',
      iterations: Infinity,
    });
    return () => animation?.cancel();
  }, [durationMs, isMotionReduced, keyframes]);

  return (
    <div ref={ref} style={{ opacity: keyframes.opacity[0], scale: keyframes.scale[0] }}>
      {children}
    </div>
  );
}
