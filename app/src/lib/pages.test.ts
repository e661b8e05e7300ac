import { describe, expect, it } from 'vitest';
import { placeRecord, recordsOf, toPage, type Page } from './pages';

const item = (id: string, at: number, revision = 1) => ({ id, at, revision });
type Item = ReturnType<typeof item>;

const place = (pages: Page<Item>[], record: Item) => placeRecord(pages, record, ({ at }) => at);
const ids = (pages: Page<Item>[]) => recordsOf(pages).map(({ id }) => id);
const loaded = [
  { records: [item('d', 40), item('c', 30)], next: 'c' },
  { records: [item('b', 20), item('a', 20)], next: 'a' },
];

describe('toPage', () => {
  it('offers a next page only after a full one', () => {
    const full = Array.from({ length: 50 }, (_, index) => item(`r${index}`, -index));
    expect(toPage(full).next).toBe('r49');
    expect(toPage(full.slice(1)).next).toBeNull();
    expect(toPage([]).next).toBeNull();
  });
});

describe('placeRecord', () => {
  it('puts a new record where it sorts', () => {
    expect(ids(place(loaded, item('x', 50)))).toEqual(['x', 'd', 'c', 'b', 'a']);
    expect(ids(place(loaded, item('x', 25)))).toEqual(['d', 'c', 'x', 'b', 'a']);
    expect(ids(place([toPage<Item>([])], item('x', 1)))).toEqual(['x']);
  });

  it('leaves a record from beyond the loaded pages to its own page', () => {
    expect(ids(place(loaded, item('x', 5)))).toEqual(['d', 'c', 'b', 'a']);
  });

  it('updates a record in place, also among equal times', () => {
    expect(place(loaded, item('a', 20, 2))[1]?.records).toEqual([item('b', 20), item('a', 20, 2)]);
  });

  it('moves a record whose time changed, and keeps the cursors', () => {
    const moved = place(loaded, item('a', 60, 2));
    expect(ids(moved)).toEqual(['a', 'd', 'c', 'b']);
    expect(moved.map(({ next }) => next)).toEqual(['c', 'a']);
  });

  it('ignores an earlier revision that arrives late', () => {
    expect(place(loaded, item('d', 40, 0))).toBe(loaded);
  });

  it('gives the same list when an event is replayed', () => {
    const once = place(loaded, item('x', 50));
    expect(place(once, item('x', 50))).toEqual(once);
  });
});
