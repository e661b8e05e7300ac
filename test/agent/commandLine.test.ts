import { existsSync, readFileSync, statfsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished } from 'vitest';
import { failedWith, temporaryFolder, test } from './realAgent';

function agentIn(home) {
  return (...args) => {
    const child = execa(process.execPath, ['--import', 'tsx', 'agent/src/main.ts', ...args], {
      env: { POMONA_HOME: home },
      reject: false,
    });
    onTestFinished(async () => child.kill() && (await child));
    return child;
  };
}

test('the agent reports true facts, runs once per folder, and ends a command that a kill interrupted', async ({
  server,
  owner,
}) => {
  const home = temporaryFolder();
  const agent = agentIn(home);
  const tally = join(home, 'tally');
  const command = 'echo ran >> tally; while [ -e tally ]; do sleep 0.2; done';
  await writeFile(
    join(home, 'config.yaml'),
    JSON.stringify({ fixes: { slow: { command, cwd: home } } }),
  );

  const { code } = await owner.call('POST /pairing-codes');
  expect(await agent('pair', server.url, ...code.split('-'), '--name', 'Desk')).toMatchObject({
    exitCode: 0,
  });
  const first = agent('run');
  const machine = await owner.waitFor('machine:state', ({ state }) => state === 'online');
  const { blocks, bsize } = statfsSync('/');
  expect(machine).toMatchObject({ name: 'Desk', diskTotalBytes: blocks * bsize });
  expect(uptime() - machine.uptimeSec).toBeLessThan(60);

  expect(await agent('run')).toMatchObject({
    exitCode: 1,
    stderr: `An agent is already running in ${home} (pid ${first.pid}).`,
  });

  const { id } = await owner.proposeAndConfirm({
    machineId: machine.id,
    kind: 'apply_fix',
    args: { fix: 'slow' },
  });
  await expect.poll(() => existsSync(tally)).toBe(true);
  first.kill('SIGKILL');
  await first;

  const second = agent('run');
  expect(await owner.commandReaches(id, 'failed')).toMatchObject(failedWith('Interrupted'));
  expect(await owner.machine(machine.id)).toMatchObject({ inFlight: [] });
  expect(readFileSync(tally, 'utf8')).toBe('ran\n');

  second.kill('SIGTERM');
  expect(await second).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Agent stopping.'),
  });
});
