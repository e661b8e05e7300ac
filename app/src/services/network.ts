import { addNetworkStateListener } from 'expo-network';

/** Android repeats the same state as the signal varies; only a different one is passed on. */
export function onNetworkChange(listener: () => void) {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected }) => {
    const state = `${type} ${isConnected}`;
    if (state !== last) listener();
    last = state;
  });
  return () => subscription.remove();
}
