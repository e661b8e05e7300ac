import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { cacheText } from './cacheText';
import { queryClient, UNUSED_LIFETIME } from './queryClient';

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'pomona.cache',
  serialize: cacheText,
});

const shouldDehydrateQuery = (query: Query) =>
  query.meta?.persist !== false &&
  query.state.data !== undefined &&
  (query.isActive() || query.state.dataUpdatedAt > Date.now() - UNUSED_LIFETIME);

const store = { queryClient, persister, dehydrateOptions: { shouldDehydrateQuery } };

/** Raise this when a cached record changes shape. */
const FORMAT = 1;

/** Names the user and server that the cache belongs to. */
let buster = '';
let stopSaving: (() => void) | undefined;

function keepSaving() {
  stopSaving = persistQueryClientSubscribe({ ...store, buster });
}

/** Loads the stored cache if it is this user's on this server, and destroys it if it is another's. */
export async function openCache(serverUrl: string, userId: string) {
  stopSaving?.();
  queryClient.clear();
  buster = `${FORMAT} ${serverUrl} ${userId}`;
  // An unreadable cache is discarded, and the app starts without one.
  await persistQueryClientRestore({ ...store, buster, maxAge: Infinity }).catch(() => undefined);
  keepSaving();
}

async function erase(emptyMemory: () => void) {
  stopSaving?.();
  emptyMemory();
  // Takes the place of any save that is still waiting its turn with the old data.
  void persistQueryClientSave(store);
  await persister.removeClient();
}

export const closeCache = () => erase(() => queryClient.clear());

/** Open screens load again from the server. */
export async function deleteCache() {
  await erase(() => void queryClient.resetQueries());
  keepSaving();
}
