import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, vi } from 'vitest';
import { test } from './workbench';

function startedByLaunchd(mac, profile) {
  mkdirSync(join(mac.home, 'tools'));
  mac.write('.bash_profile', profile);
  vi.stubEnv('HOME', mac.home);
  vi.stubEnv('SHELL', '/bin/bash');
  vi.stubEnv('LANG', undefined);
  vi.stubEnv('PATH', '/usr/bin:/bin');
}

afterEach(() => vi.unstubAllEnvs());

test("an agent with a bare PATH gives projects the login shell's, and none of its own variables", async ({
  mac,
}) => {
  startedByLaunchd(mac, 'printf Welcome; export PATH="$HOME/tools:$PATH" EDITOR=vim COLOUR=red');
  vi.stubEnv('POMONA_HOME', mac.home);
  mac.write('tools/shoptool', '#!/bin/sh\necho "$EDITOR $COLOUR ${LANG#*.} [$POMONA_HOME]"');

  await (
    await mac.supervise({ api: { command: 'shoptool', env: { COLOUR: 'green' } } })
  ).start('api');
  await expect.poll(() => mac.lines('api')).toEqual(['vim green UTF-8 []']);
});

test('a missing tool is named, and found once it is installed', async ({ mac }) => {
  startedByLaunchd(mac, '');
  const supervisor = await mac.supervise({ api: { command: 'shoptool serve' } });
  await expect(supervisor.start('api')).rejects.toThrow(
    "api exited with code 127 because shoptool is not on your login shell's PATH",
  );

  mac.write('tools/shoptool', '#!/bin/sh\necho installed');
  mac.write('.bash_profile', 'export PATH="$HOME/tools:$PATH"');
  await supervisor.start('api');
  await expect.poll(() => mac.lines('api')).toContain('installed');
});

test('a login shell that fails leaves a warning, and projects still start', async ({ mac }) => {
  startedByLaunchd(mac, 'sleep 3 & exit 3');
  await (await mac.supervise({ api: { command: 'node server.cjs' } })).start('api');
  expect(mac.report('api').state).toBe('running');
  expect(mac.lines(null)[0]).toMatch(/environment of \/bin\/bash: it exited with code 3/);
});
