import { DAY } from '@pomona/protocol';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal, type ApiError } from './api';
import { reconnect } from './socket';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean; essential?: boolean };
  }
}

/** How long a screen that is never opened again stays readable offline. */
export const UNUSED_LIFETIME = 14 * DAY;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What was removed, or is no longer this user's to see, must not linger as cached data.
      if (error.code === 'not_found') query.setState({ data: undefined });
    },
  }),
  mutationCache: new MutationCache({
    // A write without a reply is the first sign of a dead link that still looks connected.
    onError: (error) => error.code === 'no_connection' && reconnect(),
  }),
  defaultOptions: {
    queries: {
      gcTime: UNUSED_LIFETIME,
      retry: (failures, error) => !isRefusal(error) && failures < 2,
      // Both end in a new socket connection, which refetches.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    // A write happens now or fails now. It is never kept for later.
    mutations: { networkMode: 'always' },
  },
});

/** For when a Mac or the right to see it is gone: any record may have been about it. */
export function dropAndRefetch() {
  queryClient.removeQueries({
    // What the user has typed is no record, and could not be read again.
    predicate: (query) => query.getObserversCount() === 0 && !query.queryKey.includes('draft'),
  });
  void queryClient.invalidateQueries();
}
