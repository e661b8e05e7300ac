import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{protocol,server,agent,app,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    // Most tests wait on sockets and processes, so more workers than cores still finish sooner.
    maxWorkers: 4,
  },
});
