import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';

/** Like `useIsFocused`, but renders at low priority, so that it does not delay a page turn. */
export function useDeferredFocus(): boolean {
  const [isFocused, setIsFocused] = useState(false);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
