import { MINUTE } from '@pomona/protocol';
import { expect, onTestFinished } from 'vitest';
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

/** Starts a new agent after each death. At the `shutdown` step, the restart itself is the killer. */
async function killAtEach(steps, action, { server, owner }) {
  const { mac, link, agent: first } = await startMac({ server, owner });
  let agent = first;
  const ahead = [...steps];
  const reach = (step) => step === ahead[0] && agent.kill();
  function watch(socket) {
    socket.onAnyOutgoing((event) => event === 'command' && reach('confirmed'));
    socket.prependAny((event, report) => event === 'command:status' && reach(report.status));
  }
  watch(link);
  server.ctx.agents.on('connection', watch);
  onTestFinished(() => server.ctx.agents.off('connection', watch));

  const { id } = await owner.proposeAndConfirm(mac[action]);
  while (ahead.length > 0) {
    expect(await agent.ended).toBe('SIGKILL');
    ahead.shift();
    agent = await startAgentProcess(mac.home);
  }
  await owner.commandReaches(id, 'succeeded');
  await expect.poll(mac.journal).toEqual({ unfinished: [], finishedIds: [id] });
  expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [], recentAlerts: [] });
  return mac;
}

test('a fix runs once when its agent is killed at every step', async ({ server, owner }) => {
  const steps = ['confirmed', 'sent', 'running', 'succeeded'];
  const mac = await killAtEach(steps, 'fix', { server, owner });
  expect(await mac.fixRuns()).toBe(1);
});

test('a Mac restarts once when its agent is killed at the claim, the shutdown and the result', async ({
  server,
  owner,
}) => {
  const mac = await killAtEach(['running', 'shutdown', 'succeeded'], 'restart', { server, owner });
  expect(mac.restarts()).toBe(1);
});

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
