import { cpSync, rmSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startAgent } from '@pomona/agent/agent';
import { examine, formatFindings } from '@pomona/agent/cli/doctor';
import { pair } from '@pomona/agent/link/pair';
import { HOUR } from '@pomona/protocol';
import { expect, onTestFinished, vi } from 'vitest';
import { profiles } from '../../dev/macs/profiles';
import { createSimulatedHost } from '../../dev/macs/simulatedHost';
import { IDLE_PROJECT, temporaryFolder, test } from './realAgent';

const newCode = async (owner) => (await owner.call('POST /pairing-codes')).code;
const doctor = async ({ home, host }) => formatFindings(await examine(home, host));

test('pairing takes an address and code as typed, and keeps the token private', async ({
  server,
  owner,
}) => {
  const home = join(temporaryFolder(), 'new');
  const { host } = createSimulatedHost({ ...profiles.studio, name: 'A'.repeat(63) }, vi.fn());
  const serverUrl = ` ${new URL(server.url).host}/app/ `;
  await pair({
    home,
    host,
    serverUrl,
    code: ` ${(await newCode(owner)).toLowerCase().replace('-', ' ')}`,
  });

  expect(await owner.call('GET /machines')).toMatchObject([{ name: 'A'.repeat(40) }]);
  expect(statSync(home).mode & 0o777).toBe(0o700);
  expect(statSync(join(home, 'credentials.json')).mode & 0o777).toBe(0o600);
});

test('a pairing that fails says why, and leaves the earlier one in place', async ({
  mac,
  server,
}) => {
  const before = mac.read('credentials.json');
  const attempt = (serverUrl) =>
    pair({ home: mac.home, host: mac.host, serverUrl, code: 'AAAA-AAAA' });
  await expect(attempt(server.url)).rejects.toThrow(/code/);
  await expect(attempt(server.url.replace('http', 'https'))).rejects.toThrow('Could not reach');

  const fetch = vi
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('No request is expected.'));
  onTestFinished(() => fetch.mockRestore());
  await expect(attempt('http://pomona.invalid')).rejects.toThrow('Use an https:// address');
  expect(mac.read('credentials.json')).toBe(before);
});

test('pairing a connected Mac again makes no second record', async ({ server, owner, mac }) => {
  await mac.start();
  await expect.poll(async () => (await owner.machine(mac.machineId)).connected).toBe(true);
  const again = {
    home: mac.home,
    host: mac.host,
    serverUrl: server.url,
    code: await newCode(owner),
  };
  await expect(pair(again)).rejects.toThrow('already paired and connected, as “Office Mini”');
  expect(await owner.call('GET /machines')).toHaveLength(1);
});

test('a folder copied to other hardware must pair again, and the original is untouched', async ({
  mac,
  owner,
  server,
}) => {
  await mac.start();
  const original = await mac.seen();
  const home = temporaryFolder();
  cpSync(mac.home, home, { recursive: true });
  const { host } = createSimulatedHost(profiles.travelAir, vi.fn());
  await expect(startAgent({ home, host })).rejects.toThrow('copied from another Mac');

  const { machineId } = await pair({
    home,
    host,
    serverUrl: server.url,
    code: await newCode(owner),
  });
  expect(machineId).not.toBe(mac.machineId);
  expect(await mac.seen()).toEqual(original);
});

test('a folder copied on the same Mac runs only once the original is gone', async ({ mac }) => {
  const copy = { home: temporaryFolder(), host: mac.host };
  cpSync(mac.home, copy.home, { recursive: true });
  await expect(startAgent(copy)).rejects.toThrow(`This folder is a copy of ${mac.home}`);

  const alias = { home: join(temporaryFolder(), 'alias'), host: mac.host };
  symlinkSync(mac.home, alias.home);
  expect(await doctor(alias)).toMatch(/ok +Server/);

  rmSync(join(mac.home, 'credentials.json'));
  expect(await doctor(copy)).toMatch(/ok +Server/);
});

test('the server turns away a copy whose file was edited to match its hardware', async ({
  mac,
}) => {
  mac.state.hardwareId = 'other hardware';
  const edited = { ...JSON.parse(mac.read('credentials.json')), hardwareId: 'other hardware' };
  writeFileSync(join(mac.home, 'credentials.json'), JSON.stringify(edited));
  await mac.launch();
  await expect.poll(() => mac.printed.join()).toContain('copied from another Mac');
  expect(await mac.seen()).toMatchObject({ hasReported: false });
});

test('an unpaired agent says so, stops dialling, keeps its projects, and takes a new pairing', async ({
  mac,
  owner,
  server,
}) => {
  await mac.start({ projects: { api: IDLE_PROJECT } });
  await mac.confirm('unpair_machine');
  await expect.poll(() => mac.printed.at(-1)).toContain('This Mac was unpaired');
  const linesBefore = mac.printed.length;
  mac.clock.jump(HOUR);
  expect(await doctor(mac)).toMatch(/FAIL +Server +This Mac was unpaired/);
  expect(mac.states()).toEqual({ api: 'running' });

  await pair({ home: mac.home, host: mac.host, serverUrl: server.url, code: await newCode(owner) });
  await expect
    .poll(() => owner.call('GET /machines'))
    .toMatchObject([{ state: 'online', projectsRunning: 1 }]);
  expect(mac.printed.slice(linesBefore)).toEqual([`Connected to ${server.url}.`]);
});

test('doctor passes a well set-up Mac, without disturbing its agent', async ({ mac }) => {
  await mac.start();
  const findings = await examine(mac.home, mac.host);
  expect(findings.map(({ verdict, subject }) => `${verdict} ${subject}`)).toEqual([
    'ok Server',
    'ok Agent',
    'ok config.yaml',
    'ok Sudo rule',
    'ok Start at boot',
    'ok FileVault',
    'ok Wake',
  ]);
  expect(mac.printed.join()).not.toContain('Lost');
});

test('doctor gives each fault its remedy', async ({ mac }) => {
  mac.state.restart = {
    permitted: false,
    fileVault: true,
    startsAtBoot: false,
    meshWaitsForLogin: true,
  };
  mac.state.battery = { pct: 50, onBattery: true };
  Object.assign(mac.state.network, { wakeOnLan: false, wifi: true });
  const report = await doctor(mac);
  for (const remedy of [
    'pomona-agent.mjs run',
    'ALL=(root) NOPASSWD: /sbin/shutdown -r now',
    '/Library/LaunchDaemons/app.pomona.agent.plist',
    'turn it off in System Settings',
    'tailscaled install-system-daemon',
    'sudo pmset -a womp 1',
    'Use Ethernet',
    'plugged in',
  ]) {
    expect(report).toContain(remedy);
  }
});
