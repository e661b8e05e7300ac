import { describe, expect, test } from 'vitest';
import { accessTo } from './access';
import { isOffered, refusalOf } from './availability';

const studio = {
  name: 'Studio',
  state: 'online',
  restart: { commandLine: 'sudo -n /sbin/shutdown -r now', permitted: true },
  wakeRelayMachineId: null,
  inFlight: [],
};
const api = { id: 'api', name: 'api', state: 'running' };
const action = (kind, machine = {}, project = null) => ({
  kind,
  machine: { ...studio, ...machine },
  project,
});
const flying = (kind, projectId = null) => ({ inFlight: [{ id: 'other', kind, projectId }] });

test.each([
  ['stopped', ['start_project']],
  ['crashed', ['start_project', 'restart_project']],
  ['running', ['stop_project', 'restart_project']],
  ['starting', []],
  ['stopping', []],
])('a %s project offers %j', (state, offered) => {
  const kinds = ['start_project', 'stop_project', 'restart_project'];
  expect(kinds.filter((kind) => isOffered(action(kind, {}, { ...api, state })))).toEqual(offered);
});

test.each([
  ['online', ['restart_machine']],
  ['asleep', ['wake']],
  ['unreachable', []],
])('an %s Mac offers %j', (state, offered) => {
  expect(['wake', 'restart_machine'].filter((kind) => isOffered(action(kind, { state })))).toEqual(
    offered,
  );
});

describe('refusals', () => {
  test('permission comes first, then a conflict, then the state', () => {
    const asleep = { state: 'asleep' };
    const busy = action('restart_machine', { ...asleep, ...flying('wake') });
    expect(refusalOf(busy, 'read').message).toBe('Read-only access');
    expect(refusalOf(busy, 'operate').message).toBe('Another action is running.');
    expect(refusalOf(action('restart_machine', asleep), 'operate').message).toBe(
      'Studio is asleep.',
    );
  });

  test('a project conflicts with itself and with a restart, not with other projects', () => {
    const stop = (machine) => refusalOf(action('stop_project', machine, api), 'own')?.code;
    expect(stop(flying('restart_project', 'api'))).toBe('busy');
    expect(stop(flying('restart_machine'))).toBe('busy');
    expect(stop(flying('restart_project', 'web'))).toBeUndefined();
    expect(stop(flying('apply_fix'))).toBeUndefined();
  });

  test('wake needs a relay', () => {
    const wake = (relay) =>
      refusalOf(action('wake', { state: 'asleep', wakeRelayMachineId: relay }), 'own');
    expect(wake(null).message).toBe('No awake machine on this network can wake it.');
    expect(wake('mini')).toBeNull();
  });

  test('restart without the sudo rule says how to allow it', () => {
    const restart = { ...studio.restart, permitted: false };
    expect(refusalOf(action('restart_machine', { restart }), 'own').message).toContain('doctor');
  });

  test('only the owner unpairs, and nothing blocks them', () => {
    const unpair = action('unpair_machine', { state: 'unreachable', ...flying('restart_machine') });
    expect(refusalOf(unpair, 'own')).toBeNull();
    expect(refusalOf(unpair, 'operate').code).toBe('read_only');
  });
});

test('a grant counts only on the team owner’s Macs', () => {
  const member = { id: 'member', teamOwnerId: 'owner', operateMachineIds: ['a', 'c'] };
  expect(accessTo(member, { id: 'a', ownerAccountId: 'owner' })).toBe('operate');
  expect(accessTo(member, { id: 'b', ownerAccountId: 'owner' })).toBe('read');
  expect(accessTo(member, { id: 'c', ownerAccountId: 'stranger' })).toBe('none');
  expect(accessTo(member, { id: 'd', ownerAccountId: 'member' })).toBe('own');
});
