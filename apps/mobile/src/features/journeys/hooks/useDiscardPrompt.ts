import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useBrowserExitGuard } from './useBrowserExitGuard';

/** Intercepts Cancel, hardware Back and the back gesture while a form has unsaved changes. */
export function useDiscardPrompt(isDirty: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  const hasUnsavedChanges = isDirty && !isFinished;
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useBrowserExitGuard(hasUnsavedChanges, router.back);

  // Navigation waits for the render that turns the interception off.
  useEffect(() => {
    if (isFinished) router.dismissTo('/');
  }, [isFinished]);

  return {
    isPromptOpen: blockedAction !== null,
    closePrompt: () => setBlockedAction(null),
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    returnHome: () => setIsFinished(true),
  };
}
