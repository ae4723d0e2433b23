import { useEffect, useState } from 'react';

const STARTUP_DELAY_MS = 250;

/** False until `delayMs` after the first frame, so that other work cannot delay the first trains. */
export function useHasStarted(delayMs = STARTUP_DELAY_MS): boolean {
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setHasStarted(true), delayMs);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [delayMs]);
  return hasStarted;
}
