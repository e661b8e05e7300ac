import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    // Most tests wait on sockets and processes, so more workers than cores still finish sooner.
    maxWorkers: 4,
    projects: [
      {
        extends: true,
        // These replace modules, timers or the environment.
        test: {
          name: 'isolated',
          include: ['test/{agent,faults}/**/*.test.ts', 'test/server/*.test.ts'],
        },
      },
      {
        extends: true,
        // Loading the server again for each file would take longer than most files' tests.
        test: {
          name: 'shared',
          include: ['{protocol,server,agent,app}/src/**/*.test.ts', 'test/server/*/**/*.test.ts'],
          isolate: false,
        },
      },
    ],
  },
});
