import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { updateCached } from '@/services/liveCache';
import { queryClient } from '@/services/queryClient';
import { recordsOf, toPage, type Page } from './pages';

type Pages<T> = InfiniteData<Page<T>>;

const PAGES_KEPT = 2;

// Every page held is stored, and fetched again on the next visit, so a long scroll is let go.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const { pages = [], pageParams = [] }: Partial<Pages<unknown>> = query.state.data ?? {};
  if (pages.length <= PAGES_KEPT) return;
  queryClient.setQueryData(query.queryKey, {
    pages: pages.slice(0, PAGES_KEPT),
    pageParams: pageParams.slice(0, PAGES_KEPT),
  });
});

/** One of the server's growing lists, fetched a page at a time. */
export function usePagedList<T extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (before: string | undefined, signal: AbortSignal) => Promise<T[]>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      toPage(await fetchPage(pageParam ?? undefined, signal)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => recordsOf(pages),
  });
}

export type PagedList<T extends { id: string }> = ReturnType<typeof usePagedList<T>>;

export function updatePages<T>(prefix: QueryKey, update: (pages: Page<T>[]) => Page<T>[]) {
  updateCached<Pages<T>>(prefix, (data) => ({ ...data, pages: update(data.pages) }));
}

/** Lets a record's own screen open at once, and offline, from the list that led to it. */
export function findInPages<T extends { id: string }>(prefix: QueryKey, id: string) {
  return queryClient
    .getQueriesData<Pages<T>>({ queryKey: prefix })
    .flatMap(([, data]) => recordsOf(data?.pages ?? []))
    .filter((record) => record.id === id);
}
