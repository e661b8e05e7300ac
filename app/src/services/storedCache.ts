import { DAY } from '@pomona/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { queryClient } from './queryClient';

/** Raise this when a cached record changes shape. */
const FORMAT = 1;
/** How long a screen that is never opened again stays readable offline. */
const UNUSED_LIFETIME = 14 * DAY;

/** A failed refresh is no part of the data, and would greet the next launch as an error. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'pomona.cache',
  serialize,
  retry: removeOldestQuery,
});

let stopSaving: (() => void) | undefined;

/** Loads the stored cache if it is this user's on this server, and destroys it if it is another's. */
export async function openCache(serverUrl: string, userId: string) {
  stopSaving?.();
  queryClient.clear();
  const options = { queryClient, persister, buster: `${FORMAT} ${serverUrl} ${userId}` };
  // An unreadable cache is discarded, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  stopSaving = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persist !== false &&
        query.state.data !== undefined &&
        (query.isActive() || query.state.dataUpdatedAt > Date.now() - UNUSED_LIFETIME),
    },
  });
}

/** Memory is emptied first, so that a save which is already scheduled has nothing to write. */
export async function closeCache() {
  queryClient.clear();
  stopSaving?.();
  await persister.removeClient();
}

/** Open screens load again from the server. */
export async function deleteCache() {
  void queryClient.resetQueries();
  await persister.removeClient();
}
