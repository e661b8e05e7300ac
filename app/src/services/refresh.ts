import { useConnection } from '@/stores/connection';
import { queryClient } from './queryClient';
import { reconnect } from './socket';

/** Pull to refresh: reads the open screens again or, while offline, tries the server at once. */
export async function refresh(): Promise<void> {
  if (useConnection.getState().status !== 'live') return reconnect();
  await new Promise<void>((resolve) => {
    // Reads pause when the link drops, and the spinner must not wait with them.
    const stopWatching = useConnection.subscribe(finish);
    function finish() {
      stopWatching();
      resolve();
    }
    void queryClient.invalidateQueries().then(finish);
  });
}
