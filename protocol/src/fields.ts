import * as z from 'zod/mini';
import { LIMITS } from './limits';

/** An ISO 8601 time. */
export type Timestamp = string;

/** A record that changes live. Events can arrive out of order, so keep the highest revision. */
export interface Revised {
  id: string;
  revision: number;
}

/** Cuts text to a length, never through the middle of a surrogate pair. */
export function cutText(text: string, length: number): string {
  return text.length <= length ? text : text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export function storableText(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '\ufffd');
}

const storable = z.overwrite(storableText);

/** Text that must arrive whole. */
export const exactText = (max: number) =>
  z.string().check(z.maxLength(max, `Use at most ${max} characters.`), storable);

/** Program output, which is cut rather than refused. */
export const outputText = (max: number) =>
  z.string().check(
    z.overwrite((text: string) => cutText(text, max)),
    storable,
  );

/** What a person typed: trimmed, and not empty. */
export const typedText = (max: number, whenEmpty: string) =>
  z
    .string(whenEmpty)
    .check(
      z.trim(),
      z.minLength(1, whenEmpty),
      z.maxLength(max, `Use at most ${max} characters.`),
      storable,
    );

/** A name is one line, so it is safe in a mail header or a terminal. */
export const nameField = (max: number) =>
  z.pipe(
    z.string('Enter a name.').check(z.overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' '))),
    typedText(max, 'Enter a name.'),
  );

const RECORD_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** Text of any other shape names no record: the server answers it as unknown. */
export const isRecordId = (text: string): boolean => RECORD_ID.test(text);

export const idField = exactText(64).check(z.minLength(1), z.toLowerCase());

export const timestampField = z.iso
  .datetime({ offset: true })
  .check(z.regex(/^[1-9]/, 'Use a year from 1000 on.'));

export const emailField = z
  .string('Enter your email address.')
  .check(
    z.trim(),
    z.toLowerCase(),
    z.minLength(1, 'Enter your email address.'),
    z.maxLength(254, 'That email address is too long.'),
    z.regex(z.regexes.html5Email, 'That doesn’t look like an email address.'),
  );

/** Codes ignore letter case, spaces and dashes. */
export const normalizeCode = (code: string): string =>
  code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

export const optionalCodeField = z.optional(exactText(100).check(z.overwrite(normalizeCode)));

export const codeField = exactText(100).check(
  z.overwrite(normalizeCode),
  z.minLength(1, 'Enter the code.'),
);

/** Growing lists are newest first; `before` is the id of the last record of the page before. */
export const pageQuery = z.object({
  limit: z._default(
    z.pipe(z.coerce.number<number>(), z.int().check(z.gte(1), z.lte(LIMITS.pageMax))),
    LIMITS.pageDefault,
  ),
  before: z.optional(idField),
});
