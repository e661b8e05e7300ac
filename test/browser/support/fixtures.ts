import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { profiles } from '../../../dev/macs/profiles';
import { startSimulatedMac } from '../../../dev/macs/simulatedMac';
import { scriptedChatModel } from '../../../dev/server/chatModel';
import { createTestClock } from '../../support/clock';
import { startTestServer } from '../../support/server';
import { appOn, expectAccessible, watchErrors } from './app';
import { BUILD_FOLDER } from './build';

export { expect };

/** Every test fails on a console error, or on a serious accessibility finding on its last screen. */
export const test = base.extend({
  /** Changes to the server, such as `{ chatModel: null }`. */
  serverOptions: [{}, { option: true }],

  /** The mail that the server has sent. */
  mailbox: ({}, use) => use([]),

  /** The real server on a database of its own. `advance` moves its clock. */
  async server({ mailbox, serverOptions }, use) {
    const server = await startTestServer({
      clock: createTestClock({ ticking: true }),
      buildFolder: BUILD_FOLDER,
      chatModel: scriptedChatModel,
      mailer: { send: async (mail) => void mailbox.push(mail) },
      ...serverOptions,
    });
    await use(server);
    await server.close();
    expect(server.loggedErrors).toEqual([]);
  },

  owner: async ({ server }, use) => use(await server.signUp({ email: 'owner@example.com' })),

  /** Pairs the real agent, with real child processes, on a simulated Mac that is Studio but for `changes`. */
  async realMac({ server, owner }, use) {
    const started = [];
    await use(async (changes = {}, options = {}) => {
      const home = await mkdtemp(join(tmpdir(), 'pomona-mac-'));
      const { code } = await owner.call('POST /pairing-codes');
      const profile = { ...profiles.studio, ...changes };
      const mac = await startSimulatedMac({
        serverUrl: server.url,
        home,
        profile,
        pairingCode: code,
        rebootMs: 1000,
        ...options,
      });
      started.push({ mac, home });
      return { ...mac, home };
    });
    for (const { mac, home } of started) {
      await mac.stop();
      await rm(home, { recursive: true, force: true });
    }
  },

  app: [
    async ({ page, server }, use, testInfo) => {
      const errors = watchErrors(page);
      await use(appOn(page, server.url));
      if (testInfo.status === 'passed') await expectAccessible(page);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
