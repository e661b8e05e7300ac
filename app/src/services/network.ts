import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** A phone reports its state on subscribing, and again as the signal varies. Neither is a change. */
export function onNetworkChange(listener: () => void) {
  let last = getNetworkStateAsync();
  const subscription = addNetworkStateListener((state) => {
    last.then(({ type, isConnected }) => {
      if (type !== state.type || isConnected !== state.isConnected) listener();
    }, listener);
    last = Promise.resolve(state);
  });
  return () => subscription.remove();
}
