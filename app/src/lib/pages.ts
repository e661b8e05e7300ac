import { LIMITS, type Timestamp } from '@pomona/protocol';

/** Part of a list that runs newest first. `next` asks the server for the part after it. */
export interface Page<T> {
  records: T[];
  next: string | null;
}

export function toPage<T extends { id: string }>(records: T[]): Page<T> {
  const last = records.at(-1);
  return { records, next: last && records.length >= LIMITS.pageDefault ? last.id : null };
}

/** The pages as one list. A record that moved while paging appears once, in its first place. */
export function recordsOf<T extends { id: string }>(pages: Page<T>[]): T[] {
  const seen = new Set<string>();
  return pages.flatMap(({ records }) => records).filter(({ id }) => !seen.has(id) && seen.add(id));
}

/**
 * Puts a live record where it sorts, unless the pages hold a later revision of it. One that sorts
 * after the loaded pages is left for the page that will bring it.
 */
export function placeRecord<T extends { id: string; revision?: number }>(
  pages: Page<T>[],
  record: T,
  orderOf: (record: T) => Timestamp | number,
): Page<T>[] {
  const held = recordsOf(pages).find(({ id }) => id === record.id);
  if (held && (held.revision ?? 0) > (record.revision ?? 0)) return pages;
  const rewrite = (change: (records: T[], index: number) => T[]) =>
    pages.map((page, index) => ({ ...page, records: change(page.records, index) }));

  if (held && orderOf(held) === orderOf(record)) {
    return rewrite((records) => records.map((other) => (other === held ? record : other)));
  }
  const follows = (other: T) => orderOf(other) <= orderOf(record);
  const home = pages.findIndex(({ records, next }) => next === null || records.some(follows));
  return rewrite((records, index) => {
    const others = records.filter(({ id }) => id !== record.id);
    if (index !== home) return others;
    return [...others.filter((other) => !follows(other)), record, ...others.filter(follows)];
  });
}
