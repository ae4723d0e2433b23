import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { pages } from '../model/pages';

const stepByKey: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

export function useArrowKeys(pageIndex: number): void {
  useFocusEffect(
    useCallback(() => {
      function handleKeyDown(event: KeyboardEvent) {
        const step = stepByKey[event.key];
        if (!step || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
        if (document.activeElement?.closest('input, [aria-modal]')) return;
        const page = pages[pageIndex + step];
        if (page) router.navigate(page.href);
      }
      window.addEventListener('keydown', handleKeyDown);
      return () => window.removeEventListener('keydown', handleKeyDown);
    }, [pageIndex]),
  );
}
