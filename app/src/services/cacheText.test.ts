import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { cacheText } from './cacheText';

/** What the next launch would start with. */
function relaunch(client: QueryClient) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: () => true });
  const stored = JSON.parse(cacheText({ buster: 'owner', timestamp: 1, clientState }));
  const next = new QueryClient();
  hydrate(next, stored.clientState);
  return next;
}

test('an oversized cache keeps the fleet and the newest of the rest', async () => {
  const client = new QueryClient();
  const large = 'x'.repeat(600_000);
  await client.fetchQuery({ queryKey: ['fleet'], queryFn: () => large, meta: { essential: true } });
  client.setQueryData(['older'], large, { updatedAt: Date.now() + 1000 });
  client.setQueryData(['newer'], large, { updatedAt: Date.now() + 2000 });

  const kept = relaunch(client).getQueryCache().getAll();
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['fleet', 'newer']);
});

test('data whose refresh failed comes back without the error', async () => {
  const client = new QueryClient();
  client.setQueryData(['fleet'], ['Studio']);
  await client.prefetchQuery({ queryKey: ['fleet'], queryFn: () => Promise.reject(new Error()) });
  expect(client.getQueryState(['fleet'])?.status).toBe('error');

  const state = relaunch(client).getQueryState(['fleet']);
  expect(state).toMatchObject({ data: ['Studio'], status: 'success', error: null });
});
