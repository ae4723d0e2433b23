import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { PersistedStore } from './persistedStore';

// These hooks keep work out of a page turn. They use timers and not React transitions, because
// FlashList throws when a render with new data is interrupted.
const PAGE_TURN_MS = 500;

/** Returns `value`, with each change applied after the frame in which a page turn starts. */
export function useNextFrameValue<Value>(value: Value): Value {
  const [shownValue, setShownValue] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShownValue(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shownValue;
}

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

/** Returns the state of `store`, with each change applied once a page turn would be over. */
export function useSettledState<State>({ getState, subscribe }: PersistedStore<State>): State {
  const [settledState, setSettledState] = useState(getState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(() => setSettledState(getState()), PAGE_TURN_MS);
    }
    // Another component's effect may have changed the store since the first render.
    scheduleUpdate();
    const unsubscribe = subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [getState, subscribe]);
  return settledState;
}
