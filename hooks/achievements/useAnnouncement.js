import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader announce `message` on mount and whenever it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
