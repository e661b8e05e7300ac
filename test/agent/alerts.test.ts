import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from 'node:tls';
import { privateFolder } from '@pomona/agent/projects/folders';
import { readSavedState } from '@pomona/agent/projects/savedState';
import { DAY, MINUTE } from '@pomona/protocol';
import { expect, onTestFinished } from 'vitest';
import { issueCertificate } from '../../dev/macs/certificate';
import { test } from './realAgent';

const expiringIn = (server, days) =>
  issueCertificate('shop.test', new Date(server.clock.now().getTime() + days * DAY));

async function serveTls(pems) {
  const listener = createServer(pems, (socket) => socket.on('error', () => undefined)).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  return { listener, address: `127.0.0.1:${listener.address().port}` };
}

function save(mac, name, content) {
  writeFileSync(join(mac.home, name), content);
  return join(mac.home, name);
}

test.for([
  [15, 'nothing'],
  [14, 'warning'],
  [4, 'warning'],
  [3, 'critical'],
])(
  'a certificate file and a TLS listener with %i days left raise %s',
  async ([days, severity], { mac, server }) => {
    const pems = await expiringIn(server, days);
    const { address } = await serveTls(pems);
    await mac.start({ certificates: [save(mac, 'site.pem', pems.cert), address] });
    await server.settled();

    const raised = (await mac.alerts()).map(
      (alert) => `${alert.type} ${alert.severity} ${alert.message}`,
    );
    const expected = [address, 'shop.test'].map(
      (name) => `ssl_expiry ${severity} ${name} expires in ${days} days`,
    );
    expect(raised.sort()).toEqual(severity === 'nothing' ? [] : expected);
  },
);

test('a certificate is read as DER, after its key, and with a BOM and CRLF', async ({
  mac,
  server,
}) => {
  const { cert, key } = await expiringIn(server, 10);
  const certificates = [
    save(mac, 'site.cer', new X509Certificate(cert).raw),
    save(mac, 'key and site.pem', `${key}\n${cert}`),
    save(mac, 'windows.pem', `\ufeff${cert.replaceAll('\n', '\r\n')}`),
  ];
  await mac.start({ certificates });
  await expect.poll(mac.alerts).toMatchObject(certificates.map(() => ({ type: 'ssl_expiry' })));
});

test('a certificate that can’t be read says why, and its expiry alert stays open', async ({
  mac,
  server,
}) => {
  const pems = await expiringIn(server, 2);
  const { address, listener } = await serveTls(pems);
  const notTls = new URL(server.url).host;
  await mac.start({
    certificates: [
      address,
      notTls,
      join(mac.home, 'gone.pem'),
      save(mac, 'key.pem', pems.key),
      mac.home,
    ],
  });
  await once(listener.close(), 'close');
  await mac.report();
  await server.settled();

  const open = await mac.alerts();
  expect(open.every(({ status }) => status === 'open')).toBe(true);
  expect(open.filter(({ type }) => type === 'ssl_expiry')).toHaveLength(1);
  expect(open.filter(({ type }) => type === 'other')).toHaveLength(5);
  expect(
    (await mac.seen()).problems.map(({ message }) => message.split('read: ')[1]).sort(),
  ).toEqual([
    'it is not a PEM or DER certificate.',
    'it is not a certificate file.',
    'nothing is listening there.',
    'the TLS handshake failed.',
    'there is no such file.',
  ]);
});

test('a site that is still starting after a boot neither raises an alert nor ends one', async ({
  mac,
  server,
}) => {
  const { address, listener } = await serveTls(await expiringIn(server, 10));
  await mac.start({ certificates: [address] });
  await mac.stop();
  await once(listener.close(), 'close');

  mac.boot();
  await mac.start();
  const expiry = { type: 'ssl_expiry', status: 'open' };
  expect(await mac.alerts()).toMatchObject([expiry]);

  mac.state.bootedAt -= 3 * MINUTE;
  await mac.report();
  expect(await mac.alerts()).toMatchObject([{ type: 'other', status: 'open' }, expiry]);
});

test('a stopped site that renews its own certificate is not said to have expired', async ({
  mac,
  server,
}) => {
  const { address, listener } = await serveTls(await expiringIn(server, MINUTE / DAY));
  await mac.start({ certificates: [{ source: address, selfRenewing: true }] });
  await once(listener.close(), 'close');
  await server.advance(MINUTE);
  await mac.report();
  expect(await mac.alerts()).toMatchObject([{ type: 'other' }]);
});

test('a crash keeps its lines when they are sent before the server knows the project', async ({
  mac,
  owner,
}) => {
  const { restartFacts } = mac.host;
  await owner.emit('logs:subscribe', { machineId: mac.machineId });
  // The project has crashed by the time the agent dials, and its log overtakes the greeting.
  mac.host.inDarkWake = async () => {
    const folder = privateFolder(join(mac.home, 'projects'), 'api');
    await expect.poll(() => readSavedState(folder)?.state).toBe('crashed');
    return false;
  };
  mac.host.restartFacts = () =>
    owner.waitFor('log:line', (lines) => lines.length > 0).then(restartFacts);
  await mac.start({
    projects: { api: { command: 'echo "Error: boom"; exit 1', autostart: true } },
  });

  await expect
    .poll(mac.alerts)
    .toMatchObject([{ type: 'crash', evidence: { lines: [{ text: 'Error: boom' }] } }]);
});

test('a mistake in config.yaml is an alert until it is mended', async ({ mac }) => {
  await mac.start();
  save(mac, 'config.yaml', 'projects:\n  api:\n    comand: npm start\n');
  await expect.poll(mac.alerts).toMatchObject([{ type: 'other', status: 'open' }]);
  mac.declare({ projects: { api: { command: 'npm start' } } });
  await expect.poll(mac.alerts).toMatchObject([{ status: 'resolved' }]);
});

test('an APFS container of 251 GB with 24 GB free is 90.4% full, and a warning', async ({
  mac,
}) => {
  const vitals = await mac.host.vitals();
  mac.host.vitals = async () => ({ ...vitals, disk: { totalBytes: 251e9, freeBytes: 24e9 } });
  await mac.start();
  expect(await mac.seen()).toMatchObject({ diskUsedPct: 90.4, diskFreeBytes: 24e9 });
  await expect.poll(mac.alerts).toMatchObject([{ type: 'disk_pressure', severity: 'warning' }]);
});

test('a crash that is mended while the link is down still raises its alert', async ({
  mac,
  server,
}) => {
  const command = 'printf x >> runs; while [ ! -e crash ]; do sleep 0.05; done; rm crash; exit 3';
  await mac.start({
    projects: { api: { command, cwd: mac.home, autostart: true, restart: 'on-crash' } },
  });

  await server.stop();
  save(mac, 'crash', '');
  await expect.poll(() => mac.read('runs')).toBe('xx');
  await expect.poll(mac.states).toEqual({ api: 'running' });
  await server.start();
  await mac.report();
  expect(await mac.alerts()).toMatchObject([
    { message: 'api crashed with exit code 3', status: 'open', count: 1 },
  ]);

  await server.advance(MINUTE);
  expect(await mac.alerts()).toMatchObject([{ status: 'resolved' }]);
});
