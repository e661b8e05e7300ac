import { hash, randomBytes, randomInt } from 'node:crypto';
import { normalizeCode } from '@pomona/protocol';

/** Leaves out 0, O, 1, I and L, which people confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const codeGroup = () =>
  Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** A code to type, such as "K7QM-2XRD". Each group holds almost 20 bits. */
export const randomCode = (groups = 2): string =>
  Array.from({ length: groups }, codeGroup).join('-');

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are random, so unlike passwords they need neither salt nor a slow hash. */
export const hashToken = (token: string): string => hash('sha256', token);

export const hashCode = (code: string): string => hashToken(normalizeCode(code));
