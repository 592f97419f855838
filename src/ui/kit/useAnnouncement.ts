import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack say the words whenever they change. Android's `Text` ignores `aria-live`. */
export function useAnnouncement(words: string | null | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
