import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

// These hooks keep work out of a page turn. They use timers and not React transitions, because
// FlashList throws when a render with new data is interrupted.
const PAGE_TURN_MS = 500;

/** Like `useIsFocused`, but changes once the page turn is over. */
export function useSettledFocus(): boolean {
  const [isFocused, setIsFocused] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setTimeout(() => setIsFocused(true), PAGE_TURN_MS);
      return () => {
        setTimeout(() => setIsFocused(false), PAGE_TURN_MS);
      };
    }, []),
  );
  return isFocused;
}

/** Returns `value`, with each change applied once a page turn would be over. */
export function useSettledValue<Value>(value: Value): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), PAGE_TURN_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue;
}
