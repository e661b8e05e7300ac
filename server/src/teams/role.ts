import type { Role } from '@pomona/protocol';

export const roleIn = (team: { ownerId: string }, userId: string): Role =>
  team.ownerId === userId ? 'owner' : 'member';
