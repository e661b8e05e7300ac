import { Stack } from 'expo-router';
import { useSession } from '@/stores/session';
import { ScreenStack } from './ScreenStack';

/** Screens listed beside (tabs) cover the tab bar, because they need the whole height. */
export function RootStack() {
  const signedIn = useSession((session) => session.account !== null);
  return (
    <ScreenStack>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="machines/[id]/logs" />
        <Stack.Screen name="projects/[id]/logs" />
        <Stack.Screen name="chat/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </ScreenStack>
  );
}
