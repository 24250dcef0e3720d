import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const QUIET_MS = 600;

/**
 * Has a phone's screen reader speak text once it stops changing. Browsers
 * speak elements with the `alert` or `status` role instead.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      QUIET_MS
    );
    return () => clearTimeout(timer);
  }, [text]);
}
