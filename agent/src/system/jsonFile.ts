import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type * as z from 'zod/mini';

/** Undefined for text that is not JSON of this shape. */
export function parseJson<T>(schema: z.ZodMiniType<T>, text: string) {
  try {
    return schema.parse(JSON.parse(text.trim()));
  } catch {
    return undefined;
  }
}

/** Undefined when the file is missing or holds something else. */
export const readJsonFile = <T>(schema: z.ZodMiniType<T>, path: string) =>
  existsSync(path) ? parseJson(schema, readFileSync(path, 'utf8')) : undefined;

/** Only its owner can read the file, and a crash or power cut leaves the old one or the new. */
export function writeJsonFile(path: string, value: unknown) {
  const draft = `${path}.new`;
  writeFileSync(draft, `${JSON.stringify(value, null, 2)}\n`, { mode: 0o600, flush: true });
  renameSync(draft, path);
}
