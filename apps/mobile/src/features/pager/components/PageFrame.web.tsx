import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';

/** Removes an off-screen page from the keyboard's tab order. */
export function PageFrame({ children }: PropsWithChildren) {
  return (
    <div inert={!useIsFocused()} style={{ display: 'flex', flex: 1, minHeight: 0 }}>
      {children}
    </div>
  );
}
