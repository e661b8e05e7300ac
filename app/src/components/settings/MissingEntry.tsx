import type { UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Screen } from '@/components/Screen';
import type { BackTarget } from '@/navigation/useWayBack';

interface Props {
  title: string;
  query: UseQueryResult;
  list: BackTarget;
}

/** Waits for a list to load, and returns to it if the entry that was open is no longer in it. */
export function MissingEntry({ title, query, list }: Props) {
  const gone = useIsFocused() && query.isSuccess && query.fetchStatus === 'idle';
  useEffect(() => {
    if (gone) router.dismissTo(list.href);
  }, [gone, list.href]);
  return (
    <Screen title={title} back={list}>
      <QueryFallback query={query} subject="page" />
    </Screen>
  );
}
