import { agentEmits } from '@pomona/protocol';
import { inBackground, type Context } from '../context';
import { requireAgent, requireSameHardware } from '../fleet/credentials';
import { closeLink, openLink } from '../fleet/links';
import { agentQueue } from './agentQueue';
import { admitting, Inbox, receiveEvents, type Payloads } from './inbox';
import type { AgentIdentity, AgentSocket } from './sockets';

type AgentEvents = Payloads<typeof agentEmits>;

export type AgentHandler<Name extends keyof AgentEvents> = (
  ctx: Context,
  agent: AgentIdentity,
  payload: AgentEvents[Name],
) => Promise<unknown> | void;

export type AgentHandlers = { [Name in keyof AgentEvents]?: AgentHandler<Name> };

async function admit(ctx: Context, socket: AgentSocket) {
  const { auth } = socket.handshake;
  const agent = await agentQueue(ctx)(requireAgent, ctx, auth.token);
  requireSameHardware(agent, auth.hardwareId);
  socket.data = { machineId: agent.machineId, ownerId: agent.ownerId, linkId: socket.id };
}

async function handle<Name extends keyof AgentEvents>(
  ctx: Context,
  agent: AgentIdentity,
  name: Name,
  payload: AgentEvents[Name],
) {
  for (const { agentEvents } of ctx.areas) {
    const handler = agentEvents?.[name];
    if (handler) await handler(ctx, agent, payload);
  }
}

async function greet(ctx: Context, socket: AgentSocket) {
  if (socket.disconnected) return;
  // An earlier connection may linger half open, or belong to a second copy of the agent.
  ctx.agents.local.in(socket.data.machineId).disconnectSockets(true);
  await socket.join(socket.data.machineId);
  try {
    await openLink(ctx, socket.data);
  } catch (error) {
    // Unlike a disconnect, a closed transport makes the client try again.
    socket.conn.close();
    throw error;
  }
}

export function serveAgents(ctx: Context): void {
  const queued = agentQueue(ctx);
  ctx.agents.use(admitting(ctx, admit));
  ctx.agents.on('connection', (socket) => {
    const inbox = new Inbox();
    inBackground(ctx, () => inbox.add(() => queued(greet, ctx, socket)));
    receiveEvents(ctx, socket, agentEmits, (name, payload) => {
      const work = () => handle(ctx, socket.data, name, payload);
      // A claim is worthless unless it is answered promptly.
      return inbox.addEvent(payload, name === 'command:status' ? work : () => queued(work));
    });
    socket.on('disconnect', () => {
      // A server that shuts down closes all its links in one statement.
      if (ctx.closing.aborted) return;
      inBackground(ctx, () => inbox.add(() => queued(closeLink, ctx, socket.data)));
    });
  });
}
