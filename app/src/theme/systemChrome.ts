import { Appearance } from 'react-native';
import type { AppearanceChoice } from '@/stores/appearance';

/** Makes what the system draws, such as the keyboard and the share sheet, follow the choice. */
export function matchSystemChrome(choice: AppearanceChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
