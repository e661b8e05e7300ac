import { test as base, expect } from 'vitest';
import type { Phone } from './phone';
import type { ScriptedAgent } from './scriptedAgent';
import { startTestServer, type TestServer } from './server';

interface Fixtures {
  /** One for the whole file. Tests keep apart by having an account each. */
  server: TestServer;
  owner: Phone;
  /** "Studio", online, running the projects api and web. */
  mac: ScriptedAgent;
}

export const test = base.extend<Fixtures>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  async owner({ server }, use) {
    const owner = await server.signUp();
    await use(owner);
    owner.disconnect();
    expect(server.loggedErrors.splice(0)).toEqual([]);
  },
  async mac({ server, owner }, use) {
    const projects = [{ name: 'api', ports: [3000] }, { name: 'web' }];
    const mac = await server.addMac(owner, { projects });
    await use(mac);
    mac.disconnect();
  },
});
