import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak `message` on mount and when it changes. */
export function useAnnouncement(message: string) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
