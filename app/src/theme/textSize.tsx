import { createContext, use, type PropsWithChildren } from 'react';
import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';
import { scaledText, useSystemTextScale } from './systemText';

const MAX_SCALE = 2;
/** A screen's width in points, over the scale of its text. */
const CRAMPED_UNDER = 280;

const Scale = createContext(1);
const Cramped = createContext(false);

export function TextSizeProvider({ children }: PropsWithChildren) {
  const scale = Math.min(useSystemTextScale(), MAX_SCALE);
  const { width } = useWindowDimensions();
  return (
    <Scale value={scale}>
      <Cramped value={width / scale < CRAMPED_UNDER}>{children}</Cramped>
    </Scale>
  );
}

export const useTextScale = () => use(Scale);

/** Whether text is so large that words need the whole width of the screen. */
export const useCramped = () => use(Cramped);

export const useScaledText = (style: StyleProp<TextStyle>, limit = MAX_SCALE) =>
  scaledText(style, use(Scale), limit);
