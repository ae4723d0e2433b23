/** On a phone, the navigator intercepts every way of leaving a screen. */
export const useBrowserExitGuard: (isEnabled: boolean, onBack: () => void) => void = () =>
  undefined;
