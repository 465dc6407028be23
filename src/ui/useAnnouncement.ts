import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` to screen readers whenever it changes. On a phone, the `alert`, `status` and
 * `dialog` roles announce nothing by themselves.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
