import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'vitest';
import { freePort, isAlive, listenOn, test } from './workbench';

const UNTIL_TOLD = 'until [ -e go ]; do sleep 0.05; done';
const DETACH = `const child = require('child_process').spawn(process.execPath, ['server.cjs'], { detached: true, stdio: 'inherit' });
if (!process.argv[2]) child.unref();`;

describe.concurrent('starting and stopping', () => {
  test('a project goes through its states, with its port, and restarts as a new process', async ({
    mac,
    expect,
  }) => {
    const port = await freePort();
    const supervisor = await mac.supervise({
      api: { command: 'node server.cjs', env: { PORT: port } },
    });
    expect(mac.report('api')).toMatchObject({ state: 'stopped', ports: [], startedAt: null });

    expect(await supervisor.start('api')).toBe('api is running.');
    await expect.poll(() => mac.report('api').ports).toEqual([port]);
    const first = mac.report('api');

    await supervisor.restart('api');
    expect(mac.report('api').pid).not.toBe(first.pid);
    expect(mac.report('api').startedAt > first.startedAt).toBe(true);
    expect(await isAlive(first.pid)).toBe(false);

    expect(await supervisor.stop('api')).toBe('api stopped.');
    expect(mac.states('api').join(' ')).toBe(
      'starting running stopping starting running stopping stopped',
    );
  });

  test('two starts at once make one process', async ({ mac, expect }) => {
    const supervisor = await mac.supervise({ api: { command: 'node server.cjs' } });
    expect(await Promise.all([supervisor.start('api'), supervisor.start('api')])).toEqual([
      'api is running.',
      'api is already running.',
    ]);
  });

  test.for([
    [
      'ignores SIGTERM',
      `node -e "process.on('SIGTERM', () => {}); require('./server.cjs')" & wait`,
    ],
    ['has a process group of its own', `node detach.cjs stay`],
    ['has become a daemon', `node detach.cjs; echo detached; sleep 600`],
  ])(
    'stop frees the port before it succeeds when a grandchild that %s holds it',
    async ([, command], { mac, expect }) => {
      const port = await freePort();
      mac.write('detach.cjs', DETACH);
      const supervisor = await mac.supervise(
        { api: { command, ports: [port], env: { PORT: port } } },
        { stopGraceMs: 300 },
      );
      await supervisor.start('api');
      await expect.poll(() => mac.printedPid('api')).toBeGreaterThan(0);

      await supervisor.stop('api');
      expect(await listenOn(port)).toBe(port);
      expect(mac.states('api')).not.toContain('crashed');
    },
  );

  test('stop also ends a server that opened its port and only then became a daemon', async ({
    mac,
    expect,
  }) => {
    const port = await freePort();
    mac.write('detach.cjs', DETACH);
    const command = `node detach.cjs stay & ${UNTIL_TOLD}; kill $!; wait; touch detached; sleep 600`;
    const supervisor = await mac.supervise({
      api: { command, ports: [port], env: { PORT: port } },
    });
    await supervisor.start('api');
    await expect.poll(() => mac.printedPid('api')).toBeGreaterThan(0);
    mac.write('go', '');
    await expect.poll(() => existsSync(join(mac.home, 'detached'))).toBe(true);

    await supervisor.stop('api');
    expect(await listenOn(port)).toBe(port);
  });

  test('stop waits for a project that takes a moment to finish its work', async ({
    mac,
    expect,
  }) => {
    const command = `node -e "process.on('SIGTERM', () => setTimeout(() => { console.log('saved'); process.exit(3); }, 200)); require('./server.cjs')"`;
    const supervisor = await mac.supervise({ api: { command } });
    await supervisor.start('api');
    await expect.poll(() => mac.printedPid('api')).toBeGreaterThan(0);
    expect(await supervisor.stop('api')).toBe('api stopped.');
    expect(mac.lines('api')).toContain('saved');
    expect(mac.report('api').state).toBe('stopped');
  });

  test('a watcher that quits when its input ends keeps running', async ({ mac, expect }) => {
    const supervisor = await mac.supervise({ css: { command: 'cat' } });
    expect(await supervisor.start('css')).toBe('css is running.');
  });

  test('only declared names can be started', async ({ mac, expect }) => {
    const supervisor = await mac.startAgent();
    await expect(supervisor.start('api')).rejects.toThrow("api is not in this Mac's config.yaml.");
  });
});

describe.concurrent('exits', () => {
  test('a start that dies at once fails with its last error line', async ({ mac, expect }) => {
    mac.write('broken.cjs', `console.log('booting');\nthrow new Error('no database');`);
    const supervisor = await mac.supervise({
      api: { command: 'node broken.cjs', ports: [await freePort()] },
    });
    await expect(supervisor.start('api')).rejects.toThrow(
      'api exited with code 1: Error: no database',
    );
    expect(mac.report('api')).toMatchObject({ state: 'crashed', lastExitCode: 1, pid: null });
  });

  test('a missing folder is named', async ({ mac, expect }) => {
    const supervisor = await mac.supervise({ api: { command: 'true', cwd: `${mac.home}/gone` } });
    await expect(supervisor.start('api')).rejects.toThrow(/cd: .*\/gone/);
  });

  test("a crash is reported after the project's last words, and leaves nothing behind", async ({
    mac,
    expect,
  }) => {
    const supervisor = await mac.supervise({
      api: { command: `node server.cjs & ${UNTIL_TOLD}; printf 'last words'; exit 7` },
    });
    await supervisor.start('api');
    await expect.poll(() => mac.printedPid('api')).toBeGreaterThan(0);
    mac.write('go', '');

    await expect.poll(() => mac.report('api')).toMatchObject({ state: 'crashed', lastExitCode: 7 });
    const crashAt = mac.sent.findIndex(({ projects }) => projects?.[0].state === 'crashed');
    expect(
      mac.sent
        .slice(0, crashAt)
        .findLast(({ lines }) => lines)
        .lines.at(-1).text,
    ).toBe('last words');
    expect(await isAlive(mac.printedPid('api'))).toBe(false);
  });

  test('being killed from outside is a crash', async ({ mac, expect }) => {
    const supervisor = await mac.supervise({ api: { command: 'node server.cjs' } });
    await supervisor.start('api');
    process.kill(mac.report('api').pid, 'SIGKILL');
    await expect
      .poll(() => mac.report('api'))
      .toMatchObject({ state: 'crashed', lastExitCode: 137 });
  });

  test('finishing with code 0 is no crash', async ({ mac, expect }) => {
    const supervisor = await mac.supervise({ job: { command: 'true', restart: 'on-crash' } });
    expect(await supervisor.start('job')).toBe('job exited with code 0.');
    expect(mac.report('job')).toMatchObject({ state: 'stopped', lastExitCode: 0 });
    expect(mac.clock.waits()).toEqual([]);
  });
});

describe.concurrent('restart: on-crash', () => {
  const flaky = {
    api: { command: `${UNTIL_TOLD}; rm go; exit 1`, restart: 'on-crash', autostart: true },
  };

  async function crashAfter(ms, { mac, expect }) {
    await expect.poll(() => mac.report('api').state).toBe('running');
    mac.clock.advance(ms);
    mac.write('go', '');
    await expect.poll(() => mac.report('api').state).toBe('crashed');
    const [wait] = mac.clock.waits();
    mac.clock.advance(wait ?? 0);
    return wait;
  }

  test('a project that exits every 3 s is retried with backoff, five times and no more', async ({
    mac,
    expect,
  }) => {
    await mac.supervise(flaky);
    const waits = [];
    for (let crash = 0; crash < 6; crash++) waits.push(await crashAfter(3000, { mac, expect }));

    expect(waits).toEqual([1000, 2000, 4000, 8000, 16_000, undefined]);
    expect(mac.lines(null).at(-1)).toBe('api stays down after 5 restarts in a row.');
  });

  test('a minute of running earns fresh tries', async ({ mac, expect }) => {
    await mac.supervise(flaky);
    const waits = [];
    for (const ms of [0, 0, 60_000]) waits.push(await crashAfter(ms, { mac, expect }));
    expect(waits).toEqual([1000, 2000, 1000]);
  });
});
