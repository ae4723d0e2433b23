import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` when it appears. VoiceOver and TalkBack ignore the alert and status roles. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
