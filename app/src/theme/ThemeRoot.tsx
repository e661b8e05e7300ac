import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { restoreAppearance, useAppearanceStore } from '@/stores/appearance';
import { palettes } from './palette';
import { SchemeContext, useChosenScheme } from './scheme';
import { matchSystemChrome } from './systemChrome';
import { TextSizeProvider } from './textSize';
import { fontFiles } from './type';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the first frame can be drawn in the right type and colours. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const choice = useAppearanceStore((state) => state.choice);
  const scheme = useChosenScheme();
  const { canvas } = palettes[scheme];
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system's in its place, which is no reason not to start.
    void Promise.allSettled([
      loadAsync({ ...fontFiles, ...Ionicons.font }),
      restoreAppearance(),
    ]).then(() => setReady(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  useEffect(() => matchSystemChrome(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);

  if (!ready) return null;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: canvas } }}>
        <TextSizeProvider>{children}</TextSizeProvider>
      </ThemeProvider>
    </SchemeContext>
  );
}
