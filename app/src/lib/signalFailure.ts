import { haptics } from './haptics';
import { speak } from './speech';

/** Makes a failure felt and heard as well as shown. */
export function signalFailure({ message }: Error): void {
  haptics.failure();
  speak(message);
}
