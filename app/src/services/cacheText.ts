import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android stores an entry of over 2 MB without complaint, and then can't read it back. */
const MAX_CHARACTERS = 1_400_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

const worthOf = ({ meta, state }: StoredQuery) =>
  meta?.essential ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

/** A failed refresh is no part of the data, and would greet the next launch as an error. */
const textOf = (query: StoredQuery) =>
  JSON.stringify({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  });

/** The cache as JSON: the essential queries, then as many of the newest as fit. */
export function cacheText({ buster, timestamp, clientState }: PersistedClient): string {
  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const query of [...clientState.queries].sort((a, b) => worthOf(b) - worthOf(a))) {
    const text = textOf(query);
    if (text.length > room) continue;
    kept.push(text);
    room -= text.length;
  }
  const state = `{"mutations":[],"queries":[${kept.join()}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
}
