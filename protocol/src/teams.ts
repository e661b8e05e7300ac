import * as z from 'zod/mini';
import { codeField, emailField, idField, nameField, type Timestamp } from './fields';
import { LIMITS } from './limits';

export type Role = 'owner' | 'member';

export interface Team {
  id: string;
  name: string;
  ownerId: string;
  memberIds: string[];
}

export interface Membership {
  teamId: string;
  userId: string;
  role: Role;
  operateMachineIds: string[];
}

export interface Member extends Membership {
  email: string;
  displayName: string;
}

export interface Invitation {
  id: string;
  /** Null for a code that anyone may use. */
  email: string | null;
  expiresAt: Timestamp;
}

/** The code is stored hashed, so this is the only time it is shown. */
export interface NewInvitation extends Invitation {
  code: string;
  mailed: boolean;
}

export interface TeamDetail extends Team {
  members: Member[];
  /** Empty for anyone but the owner. */
  invitations: Invitation[];
}

export const renameTeamBody = z.object({ name: nameField(LIMITS.displayName) });
export const inviteBody = z.object({ email: z.optional(emailField) });
export const joinTeamBody = z.object({ code: codeField });
export const grantBody = z.object({ operateMachineIds: z.array(idField).check(z.maxLength(5000)) });
