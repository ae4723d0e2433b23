import { useIsFocused } from 'expo-router';
import type { KeyboardEvent, PropsWithChildren } from 'react';

/** React Native Web activates only buttons with the space bar. */
function activateOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=checkbox], [role=radio], [role=switch], [role=tab]')) return;
  event.preventDefault();
  event.stopPropagation();
  target.click();
}

/** Removes a covered screen from the keyboard's tab order. */
export function FocusBoundary({ children }: PropsWithChildren) {
  return (
    <div
      inert={!useIsFocused()}
      onKeyDown={activateOnSpace}
      style={{ display: 'flex', flex: 1, minHeight: 0 }}
    >
      {children}
    </div>
  );
}
