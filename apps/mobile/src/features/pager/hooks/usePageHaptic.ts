import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';

export function usePageHaptic(pageIndex: number): void {
  const previousIndex = useRef(pageIndex);
  useEffect(() => {
    if (previousIndex.current !== pageIndex) void selectionAsync();
    previousIndex.current = pageIndex;
  }, [pageIndex]);
}
