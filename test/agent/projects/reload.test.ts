import { renameSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'vitest';
import { isAlive, test } from './workbench';

const api = { command: 'node server.cjs' };

describe.concurrent('saving config.yaml', () => {
  test('adds, changes and removes projects, and leaves a running one alone', async ({
    mac,
    expect,
  }) => {
    const supervisor = await mac.supervise({ api, old: api });
    await supervisor.startAll(['api', 'old']);
    const [kept, removed] = supervisor.list();

    mac.declare({ api: { command: 'node server.cjs --new' }, web: { ...api, autostart: true } });
    await expect
      .poll(() => supervisor.list())
      .toMatchObject([
        { name: 'api', state: 'running', pid: kept.pid, commandLine: 'node server.cjs --new' },
        { name: 'web', state: 'running' },
      ]);
    expect(await isAlive(removed.pid)).toBe(false);
  });

  test('with a mistake keeps the last good configuration, also for the next agent', async ({
    mac,
    expect,
  }) => {
    await (await mac.supervise({ api })).start('api');
    const { pid } = mac.report('api');

    mac.write('config.yaml', 'projects:\n  api:\n    comand: oops\n');
    await expect.poll(() => mac.config.error ?? '').toMatch(/line 3: projects\.api\.comand/);
    expect(mac.lines(null)).toContain(mac.config.error);
    await mac.stopAgent();
    await mac.startAgent();
    expect(mac.report('api')).toMatchObject({ state: 'running', pid });

    mac.declare({ api });
    await expect.poll(() => mac.config.error).toBeNull();
  });

  test('is noticed when the file is new, has CRLF and a BOM, and is moved into place', async ({
    mac,
    expect,
  }) => {
    await mac.startAgent();
    mac.write('draft', '\ufeffprojects:\r\n  api:\r\n    command: run\r\n');
    renameSync(join(mac.home, 'draft'), join(mac.home, 'config.yaml'));
    await expect.poll(() => mac.report('api')?.commandLine).toBe('run');
  });

  test('is noticed through a symlink', async ({ mac, expect }) => {
    mac.write('dotfile', 'projects: { api: { command: one } }');
    symlinkSync('dotfile', join(mac.home, 'config.yaml'));
    await mac.startAgent();
    await expect
      .poll(() => {
        mac.write('dotfile', 'projects: { api: { command: another } }');
        return mac.report('api').commandLine;
      })
      .toBe('another');
  });

  test('in another encoding says so', async ({ mac, expect }) => {
    mac.write('config.yaml', Buffer.from('\ufeffprojects:', 'utf16le'));
    await mac.startAgent();
    expect(mac.config.error).toMatch(/save it as UTF-8/);
  });
});
