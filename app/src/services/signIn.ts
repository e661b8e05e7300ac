import type { SignedIn } from '@pomona/protocol';
import { useSession, type SessionState } from '@/stores/session';
import type { Services } from './services';
import { closeCache, openCache } from './storedCache';

const KEY = 'pomona.session';

type StoredSession = Pick<SessionState, 'serverUrl' | 'account'>;

export async function beginSession(account: SignedIn) {
  await openCache(useSession.getState().serverUrl ?? '', account.user.id);
  useSession.setState({ account, lastUser: account.user, expired: false });
}

export async function endSession() {
  useSession.setState({ account: null, expired: false });
  await closeCache();
}

/** Picks up the last launch's sign-in without touching the network, and stores every later change. */
export async function restoreSession({ secrets, serverUrl: fixedUrl }: Services) {
  // A keychain that can't be read, as after a restore to another phone, means signing in again.
  const stored = await secrets
    .getItem(KEY)
    .then((text) => JSON.parse(text ?? 'null') as StoredSession | null)
    .catch(() => null);
  const serverUrl = fixedUrl ?? stored?.serverUrl ?? null;
  useSession.setState({ ...useSession.getInitialState(), serverUrl });
  if (stored?.account && stored.serverUrl === serverUrl) await beginSession(stored.account);

  return useSession.subscribe(({ serverUrl, account }) => {
    void secrets.setItem(KEY, JSON.stringify({ serverUrl, account } satisfies StoredSession));
  });
}
