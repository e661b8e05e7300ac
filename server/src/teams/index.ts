import { HOUR } from '@pomona/protocol';
import { lte } from 'drizzle-orm';
import type { Area } from '../area';
import { readTeam, renameTeam } from './detail';
import { revokeInvitation } from './invitations';
import { invite } from './invite';
import { joinTeam, leaveTeam } from './joinAndLeave';
import { grantOperate, removeMember, withdrawGrants } from './members';
import { invitations } from './tables';

export const teamsArea: Area = {
  routes: {
    'GET /team': readTeam,
    'PATCH /team': renameTeam,
    'POST /team/invitations': invite,
    'DELETE /team/invitations/:id': revokeInvitation,
    'POST /team/join': joinTeam,
    'POST /team/leave': leaveTeam,
    'PATCH /team/members/:id': grantOperate,
    'DELETE /team/members/:id': removeMember,
  },
  reactions: { machineRemoved: (ctx, { machine }) => withdrawGrants(ctx, machine.id) },
  jobs: [
    {
      name: 'prune expired invitations',
      everyMs: HOUR,
      run: ({ db, clock }) => db.delete(invitations).where(lte(invitations.expiresAt, clock.now())),
    },
  ],
};
