import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { exportWeb } from './expo';
import { buildAgent, buildServer } from './nodeBundles';

const root = join(import.meta.dirname, '..');
const dist = join(root, 'dist');

const parts: Record<string, () => Promise<void>> = {
  server: () => buildServer(dist),
  agent: () => buildAgent(dist),
  app: () => exportWeb(join(root, 'app'), join(dist, 'app')),
};

const { positionals } = parseArgs({ allowPositionals: true });
for (const name of positionals.length > 0 ? positionals : Object.keys(parts)) {
  const part = parts[name];
  if (!part) throw new Error(`Build one of: ${Object.keys(parts).join(', ')}.`);
  await part();
  console.log(`Built the ${name}.`);
}
