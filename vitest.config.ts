import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** These replace modules, timers or the environment. */
const ISOLATED = ['test/**/{clock,environment,heldUpCertificate,sleepWatch}.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    // Most tests wait on sockets and processes, so more workers than cores still finish sooner.
    maxWorkers: 4,
    // Each agent reads a login shell's environment, and a developer's own shell is slow to start.
    env: { SHELL: '/bin/sh' },
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED } },
      {
        extends: true,
        // Loading the server again for each file would take longer than most files' tests.
        test: {
          name: 'shared',
          include: [
            '{protocol,server,agent,app}/src/**/*.test.ts',
            'test/{server,agent,faults}/**/*.test.ts',
          ],
          exclude: ISOLATED,
          isolate: false,
        },
      },
    ],
  },
});
