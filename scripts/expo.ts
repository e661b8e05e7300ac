import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { execaNode } from 'execa';

export const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's command line off the network: no telemetry, downloads, mDNS or opened browser. */
export const quietExpo = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Builds an Expo project for the browser, to be served under /app/. */
export async function exportWeb(project: string, output: string): Promise<void> {
  // Left to itself, Metro would use only one of two cores.
  const workers = ['--max-workers', String(availableParallelism())];
  await execaNode(
    expoCli,
    ['export', '--platform', 'web', ...workers, '--output-dir', resolve(output)],
    {
      cwd: project,
      env: { ...quietExpo, POMONA_WEB_BASE: '/app', NODE_ENV: 'production' },
    },
  );
}
