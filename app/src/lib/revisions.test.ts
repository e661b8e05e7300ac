import type { Revised } from '@pomona/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { upsert } from './revisions';

test('the highest revision of each record is kept, in whatever order they arrive', () => {
  const record = fc.record({ id: fc.constantFrom('a', 'b', 'c'), revision: fc.nat(50) });
  fc.assert(
    fc.property(fc.array(record), (arrivals) => {
      const list = arrivals.reduce<Revised[]>(upsert, []);
      expect(list.map(({ id }) => id)).toEqual([...new Set(arrivals.map(({ id }) => id))]);
      for (const { id, revision } of list) {
        const seen = arrivals.filter((arrival) => arrival.id === id);
        expect(revision).toBe(Math.max(...seen.map((arrival) => arrival.revision)));
      }
    }),
    { seed: 1 },
  );
});

test('other records keep their identity, so their rows do not redraw', () => {
  const other = { id: 'b', revision: 1 };
  expect(upsert([{ id: 'a', revision: 1 }, other], { id: 'a', revision: 2 })[1]).toBe(other);
});
