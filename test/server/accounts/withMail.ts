import type { RouteName } from '@pomona/protocol';
import { test as base } from '../../support/fixtures';
import { startTestServer, type TestServer } from '../../support/server';
import { startSmtpServer } from '../../support/smtp';

export const PUBLIC_URL = 'https://pomona.example.net';

interface Fixtures {
  smtp: Awaited<ReturnType<typeof startSmtpServer>>;
  server: TestServer;
}

export const test = base.extend<Fixtures>({
  smtp: [
    async ({}, use) => {
      const smtp = await startSmtpServer();
      await use(smtp);
      await smtp.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ smtp }, use) => {
      const server = await startTestServer({ mailer: smtp.mailer, env: { PUBLIC_URL } });
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
});

/** The status of a request that a proxy on the server's host forwards from an address on the mesh. */
export async function statusFrom(
  address: string,
  server: TestServer,
  route: RouteName,
  body: object,
) {
  const [method, path] = route.split(' ');
  const headers = { 'X-Forwarded-For': address };
  const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  await response.text();
  return response.status;
}
