import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe } from 'vitest';
import { findProcess } from '../../../agent/src/processes/processList';
import { freePort, isAlive, test } from './workbench';

describe.concurrent('ending a process', () => {
  test('a project that finds its port taken names the holder, which can be ended', async ({
    mac,
    expect,
    onTestFinished,
  }) => {
    const port = await freePort();
    // On Linux, Node 24 would call itself MainThread.
    const program = "process.title = 'node'; require('./server.cjs');";
    const squatter = spawn(process.execPath, ['-e', program], {
      cwd: mac.home,
      env: { PORT: String(port) },
    });
    onTestFinished(() => void squatter.kill());
    await once(squatter.stdout, 'data');
    const supervisor = await mac.supervise({
      api: { command: 'node server.cjs', env: { PORT: port }, autostart: true },
    });

    await expect.poll(() => mac.report('api').state).toBe('crashed');
    const [holder] = mac.report('api').portHolders;
    expect(holder).toMatchObject({ port, pid: squatter.pid, name: 'node' });

    const earlier = { pid: holder.pid, startedAt: '2020-01-01T00:00:00Z' };
    await expect(supervisor.killProcess(earlier)).rejects.toThrow('now belongs to another process');
    expect(await isAlive(squatter.pid)).toBe(true);

    expect(await supervisor.killProcess(holder)).toBe(`Ended node (pid ${squatter.pid}).`);
    expect(mac.report('api').portHolders).toEqual([]);
    await expect(supervisor.killProcess(holder)).rejects.toThrow('has already ended');
    expect(await supervisor.start('api')).toBe('api is running.');
  });

  test("ending a project's own process is no crash", async ({ mac, expect }) => {
    const supervisor = await mac.supervise({
      api: { command: 'node server.cjs', restart: 'on-crash' },
    });
    await supervisor.start('api');
    await expect.poll(() => mac.printedPid('api')).toBeGreaterThan(0);
    const pid = mac.printedPid('api');
    const [listed] = await supervisor.describeProcesses({ limit: 5, pid });
    expect(await supervisor.describePorts()).toContainEqual(
      expect.objectContaining({ pid, project: 'api' }),
    );

    await supervisor.killProcess(listed);
    await expect.poll(() => mac.report('api').state).toBe('stopped');
    expect(mac.states('api')).not.toContain('crashed');
  });

  test('the agent refuses to end itself', async ({ mac, expect }) => {
    const supervisor = await mac.startAgent();
    await expect(supervisor.killProcess(await findProcess(process.pid))).rejects.toThrow(
      'runs the Pomona agent',
    );
  });
});

describe.concurrent('a named fix', () => {
  function withFix(mac, command) {
    mac.declare({}, { fixes: { tidy: { command, cwd: mac.home } } });
    return mac.startAgent();
  }

  test("runs in its folder, with its output in the Mac's log", async ({ mac, expect }) => {
    const supervisor = await withFix(mac, 'pwd; read answer; echo password=abc');
    expect(await supervisor.runFix('tidy')).toBe('tidy finished.');
    expect(mac.lines(null)).toEqual([mac.home, 'password=[masked]']);
  });

  test('fails with its own words', async ({ mac, expect }) => {
    const supervisor = await withFix(mac, 'echo "rm: cache: Permission denied" >&2; exit 2');
    await expect(supervisor.runFix('tidy')).rejects.toThrow(
      'tidy exited with code 2: rm: cache: Permission denied',
    );
    await expect(supervisor.runFix('other')).rejects.toThrow(
      "other is not in this Mac's config.yaml.",
    );
  });

  test('is stopped when it runs too long', async ({ mac, expect }) => {
    const supervisor = await withFix(mac, 'echo pid $$; sleep 600');
    const result = supervisor.runFix('tidy');
    await expect.poll(() => mac.printedPid(null)).toBeGreaterThan(0);
    mac.clock.advance(14 * 60_000);
    await expect(result).rejects.toThrow('tidy was stopped after 14 minutes.');
    expect(await isAlive(mac.printedPid(null))).toBe(false);
  });
});
