import { defineConfig } from '@playwright/test';
import config, { build } from '../../playwright.config';

export default defineConfig({
  ...config,
  testDir: '..',
  outputDir: '../../test-results',
  timeout: 600_000,
  projects: [
    build,
    { name: 'gallery', testMatch: 'gallery/*.spec.ts', dependencies: [build.name] },
  ],
});
