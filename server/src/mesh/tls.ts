import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:https';
import { createSecureContext } from 'node:tls';
import { HOUR } from '@pomona/protocol';
import type { Services } from '../context';
import { SettingsError, type Settings } from '../settings';

type TlsFiles = NonNullable<Settings['tls']>;

async function readPair({ certFile, keyFile }: TlsFiles) {
  try {
    const pair = { cert: await readFile(certFile), key: await readFile(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (cause) {
    throw new SettingsError(
      `TLS_CERT and TLS_KEY must be a certificate and its key, as PEM files. ${String(cause)}`,
    );
  }
}

/** Reads the files again every hour, so that a renewed certificate needs no restart. */
export async function createTlsServer(
  { clock, logger }: Services,
  files: TlsFiles,
): Promise<Server> {
  const server = createServer(await readPair(files));
  async function renew() {
    try {
      server.setSecureContext(await readPair(files));
    } catch (error) {
      logger.warn({ cause: String(error) }, 'Keeping the present TLS certificate');
    }
  }
  return server.once('listening', () => server.once('close', clock.every(HOUR, renew)));
}
