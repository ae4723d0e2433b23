import { useEffect, useState } from 'react';

const STARTUP_DELAY_MS = 250;

/** False for the first frames after mounting, so that other work cannot delay the first trains. */
export function useHasStarted(): boolean {
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setHasStarted(true), STARTUP_DELAY_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return hasStarted;
}
