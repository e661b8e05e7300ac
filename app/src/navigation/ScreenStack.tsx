import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

/** Each screen draws its own header; the platform keeps its transitions and back gesture. */
export function ScreenStack({ children }: PropsWithChildren) {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
