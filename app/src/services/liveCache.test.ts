import type { Revised } from '@pomona/protocol';
import { afterEach, expect, test } from 'vitest';
import { upsert, without } from '@/lib/revisions';
import { updateCached } from './liveCache';
import { queryClient } from './queryClient';

const queryKey = ['records'];
const record = (id: string, revision: number) => ({ id, revision });

/** Starts a read. The returned function answers it and gives what is cached afterwards. */
function startRead() {
  let answer: (list: Revised[]) => void;
  const reply = new Promise<Revised[]>((resolve) => (answer = resolve));
  const read = queryClient.fetchQuery({ queryKey, queryFn: () => reply });
  return async (list: Revised[]) => {
    answer(list);
    await read;
    return queryClient.getQueryData(queryKey);
  };
}

afterEach(() => queryClient.clear());

test('a late reply undoes no change, addition or removal that overtook it', async () => {
  const reply = startRead();
  updateCached<Revised[]>(queryKey, (list) => upsert(list, record('changed', 2)));
  updateCached<Revised[]>(queryKey, (list) => upsert(list, record('added', 1)));
  updateCached<Revised[]>(queryKey, (list) => without(list, 'removed'));
  expect(await reply([record('changed', 1), record('removed', 1)])).toEqual([
    record('changed', 2),
    record('added', 1),
  ]);
});

test('a late event does not undo a newer reply', async () => {
  const reply = startRead();
  updateCached<Revised[]>(queryKey, (list) => upsert(list, record('a', 1)));
  expect(await reply([record('a', 2)])).toEqual([record('a', 2)]);
});

test('a read that starts after an event is taken at its word', async () => {
  const first = startRead();
  updateCached<Revised[]>(queryKey, (list) => upsert(list, record('a', 1)));
  await first([]);
  expect(await startRead()([])).toEqual([]);
});
