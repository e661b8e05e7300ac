import * as z from 'zod/mini';
import type { Viewer } from './access';
import { codeField, emailField, nameField, optionalCodeField, type Timestamp } from './fields';
import { LIMITS } from './limits';
import type { Role } from './teams';

export interface User {
  id: string;
  email: string;
  displayName: string;
  teamId: string | null;
  createdAt: Timestamp;
}

/** The signed-in user, with what decides their access. */
export interface Me extends User, Viewer {
  teamName: string | null;
  /** Null without a team. */
  role: Role | null;
  emailCriticalAlerts: boolean;
}

export interface SignedIn {
  token: string;
  user: Me;
}

/** One signed-in device. */
export interface Session {
  id: string;
  deviceName: string | null;
  createdAt: Timestamp;
  lastUsedAt: Timestamp;
  current: boolean;
}

/** What a server offers, told before sign-in. */
export interface ServerInfo {
  version: string;
  publicUrl: string;
  /** `setup` while the server has no user. */
  signup: 'setup' | 'invite' | 'open';
  mail: boolean;
  chat: boolean;
  push: boolean;
}

/** Run on the server with an email address, it prints a code that resets that account's password. */
export const RECOVERY_COMMAND = 'npm start -- recover';

const tooLong = z.maxLength(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters.`);
const password = z
  .string('Enter your password.')
  .check(z.minLength(1, 'Enter your password.'), tooLong);
const newPassword = z
  .string('Choose a password.')
  .check(
    z.minLength(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters.`),
    tooLong,
  );
const displayName = nameField(LIMITS.displayName);
const signingIn = { email: emailField, deviceName: z.optional(nameField(200)) };

export const registerBody = z.object({
  ...signingIn,
  password: newPassword,
  displayName,
  code: optionalCodeField,
});
export const loginBody = z.object({ ...signingIn, password });
export const mailCodeBody = z.object({ email: emailField });
export const redeemLinkBody = z.object({ ...signingIn, code: codeField });
export const redeemRecoveryBody = z.object({
  ...signingIn,
  code: codeField,
  password: newPassword,
});
export const updateMeBody = z.object({
  displayName: z.optional(displayName),
  emailCriticalAlerts: z.optional(z.boolean()),
});
export const changePasswordBody = z.object({ currentPassword: password, newPassword });
export const deleteAccountBody = z.object({ password });
