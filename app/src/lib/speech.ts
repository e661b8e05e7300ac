import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser's screen reader follows live regions. A phone's has to be told what to say. */
export const speak = (text: string) => AccessibilityInfo.announceForAccessibility(text);

/** Says the text when it appears, and each time it changes. */
export function useSpoken(text: string | undefined): void {
  useEffect(() => {
    if (text) speak(text);
  }, [text]);
}
