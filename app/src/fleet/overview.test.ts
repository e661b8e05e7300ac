import type { Machine } from '@pomona/protocol';
import { expect, test } from 'vitest';
import { overviewOf } from './overview';

const mac = (name: string, facts: Partial<Machine> = {}) =>
  ({
    id: name,
    name,
    state: 'online',
    model: null,
    diskUsedPct: 40,
    projectsCrashed: 0,
    problems: [],
    inFlight: [],
    ...facts,
  }) as Machine;

test('trouble comes first and sleepers last, each group in natural name order', () => {
  const fleet = [
    mac('Air', { state: 'asleep' }),
    mac('mini 10'),
    mac('Mini 2'),
    mac('Studio', { projectsCrashed: 1 }),
    mac('Pro', { diskUsedPct: 90 }),
    mac('Runner', { state: 'unreachable' }),
  ];
  expect(overviewOf(fleet, 'all', '')).toEqual({
    ids: ['Runner', 'Pro', 'Studio', 'Mini 2', 'mini 10', 'Air'],
    counts: { all: 6, online: 4, asleep: 1, unreachable: 1 },
  });
});

test('neither a planned restart nor a dropped link moves a row', () => {
  const restart = { id: 'c', kind: 'restart_machine', projectId: null } as const;
  const fleet = [
    mac('A'),
    mac('B', { connected: false }),
    mac('C', { state: 'unreachable', inFlight: [restart] }),
  ];
  expect(overviewOf(fleet, 'all', '').ids).toEqual(['A', 'B', 'C']);
});

test('a filter narrows the rows and leaves the counts', () => {
  const { ids, counts } = overviewOf([mac('A'), mac('B', { state: 'asleep' })], 'asleep', '');
  expect(ids).toEqual(['B']);
  expect(counts.all).toBe(2);
});

test.each([
  ['  BURO ', ['Büro']],
  ["owner's", ['Owner’s Air']],
  ['macbook owner', ['Owner’s Air']],
  ['事務', ['事務所 (2)']],
  ['(2', ['事務所 (2)']],
  ['.*', []],
])('searching for %j finds %j', (search, found) => {
  const fleet = [mac('Büro'), mac('Owner’s Air', { model: 'MacBook Air' }), mac('事務所 (2)')];
  expect(overviewOf(fleet, 'all', search).ids).toEqual(found);
});
