import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** The props that make a text grow with the system's setting, to at most `limit` times its size. */
export const scaledText = (style: StyleProp<TextStyle>, _scale: number, limit: number) => ({
  style,
  maxFontSizeMultiplier: limit,
});
