import { randomUUID } from 'node:crypto';
import type { RouteName } from '@pomona/protocol';
import { issueCode } from '@pomona/server/accounts/codes';
import { openSession } from '@pomona/server/accounts/sessions';
import type { Phone } from '../../support/phone';
import { PASSWORD as password } from '../../support/server';
import type { World } from './world';

interface Request {
  id?: string;
  body?: object;
  query?: object;
}

export interface RouteRow {
  /** For nobody, an expired token, an agent, a stranger, a read-only member, an operator, the owner. */
  answers: (number | 'ok')[];
  /** A well-formed request, aimed at the owner's things. */
  request?: (world: World, actor: Phone) => Request | Promise<Request>;
  /** Leaves the team unfit for other tests. */
  destructive?: true;
}

const ok = 'ok';
const ANYONE = [ok, ok, ok, ok, ok, ok, ok];
const AGENTS = [401, 401, ok, 401, 401, 401, 401];
const SIGNED_IN = [401, 401, 401, ok, ok, ok, ok];
const TEAM = [401, 401, 401, 404, ok, ok, ok];
const OPERATORS = [401, 401, 401, 404, 403, ok, ok];
const OWNER = [401, 401, 401, 404, 403, 403, ok];
const TEAM_OWNERS = [401, 401, 401, ok, 403, 403, ok];
const PRIVATE = [401, 401, 401, 404, 404, 404, ok];

const newEmail = () => `${randomUUID()}@example.com`;
const invitation = (owner: Phone) => owner.call('POST /team/invitations', { body: {} });
const theMac = ({ machineId }: World) => ({ id: machineId });
const theReader = ({ actors }: World) => ({ id: actors.reader.user.id });

export const ownersThread = async ({ owner, machineId }: World) => ({
  id: (await owner.call('POST /threads', { body: { machineId } })).id,
});

const mailedCode =
  (purpose: 'sign_in' | 'recovery') =>
  async ({ server, owner: { user } }: World) => ({
    body: { email: user.email, code: await issueCode(server.ctx, purpose, user.id), password },
  });

/** The operator's own proposal. For everyone else it is the owner's. */
async function proposal({ owner, actors, machineId, projectId }: World, actor: Phone) {
  const proposer = actor === actors.operator ? actor : owner;
  for (const { id } of (await owner.machine(machineId)).inFlight) {
    await owner.commandReaches(id, 'succeeded');
  }
  return { id: (await proposer.propose({ machineId, projectId, kind: 'restart_project' })).id };
}

export const routeTable: Record<RouteName, RouteRow> = {
  'GET /health': { answers: ANYONE },
  'GET /server': { answers: ANYONE },
  'POST /auth/register': {
    answers: ANYONE,
    request: async ({ owner }) => {
      const { code } = await invitation(owner);
      return {
        body: { email: newEmail(), password, displayName: 'Guest', deviceName: 'iPad', code },
      };
    },
  },
  'POST /auth/login': {
    answers: ANYONE,
    request: ({ owner }) => ({ body: { email: owner.user.email, password, deviceName: 'iPad' } }),
  },
  'POST /auth/magic-link': { answers: ANYONE, request: () => ({ body: { email: newEmail() } }) },
  'POST /auth/magic-link/redeem': { answers: ANYONE, request: mailedCode('sign_in') },
  'POST /auth/recovery': { answers: ANYONE, request: () => ({ body: { email: newEmail() } }) },
  'POST /auth/recovery/redeem': {
    answers: ANYONE,
    request: mailedCode('recovery'),
    destructive: true,
  },
  'POST /auth/logout': { answers: SIGNED_IN, destructive: true },
  'GET /me': { answers: SIGNED_IN },
  'PATCH /me': {
    answers: SIGNED_IN,
    request: () => ({ body: { displayName: 'New', emailCriticalAlerts: true } }),
  },
  'DELETE /me': { answers: SIGNED_IN, request: () => ({ body: { password } }), destructive: true },
  'PUT /me/password': {
    answers: SIGNED_IN,
    request: () => ({ body: { currentPassword: password, newPassword: password } }),
    destructive: true,
  },
  'GET /me/sessions': { answers: SIGNED_IN },
  'DELETE /me/sessions/:id': {
    answers: PRIVATE,
    request: async ({ server, owner }) => {
      const { token } = await openSession(server.ctx, owner.user.id);
      return { id: (await owner.call('GET /me/sessions', { token }))[0].id };
    },
  },

  'GET /team': { answers: SIGNED_IN },
  'PATCH /team': { answers: TEAM_OWNERS, request: () => ({ body: { name: 'Workshop' } }) },
  'POST /team/invitations': {
    answers: TEAM_OWNERS,
    request: () => ({ body: { email: newEmail() } }),
  },
  'DELETE /team/invitations/:id': {
    answers: OWNER,
    request: async ({ owner }) => ({ id: (await invitation(owner)).id }),
  },
  'POST /team/join': {
    answers: [401, 401, 401, ok, 422, 422, 422],
    request: async ({ server }) => ({
      body: { code: (await invitation(await server.signUp())).code },
    }),
    destructive: true,
  },
  'POST /team/leave': { answers: SIGNED_IN, destructive: true },
  'PATCH /team/members/:id': {
    answers: OWNER,
    request: ({ actors, machineId }) => ({
      id: actors.operator.user.id,
      body: { operateMachineIds: [machineId] },
    }),
  },
  'DELETE /team/members/:id': { answers: OWNER, request: theReader, destructive: true },

  'POST /pairing-codes': { answers: SIGNED_IN },
  'POST /agent/pair': {
    answers: ANYONE,
    request: async ({ owner }) => {
      const { code } = await owner.call('POST /pairing-codes');
      return { body: { code, name: 'Mini', hardwareId: randomUUID() } };
    },
  },
  'GET /agent/me': { answers: AGENTS },
  'GET /machines': { answers: SIGNED_IN },
  'GET /machines/:id': { answers: TEAM, request: theMac },
  'PATCH /machines/:id': {
    answers: OWNER,
    request: (world) => ({
      ...theMac(world),
      body: { name: 'Desk', pinnedRelayId: null, wakeMac: 'a4:83:e7:12:34:56' },
    }),
  },
  'GET /projects/:id': { answers: TEAM, request: ({ projectId }) => ({ id: projectId }) },

  'POST /commands': {
    answers: OPERATORS,
    request: ({ machineId }) => ({
      body: { machineId, kind: 'apply_fix', args: { fix: 'tidy' }, projectId: null, alertId: null },
    }),
  },
  'POST /commands/:id/confirm': { answers: [401, 401, 401, 404, 404, ok, ok], request: proposal },
  'POST /commands/:id/cancel': { answers: [401, 401, 401, 404, 404, ok, ok], request: proposal },
  'GET /commands': {
    answers: SIGNED_IN,
    request: ({ machineId }) => ({ query: { machineId, limit: 5 } }),
  },
  'GET /commands/:id': { answers: TEAM, request: proposal },

  'GET /alerts': {
    answers: SIGNED_IN,
    request: ({ machineId }) => ({ query: { machineId, status: 'open', limit: 5 } }),
  },
  'GET /alerts/:id': { answers: TEAM, request: ({ alertId }) => ({ id: alertId }) },
  'PATCH /alerts/:id': {
    answers: OPERATORS,
    request: ({ alertId }) => ({ id: alertId, body: { status: 'acknowledged' } }),
    destructive: true,
  },
  'GET /alert-counts': { answers: SIGNED_IN },

  'PUT /device-tokens': {
    answers: SIGNED_IN,
    request: () => ({
      body: { token: randomUUID(), platform: 'ios', alertPrefs: { crash: false } },
    }),
  },
  'POST /device-tokens/test': {
    answers: SIGNED_IN,
    request: async (_world, actor) => {
      const body = { token: randomUUID(), platform: 'ios' };
      if (actor.socket.connected) await actor.call('PUT /device-tokens', { body });
      return {};
    },
  },

  'POST /threads': { answers: TEAM, request: ({ machineId }) => ({ body: { machineId } }) },
  'GET /threads': { answers: SIGNED_IN, request: () => ({ query: { limit: 5 } }) },
  'GET /threads/:id': { answers: PRIVATE, request: ownersThread },
  'DELETE /threads/:id': { answers: PRIVATE, request: ownersThread },
  'GET /threads/:id/messages': {
    answers: PRIVATE,
    request: async (world) => ({ ...(await ownersThread(world)), query: { limit: 5 } }),
  },
};

/** Requests whose answers differ from the usual ones of their route. */
export const specialCases: [name: string, RouteName, RouteRow][] = [
  [
    'proposing to unpair',
    'POST /commands',
    {
      answers: OWNER,
      request: ({ machineId }) => ({ body: { machineId, kind: 'unpair_machine' } }),
    },
  ],
  [
    'paging from one of the team’s commands',
    'GET /commands',
    {
      answers: TEAM,
      request: async (world) => ({
        query: { projectId: world.projectId, before: (await proposal(world, world.owner)).id },
      }),
    },
  ],
  [
    'confirming the owner’s proposal',
    'POST /commands/:id/confirm',
    { answers: PRIVATE, request: (world) => proposal(world, world.owner) },
  ],
];
