import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildAgent } from '../../scripts/nodeBundles';
import { PORTS } from '../ports';

const FOLDER = join(import.meta.dirname, '../../.cache/served');

/**
 * Returns a folder that plays the build: the real agent, so that the pairing guide works, and a
 * page that passes links in mail on to the bundler.
 */
export async function prepareServedFiles(): Promise<string> {
  const bundler = `http://localhost:${PORTS.app}`;
  await mkdir(join(FOLDER, 'app'), { recursive: true });
  await Promise.all([
    buildAgent(FOLDER),
    writeFile(join(FOLDER, 'app/index.html'), '<script src="/app/forward.js"></script>'),
    writeFile(
      join(FOLDER, 'app/forward.js'),
      `location.replace('${bundler}' + location.pathname.replace('/app', '') + location.hash);`,
    ),
  ]);
  return FOLDER;
}
