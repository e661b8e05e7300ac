import { userInfo } from 'node:os';
import { expect, test } from 'vitest';
import { readSettings, SettingsError } from './settings';

const read = (env = {}) =>
  readSettings({ DATABASE_URL: 'postgres://pomona@localhost/pomona', ...env });

test('by default it listens on loopback, admits only the mesh and calls nobody', () => {
  expect(read()).toEqual({
    databaseUrl: 'postgres://pomona@localhost/pomona',
    host: '127.0.0.1',
    port: 4100,
    publicUrl: null,
    tls: null,
    allowedNetworks: ['127.0.0.0/8', '::1/128', '100.64.0.0/10', 'fd7a:115c:a1e0::/48'],
    signup: 'invite',
    mail: null,
    chat: null,
    pushGatewayUrl: null,
    cluster: false,
  });
});

test('values work as people save them', () => {
  const env = {
    PORT: '8443\r',
    SIGNUP: ' Open ',
    CLUSTER: 'TRUE',
    SMTP_URL: '',
    PUBLIC_URL: 'https://Pomona.Example.net/app/',
    ALLOWED_NETWORKS: '10.8.0.0/24, fd00::/8 10.9.0.1,',
  };
  expect(read(env)).toMatchObject({
    port: 8443,
    signup: 'open',
    cluster: true,
    mail: null,
    publicUrl: 'https://pomona.example.net',
    allowedNetworks: ['10.8.0.0/24', 'fd00::/8', '10.9.0.1'],
  });
});

test('a database address without a user means the system’s, unless PGUSER names one', () => {
  const DATABASE_URL = 'postgres://localhost/pomona';
  expect(new URL(read({ DATABASE_URL }).databaseUrl).searchParams.get('user')).toBe(
    userInfo().username,
  );
  expect(read({ DATABASE_URL, PGUSER: 'pomona' }).databaseUrl).toBe(DATABASE_URL);
});

test.for([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL must be'],
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must be'],
  [{ PORT: '70000' }, 'PORT must be'],
  [{ PUBLIC_URL: 'pomona.example.net' }, 'PUBLIC_URL must be'],
  [{ PUBLIC_URL: 'https://example.net/pomona' }, 'PUBLIC_URL must have no path'],
  [{ ALLOWED_NETWORKS: '10.0.0.0/33' }, 'has "10.0.0.0/33"'],
  [{ ALLOWED_NETWORKS: '10.0.0.0/' }, 'has "10.0.0.0/"'],
  [{ ALLOWED_NETWORKS: ',' }, 'at least one range'],
  [{ SIGNUP: 'closed' }, 'SIGNUP must be invite or open'],
  [{ CLUSTER: 'maybe' }, 'CLUSTER must be true or false'],
  [{ TLS_CERT: 'cert.pem' }, 'TLS_KEY must be set'],
  [{ SMTP_URL: 'smtp://localhost:25' }, 'MAIL_FROM must be set'],
  [{ CHAT_URL: 'http://127.0.0.1:11434/v1' }, 'CHAT_MODEL must be set'],
] as const)('%j is refused by name', ([env, message]) => {
  expect(() => read(env)).toThrow(SettingsError);
  expect(() => read(env)).toThrow(message);
});

test('every mistake is named at once, and no password is repeated', () => {
  const mistaken = () => read({ PORT: 'x', SMTP_URL: 'imap://user:hunter2@example.net' });
  expect(mistaken).toThrow(/^PORT .*\nSMTP_URL .*\nMAIL_FROM .*$/);
  expect(mistaken).not.toThrow('hunter2');
});

test('the database address can’t rename the server’s connections', () => {
  const address = 'postgres://pomona@localhost/pomona';
  expect(read({ DATABASE_URL: `${address}?application_name=mine` }).databaseUrl).toBe(address);
});
