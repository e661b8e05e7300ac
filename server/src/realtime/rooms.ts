import { visibleAccountIds, type Viewer } from '@pomona/protocol';
import type { PhoneSocket } from './sockets';

export const userRoom = (userId: string) => `user/${userId}`;
export const fleetRoom = (ownerId: string) => `fleet/${ownerId}`;

export function identifyPhone(socket: PhoneSocket, viewer: Viewer): void {
  socket.data = { userId: viewer.id, accountIds: visibleAccountIds(viewer) };
}

/** Puts a phone in the rooms of the fleets that it may see, and takes it out of all others. */
export async function seatPhone(socket: PhoneSocket): Promise<void> {
  const { userId, accountIds } = socket.data;
  const allowed = [socket.id, userRoom(userId), ...accountIds.map(fleetRoom)];
  await socket.join(allowed);
  for (const room of socket.rooms) if (!allowed.includes(room)) await socket.leave(room);
}
