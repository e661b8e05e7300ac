import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Screen } from '@/components/Screen';
import type { BackTarget } from '@/navigation/useWayBack';

interface Props {
  title: string;
  query: UseQueryResult;
  list: BackTarget;
  gone: ComponentProps<typeof EmptyState>;
}

/** The page of one entry in a list, while that list is loading or no longer holds it. */
export function MissingEntry({ title, query, list, gone }: Props) {
  const toList = { label: `Go to ${list.label}`, onPress: () => router.dismissTo(list.href) };
  return (
    <Screen title={title} back={list}>
      {query.data === undefined ? (
        <QueryFallback query={query} subject="page" />
      ) : (
        <EmptyState tone="inkSoft" action={toList} {...gone} />
      )}
    </Screen>
  );
}
