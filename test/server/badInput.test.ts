import { LIMITS } from '@pomona/protocol';
import { lockMachine } from '@pomona/server/fleet/access';
import { inTransaction } from '@pomona/server/db/transaction';
import { expect } from 'vitest';
import { test } from '../support/fixtures';

test.for([
  ['broken JSON', '/commands', '{"kind":', 400, 'The body must be a JSON object.'],
  ['a missing field', '/commands', '{"kind":"wake"}', 400, /^machineId: .*expected string/],
  [
    'an oversized body',
    '/commands',
    `"${'x'.repeat(LIMITS.requestBytes)}"`,
    413,
    /at most 256 KiB/,
  ],
  ['a broken escape', '/commands/%E0%A4%A/confirm', '', 400, 'The request is malformed.'],
  ['an id that is no id', '/commands/%00/confirm', '', 404, 'There is no such action.'],
  ['an unknown route', '/nowhere', '', 404, 'There is nothing at this address.'],
])('%s gets a clear error', async ([, path, body, status, message], { server, owner }) => {
  const headers = { Authorization: `bearer ${owner.token}` };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  expect(response.status).toBe(status);
  expect((await response.json()).error.message).toMatch(message);
});

test('a bad event is refused, and the socket carries on', async ({ mac }) => {
  expect(await mac.emit('heartbeat', { ...mac.facts, diskUsedPct: 101 })).toMatchObject({
    error: { code: 'malformed', field: 'diskUsedPct' },
  });
  for (const event of ['constructor', 'error', 'chat:ask']) {
    expect(await mac.emit(event, {})).toMatchObject({ error: { code: 'malformed' } });
  }
  mac.socket.emit('heartbeat', 'no acknowledgement asked');
  expect(await mac.heartbeat()).toEqual({ ok: true });
});

test('an agent with too long a backlog is refused, and delays no other', async ({
  server,
  owner,
  mac,
}) => {
  const other = await server.addMac(owner);
  const lines = Array(1500).fill({
    ts: new Date().toISOString(),
    level: 'info',
    text: 'x'.repeat(2000),
  });
  const acks = await inTransaction(server.ctx, async (ctx) => {
    await lockMachine(ctx, mac.machineId);
    const waiting = [
      mac.heartbeat(),
      ...Array.from({ length: 10 }, () => mac.emit('logs', { project: 'api', lines })),
    ];
    expect(await waiting.pop()).toMatchObject({ error: { code: 'too_many' } });
    expect(await other.heartbeat()).toEqual({ ok: true });
    return waiting;
  });
  expect(await Promise.all(acks)).toEqual(Array(10).fill({ ok: true }));
});
