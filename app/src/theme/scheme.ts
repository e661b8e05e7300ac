import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearanceStore } from '@/stores/appearance';
import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('dark');

/** The scheme that the user's choice and the system's setting add up to. */
export function useChosenScheme(): Scheme {
  const choice = useAppearanceStore((state) => state.choice);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return choice === 'system' ? system : choice;
}

export function usePalette(): Palette {
  return palettes[use(SchemeContext)];
}

/** Builds a component's styles for both schemes up front; the hook it returns only picks one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
) {
  const sheets = {
    dark: StyleSheet.create(describe(palettes.dark)),
    light: StyleSheet.create(describe(palettes.light)),
  };
  return function useStyles(): Styles {
    return sheets[use(SchemeContext)];
  };
}
