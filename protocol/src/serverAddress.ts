import * as z from 'zod/mini';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

function withScheme(typed: string): string {
  if (typed.includes('://')) return typed;
  return `${LOOPBACK.test(typed) ? 'http' : 'https'}://${typed}`;
}

function isPrivate({ protocol, host }: URL): boolean {
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(host));
}

/** A server's address as a person types it, reduced to its origin. It must be HTTPS, or loopback. */
export const serverAddressField = z.pipe(
  z.pipe(
    z
      .string()
      .check(
        z.trim(),
        z.toLowerCase(),
        z.minLength(1, 'Enter your server’s address.'),
        z.overwrite(withScheme),
      ),
    z.url('That isn’t an address. It looks like https://pomona.example.net.'),
  ),
  z.string().check(
    z.refine(
      (address) => isPrivate(new URL(address)),
      'Use an https:// address. Plain http:// works only for localhost.',
    ),
    z.overwrite((address) => new URL(address).origin),
  ),
);
