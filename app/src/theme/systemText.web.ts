import { useSyncExternalStore } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

/** The page's own size at iOS's usual setting. Other browsers start from a little less. */
const USUAL_SIZE = 17;

const readScale = () =>
  Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE);

/** The setting is changed in another window, and nothing announces it. */
function onReturn(listener: () => void) {
  window.addEventListener('focus', listener);
  return () => window.removeEventListener('focus', listener);
}

export const useSystemTextScale = () => useSyncExternalStore(onReturn, readScale);

/** A browser leaves sizes in points as they are, so they are multiplied here. */
export function scaledText(style: StyleProp<TextStyle>, scale: number, limit: number) {
  const factor = Math.min(scale, limit);
  if (factor === 1) return { style };
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const grown = (points?: number) => points && points * factor;
  return { style: [style, { fontSize: grown(fontSize), lineHeight: grown(lineHeight) }] };
}
