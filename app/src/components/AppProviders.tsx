import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { startLiveUpdates } from '@/services/liveUpdates';
import { queryClient } from '@/services/queryClient';
import { ServicesContext, type Services } from '@/services/services';
import { restoreSession } from '@/services/signIn';
import { useSession } from '@/stores/session';

/** Holds its children back until the stored sign-in and cache are loaded, so no screen flashes. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [restored, setRestored] = useState(false);
  const serverUrl = useSession((session) => session.serverUrl);
  const token = useSession((session) => session.account?.token);

  useEffect(() => {
    const restoring = restoreSession(services);
    void restoring.then(() => setRestored(true));
    return () => void restoring.then((stopStoring) => stopStoring());
  }, [services]);

  // A layout effect, to come before the effects in which the screens start their reads.
  useLayoutEffect(
    () => (serverUrl && token ? startLiveUpdates(serverUrl, token) : undefined),
    [serverUrl, token],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{restored && children}</QueryClientProvider>
    </ServicesContext>
  );
}
