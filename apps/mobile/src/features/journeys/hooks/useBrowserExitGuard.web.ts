import { useEffect } from 'react';

/** A browser's Back and reload bypass the navigator's `beforeRemove` event. */
export function useBrowserExitGuard(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;

    function interceptBack(event: NavigateEvent) {
      const staysInEditor = /^\/(journey|stations)\b/.test(new URL(event.destination.url).pathname);
      if (event.navigationType !== 'traverse' || !event.cancelable || staysInEditor) return;
      event.preventDefault();
      onBack();
    }

    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    if ('navigation' in window)
      window.navigation.addEventListener('navigate', interceptBack, { signal });
    return () => controller.abort();
  }, [isEnabled, onBack]);
}
