import type { AppearanceChoice } from '@/stores/appearance';

/** Makes what the browser draws, such as scroll bars and autofill, follow the choice. */
export function matchSystemChrome(choice: AppearanceChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
