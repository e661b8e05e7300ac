import { phoneEmits } from '@pomona/protocol';
import { authenticate, type Caller } from '../accounts/sessions';
import { afterCommit, inBackground, type Context } from '../context';
import { requireCaller } from '../http/caller';
import { admitting, Inbox, receiveEvents, type Payloads } from './inbox';
import { identifyPhone, seatPhone } from './rooms';
import type { PhoneSocket } from './sockets';

type PhoneEvents = Payloads<typeof phoneEmits>;

export type PhoneHandler<Name extends keyof PhoneEvents> = (
  ctx: Context,
  phone: { caller: Caller; socket: PhoneSocket },
  payload: PhoneEvents[Name],
) => Promise<unknown> | void;

export type PhoneHandlers = { [Name in keyof PhoneEvents]?: PhoneHandler<Name> };

async function admit(ctx: Context, socket: PhoneSocket) {
  const { viewer } = await requireCaller(ctx, socket.handshake.auth.token);
  identifyPhone(socket, viewer);
}

async function handle<Name extends keyof PhoneEvents>(
  ctx: Context,
  socket: PhoneSocket,
  name: Name,
  payload: PhoneEvents[Name],
) {
  // A socket lasts for hours, so each event is judged by the access of that moment.
  const caller = await requireCaller(ctx, socket.handshake.auth.token);
  for (const area of ctx.areas) await area.phoneEvents?.[name]?.(ctx, { caller, socket }, payload);
}

/** Checks the sign-in and access of this server's phones again: all of them, or one user's. */
export async function recheckPhones(ctx: Context, userId?: string): Promise<void> {
  for (const socket of [...ctx.phones.sockets.values()]) {
    if (userId && socket.data.userId !== userId) continue;
    const caller = await authenticate(ctx, String(socket.handshake.auth.token));
    if (caller) {
      identifyPhone(socket, caller.viewer);
      await seatPhone(socket);
    } else {
      socket.disconnect(true);
    }
  }
}

/** Applies a sign-out or a change of access to a user's open sockets, on every server. */
export async function refreshPhones(ctx: Context, userId: string): Promise<void> {
  if (ctx.settings.cluster) {
    afterCommit(ctx, () => ctx.phones.serverSideEmit('refreshPhones', userId));
  }
  if (ctx.transaction) inBackground(ctx, (outside) => recheckPhones(outside, userId));
  else await recheckPhones(ctx, userId);
}

export function servePhones(ctx: Context): void {
  ctx.phones.use(admitting(ctx, admit));
  ctx.phones.on('refreshPhones', (userId) => inBackground(ctx, () => recheckPhones(ctx, userId)));
  ctx.phones.on('connection', (socket) => {
    const inbox = new Inbox();
    inBackground(ctx, () => seatPhone(socket));
    socket.emit('server:time', ctx.clock.now().toISOString());
    receiveEvents(ctx, socket, phoneEmits, (name, payload) =>
      inbox.addEvent(payload, () => handle(ctx, socket, name, payload)),
    );
  });
}
