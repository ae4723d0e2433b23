import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const stepByKey: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

/** Calls `onStep` with -1 for the left arrow key and 1 for the right. For browsers only. */
export function useArrowKeys(onStep: (step: number) => void): void {
  useFocusEffect(
    useCallback(() => {
      function handleKeyDown(event: KeyboardEvent) {
        const step = stepByKey[event.key];
        if (!step || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
        if (document.activeElement?.closest('input, [aria-modal]')) return;
        event.preventDefault();
        onStep(step);
      }
      window.addEventListener('keydown', handleKeyDown);
      return () => window.removeEventListener('keydown', handleKeyDown);
    }, [onStep]),
  );
}
