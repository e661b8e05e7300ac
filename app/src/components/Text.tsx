import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { face, typeScale, usePalette, useScaledText, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  weight?: 'medium' | 'semibold';
  mono?: boolean;
}

/** Type that is large already grows less with the system's text size. */
const GROWTH_LIMITS: Partial<Record<keyof typeof typeScale, number>> = {
  display: 1.3,
  heading: 1.6,
  barTitle: 1.5,
};

const InsideText = createContext(false);

/** Inside another Text it changes only what it names, and inherits the rest. */
export function Text({
  variant,
  tone,
  weight,
  mono,
  style,
  maxFontSizeMultiplier,
  children,
  ...rest
}: Props) {
  const palette = usePalette();
  const nested = use(InsideText);
  const scale = variant ?? (nested ? undefined : 'body');
  const color = tone ?? (nested ? undefined : 'ink');
  const sized = useScaledText(
    [
      styles.shrinks,
      scale && variants[scale],
      weight && faces[weight],
      mono && faces.mono,
      color && { color: palette[color] },
      style,
    ],
    maxFontSizeMultiplier ?? (variant && GROWTH_LIMITS[variant]),
  );
  return (
    <NativeText {...sized} {...rest}>
      {typeof children === 'string' ? children : <InsideText value>{children}</InsideText>}
    </NativeText>
  );
}

/** A browser would otherwise let a long path or address push the text out of its row. */
const styles = StyleSheet.create({ shrinks: { minWidth: 0 } });
const variants = StyleSheet.create(typeScale);
const faces = StyleSheet.create(face);
