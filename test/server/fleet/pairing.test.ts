import { MINUTE } from '@pomona/protocol';
import { pairingCodes } from '@pomona/server/fleet/tables';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { callRoute } from '../../support/phone';
import { pairScriptedAgent, ScriptedAgent } from '../../support/scriptedAgent';

const pair = (url: string, code: string) =>
  callRoute(url, 'POST /agent/pair', { body: { code, name: 'Studio', hardwareId: 'board-1' } });

test('Acceptance 1: a paired Mac appears at once, unreachable and with no alert until it reports', async ({
  server,
  owner,
}) => {
  expect(await owner.call('GET /machines')).toEqual([]);
  const mac = await pairScriptedAgent(owner);
  expect(await owner.waitFor('machine:state')).toMatchObject({
    id: mac.machineId,
    state: 'unreachable',
    hasReported: false,
  });
  await server.advance(5 * MINUTE);
  expect(await owner.call('GET /alerts')).toEqual([]);

  await mac.connect();
  await mac.emit('heartbeat', {
    bootId: 'b',
    osVersion: 'macOS 26',
    uptimeSec: 5.5,
    diskUsedPct: 41.5,
  });
  expect(await owner.call('GET /machines')).toMatchObject([
    { state: 'online', connected: true, osVersion: 'macOS 26', uptimeSec: 5, diskUsedPct: 41.5 },
  ]);
});

test('a code works once, however it is typed', async ({ server, owner }) => {
  const { code } = await owner.call('POST /pairing-codes');
  const typed = ` ${code.toLowerCase().replace('-', ' ')}\r\n`;
  const results = await Promise.allSettled(
    [typed, typed, typed].map((text) => pair(server.url, text)),
  );
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
});

test('a code lasts 10 minutes, and is then pruned', async ({ server, owner }) => {
  const { code } = await owner.call('POST /pairing-codes');
  await server.advance(10 * MINUTE - 1);
  await server.advance(1);
  await expect(pair(server.url, code)).rejects.toMatchObject({ code: 'wrong_code' });
  await server.advance(10 * MINUTE);
  expect(await server.ctx.db.$count(pairingCodes)).toBe(0);
});

test('credentials copied to other hardware must pair again, and the original is untouched', async ({
  server,
  owner,
  mac,
}) => {
  const original = await owner.machine(mac.machineId);
  const copy = new ScriptedAgent(server.url, { ...mac, hardwareId: 'another board' });
  await expect(copy.connect()).rejects.toMatchObject({ data: { code: 'wrong_hardware' } });
  const paired = await server.addMac(owner, { hardwareId: 'another board' });
  expect(paired.machineId).not.toBe(mac.machineId);
  expect(await owner.machine(mac.machineId)).toEqual(original);
  expect(await mac.heartbeat()).toEqual({ ok: true });
});

test('a Mac that pairs again gets its record back, and its old token dies', async ({
  server,
  owner,
  mac,
}) => {
  const { hardwareId, machineId } = mac;
  mac.disconnect();
  await expect.poll(() => owner.machine(machineId)).toMatchObject({ connected: false });
  expect((await pairScriptedAgent(await server.signUp(), { hardwareId })).machineId).not.toBe(
    machineId,
  );
  expect((await server.addMac(owner, { hardwareId })).machineId).toBe(machineId);
  await expect(mac.connect()).rejects.toMatchObject({ data: { code: 'unpaired' } });
});

test('only the owner renames a Mac, to 1 to 40 characters', async ({ server, owner, mac }) => {
  const operator = await server.addMember(owner, [mac.machineId]);
  const rename = (name: string, as = owner) =>
    as.call('PATCH /machines/:id', { id: mac.machineId, body: { name } });
  expect((await rename('  Büro\tmini ')).name).toBe('Büro mini');
  await operator.waitFor('machine:state', ({ name }) => name === 'Büro mini');
  await expect(rename('Mine', operator)).rejects.toMatchObject({ status: 403 });
  for (const name of [' ', 'x'.repeat(41)]) {
    await expect(rename(name)).rejects.toMatchObject({ status: 400, field: 'name' });
  }
});

test('guessing at codes is cut off', async ({ server }) => {
  const guess = () => pair(server.url, 'AAAA-AAAA').catch(({ status }) => status);
  expect(await guess()).toBe(401);
  await Promise.all(Array.from({ length: 60 }, guess));
  expect(await guess()).toBe(429);
});
