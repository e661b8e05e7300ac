import type { ServerToPhone } from '@pomona/protocol';
import type { BroadcastOperator } from 'socket.io';
import { afterCommit, type Context } from '../context';
import { fleetRoom, userRoom } from './rooms';

/** An event's name and its payload. */
type Message = {
  [Event in keyof ServerToPhone]: [event: Event, ...payload: Parameters<ServerToPhone[Event]>];
}[keyof ServerToPhone];

function publish(ctx: Context, room: string, [event, ...payload]: Message) {
  afterCommit(ctx, () => {
    const phones: BroadcastOperator<ServerToPhone, unknown> = ctx.phones.to(room);
    phones.emit(event, ...payload);
  });
}

/** Reaches everyone who may see the Macs of this account. */
export const publishToFleet = (ctx: Context, ownerId: string, ...message: Message): void =>
  publish(ctx, fleetRoom(ownerId), message);

export const publishToUser = (ctx: Context, userId: string, ...message: Message): void =>
  publish(ctx, userRoom(userId), message);
