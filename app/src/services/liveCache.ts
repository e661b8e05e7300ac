import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

const cache = queryClient.getQueryCache();
const missedByFetch = new WeakMap<object, (() => void)[]>();

cache.subscribe((event) => {
  if (event.type !== 'updated' || event.query.state.fetchStatus === 'fetching') return;
  const missed = missedByFetch.get(event.query);
  missedByFetch.delete(event.query);
  missed?.forEach((apply) => apply());
});

/**
 * Changes the data of every query under a key. A reply on its way may be older than this change,
 * so the change is made again on top of it before anything is drawn: `update` must be idempotent.
 */
export function updateCached<T>(prefix: QueryKey, update: (data: T, queryKey: QueryKey) => T) {
  for (const query of cache.findAll({ queryKey: prefix })) {
    const { queryKey } = query;
    const apply = () =>
      queryClient.setQueryData<T>(queryKey, (data) => data && update(data, queryKey));
    apply();
    if (query.state.fetchStatus === 'fetching') {
      missedByFetch.set(query, [...(missedByFetch.get(query) ?? []), apply]);
    }
  }
}
