import { MINUTE } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { useAgentProcess } from './support/programs';
import { pairRealMac } from './support/realMac';

const startAgentProcess = useAgentProcess();

async function startMac({ server, owner }) {
  const mac = await pairRealMac(owner, server.url);
  const agent = await startAgentProcess(mac.home);
  await mac.isHeardBy(owner);
  const link = [...server.ctx.agents.sockets.values()].find(
    ({ data }) => data.machineId === mac.machineId,
  );
  return { mac, agent, link };
}

async function killMidway({ server, owner }) {
  const { mac, agent, link } = await startMac({ server, owner });
  await mac.holdFix();
  const { id } = await owner.proposeAndConfirm(mac.fix);
  await expect.poll(mac.fixRuns).toBe(1);
  // An answer shows that the agent is past launching the fix, and has written it down.
  await link.emitWithAck('query', { kind: 'disk' });
  await agent.kill();
  expect(await mac.fixIsAlive()).toBe(true);
  return { mac, id };
}

test.for(['confirmed', 'sent', 'running', 'succeeded'])(
  'a command runs once when its agent is killed as it becomes %s',
  async (status, { server, owner }) => {
    const { mac, agent, link } = await startMac({ server, owner });
    link.onAnyOutgoing((event) => event === 'command' && status === 'confirmed' && agent.kill());
    link.prependAny((_event, report) => report.status === status && agent.kill());
    const { id } = await owner.proposeAndConfirm(mac.fix);
    expect(await agent.ended).toBe('SIGKILL');
    expect(await mac.fixRuns()).toBe(status === 'succeeded' ? 1 : 0);

    await startAgentProcess(mac.home);
    await mac.isHeardBy(owner);
    await owner.commandReaches(id, 'succeeded');
    expect(await mac.fixRuns()).toBe(1);
    expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [], recentAlerts: [] });
  },
);

test('a command whose agent is killed midway ends as interrupted, and frees its target', async ({
  server,
  owner,
}) => {
  const { mac, id } = await killMidway({ server, owner });
  await startAgentProcess(mac.home);
  expect((await owner.commandReaches(id, 'failed')).resultMessage).toMatch(/^Interrupted/);
  await expect.poll(mac.fixIsAlive).toBe(false);
  expect(await mac.fixRuns()).toBe(1);
  expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [] });
});

test('a command whose killed agent never returns ends at its deadline', async ({
  server,
  owner,
}) => {
  const { mac, id } = await killMidway({ server, owner });
  await server.advance(15 * MINUTE);
  expect(await owner.command(id)).toMatchObject({ status: 'failed' });
  expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [] });
});
