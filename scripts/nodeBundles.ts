import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

const root = join(import.meta.dirname, '..');

const forNode: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
};

export async function buildServer(folder: string): Promise<void> {
  await build({
    ...forNode,
    entryPoints: [join(root, 'server/src/main.ts')],
    outfile: join(folder, 'server.mjs'),
    // A native module can't be bundled, so it loads from node_modules.
    external: ['@node-rs/argon2'],
  });
  await rm(join(folder, 'drizzle'), { recursive: true, force: true });
  await cp(join(root, 'server/drizzle'), join(folder, 'drizzle'), { recursive: true });
}

export async function buildAgent(folder: string): Promise<void> {
  await build({
    ...forNode,
    entryPoints: [join(root, 'agent/src/main.ts')],
    outfile: join(folder, 'pomona-agent.mjs'),
    minify: true,
  });
}
