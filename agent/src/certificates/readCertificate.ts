import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { isIP } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { connect } from 'node:tls';
import type { Certificate } from '@pomona/protocol';
import type { CertificateSource } from '../config/config';
import { codeOf, messageOf } from '../system/errors';

const PATIENCE_MS = 5_000;
const MAX_FILE_BYTES = 1024 * 1024;
const HELD_UP = `it did not open within ${PATIENCE_MS / 1000} s, so macOS may be asking for permission`;

const CAUSES: [code: RegExp, cause: string][] = [
  [/^ENOENT$/, 'there is no such file'],
  [/^(EACCES|EPERM)$/, 'the agent’s user may not read it'],
  [/^ECONNREFUSED$/, 'nothing is listening there'],
  [/^(ENOTFOUND|EAI_AGAIN)$/, 'its name was not found'],
  [/^ABORT_ERR$/, `it did not answer within ${PATIENCE_MS / 1000} s`],
  [/^(ERR_SSL_|ECONNRESET$|EPROTO$)/, 'the TLS handshake failed'],
  [/^ERR_OSSL_/, 'it is not a PEM or DER certificate'],
];

/** Of a chain, this reads the first certificate: the site's own. */
async function parseFile(path: string) {
  const file = await stat(path);
  if (!file.isFile() || file.size > MAX_FILE_BYTES) throw new Error('it is not a certificate file');
  return new X509Certificate(await readFile(path));
}

const unfinishedReads = new Map<string, Promise<X509Certificate>>();

/**
 * A privacy prompt or a dead network share holds a read up for good, and heartbeats wait for this.
 * Such a read keeps one of Node's few threads, so no second one is started beside it.
 */
async function fromFile(path: string) {
  const reading =
    unfinishedReads.get(path) ?? parseFile(path).finally(() => unfinishedReads.delete(path));
  unfinishedReads.set(path, reading);
  const certificate = await Promise.race([reading, delay(PATIENCE_MS, undefined, { ref: false })]);
  if (!certificate) throw new Error(HELD_UP);
  return certificate;
}

async function fromAddress(host: string, port: number) {
  // Nothing is sent or trusted here, and expired or self-signed certificates are the point.
  const servername = isIP(host) ? undefined : host;
  const socket = connect({ host, port, servername, rejectUnauthorized: false });
  try {
    await once(socket, 'secureConnect', { signal: AbortSignal.timeout(PATIENCE_MS) });
    const certificate = socket.getPeerX509Certificate();
    if (!certificate) throw new Error('it offers no certificate');
    return certificate;
  } finally {
    socket.destroy();
  }
}

const siteName = ({ subjectAltName = '', subject }: X509Certificate) =>
  (/DNS:([^,\s]+)/.exec(subjectAltName) ?? /^CN=(.+)$/m.exec(subject))?.[1];

/** Throws an error that names the source and the cause. */
export async function readCertificate(source: CertificateSource): Promise<Certificate> {
  const { name, selfRenewing } = source;
  try {
    const certificate = await (source.kind === 'file'
      ? fromFile(source.path)
      : fromAddress(source.host, source.port));
    return {
      name: (source.kind === 'file' && siteName(certificate)) || name,
      selfRenewing,
      notBefore: new Date(certificate.validFrom).toISOString(),
      notAfter: new Date(certificate.validTo).toISOString(),
    };
  } catch (error) {
    const cause = CAUSES.find(([code]) => code.test(codeOf(error) ?? ''))?.[1] ?? messageOf(error);
    throw new Error(`The certificate ${name} can’t be read: ${cause}.`, { cause: error });
  }
}
