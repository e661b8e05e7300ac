import { create } from 'zustand';
import { routeOfLink, screenAt, signInFormAt } from './destinations';

/** The screen that a notification or a link asked for. It waits here until someone is signed in. */
export const useRequestedScreen = create<{ screen: string | null }>(() => ({ screen: null }));

export function requestScreen(route: unknown) {
  const screen = screenAt(route);
  if (screen) useRequestedScreen.setState({ screen });
}

/** Takes every link away from the router, but for the sign-in forms. */
export function admitLink({ path, initial }: { path: string; initial: boolean }): string | null {
  const route = routeOfLink(path);
  // A plain launch is a link to the root, and must not displace the notification that caused it.
  if (!initial || route !== '/') requestScreen(route);
  return signInFormAt(route) ?? (initial ? '/' : null);
}
