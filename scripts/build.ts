import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { build, type BuildOptions } from 'esbuild';
import { exportWeb } from './expo';

const root = join(import.meta.dirname, '..');
const dist = join(root, 'dist');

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

const parts: Record<string, () => Promise<unknown>> = {
  async server() {
    await build({
      ...forNode,
      entryPoints: [join(root, 'server/src/main.ts')],
      outfile: join(dist, 'server.mjs'),
      // A native module can't be bundled, so it loads from node_modules.
      external: ['@node-rs/argon2'],
    });
    await rm(join(dist, 'drizzle'), { recursive: true, force: true });
    await cp(join(root, 'server/drizzle'), join(dist, 'drizzle'), { recursive: true });
  },

  agent: () =>
    build({
      ...forNode,
      entryPoints: [join(root, 'agent/src/main.ts')],
      outfile: join(dist, 'pomona-agent.mjs'),
      minify: true,
    }),

  app: () => exportWeb(join(root, 'app'), join(dist, 'app')),
};

const { positionals } = parseArgs({ allowPositionals: true });
for (const name of positionals.length > 0 ? positionals : Object.keys(parts)) {
  const part = parts[name];
  if (!part) throw new Error(`Build one of: ${Object.keys(parts).join(', ')}.`);
  await part();
  console.log(`Built the ${name}.`);
}
