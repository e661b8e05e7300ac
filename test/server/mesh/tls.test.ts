import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR } from '@pomona/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { issueCertificate } from '../../../dev/macs/certificate';
import { startTestServer } from '../../support/server';

const NAME = 'pomona.test';
const issue = () => issueCertificate(NAME, new Date(Date.now() + 30 * DAY));

test('it serves HTTPS from files, picks up a renewal and survives a broken one', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'pomona-tls-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const env = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const [first, renewed] = [await issue(), await issue()];
  await writeFile(env.TLS_CERT, first.cert);
  await writeFile(env.TLS_KEY, first.key);
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());

  async function healthTrusting(ca: string) {
    const [response] = await once(
      get(`${server.url}/health`, { ca, servername: NAME, agent: false }),
      'response',
    );
    return response.resume().statusCode;
  }
  expect(await healthTrusting(first.cert)).toBe(200);

  await writeFile(env.TLS_CERT, renewed.cert);
  await server.advance(HOUR);
  expect(await healthTrusting(first.cert)).toBe(200);
  await expect(startTestServer({ env, databaseUrl: server.databaseUrl })).rejects.toThrow(
    /TLS_CERT and TLS_KEY.*mismatch/,
  );

  await writeFile(env.TLS_KEY, renewed.key);
  await server.advance(HOUR);
  expect(await healthTrusting(renewed.cert)).toBe(200);
});
