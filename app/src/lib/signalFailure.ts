import { AccessibilityInfo } from 'react-native';
import { haptics } from './haptics';

/** Makes a failure felt and heard as well as shown. VoiceOver doesn't read out text that appears. */
export function signalFailure({ message }: Error): void {
  haptics.failure();
  AccessibilityInfo.announceForAccessibility(message);
}
