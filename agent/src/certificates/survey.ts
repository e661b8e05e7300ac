import type { Certificate, Problem } from '@pomona/protocol';
import type { CertificateSource } from '../config/config';
import { messageOf } from '../system/errors';
import { readCertificate } from './readCertificate';

/**
 * Reads every source into `lastReadable`. One that can't be read now is a problem, and keeps the
 * dates it had: a site that is down has renewed nothing. One that renews itself will as it starts.
 */
export async function surveyCertificates(
  sources: CertificateSource[],
  lastReadable = new Map<string, Certificate>(),
) {
  const problems: (Problem & Pick<CertificateSource, 'kind'>)[] = [];
  await Promise.all(
    sources.map((source) =>
      readCertificate(source).then(
        (certificate) => lastReadable.set(source.name, certificate),
        (error: unknown) => {
          const { name, kind, selfRenewing } = source;
          if (selfRenewing) lastReadable.delete(name);
          problems.push({ kind, key: `certificate:${name}`, message: messageOf(error) });
        },
      ),
    ),
  );

  // The server tells certificates apart by name, so a second one for a site goes by its source.
  const byName = new Map<string, Certificate>();
  for (const source of sources) {
    const certificate = lastReadable.get(source.name);
    if (!certificate) continue;
    const name = byName.has(certificate.name) ? source.name : certificate.name;
    byName.set(name, { ...certificate, name });
  }
  return {
    certificates: [...byName.values()],
    problems: problems.sort((a, b) => a.key.localeCompare(b.key)),
  };
}
