import { ALERT_TYPES, LIMITS } from '@pomona/protocol';
import * as z from 'zod/mini';
import type { CertificateSource, Config } from './config';
import { absolutePath, anyText, flag, listOf, oneOf, optional, section, text } from './fields';

const HTTPS_PORT = 443;
const HOST_AND_PORT = /^[^/\s]+:\d+$/;

const command = text(LIMITS.commandLine);
const path = text(1024);

const port = z.pipe(
  z.custom<string>(
    (value) => /^[1-9]\d*$/.test(String(value)) && Number(value) <= 65535,
    'must be a port from 1 to 65535; write several as [3000, 3001]',
  ),
  z.transform(Number),
);

/** Entries under names of the user's choice. */
const named = <T extends z.ZodMiniType>(name: RegExp, rule: string, entry: T) =>
  optional(
    z.record(z.string().check(z.regex(name)), entry, {
      error: ({ code }) =>
        code === 'invalid_key'
          ? `is not a usable name: ${rule}`
          : 'must hold "name:" lines, without dashes',
    }),
  );

const entries = <T extends z.ZodMiniType>(entry: T, max: number) =>
  named(
    new RegExp(String.raw`^(?!\s)\P{Cc}{1,${LIMITS.entryName}}$`, 'u'),
    `use 1 to ${LIMITS.entryName} characters`,
    entry,
  ).check(
    z.refine((value) => Object.keys(value ?? {}).length <= max, `has more than ${max} entries`),
  );

const project = section({
  command,
  cwd: optional(path),
  ports: optional(listOf(port, LIMITS.portsPerProject)),
  env: named(/^[\w.-]+$/, 'write NAME: value', anyText),
  autostart: flag,
  restart: optional(oneOf(['never', 'on-crash'])),
});

const fix = section({ command, cwd: optional(path), for: optional(oneOf(ALERT_TYPES)) });

/** Undefined for a file's path. */
function addressOf(source: string): string | undefined {
  if (/^https:\/\//i.test(source)) return source;
  return HOST_AND_PORT.test(source) ? `https://${source}` : undefined;
}

function isCertificateSource(source: string): boolean {
  const address = addressOf(source);
  return address ? URL.canParse(address) : !source.includes('://');
}

function certificateSource(name: string, selfRenewing = false): CertificateSource {
  const address = addressOf(name);
  if (!address) return { name, selfRenewing, kind: 'file', path: absolutePath(name) };
  const url = new URL(address);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  return { name, selfRenewing, kind: 'address', host, port: Number(url.port || HTTPS_PORT) };
}

const certificate = z.pipe(
  z.transform((value: unknown) => (typeof value === 'string' ? { source: value } : value)),
  section({
    source: path.check(
      z.refine(isCertificateSource, 'must be a file, or an address such as shop.test:443'),
    ),
    selfRenewing: flag,
  }),
);

export const configSchema = z.pipe(
  section({
    projects: entries(project, LIMITS.projectsPerMachine),
    certificates: optional(listOf(certificate, LIMITS.certificatesPerMachine)),
    fixes: entries(fix, LIMITS.fixesPerMachine),
  }),
  z.transform(({ projects = {}, certificates = [], fixes = {} }): Config => ({
    projects: Object.entries(projects).map(([name, entry]) => ({
      name,
      command: entry.command,
      cwd: absolutePath(entry.cwd ?? '~'),
      ports: [...new Set(entry.ports)],
      env: entry.env ?? {},
      autostart: entry.autostart ?? false,
      restart: entry.restart ?? 'never',
    })),
    certificates: certificates.map((entry) => certificateSource(entry.source, entry.selfRenewing)),
    fixes: Object.entries(fixes).map(([name, entry]) => ({
      name,
      ...entry,
      cwd: absolutePath(entry.cwd ?? '~'),
    })),
  })),
);
