import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'vitest';
import { findProcess } from '../../../agent/src/processes/processList';
import { readSavedState, saveState } from '../../../agent/src/projects/savedState';
import { isAlive, test } from './workbench';

const api = { command: 'node server.cjs' };
const folderOf = ({ home }) => join(home, 'projects', readdirSync(join(home, 'projects'))[0]);

describe.concurrent('a new agent', () => {
  test('adopts a running project, sends each line once, and learns its exit code', async ({
    mac,
    expect,
  }) => {
    const wait = (file) => `until [ -e ${file} ]; do sleep 0.05; done`;
    const command = `echo before; ${wait('away')}; echo during $API_TOKEN; touch printed; ${wait('back')}; echo after; exit 9`;
    await mac.supervise({ api: { command, env: { API_TOKEN: 'open sesame' }, autostart: true } });
    await expect.poll(() => mac.lines('api').length > 0 && mac.report('api').pid).toBeTruthy();
    const { pid, startedAt } = mac.report('api');
    await mac.stopAgent();
    mac.write('away', '');
    await expect.poll(() => existsSync(join(mac.home, 'printed'))).toBe(true);

    await mac.startAgent();
    expect(mac.report('api')).toMatchObject({ state: 'running', pid, startedAt });
    mac.write('back', '');
    await expect.poll(() => mac.report('api')).toMatchObject({ state: 'crashed', lastExitCode: 9 });
    const sent = mac.sent.flatMap(({ project, lines }) => (project === 'api' ? lines : []));
    expect(sent.map(({ text }) => text)).toEqual(['before', 'during [masked]', 'after']);
    expect(statSync(join(folderOf(mac), 'output.log')).mode & 0o777).toBe(0o600);
  });

  test('can stop what it adopted', async ({ mac, expect }) => {
    await (await mac.supervise({ api })).start('api');
    const { pid } = mac.report('api');
    await mac.stopAgent();
    await (await mac.startAgent()).stop('api');
    expect(await isAlive(pid)).toBe(false);
    expect(mac.report('api').state).toBe('stopped');
  });

  test('reports a crash that happened while no agent ran', async ({ mac, expect }) => {
    await (await mac.supervise({ api: { command: 'exec node server.cjs' } })).start('api');
    const { pid, groupId } = await findProcess(mac.report('api').pid);
    await mac.stopAgent();
    process.kill(pid, 'SIGKILL');
    await expect.poll(() => isAlive(groupId)).toBe(false);

    await mac.startAgent();
    expect(mac.report('api')).toMatchObject({ state: 'crashed', lastExitCode: 137 });
  });

  test('never mistakes another process with the same pid for the project', async ({
    mac,
    expect,
    onTestFinished,
  }) => {
    await (await mac.supervise({ api })).start('api');
    const saved = readSavedState(folderOf(mac));
    await mac.supervisor.stop('api');
    await mac.stopAgent();
    const stranger = spawn('sleep', ['600'], { detached: true });
    onTestFinished(() => void stranger.kill());
    saveState(folderOf(mac), { ...saved, run: { ...saved.run, pid: stranger.pid } });

    const supervisor = await mac.startAgent();
    expect(mac.report('api').state).toBe('crashed');
    await supervisor.stop('api');
    expect(await isAlive(stranger.pid)).toBe(true);
  });

  test("keeps the user's stop until the next boot, in spite of autostart", async ({
    mac,
    expect,
  }) => {
    await (await mac.supervise({ api: { ...api, autostart: true } })).stop('api');
    await mac.stopAgent();
    expect((await mac.startAgent()).running()).toEqual([]);
    await mac.stopAgent();
    expect((await mac.startAgent({ bootId: 'second boot' })).running()).toEqual(['api']);
  });

  test('after a power cut, starts what ran and reports no crash', async ({ mac, expect }) => {
    await (await mac.supervise({ api, idle: api })).start('api');
    const { groupId } = await findProcess(mac.report('api').pid);
    await mac.stopAgent();
    process.kill(-groupId, 'SIGKILL');
    await expect.poll(() => isAlive(groupId)).toBe(false);

    await mac.startAgent({ bootId: 'second boot' });
    await expect.poll(() => mac.report('api').state).toBe('running');
    expect(mac.report('idle').state).toBe('stopped');
    expect(mac.states('api')).not.toContain('crashed');
  });

  test('after a shutdown that reached a project before the agent, starts it', async ({
    mac,
    expect,
  }) => {
    await (await mac.supervise({ api })).start('api');
    process.kill(-(await findProcess(mac.report('api').pid)).groupId, 'SIGTERM');
    await expect.poll(() => mac.report('api').state).toBe('crashed');
    await mac.stopAgent();
    expect((await mac.startAgent({ bootId: 'second boot' })).running()).toEqual(['api']);
  });

  test('after a planned restart, says which projects came back', async ({ mac, expect }) => {
    const before = await mac.supervise({
      api,
      web: { command: 'test ! -e broken && node server.cjs' },
    });
    await before.startAll(['api', 'web']);
    const names = before.running();
    await before.stopAll();
    await mac.stopAgent();
    mac.write('broken', '');

    const after = await mac.startAgent({ bootId: 'second boot' });
    expect(await after.startAll(names)).toEqual({ started: ['api'], failed: ['web'] });
  });

  test('stops a project that left the file while no agent ran', async ({ mac, expect }) => {
    await (await mac.supervise({ api })).start('api');
    const { pid } = mac.report('api');
    await mac.stopAgent();
    await mac.supervise({});
    expect(await isAlive(pid)).toBe(false);
  });

  test("leaves the user's own files in its folder alone", async ({ mac, expect }) => {
    const files = ['projects/shop/state.json', 'fixes/tidy.sh'];
    for (const file of files) {
      mkdirSync(join(mac.home, file, '..'), { recursive: true });
      mac.write(file, '{}');
    }
    await mac.startAgent();
    expect(files.filter((file) => existsSync(join(mac.home, file)))).toEqual(files);
  });
});
