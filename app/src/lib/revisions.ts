import type { Revised } from '@pomona/protocol';

/** Events and replies can arrive in any order, so the higher revision wins, never the later arrival. */
export function newest<T extends Revised>(held: T | undefined, incoming: T): T {
  return held && held.revision > incoming.revision ? held : incoming;
}

export function upsert<T extends Revised>(list: T[], incoming: T): T[] {
  return list.some(({ id }) => id === incoming.id)
    ? list.map((held) => (held.id === incoming.id ? newest(held, incoming) : held))
    : [...list, incoming];
}

export function without<T extends { id: string }>(list: T[], id: string): T[] {
  return list.filter((held) => held.id !== id);
}
