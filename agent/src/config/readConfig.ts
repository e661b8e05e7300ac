import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { messageOf } from '../system/errors';
import type { Config } from './config';
import { parseConfig } from './parseConfig';

export const CONFIG_FILE = 'config.yaml';
const MAX_BYTES = 1024 * 1024;

export type ConfigReading =
  { config: Config; text: string; error: null } | { config: null; error: string };

function readText(path: string): string {
  const size = statSync(path, { throwIfNoEntry: false })?.size;
  if (size === undefined) return '';
  if (size > MAX_BYTES) throw new Error('the file is larger than 1 MB.');
  const bytes = readFileSync(path);
  if (!isUtf8(bytes) || bytes.includes(0))
    throw new Error('the file is not UTF-8: save it as UTF-8 plain text.');
  return new TextDecoder().decode(bytes);
}

/** A missing file is an empty configuration. */
export function readConfig(home: string, file = CONFIG_FILE): ConfigReading {
  try {
    const text = readText(join(home, file));
    return { config: parseConfig(text), text, error: null };
  } catch (error) {
    return { config: null, error: `${file}: ${messageOf(error)}` };
  }
}
