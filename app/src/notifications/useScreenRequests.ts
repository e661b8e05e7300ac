import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { useServices } from '@/services/services';
import { useSession } from '@/stores/session';
import { readPayload } from './payload';
import { admitLink, requestScreen, useRequestedScreen } from './requestedScreen';

/** Opens the screen that a tapped notification or a link names, after sign-in if need be. */
export function useScreenRequests() {
  const { push } = useServices();
  const { screen } = useRequestedScreen();
  const signedIn = useSession(({ account }) => account !== null);
  const [section] = useSegments();
  const ready = signedIn && section !== undefined && section !== 'sign-in';

  useEffect(() => push.onOpen((payload) => requestScreen(readPayload(payload)?.route)), [push]);

  // A browser goes to its address by itself, but loses it on the way to Sign-in.
  useEffect(() => {
    if (Platform.OS !== 'web' || useSession.getState().account) return;
    void Linking.getInitialURL().then((path) => path && admitLink({ path, initial: true }));
  }, []);

  useEffect(() => {
    if (!ready || !screen) return;
    useRequestedScreen.setState({ screen: null });
    router.navigate(screen, { withAnchor: true });
  }, [ready, screen]);
}
