import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` on iOS when it appears or changes. Only Android implements `aria-live`. */
export function useVoiceOverAnnouncement(message: string | null): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || message === null) return;
    // Without `queue`, the errors of one form would interrupt each other.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
