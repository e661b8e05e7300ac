import { MESSAGES } from '@pomona/protocol';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../support/fixtures';
import { Phone } from '../../support/phone';
import type { ScriptedAgent } from '../../support/scriptedAgent';
import { startTestServer } from '../../support/server';

const READ_ONLY = { status: 403, message: MESSAGES.readOnly };

const grant = (owner: Phone, { user }: Phone, operateMachineIds: string[]) =>
  owner.call('PATCH /team/members/:id', { id: user.id, body: { operateMachineIds } });
const remove = (owner: Phone, { user }: Phone) =>
  owner.call('DELETE /team/members/:id', { id: user.id });
const print = (mac: ScriptedAgent, text: string) =>
  mac.emit('logs', {
    project: 'api',
    lines: [{ ts: new Date().toISOString(), level: 'info', text }],
  });
const hears = (phone: Phone, wanted: string) =>
  phone.waitFor('log:line', (lines) => lines.some(({ text }) => text === wanted));

/** The owner's phone is the witness that the events went out. */
async function expectCutOff(
  member: Phone,
  owner: Phone,
  mac: ScriptedAgent,
  endAccess: () => Promise<unknown>,
) {
  const source = { machineId: mac.machineId };
  for (const phone of [member, owner]) await phone.emit('logs:subscribe', source);
  await print(mac, 'before');
  await hears(member, 'before');

  await endAccess();
  expect(await member.waitFor('machine:removed')).toEqual({ id: mac.machineId });
  await member.waitFor('me:changed', ({ teamId }) => teamId === null);
  member.forget();
  await mac.setProject({ name: 'api', state: 'crashed' });
  await owner.propose({ ...source, kind: 'restart_machine' });
  await print(mac, 'after');
  await hears(owner, 'after');

  expect(await member.emit('logs:subscribe', source)).toMatchObject({
    error: { code: 'not_found' },
  });
  for (const event of [
    'log:line',
    'machine:state',
    'project:state',
    'alert:new',
    'command:status',
  ] as const) {
    expect(member.heard(event), event).toEqual([]);
  }
  for (const route of ['GET /machines', 'GET /alerts', 'GET /commands', 'GET /threads'] as const) {
    expect(await member.call(route), route).toEqual([]);
  }
}

test('joining brings the team’s Macs to an open socket, and keeps one’s own private', async ({
  server,
  owner,
  mac,
}) => {
  const member = await server.addMember(owner);
  const own = await server.addMac(member, { name: 'Personal' });
  await mac.heartbeat({ diskUsedPct: 61 });
  await member.waitFor('machine:state', ({ diskUsedPct }) => diskUsedPct === 61);

  await owner.caughtUp();
  expect(owner.heard('machine:state').map(({ id }) => id)).not.toContain(own.machineId);
  expect(await owner.call('GET /machines')).toHaveLength(1);
  expect(await member.call('GET /machines')).toHaveLength(2);
  await expect(grant(owner, member, [own.machineId])).rejects.toMatchObject({ status: 404 });
});

test('a grant covers one Mac, and withdrawing it stops a command already proposed', async ({
  server,
  owner,
  mac,
}) => {
  const [member, other] = [await server.addMember(owner), await server.addMac(owner)];
  const restart = ({ machineId }: ScriptedAgent) =>
    member.propose({ machineId, kind: 'restart_machine' });
  await expect(restart(mac)).rejects.toMatchObject(READ_ONLY);

  const granted = await grant(owner, member, [mac.machineId, mac.machineId.toUpperCase()]);
  expect(granted.operateMachineIds).toEqual([mac.machineId]);
  await member.waitFor('me:changed', (me) => me.operateMachineIds.includes(mac.machineId));
  await expect(restart(other)).rejects.toMatchObject(READ_ONLY);
  const { id } = await restart(mac);

  await grant(owner, member, []);
  await expect(member.confirm(id)).rejects.toMatchObject(READ_ONLY);
  await mac.caughtUp();
  expect(mac.heard('command')).toEqual([]);
});

test('a removed member stops hearing the fleet and its logs at once', async ({
  server,
  owner,
  mac,
}) => {
  const member = await server.addMember(owner, [mac.machineId]);
  await member.call('POST /threads', { body: { machineId: mac.machineId } });
  await expectCutOff(member, owner, mac, () => remove(owner, member));

  const { code } = await owner.call('POST /team/invitations', { body: {} });
  expect((await member.call('POST /team/join', { body: { code } })).operateMachineIds).toEqual([]);
});

test('a member who leaves stops hearing them too', async ({ server, owner, mac }) => {
  const member = await server.addMember(owner);
  await expectCutOff(member, owner, mac, () => member.call('POST /team/leave'));
});

test('a removal reaches a phone on another server of the cluster', async () => {
  const env = { CLUSTER: 'true' };
  const first = await startTestServer({ env });
  onTestFinished(() => first.close());
  const second = await startTestServer({ env, databaseUrl: first.databaseUrl });
  onTestFinished(() => second.close());

  const owner = await second.signUp();
  const member = await second.addMember(owner);
  const ownerAtFirst = new Phone(first.url, owner);
  const mac = await first.addMac(ownerAtFirst, { projects: [{ name: 'api' }] });
  await expectCutOff(member, owner, mac, () => remove(ownerAtFirst, member));
});

test('unpairing a Mac takes it out of every grant', async ({ server, owner, mac }) => {
  const { machineId: kept } = await server.addMac(owner);
  const member = await server.addMember(owner, [mac.machineId, kept]);
  await owner.proposeAndConfirm({ machineId: mac.machineId, kind: 'unpair_machine' });
  const me = await member.waitFor('me:changed', (me) => me.operateMachineIds.length === 1);
  expect(me.operateMachineIds).toEqual([kept]);
});

test('the owner renames the team, and leaves only once it is empty', async ({ server, owner }) => {
  const member = await server.addMember(owner);
  await owner.call('POST /team/invitations', { body: {} });
  await owner.call('PATCH /team', { body: { name: 'Workshop' } });
  await member.waitFor('me:changed', ({ teamName }) => teamName === 'Workshop');
  expect(await member.call('GET /team')).toMatchObject({ name: 'Workshop', invitations: [] });

  await expect(remove(owner, owner)).rejects.toMatchObject({ status: 422 });
  await expect(owner.call('POST /team/leave')).rejects.toMatchObject({ status: 422 });
  await remove(owner, member);
  expect(await owner.call('POST /team/leave')).toMatchObject({ teamId: null, role: null });
});
