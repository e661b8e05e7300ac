/**
 * Reads the part of a mailed link after "#". It can fill in an address and a code and nothing
 * else, so a link can neither sign anyone in by being opened nor point the app at another server.
 */
export function readMailLink(fragment: unknown): { email: string; code: string } {
  const values = new URLSearchParams(typeof fragment === 'string' ? fragment : '');
  return {
    // An address has no spaces: this one is a "+" that a mail program decoded on the way.
    email: values.get('email')?.replaceAll(' ', '+') ?? '',
    code: values.get('code') ?? '',
  };
}
