import { DAY } from '@pomona/protocol';
import { openSession } from '@pomona/server/accounts/sessions';
import { shifted } from '@pomona/server/clock';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { scriptedChatModel } from '../../../dev/server/chatModel';
import { Phone } from '../../support/phone';
import { startTestServer, type TestServer } from '../../support/server';

async function populate(server: TestServer) {
  const [owner, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const mac = await server.addMac(owner, {
    projects: [{ name: 'api' }, { name: 'web', state: 'crashed' }],
    facts: { fixes: [{ name: 'tidy', commandLine: 'npm cache clean --force' }] },
  });
  const { machineId } = mac;
  const [reader, operator] = await Promise.all([
    server.addMember(owner),
    server.addMember(owner, [machineId]),
  ]);
  // Owning a team of their own gets the stranger past any check that asks only for a role.
  await stranger.call('POST /team/invitations', { body: {} });
  const { projects, recentAlerts } = await owner.machine(machineId);

  const longAgo = { ...server.clock, now: () => shifted(server.clock.now(), -31 * DAY) };
  const expired = await openSession({ ...server.ctx, clock: longAgo }, owner.user.id);
  const holding = (token: string) => new Phone(server.url, { token, user: owner.user });

  return {
    server,
    owner,
    mac,
    machineId,
    projectId: projects.find(({ name }) => name === 'api').id,
    alertId: recentAlerts[0].id,
    /** In the order of the table's columns. */
    actors: {
      nobody: holding(''),
      expired: holding(expired.token),
      agent: holding(mac.token),
      stranger,
      reader,
      operator,
      owner,
    },
  };
}

export type World = Awaited<ReturnType<typeof populate>>;

/** The same team with another Mac in place of its own, for a test that disturbs the Mac. */
export async function withSpareMac(world: World): Promise<World> {
  const mac = await world.server.addMac(world.owner, { projects: [{ name: 'api' }] });
  const agent = new Phone(world.server.url, { token: mac.token, user: world.owner.user });
  return { ...world, mac, machineId: mac.machineId, actors: { ...world.actors, agent } };
}

/** A server with every feature on, and a team with one Mac. Tests share it unless they ask for their own. */
export function useWorld(): (own?: boolean) => Promise<World> {
  let server: TestServer;
  let shared: World;
  beforeAll(async () => {
    const discarding = { send: async () => {} };
    server = await startTestServer({
      mailer: discarding,
      pushSender: discarding,
      chatModel: scriptedChatModel,
    });
    shared = await populate(server);
  });
  afterEach(async () => {
    await server.settled();
    expect(server.loggedErrors.splice(0)).toEqual([]);
  });
  afterAll(() => server.close());
  return async (own) => (own ? populate(server) : shared);
}
