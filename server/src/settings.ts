import { isIPv6 } from 'node:net';
import { userInfo } from 'node:os';
import * as z from 'zod/mini';
import { isNetwork, LOOPBACK_NETWORKS, TAILSCALE_NETWORKS } from './mesh/networks';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin in mails and pairing commands. Null means the address that the server listens on. */
  publicUrl: string | null;
  tls: { certFile: string; keyFile: string } | null;
  allowedNetworks: string[];
  signup: 'invite' | 'open';
  mail: { smtpUrl: string; from: string } | null;
  chat: { url: string; model: string; apiKey: string | undefined } | null;
  pushGatewayUrl: string | null;
  cluster: boolean;
}

/** Its message is for the person who starts the server. It never repeats a value that may be secret. */
export class SettingsError extends Error {}

const webAddress = (example: string) =>
  z.url({ protocol: /^https?$/, error: `must be an address such as ${example}` });

const origin = z.pipe(
  webAddress('https://pomona.example.net'),
  z.string().check(
    z.refine((url) => /^\/(app\/?)?$/.test(new URL(url).pathname), 'must have no path'),
    z.overwrite((url) => new URL(url).origin),
  ),
);

const port = z.pipe(
  z
    .string()
    .check(z.refine((text) => /^\d+$/.test(text) && +text <= 65535, 'must be from 0 to 65535')),
  z.transform(Number),
);

const network = z.string().check(
  z.refine(isNetwork, {
    error: ({ input }) => `must list ranges such as 10.8.0.0/24, but has "${String(input)}"`,
  }),
);

const networks = z.pipe(
  z.transform((text: string) => text.split(/[\s,]+/).filter(Boolean)),
  z.array(network).check(z.minLength(1, 'must list at least one range')),
);

const DATABASE_HINT = 'must be PostgreSQL’s address, such as postgres://localhost/pomona';

const variables = z.object({
  DATABASE_URL: z.string(DATABASE_HINT).check(z.regex(/^postgres(ql)?:\/\//i, DATABASE_HINT)),
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: z._default(port, 4100),
  PUBLIC_URL: z.optional(origin),
  TLS_CERT: z.optional(z.string()),
  TLS_KEY: z.optional(z.string()),
  ALLOWED_NETWORKS: z._default(networks, [...LOOPBACK_NETWORKS, ...TAILSCALE_NETWORKS]),
  SIGNUP: z._default(
    z.pipe(z.string().check(z.toLowerCase()), z.enum(['invite', 'open'], 'must be invite or open')),
    'invite',
  ),
  SMTP_URL: z.optional(
    z.url({
      protocol: /^smtps?$/,
      error: 'must be an address such as smtps://user:password@mail.example.net',
    }),
  ),
  MAIL_FROM: z.optional(z.string().check(z.includes('@', 'must be an email address'))),
  CHAT_URL: z.optional(webAddress('http://127.0.0.1:11434/v1')),
  CHAT_MODEL: z.optional(z.string()),
  CHAT_API_KEY: z.optional(z.string()),
  PUSH_GATEWAY_URL: z.optional(webAddress('http://127.0.0.1:8080/push')),
  CLUSTER: z._default(z.stringbool('must be true or false'), false),
});

/** The first of each pair is useless without the second. */
const NEEDS = [
  ['TLS_CERT', 'TLS_KEY'],
  ['TLS_KEY', 'TLS_CERT'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['CHAT_URL', 'CHAT_MODEL'],
] as const;

function checkVariables(env: NodeJS.ProcessEnv) {
  // An env file saved with CRLF, or a line such as `SMTP_URL=`, should mean what it seems to.
  const given = Object.fromEntries(
    Object.keys(variables.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = variables.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${String(path[0])} ${message}.`),
    ...NEEDS.filter(([name, needed]) => given[name] && !given[needed]).map(
      ([name, needed]) => `${needed} must be set, because ${name} is.`,
    ),
  ];
  if (!data || problems.length > 0) throw new SettingsError(problems.join('\n'));
  return data;
}

/** As with psql, no user means the system's. The driver looks only at $USER, which a service may lack. */
function connectionAddress(databaseUrl: string, env: NodeJS.ProcessEnv): string {
  const url = URL.parse(databaseUrl);
  if (!url) return databaseUrl;
  const namesUser = url.username || url.searchParams.has('user') || env.PGUSER;
  if (!namesUser) url.searchParams.set('user', userInfo().username);
  // It would replace the name by which the pool shows that its server is alive.
  url.searchParams.delete('application_name');
  return url.href;
}

/** Throws a `SettingsError` that names every mistake at once. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const { TLS_CERT, TLS_KEY, SMTP_URL, MAIL_FROM, CHAT_URL, CHAT_MODEL, ...rest } =
    checkVariables(env);
  return {
    databaseUrl: connectionAddress(rest.DATABASE_URL, env),
    host: rest.HOST,
    port: rest.PORT,
    publicUrl: rest.PUBLIC_URL ?? null,
    tls: TLS_CERT && TLS_KEY ? { certFile: TLS_CERT, keyFile: TLS_KEY } : null,
    allowedNetworks: rest.ALLOWED_NETWORKS,
    signup: rest.SIGNUP,
    mail: SMTP_URL && MAIL_FROM ? { smtpUrl: SMTP_URL, from: MAIL_FROM } : null,
    chat:
      CHAT_URL && CHAT_MODEL
        ? { url: CHAT_URL, model: CHAT_MODEL, apiKey: rest.CHAT_API_KEY }
        : null,
    pushGatewayUrl: rest.PUSH_GATEWAY_URL ?? null,
    cluster: rest.CLUSTER,
  };
}

/** The address of a server that listens on `port`, which differs from the setting when that is 0. */
export function listeningUrl({ host, tls }: Settings, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `${tls ? 'https' : 'http'}://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}
