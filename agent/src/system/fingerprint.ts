import { createHash } from 'node:crypto';

/** The server only compares identifiers, so it gets a digest and never the identifier itself. */
export const fingerprint = (identifier: string) =>
  createHash('sha256').update(`pomona:${identifier}`).digest('hex').slice(0, 32);
