import { isInFlight, refusalOf } from '@pomona/protocol';
import { commands, ONE_PER_TARGET } from '@pomona/server/commands/tables';
import { violates } from '@pomona/server/db/errors';
import { inArray } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from './fixtures';

const fifty = <T>(make: (index: number) => T) =>
  Array.from({ length: 50 }, (_, index) => make(index));

test('fifty confirms at once on one target leave exactly one in flight', async ({
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'hang';
  const kinds = ['restart_project', 'stop_project', 'restart_machine'] as const;
  const proposed = await Promise.all(fifty((index) => owner.propose(onApi(kinds[index % 3]))));
  const results = await Promise.allSettled(proposed.map(({ id }) => owner.confirm(id)));

  const refusals = results.flatMap((result) =>
    result.status === 'rejected' ? result.reason.status : [],
  );
  expect(refusals).toEqual(Array(49).fill(409));
  const inFlight = (await owner.call('GET /commands')).filter(({ status }) => isInFlight(status));
  expect(inFlight).toHaveLength(1);
  await mac.caughtUp();
  expect(mac.heard('command')).toMatchObject([{ id: inFlight[0].id }]);
  expect((await owner.machine(mac.machineId)).inFlight).toMatchObject([{ id: inFlight[0].id }]);
});

test('fifty confirms at once on fifty projects all run', async ({ owner, mac }) => {
  const { machineId } = mac;
  mac.script = 'fail';
  await mac.emit(
    'projects',
    fifty((index) => ({ name: `p${index}`, state: 'running', commandLine: 'x' })),
  );
  const { projects } = await owner.machine(machineId);
  const confirmed = await Promise.all(
    projects.map(({ id }) =>
      owner.proposeAndConfirm({ machineId, projectId: id, kind: 'stop_project' }),
    ),
  );
  for (const { id } of confirmed) await owner.commandReaches(id, 'failed');
  expect(mac.heard('command')).toHaveLength(50);
  expect((await owner.machine(machineId)).inFlight).toEqual([]);
});

test('the database refuses exactly the pairs that the protocol calls busy', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  const { machineId } = mac;
  await mac.heartbeat({ fixes: [{ name: 'tidy', commandLine: 'brew cleanup' }] });
  const machine = await owner.machine(machineId);
  const proposals = [
    onApi('stop_project'),
    { ...onApi('stop_project'), projectId: machine.projects[1].id },
    { machineId, kind: 'apply_fix', args: { fix: 'tidy' } },
    { machineId, kind: 'restart_machine' },
  ] as const;
  const firsts = await Promise.all(proposals.map(owner.propose));
  const seconds = await Promise.all(proposals.map(owner.propose));

  for (const [first, second] of firsts.flatMap((first) =>
    seconds.map((second) => [first, second]),
  )) {
    const setBoth = (status: 'running' | 'proposed') =>
      server.ctx.db
        .update(commands)
        .set({ status })
        .where(inArray(commands.id, [first.id, second.id]));
    const refused = violates(await setBoth('running').catch((error) => error), ONE_PER_TARGET);
    await setBoth('proposed');

    const project = machine.projects.find(({ id }) => id === second.projectId);
    const action = { kind: second.kind, project, machine: { ...machine, inFlight: [first] } };
    expect(refused, `${first.kind} and ${second.kind}`).toBe(
      refusalOf(action, 'own')?.code === 'busy',
    );
  }
});
