import { readdir } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { execa } from 'execa';

test('npm run build makes the server, the browser build and the agent', async () => {
  await execa('npm', ['run', 'build']);
  expect((await readdir('dist')).sort()).toEqual([
    'app',
    'drizzle',
    'pomona-agent.mjs',
    'server.mjs',
  ]);
});
