import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@pomona/protocol';
import { tellAgent } from '@pomona/server/realtime/agentLink';
import { expect } from 'vitest';
import { failedWith, IDLE_PROJECT, test } from './realAgent';

const ONE_PROJECT = { projects: { api: IDLE_PROJECT } };

/** A project that, told to stop, holds on until `letGo`. */
function slowToStop(mac) {
  const command = `trap 'until [ -e go ]; do sleep 0.05; done; exit' TERM; ${IDLE_PROJECT.command} & wait`;
  return {
    config: { projects: { api: { command, cwd: mac.home, autostart: true } } },
    letGo: () => writeFileSync(join(mac.home, 'go'), ''),
  };
}

async function orderRestart(mac) {
  const command = await mac.confirm('restart_machine');
  await expect.poll(() => mac.restartOrdered).toHaveBeenCalled();
  return command;
}

async function reboot(mac) {
  await mac.stop();
  mac.boot();
  await mac.launch();
}

test('a restart stops what runs, and succeeds once the Mac is back with it running again', async ({
  mac,
  owner,
}) => {
  const byHand = { ...IDLE_PROJECT, autostart: false };
  await mac.start({ projects: { api: IDLE_PROJECT, web: byHand, docs: byHand } });
  await mac.run('start_project', { projectId: (await mac.project('web')).id });

  const command = await orderRestart(mac);
  expect(mac.states()).toEqual({ api: 'stopped', web: 'stopped', docs: 'stopped' });
  await expect
    .poll(() => owner.command(command.id))
    .toMatchObject({
      status: 'running',
      progressMessage: '2 projects stopped. Waiting for the Mac to come back.',
    });

  await reboot(mac);
  expect(await mac.ending(command)).toMatchObject({
    status: 'succeeded',
    resultMessage: expect.stringMatching(/^Back after \d+ s\. 2 projects started again\.$/),
  });
  expect(mac.states()).toEqual({ api: 'running', web: 'running', docs: 'stopped' });
});

test('the same restart arriving again after the boot restarts nothing', async ({ mac, server }) => {
  await mac.start();
  const command = await orderRestart(mac);
  await reboot(mac);
  await mac.report();

  const { id, kind, args, preview } = command;
  tellAgent(server.ctx, mac.machineId, 'command', {
    id,
    kind,
    args,
    project: null,
    commandLine: preview.commandLine,
  });
  await mac.report();
  expect(await mac.ending(command)).toMatchObject({ status: 'succeeded' });
  expect(mac.restartOrdered).toHaveBeenCalledOnce();
  expect(mac.printed.join()).not.toContain('failed');
});

test('a restart completes when the server goes down with the Mac and comes back after it', async ({
  mac,
  server,
}) => {
  const { config, letGo } = slowToStop(mac);
  await mac.start(config);
  const command = await mac.confirm('restart_machine');
  await expect.poll(mac.states).toEqual({ api: 'stopping' });

  await server.stop();
  letGo();
  await expect.poll(() => mac.restartOrdered).toHaveBeenCalled();
  await reboot(mac);
  await expect.poll(() => mac.printed.join()).toContain('succeeded');
  // The result has to outlive this agent too.
  await mac.stop();
  await mac.launch();
  await server.start();

  expect(await mac.ending(command)).toMatchObject({
    status: 'succeeded',
    resultMessage: expect.stringContaining('1 project started again'),
  });
});

test('a project that does not survive the restart is named', async ({ mac }) => {
  await mac.start({
    projects: {
      api: { ...IDLE_PROJECT, command: `mkdir once && ${IDLE_PROJECT.command}`, cwd: mac.home },
    },
  });
  const command = await orderRestart(mac);
  await reboot(mac);
  expect((await mac.ending(command)).resultMessage).toContain(
    '0 of 1 project started again. Did not start: api.',
  );
});

test('a refused restart starts the projects again and gives the cause', async ({ mac }) => {
  mac.host.restart = () => Promise.reject(new Error('sudo: a password is required'));
  await mac.start(ONE_PROJECT);
  expect(await mac.run('restart_machine')).toMatchObject(
    failedWith('macOS refused to restart: sudo: a password is required. 1 project started again.'),
  );
  expect(await mac.seen()).toMatchObject({ projectsRunning: 1, inFlight: [] });
});

test('a restart whose boot id never changes fails, even across a new agent', async ({ mac }) => {
  await mac.start(ONE_PROJECT);
  const command = await orderRestart(mac);
  await mac.stop();
  await mac.launch();
  mac.clock.jump(5 * MINUTE);
  expect(await mac.ending(command)).toMatchObject(
    failedWith('had not restarted after 5 min. 1 project started again'),
  );
  expect(mac.restartOrdered).toHaveBeenCalledOnce();
});

test.for([
  ['the Mac slept', 'fell asleep', (mac) => mac.clock.jump(180 * MINUTE)],
  ['the agent was stopped', 'Interrupted', (mac) => mac.stop().then(mac.launch)],
])(
  'no restart follows when %s while projects were stopping',
  async ([, cause, interrupt], { mac }) => {
    const { config, letGo } = slowToStop(mac);
    await mac.start(config);
    const command = await mac.confirm('restart_machine');
    await expect.poll(mac.states).toEqual({ api: 'stopping' });
    await Promise.all([interrupt(mac), letGo()]);

    expect(await mac.ending(command)).toMatchObject(failedWith(cause));
    expect(mac.states()).toEqual({ api: 'running' });
    expect(mac.restartOrdered).not.toHaveBeenCalled();
  },
);

test.for([
  [{ permitted: false }, 'the sudo rule is missing'],
  [{ fileVault: true }, 'FileVault is now on'],
  [{ startsAtBoot: false }, 'no longer starts at boot'],
])(
  'a change to %o that Confirm could not show stops the restart',
  async ([change, cause], { mac }) => {
    await mac.start();
    Object.assign(mac.state.restart, change);
    expect(await mac.run('restart_machine')).toMatchObject(failedWith(cause));
    expect((await mac.seen()).restart).toMatchObject(change);
    expect(mac.restartOrdered).not.toHaveBeenCalled();
  },
);

test('a hazard that Confirm warned of does not stop the restart', async ({ mac }) => {
  mac.state.restart.fileVault = true;
  await mac.start();
  const { preview } = await orderRestart(mac);
  expect(preview.warnings.join()).toContain('FileVault');
});

test('without a journal on disk, a fix still runs and a restart does not', async ({ mac }) => {
  mkdirSync(join(mac.home, 'journal.json.new'));
  await mac.start({ fixes: { tidy: { command: 'echo done' } } });
  expect(await mac.run('apply_fix', { args: { fix: 'tidy' } })).toMatchObject({
    status: 'succeeded',
  });
  expect(await mac.run('restart_machine')).toMatchObject(failedWith('Is the disk full?'));
  expect(mac.restartOrdered).not.toHaveBeenCalled();
});
