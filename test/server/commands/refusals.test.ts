import { randomUUID } from 'node:crypto';
import { MESSAGES } from '@pomona/protocol';
import { expect } from 'vitest';
import { callRoute } from '../../support/phone';
import { RESTARTABLE } from '../../support/scriptedAgent';
import { test } from './fixtures';

test('refusals come in the order 404, 403, 409, 422', async ({ server, owner, mac, onApi }) => {
  const [stranger, member] = [await server.signUp(), await server.addMember(owner)];
  const impossible = onApi('start_project');
  await expect(owner.propose(impossible)).rejects.toMatchObject({
    status: 422,
    message: 'api is running.',
  });
  mac.script = 'silent';
  await owner.proposeAndConfirm(onApi('restart_project'));

  await expect(stranger.propose(impossible)).rejects.toMatchObject({ status: 404 });
  await expect(member.propose(impossible)).rejects.toMatchObject({
    status: 403,
    message: MESSAGES.readOnly,
  });
  await expect(owner.propose(impossible)).rejects.toMatchObject({
    status: 409,
    message: MESSAGES.busy,
  });
});

test('nobody but the proposer can confirm or cancel', async ({ server, owner, mac, onApi }) => {
  const operator = await server.addMember(owner, [mac.machineId]);
  const { id } = await owner.propose(onApi('stop_project'));
  for (const other of [operator, await server.signUp()]) {
    await expect(other.confirm(id)).rejects.toMatchObject({ status: 404 });
    await expect(other.cancel(id)).rejects.toMatchObject({ status: 404 });
  }
  const asAgent = callRoute(server.url, 'POST /commands/:id/confirm', { id, token: mac.token });
  await expect(asAgent).rejects.toMatchObject({ status: 401 });
  for (const status of ['confirmed', 'sent', 'running', 'succeeded', 'failed']) {
    expect((await mac.emit('command:status', { id, status })).ok).toBe(false);
  }
  expect(await operator.command(id)).toMatchObject({ status: 'proposed', revision: 1 });
});

test('a member’s command that still waits for its Mac ends with their access', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'silent';
  const operator = await server.addMember(owner, [mac.machineId]);
  const { id } = await operator.proposeAndConfirm(onApi('stop_project'));
  expect(await mac.report(id, 'sent')).toEqual({ ok: true });

  await owner.call('PATCH /team/members/:id', {
    id: operator.user.id,
    body: { operateMachineIds: [] },
  });
  expect(await mac.report(id, 'running')).toMatchObject({ ok: false });
  expect(await owner.command(id)).toMatchObject({
    status: 'failed',
    resultMessage: expect.stringContaining('withdrawn'),
  });
  expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [] });
});

test('an agent can’t report on another Mac’s command', async ({ server, owner, mac, onApi }) => {
  mac.script = 'silent';
  const other = await server.addMac(owner);
  const { id } = await owner.proposeAndConfirm(onApi('stop_project'));
  expect(await other.report(id, 'running')).toMatchObject({ error: { code: 'not_found' } });
  expect(other.heard('command')).toEqual([]);
});

test('a permission withdrawn after the proposal stops the confirm', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  const operator = await server.addMember(owner, [mac.machineId]);
  const { id } = await operator.propose(onApi('stop_project'));
  await owner.call('PATCH /team/members/:id', {
    id: operator.user.id,
    body: { operateMachineIds: [] },
  });
  await expect(operator.confirm(id)).rejects.toMatchObject({ status: 403 });
});

test('confirm refuses what is no longer as it was shown', async ({ owner, mac, onApi }) => {
  const { id } = await owner.propose(onApi('stop_project'));
  await mac.setProject({ name: 'api', commandLine: 'npm run migrate' });
  await expect(owner.confirm(id)).rejects.toThrow('has changed since it was shown');
  await mac.setProject({ name: 'api', commandLine: 'npm run dev', state: 'stopped' });
  await expect(owner.confirm(id)).rejects.toThrow('api is stopped.');
  await mac.emit('projects', []);
  await expect(owner.confirm(id)).rejects.toThrow('api is no longer a project of Studio.');
  expect(mac.heard('command')).toEqual([]);
});

test('a project or alert must belong to the Mac that is named', async ({
  server,
  owner,
  onApi,
}) => {
  const { machineId } = await server.addMac(owner);
  for (const wrong of [{ machineId }, { projectId: 'nonsense' }, { alertId: randomUUID() }]) {
    await expect(owner.propose({ ...onApi('stop_project'), ...wrong })).rejects.toMatchObject({
      status: 404,
    });
  }
});

test('without the sudo rule, a restart is refused with the remedy', async ({ owner, mac }) => {
  const restart = { machineId: mac.machineId, kind: 'restart_machine' } as const;
  await mac.heartbeat({ restart: { ...RESTARTABLE, permitted: false } });
  await expect(owner.propose(restart)).rejects.toThrow(/sudo rule.*doctor/);
  await mac.heartbeat({ restart: undefined });
  await expect(owner.propose(restart)).rejects.toMatchObject({ status: 422 });
});

test('a fix is a name that the Mac declared, never a command line', async ({ owner, mac }) => {
  await mac.heartbeat({ fixes: [{ name: 'clear-cache', commandLine: 'npm cache clean --force' }] });
  const fix = (args: object) =>
    owner.propose({ machineId: mac.machineId, kind: 'apply_fix', args });

  const command = await fix({ fix: 'clear-cache', commandLine: 'echo other', pid: 99 });
  expect(command.args).toEqual({ fix: 'clear-cache' });
  expect(command.preview.commandLine).toBe('npm cache clean --force');
  await expect(fix({ fix: 'echo other' })).rejects.toMatchObject({ status: 422 });
  await expect(fix({})).rejects.toMatchObject({ status: 400 });
});

test('a restart can’t be confirmed on a preview that lacks a warning which now holds', async ({
  owner,
  mac,
}) => {
  const restart = { machineId: mac.machineId, kind: 'restart_machine' } as const;
  const unwarned = await owner.propose(restart);
  await mac.heartbeat({ restart: { ...RESTARTABLE, fileVault: true } });
  await expect(owner.confirm(unwarned.id)).rejects.toThrow('may no longer come back by itself');

  const warned = await owner.propose(restart);
  await owner.call('PATCH /machines/:id', { id: mac.machineId, body: { name: 'Renamed' } });
  expect((await owner.confirm(warned.id)).status).toBe('confirmed');
});
