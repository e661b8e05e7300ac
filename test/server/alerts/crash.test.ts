import { SECOND } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { numbered, print, projectIdOf } from '../logs/support';
import { alertEvents, alertsOf, crash } from './support';

const run = (mac, changes = {}) => mac.setProject({ name: 'api', state: 'running', ...changes });
const PORT_TAKEN = 'Error: listen EADDRINUSE: address already in use :::3000';

test('a crash keeps its exit code and last 50 lines, and suggests a restart', async ({
  owner,
  mac,
}) => {
  await print(mac, 'api', numbered(1, 80));
  await print(mac, 'web', ['not this project']);
  await crash(mac, { lastExitCode: 3 });

  const projectId = await projectIdOf(owner, mac, 'api');
  const [alert] = await alertsOf(owner);
  expect(alert).toMatchObject({
    type: 'crash',
    severity: 'critical',
    projectId,
    projectName: 'api',
    message: 'api crashed with exit code 3',
    evidence: { exitCode: 3, cause: null, explanation: null },
    suggestedFix: { kind: 'restart_project', projectId, label: 'Restart api' },
  });
  expect(alert.evidence.lines.map(({ text }) => text)).toEqual(numbered(31, 50));
});

test.for([
  [127, 'zsh:1: command not found: pnpm', 'The command “pnpm” was not found.', undefined],
  [
    1,
    'sh: cd: /code/api: No such file or directory',
    'The folder /code/api is missing.',
    undefined,
  ],
  [134, 'FATAL ERROR: JavaScript heap out of memory', 'api ran out of memory.', 'restart_project'],
  [1, PORT_TAKEN, 'Port 3000 was already in use.', 'restart_project'],
])(
  'exit %i after "%s" is explained',
  async ([lastExitCode, line, explanation, fix], { owner, mac }) => {
    await print(mac, 'api', [line]);
    await crash(mac, { lastExitCode, cwd: '/code/api' });
    const [{ evidence, suggestedFix }] = await alertsOf(owner);
    expect(evidence.explanation).toContain(explanation);
    expect(suggestedFix?.kind).toBe(fix);
  },
);

test('the fix for a taken port ends its holder, and then becomes a restart', async ({
  owner,
  mac,
}) => {
  const process = { pid: 812, startedAt: '2027-01-07T09:00:00.000Z' };
  await print(mac, 'api', [PORT_TAKEN]);
  await crash(mac, { portHolders: [{ port: 3000, name: 'node', ...process }] });
  expect(await alertsOf(owner)).toMatchObject([
    {
      evidence: { explanation: 'Port 3000 is held by node (pid 812).' },
      suggestedFix: { kind: 'kill_process', args: process },
    },
  ]);
  await crash(mac, { portHolders: [] });
  expect(await alertsOf(owner)).toMatchObject([
    { count: 1, suggestedFix: { kind: 'restart_project' } },
  ]);
});

test('lines that arrive after the crash join its evidence', async ({ owner, mac }) => {
  await crash(mac);
  await print(mac, 'api', [PORT_TAKEN]);
  expect(await alertsOf(owner)).toMatchObject([
    { count: 1, evidence: { lines: [{ text: PORT_TAKEN }], cause: { kind: 'port_taken' } } },
  ]);
});

test('what ended an earlier run is not blamed for a later crash', async ({ owner, mac }) => {
  await print(mac, 'api', [PORT_TAKEN], { ts: '2027-01-07T09:00:00Z' });
  await run(mac, { startedAt: '2027-01-07T09:05:00Z' });
  await print(mac, 'api', ['TypeError: x is undefined'], { ts: '2027-01-07T09:06:00Z' });
  await crash(mac, { startedAt: null });
  expect(await alertsOf(owner)).toMatchObject([{ evidence: { cause: null } }]);
});

test('a project that exits every 3 s is one alert with a count, raised once', async ({
  server,
  owner,
  mac,
}) => {
  const raisedAt = server.clock.now().toISOString();
  for (let round = 0; round < 25; round++) {
    await crash(mac);
    await run(mac);
    await server.advance(3 * SECOND);
  }
  expect(await alertsOf(owner)).toMatchObject([{ status: 'open', count: 25, raisedAt }]);
});

test('a repeated report is no new crash, but a new exit time is', async ({ owner, mac }) => {
  await crash(mac, { exitedAt: '2027-01-07T09:00:00Z' });
  const [{ id }] = await alertsOf(owner);
  await owner.call('PATCH /alerts/:id', { id, body: { status: 'acknowledged' } });
  mac.disconnect();
  await mac.start();
  await crash(mac, { commandLine: 'npm start' });
  expect(await alertEvents(owner)).toMatchObject([{ status: 'open' }, { status: 'acknowledged' }]);

  await crash(mac, { exitedAt: '2027-01-07T09:00:03Z' });
  expect(await alertsOf(owner)).toMatchObject([{ id, status: 'open', count: 2 }]);
});

test('it resolves once the project has run for 60 s without a break', async ({
  server,
  owner,
  mac,
}) => {
  for (const seconds of [50, 58]) {
    await crash(mac);
    await server.advance(30 * SECOND);
    await run(mac);
    await server.advance(seconds * SECOND);
  }
  await run(mac, { ports: [3000, 9229] });
  expect(await alertsOf(owner)).toMatchObject([{ status: 'open' }]);
  await server.advance(2 * SECOND);
  expect((await alertEvents(owner)).at(-1)).toMatchObject({
    status: 'resolved',
    suggestedFix: null,
  });
});

test('it resolves when the project is stopped or leaves the Mac’s file', async ({ owner, mac }) => {
  await crash(mac);
  await mac.setProject({ name: 'api', state: 'stopped' });
  await crash(mac, { name: 'web' });
  await mac.emit('projects', []);
  expect(await alertsOf(owner)).toMatchObject([
    { projectName: 'web', status: 'resolved' },
    { projectName: 'api', status: 'resolved' },
  ]);
});
