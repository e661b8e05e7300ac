import { orderRestart, readRestartFacts } from '@pomona/agent/macos/restart';
import { isThisComputer } from '@pomona/agent/system/addresses';
import { expect, test } from 'vitest';
import { failure, macTools, UNHELPFUL_TOOLS } from './samples';

const factsWith = (changes) => readRestartFacts(macTools(changes));

test('a well set-up Mac will come back', async () => {
  expect(await factsWith({})).toEqual({
    commandLine: 'sudo -n /sbin/shutdown -r now',
    permitted: true,
    fileVault: false,
    startsAtBoot: true,
    meshWaitsForLogin: false,
    openApps: ['Safari', 'Terminal', 'Visual Studio Code'],
  });
});

test.each([
  'FileVault is On.\n',
  'FileVault is Off, but will be enabled after the next restart.\n',
  'FileVault is Off.\nDecryption in progress: Percent completed = 40\n',
])('%j counts as FileVault on', async (fdesetup) => {
  expect(await factsWith({ fdesetup })).toMatchObject({ fileVault: true });
});

test.each([
  ['the daemon is not loaded', { launchctl: failure('Could not find service') }],
  ['its file is gone', { plutil: failure('file does not exist') }],
  [
    'an upgrade removed its Node',
    { plutil: '{"ProgramArguments":["/gone/node"],"KeepAlive":true}' },
  ],
  [
    'it only starts on demand',
    { plutil: JSON.stringify({ ProgramArguments: [process.execPath] }) },
  ],
])('the agent does not start at boot when %s', async (_name, changes) => {
  expect(await factsWith(changes)).toMatchObject({ startsAtBoot: false });
});

test('Tailscale’s app without its daemon waits for a login', async () => {
  const ps = '/Applications/Tailscale.app/Contents/MacOS/Tailscale\n';
  expect(await factsWith({ ps })).toMatchObject({ meshWaitsForLogin: true });
});

test.each(UNHELPFUL_TOOLS)('%s output promises nothing', async (_name, tools) => {
  expect(await readRestartFacts(tools)).toMatchObject({
    permitted: false,
    fileVault: undefined,
    startsAtBoot: false,
    openApps: [],
  });
});

test('sudo’s refusal is the reason that a restart fails', async () => {
  const tools = macTools({ sudo: failure('sudo: a password is required') });
  await expect(orderRestart(tools)).rejects.toThrow('sudo: a password is required');
});

test('a shutdown that kills its own command has not refused', async () => {
  const tools = macTools({ sudo: { outcome: 'killed', stdout: '', problem: 'SIGTERM' } });
  await expect(orderRestart(tools)).resolves.toBeUndefined();
});

test('a Mac knows whether the server’s address is its own', async () => {
  expect(await isThisComputer('http://127.0.0.1:4100')).toBe(true);
  expect(await isThisComputer('https://[2001:db8::1]')).toBe(false);
});
