import { DAY } from '@pomona/protocol';
import { generate } from 'selfsigned';

/** A real, self-signed 90-day certificate and its key, as PEM. */
export async function issueCertificate(commonName: string, notAfter: Date) {
  const pems = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(notAfter.getTime() - 90 * DAY),
    notAfterDate: notAfter,
  });
  return { cert: pems.cert, key: pems.private };
}
