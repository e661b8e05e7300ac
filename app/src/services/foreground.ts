import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** On iOS, false under the app switcher and Notification Center too, which it calls `inactive`. */
export const isForeground = () => AppState.currentState === 'active';

function onForegroundChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useForeground = () => useSyncExternalStore(onForegroundChange, isForeground);

export function onReturnFromBackground(listener: () => void) {
  let away = AppState.currentState === 'background';
  return onForegroundChange(() => {
    if (AppState.currentState === 'background') away = true;
    if (!away || !isForeground()) return;
    away = false;
    listener();
  });
}
