import { expect } from 'vitest';
import { RESTARTABLE } from '../../support/scriptedAgent';
import { test } from './fixtures';

const startedAt = '2026-03-01T09:00:00.000Z';

test('a restart names the projects that it stops', async ({ owner, mac }) => {
  await mac.setProject({ name: 'worker', state: 'stopped' });
  const { preview } = await owner.propose({ machineId: mac.machineId, kind: 'restart_machine' });
  expect(preview).toMatchObject({
    commandLine: RESTARTABLE.commandLine,
    risk: 'high',
    effects: [
      expect.stringContaining('Studio should come back by itself'),
      'Stops api and web, then starts them again.',
      expect.stringContaining('unsaved work'),
    ],
    warnings: [],
  });
});

test.for([
  [{ fileVault: true }, /FileVault is on.*won’t come back by itself/],
  [{ startsAtBoot: false }, /only at login.*won’t come back by itself/],
  [{ fileVault: null }, /can’t tell whether FileVault/],
  [{ meshWaitsForLogin: true }, /Tailscale connects only after/],
  [{ hostsServer: true }, /hosts the Pomona server/],
  [{ openApps: ['Xcode', 'Notes'] }, /Unsaved work in Xcode and Notes/],
])('a restart warns of %j', async ([facts, warning], { owner, mac }) => {
  await mac.heartbeat({ restart: { ...RESTARTABLE, ...facts } });
  const { preview } = await owner.propose({ machineId: mac.machineId, kind: 'restart_machine' });
  expect(preview.warnings).toEqual([expect.stringMatching(warning)]);
});

test('a stop names its signals and the port that closes', async ({ owner, onApi }) => {
  const { preview } = await owner.propose(onApi('stop_project'));
  expect(preview.commandLine).toBe('SIGTERM, then SIGKILL after 10 s: npm run dev');
  expect(preview.effects).toContain('Port 3000 will close until you start it again.');
});

test('a start warns of a held port, and a kill says that it frees it', async ({
  owner,
  mac,
  onApi,
}) => {
  const portHolders = [{ port: 3000, pid: 812, name: 'node', startedAt }];
  await mac.setProject({ name: 'api', state: 'crashed', portHolders });
  const start = await owner.propose(onApi('start_project'));
  expect(start.preview.warnings).toEqual([
    'Port 3000 is held by node (pid 812), so api may not start.',
  ]);

  const kill = await owner.propose({ ...onApi('kill_process'), args: { pid: 812, startedAt } });
  expect(kill.preview.effects).toEqual(['Ends node (pid 812) on Studio.', 'Frees port 3000.']);
});

test('a kill asks the Mac for the name, and doesn’t trust a reused pid', async ({ owner, mac }) => {
  mac.answer = () => [
    { pid: 900, name: 'esbuild', startedAt, project: 'web', cpuPct: 99, memoryBytes: 1 },
  ];
  const kill = (args: object) =>
    owner.propose({ machineId: mac.machineId, kind: 'kill_process', args });

  const { preview } = await kill({ pid: 900, startedAt });
  expect(preview.effects).toEqual(['Ends esbuild (pid 900) on Studio.']);
  expect(preview.warnings).toContain('It is part of web, which may crash.');
  const reused = await kill({ pid: 900, startedAt: '2026-02-01T09:00:00.000Z' });
  expect(JSON.stringify(reused.preview)).not.toContain('esbuild');
  for (const args of [{ pid: 900 }, { pid: 1, startedAt }, { pid: -1, startedAt }]) {
    await expect(kill(args)).rejects.toMatchObject({ status: 400 });
  }
});

test('any action on a Mac whose link is down says so', async ({ owner, mac, onApi }) => {
  mac.disconnect();
  await expect.poll(() => owner.machine(mac.machineId)).toMatchObject({ connected: false });
  const { preview } = await owner.propose(onApi('stop_project'));
  expect(preview.warnings).toEqual([expect.stringMatching(/link to Studio is down.*60 s/)]);
});
