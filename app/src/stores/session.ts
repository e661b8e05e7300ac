import type { Me, SignedIn } from '@pomona/protocol';
import { create } from 'zustand';

export interface SessionState {
  serverUrl: string | null;
  account: SignedIn | null;
  /** Outlives the sign-in, because its screens draw once more on their way out. */
  lastUser: Me | null;
  /** The server ended the sign-in, not the user. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  serverUrl: null,
  account: null,
  lastUser: null,
  expired: false,
}));

export function useUser(): Me {
  const user = useSession(({ lastUser }) => lastUser);
  if (!user) throw new Error('useUser is for the screens behind sign-in.');
  return user;
}

/** A token belongs to the server that issued it, so it never follows to another address. */
export const setServerUrl = (serverUrl: string) =>
  useSession.setState({ serverUrl, account: null });

export function setUser(user: Me) {
  const { account } = useSession.getState();
  if (account?.user.id !== user.id) return;
  useSession.setState({ account: { ...account, user }, lastUser: user });
}

export const expireSession = () => useSession.setState({ account: null, expired: true });
