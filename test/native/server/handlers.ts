import {
  MESSAGES,
  refusalOf,
  type ErrorBody,
  type RouteName,
  type RouteParsed,
  type RouteReply,
  type Severity,
} from '@pomona/protocol';
import { randomUUID } from 'node:crypto';
import type { Account } from './account';
import { newCommand, owner, PASSWORD } from './records';

export const TOKEN = 'token-of-the-owner';

export class Refusal extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

type Handlers = {
  [Name in RouteName]?: (request: {
    id: string;
    body: RouteParsed<Name, 'body'>;
    query: RouteParsed<Name, 'query'>;
  }) => RouteReply<Name>;
};

function find<T extends { id: string }>({ all }: { all: T[] }, id: string): T {
  const record = all.find((each) => each.id === id);
  if (!record) throw new Refusal({ code: 'not_found', message: 'Not found.' });
  return record;
}

/** The routes that the main screens call. */
export const createHandlers = ({
  machines,
  projects,
  alerts,
  commands,
  threads,
  messages,
}: Account): Handlers => ({
  'GET /server': () => ({
    version: '1.0.0',
    publicUrl: 'https://pomona.example.net',
    signup: 'invite',
    mail: false,
    chat: true,
    push: false,
  }),
  'POST /auth/login': ({ body }) => {
    if (body.email === owner.email && body.password === PASSWORD) {
      return { token: TOKEN, user: owner };
    }
    throw new Refusal({ code: 'wrong_credentials', message: MESSAGES.wrongCredentials });
  },
  'GET /me': () => owner,
  'PUT /device-tokens': ({ body }) => ({ userId: owner.id, ...body }),
  'POST /pairing-codes': () => ({
    code: 'K7QD-3MXP',
    expiresAt: new Date(Date.now() + 600_000).toISOString(),
  }),

  'GET /machines': () => machines.all,
  'GET /machines/:id': ({ id }) => ({
    ...find(machines, id),
    projects: projects.all.filter(({ machineId }) => machineId === id),
    recentAlerts: alerts.all.filter(({ machineId }) => machineId === id),
    diskHistory: [58, 60, 62].map((diskUsedPct, index) => ({
      ts: new Date(Date.now() - (3 - index) * 3_600_000).toISOString(),
      diskUsedPct,
    })),
  }),
  'GET /projects/:id': ({ id }) => find(projects, id),

  'POST /commands': ({ body }) => {
    const machine = find(machines, body.machineId);
    const project = body.projectId ? find(projects, body.projectId) : undefined;
    const refusal = refusalOf({ kind: body.kind, machine, project }, 'own');
    if (refusal) throw new Refusal(refusal);
    return commands.add(newCommand(body, machine, project));
  },
  'POST /commands/:id/confirm': ({ id }) =>
    commands.change(find(commands, id), {
      status: 'confirmed',
      confirmedAt: new Date().toISOString(),
      confirmedBy: owner.id,
    }),
  'POST /commands/:id/cancel': ({ id }) =>
    commands.change(find(commands, id), { status: 'rejected' }),
  'GET /commands': () => commands.all,
  'GET /commands/:id': ({ id }) => find(commands, id),

  'GET /alerts': ({ query }) => alerts.all.filter(({ status }) => status === query.status),
  'GET /alerts/:id': ({ id }) => find(alerts, id),
  'PATCH /alerts/:id': ({ id, body }) => alerts.change(find(alerts, id), body),
  'GET /alert-counts': () => {
    const open = (level: Severity) =>
      alerts.all.filter(({ status, severity }) => status === 'open' && severity === level).length;
    return { info: open('info'), warning: open('warning'), critical: open('critical') };
  },

  'POST /threads': ({ body }) => {
    const blank = { title: 'New chat', lastMessage: null, answering: false };
    const thread = {
      ...blank,
      ...body,
      id: randomUUID(),
      userId: owner.id,
      updatedAt: new Date().toISOString(),
    };
    threads.unshift(thread);
    return thread;
  },
  'GET /threads': () => threads,
  'GET /threads/:id': ({ id }) => find({ all: threads }, id),
  'GET /threads/:id/messages': ({ id }) => messages.filter(({ threadId }) => threadId === id),
});
