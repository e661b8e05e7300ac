import type { IncomingMessage } from 'node:http';
import { AGENT_NAMESPACE } from '@pomona/protocol';
import { meshGate } from '@pomona/server/mesh/gate';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../support/fixtures';
import { startTestServer } from '../../support/server';

type Headers = Record<string, string>;

function connects(url: string, auth: object, transport: string, extraHeaders: Headers) {
  const socket = io(url, {
    auth,
    extraHeaders,
    transports: [transport],
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve) => {
    socket.on('connect', () => resolve(true)).on('connect_error', () => resolve(false));
  }).finally(() => socket.close());
}

const from = (address: string) => ({ 'X-Forwarded-For': address });

test.for<[string, boolean, Headers]>([
  ['loopback', true, {}],
  ['Tailscale', true, from('100.101.102.103')],
  ['Tailscale over IPv6', true, from('fd7a:115c:a1e0::1')],
  ['Tailscale, IPv4-mapped', true, from('::ffff:100.64.0.1')],
  ['just past Tailscale’s range', false, from('100.128.0.0')],
  ['the LAN', false, from('192.168.1.20')],
  ['a client that claims a mesh address', false, from('100.64.0.1, 203.0.113.9')],
  ['outside, through two local proxies', false, from('203.0.113.9, 127.0.0.1')],
  ['no address at all', false, from('unknown')],
  ['Tailscale Funnel', false, { ...from('100.64.0.1'), 'Tailscale-Funnel-Request': '?1' }],
  ['a page on this computer', true, { Origin: 'http://localhost:8081' }],
  ['another website', false, { Origin: 'https://other.example.org' }],
  ['a sandboxed page', false, { Origin: 'null' }],
])(
  'from %s, HTTP and both sockets are admitted: %s',
  async ([, admitted, headers], { server, owner, mac }) => {
    const response = await fetch(`${server.url}/health`, { headers });
    expect(response.status).toBe(admitted ? 200 : 403);
    expect(await response.json()).toMatchObject(
      admitted ? { ok: true } : { error: { code: 'outside_network' } },
    );

    const agent = { token: mac.token, hardwareId: mac.hardwareId };
    for (const transport of ['websocket', 'polling']) {
      expect(await connects(server.url, { token: owner.token }, transport, headers)).toBe(admitted);
      expect(await connects(server.url + AGENT_NAMESPACE, agent, transport, headers)).toBe(
        admitted,
      );
    }
  },
);

test('a forwarded address counts only from a proxy on loopback', ({ server }) => {
  const judge = (remoteAddress: string, forwarded: string) =>
    meshGate(server.ctx)({
      socket: { remoteAddress },
      headers: { 'x-forwarded-for': forwarded },
    } as unknown as IncomingMessage);
  expect(judge('192.168.1.20', '100.64.0.1')).toMatchObject({ code: 'outside_network' });
  expect(judge('192.168.1.20', '127.0.0.1')).toMatchObject({ code: 'outside_network' });
  expect(judge('100.64.0.1', '203.0.113.9')).toBeNull();
});

test('ALLOWED_NETWORKS replaces the default ranges', async ({ server: { databaseUrl } }) => {
  const server = await startTestServer({
    databaseUrl,
    env: { ALLOWED_NETWORKS: '10.8.0.0/24, 192.168.1.20' },
  });
  onTestFinished(() => server.close());
  const statuses = [];
  for (const address of ['10.8.0.7', '192.168.1.20', '10.8.1.7', '100.64.0.1', '127.0.0.1']) {
    statuses.push(
      (await fetch(`${server.url}/health`, { method: 'HEAD', headers: from(address) })).status,
    );
  }
  expect(statuses).toEqual([200, 200, 403, 403, 403]);
});
