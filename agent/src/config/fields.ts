import { homedir } from 'node:os';
import { resolve } from 'node:path';
import * as z from 'zod/mini';

// Each message here completes a sentence that starts with the key: "projects.api.command is missing".

/** A key with nothing after it counts as left out. */
export const optional = <T extends z.ZodMiniType>(schema: T) =>
  z.optional(
    z.pipe(
      z.transform((value: unknown): unknown => value || undefined),
      z.optional(schema),
    ),
  );

export const anyText = z
  .string({
    error: ({ input }) => (input == null ? 'is missing' : 'must be text: put it in quotes'),
  })
  .check(
    z.refine((value) => !/^[\u201c\u2018]/.test(value), 'has curly quotes: use straight ones'),
    z.refine((value) => !value.includes('\0'), 'has a NUL character'),
  );

export const text = (max: number) =>
  anyText.check(
    z.trim(),
    z.minLength(1, 'is empty'),
    z.maxLength(max, `is longer than ${max} characters`),
  );

export const flag = optional(z.stringbool('must be true or false'));

const plainWord = (word: string) =>
  word
    .trim()
    .toLowerCase()
    .replace(/[\s_-]/g, '');

/** One of the words, whatever its case and however its parts are joined. */
export const oneOf = <const Word extends string>(words: readonly Word[]) =>
  z.pipe(
    z.transform((value: unknown): unknown =>
      words.find((word) => plainWord(word) === plainWord(String(value))),
    ),
    z.enum(words, `must be one of ${words.join(', ')}`),
  );

/** A single item needs no brackets. */
export const listOf = <T extends z.ZodMiniType>(item: T, max: number) =>
  z.pipe(
    z.transform((value: unknown): unknown => (Array.isArray(value) ? value : [value])),
    z.array(item).check(z.maxLength(max, `has more than ${max} entries`)),
  );

export function section<Shape extends z.core.$ZodLooseShape>(shape: Shape) {
  const keys = Object.keys(shape).join(', ');
  return z.strictObject(shape, {
    error: ({ code }) =>
      code === 'unrecognized_keys'
        ? `is not a known key: use ${keys}`
        : `must hold keys, each on a line of its own: ${keys}`,
  });
}

/** As in a new Terminal window: from the home folder, and with the "\ " of a dragged-in path. */
export function absolutePath(path: string): string {
  return resolve(
    homedir(),
    path.replace(/^(?:~|\$HOME|\$\{HOME\})(?=\/|$)/, '.').replaceAll('\\ ', ' '),
  );
}
