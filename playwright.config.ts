import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

export const build = { name: 'build', testMatch: 'release/build.setup.ts', timeout: 600_000 };

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath() },
    // Each test starts with an empty cache, and would have the server compress the whole app again.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
  },
  projects: [
    build,
    { name: 'browser', testMatch: '{browser,release}/*.spec.ts', dependencies: [build.name] },
  ],
});
