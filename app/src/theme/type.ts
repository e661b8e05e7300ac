import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';
import JetBrainsMono from '../../assets/fonts/JetBrainsMono-NoLigatures.ttf';

export const fontFiles = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono,
};

export const face = {
  regular: { fontFamily: 'Inter_400Regular' },
  medium: { fontFamily: 'Inter_500Medium' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
  // A command must show the characters that will run, and React Native can't turn ligatures off, so
  // this copy of the font has them removed.
  mono: { fontFamily: 'JetBrainsMono' },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontFiles }>;

export const typeScale = {
  display: { ...face.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { ...face.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  barTitle: { ...face.semibold, fontSize: 17, lineHeight: 24 },
  title: { ...face.medium, fontSize: 15, lineHeight: 21 },
  body: { ...face.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...face.regular, fontSize: 12, lineHeight: 17 },
  label: {
    ...face.medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  code: { ...face.mono, fontSize: 12, lineHeight: 19 },
  figure: { ...face.mono, fontSize: 15, lineHeight: 20 },
  figureLarge: { ...face.mono, fontSize: 24, lineHeight: 32 },
} satisfies Record<string, TextStyle>;
