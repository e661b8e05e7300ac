import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { profiles } from '../../../dev/macs/profiles';
import { startSimulatedMac } from '../../../dev/macs/simulatedMac';
import { scriptedChatModel } from '../../../dev/server/chatModel';
import { createTestClock } from '../../support/clock';
import { startTestServer } from '../../support/server';
import { appOn } from './app';
import { openNotificationCenter } from './notificationCenter';

export { expect };

/** Every test fails on a console error, or on a serious accessibility finding on its last screen. */
export const test = base.extend({
  /** Changes to the server, such as `{ chatModel: null }`. */
  serverOptions: [{}, { option: true }],

  notificationPermission: ['granted', { option: true }],

  /** The system's notifications. */
  notifications: [
    async ({ page, notificationPermission }, use) =>
      use(await openNotificationCenter(page, notificationPermission)),
    { auto: true },
  ],

  /** The mail that the server has sent. */
  mailbox: ({}, use) => use([]),

  /** The real server on a database of its own, serving the built app. `advance` moves its clock. */
  async server({ mailbox, serverOptions }, use) {
    const server = await startTestServer({
      clock: createTestClock({ ticking: true }),
      buildFolder: resolve('dist'),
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
      const app = appOn(page, server.url);
      await use(app);
      if (testInfo.status === 'passed') await app.expectAccessible();
      expect(app.errors).toEqual([]);
    },
    { auto: true },
  ],
});
