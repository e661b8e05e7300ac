import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { face, typeScale, usePalette, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  weight?: 'medium' | 'semibold';
  mono?: boolean;
}

const InsideText = createContext(false);

/** Inside another Text it changes only what it names, and inherits the rest. */
export function Text({ variant, tone, weight, mono, style, children, ...rest }: Props) {
  const palette = usePalette();
  const nested = use(InsideText);
  const scale = variant ?? (nested ? undefined : 'body');
  const color = tone ?? (nested ? undefined : 'ink');
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[
        scale && variants[scale],
        weight && faces[weight],
        mono && faces.mono,
        color && { color: palette[color] },
        style,
      ]}
      {...rest}
    >
      {typeof children === 'string' ? children : <InsideText value>{children}</InsideText>}
    </NativeText>
  );
}

const variants = StyleSheet.create(typeScale);
const faces = StyleSheet.create(face);
