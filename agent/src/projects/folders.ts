import { createHash } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { readOutput } from '../processes/readOutput';

/** Makes the private folder of a project or fix. The hash keeps "API" and "api" apart on any disk. */
export function privateFolder(root: string, name: string): string {
  const hash = createHash('sha256').update(name).digest('hex').slice(0, 8);
  const folder = resolve(root, `${name.replace(/[^\w-]+/g, '_')}-${hash}`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** An input that never ends, like a terminal's: some watchers, such as esbuild, quit when theirs does. */
export async function endlessInput(folder: string): Promise<string> {
  const path = join(folder, 'input');
  if (!existsSync(path)) await readOutput('mkfifo', [path]);
  return path;
}
