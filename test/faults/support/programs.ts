import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

const inRepository = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** Bundles a program once for a test file, since it starts several times faster than its source. */
function useProgram(name: string) {
  const cache = inRepository('node_modules/.cache');
  let folder: string;

  beforeAll(async () => {
    await mkdir(cache, { recursive: true });
    folder = await mkdtemp(join(cache, 'pomona-faults-'));
    await build({
      entryPoints: [inRepository(`test/faults/programs/${name}.ts`)],
      outfile: join(folder, 'main.mjs'),
      bundle: true,
      platform: 'node',
      format: 'esm',
      external: ['@node-rs/argon2'],
      banner: {
        js: `const require = (await import('node:module')).createRequire(import.meta.url);`,
      },
    });
  });
  afterAll(() => rm(folder, { recursive: true }));

  return async (args: string[], env = {}) => {
    const child = fork(join(folder, 'main.mjs'), args, {
      env: { ...process.env, ...env },
      execArgv: [],
    });
    const ended = once(child, 'exit').then(([, signal]) => signal);
    const kill = () => (child.kill('SIGKILL'), ended);
    onTestFinished(kill);
    const diedEarly = ended.then(() => Promise.reject(new Error(`The ${name} didn’t start.`)));
    const [greeting] = await Promise.race([once(child, 'message'), diedEarly]);
    return { greeting, ended, kill };
  };
}

export function useServerProcess() {
  const start = useProgram('server');
  return async (databaseUrl: string, { dies = 'never', env = {} } = {}) => {
    const settings = { ...env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' };
    const { greeting: url, ...child } = await start(
      [inRepository('server/drizzle'), dies],
      settings,
    );
    return { url, ...child };
  };
}

export function useAgentProcess() {
  const start = useProgram('agent');
  return (home: string) => start([home]);
}
