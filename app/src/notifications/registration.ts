import { create } from 'zustand';
import { api } from '@/services/api';
import { onReturnFromBackground } from '@/services/foreground';
import { listen } from '@/services/socket';
import { useConnection } from '@/stores/connection';
import { usePreferences } from './preferences';
import type { PushChannel, PushPermission } from './pushChannel';

interface Registration {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Whether the server holds an address for this device. */
  registered: boolean;
  /** Whether that address is the platform's, so that a push arrives as this app's own. */
  direct: boolean;
  error: Error | null;
}

export const useRegistration = create<Registration>(() => ({
  permission: undefined,
  registered: false,
  direct: false,
  error: null,
}));

async function register(push: PushChannel) {
  const permission = await push.permission();
  useRegistration.setState({ permission });
  if (permission !== 'granted' || useConnection.getState().status !== 'live') return;
  const { installationId, alertPrefs } = usePreferences.getState();
  const address = await push.register(installationId);
  await api('PUT /device-tokens', { body: { ...address, alertPrefs } });
  useRegistration.setState({
    registered: true,
    direct: address.token !== installationId,
    error: null,
  });
}

// One at a time, so that the last toggle is also the last to reach the server.
let queue = Promise.resolve();

export function syncRegistration(push: PushChannel): Promise<void> {
  queue = queue
    .then(() => register(push))
    .catch((error: Error) => useRegistration.setState({ error }));
  return queue;
}

/** Keeps the server's copy of this device's address and choices current, for one sign-in. */
export function keepRegistered(push: PushChannel): () => void {
  const sync = () => void syncRegistration(push);
  const stops = [
    listen({ connect: sync }),
    usePreferences.subscribe(sync),
    // The permission may have been changed in the system's settings meanwhile.
    onReturnFromBackground(sync),
  ];
  sync();
  return () => {
    stops.forEach((stop) => stop());
    useRegistration.setState({ registered: false, error: null });
  };
}
