import type * as z from 'zod/mini';
import * as accounts from './accounts';
import { acknowledgeBody, alertsQuery, type Alert, type AlertCounts } from './alerts';
import { newThreadBody, type ChatMessage, type ChatThread } from './chat';
import { commandsQuery, proposeBody, type Command } from './commands';
import { pageQuery } from './fields';
import * as fleet from './fleet';
import { deviceTokenBody, type DeviceToken } from './notifications';
import type { Project } from './projects';
import * as teams from './teams';

export interface RouteSpec {
  /** Whose bearer token it takes. */
  auth: 'none' | 'user' | 'agent';
  body?: z.ZodMiniType;
  query?: z.ZodMiniType;
  /** The status of success, when it isn't 200. */
  status?: 201 | 202;
}

/** Every HTTP route. The server mounts this table, and the app's client is typed by it. */
export const routes = {
  'GET /health': { auth: 'none' },
  'GET /server': { auth: 'none' },

  'POST /auth/register': { auth: 'none', body: accounts.registerBody, status: 201 },
  'POST /auth/login': { auth: 'none', body: accounts.loginBody },
  'POST /auth/magic-link': { auth: 'none', body: accounts.mailCodeBody, status: 202 },
  'POST /auth/magic-link/redeem': { auth: 'none', body: accounts.redeemLinkBody },
  'POST /auth/recovery': { auth: 'none', body: accounts.mailCodeBody, status: 202 },
  'POST /auth/recovery/redeem': { auth: 'none', body: accounts.redeemRecoveryBody },
  'POST /auth/logout': { auth: 'user' },
  'GET /me': { auth: 'user' },
  'PATCH /me': { auth: 'user', body: accounts.updateMeBody },
  'DELETE /me': { auth: 'user', body: accounts.deleteAccountBody },
  'PUT /me/password': { auth: 'user', body: accounts.changePasswordBody },
  'GET /me/sessions': { auth: 'user' },
  'DELETE /me/sessions/:id': { auth: 'user' },

  'GET /team': { auth: 'user' },
  'PATCH /team': { auth: 'user', body: teams.renameTeamBody },
  'POST /team/invitations': { auth: 'user', body: teams.inviteBody, status: 201 },
  'DELETE /team/invitations/:id': { auth: 'user' },
  'POST /team/join': { auth: 'user', body: teams.joinTeamBody },
  'POST /team/leave': { auth: 'user' },
  'PATCH /team/members/:id': { auth: 'user', body: teams.grantBody },
  'DELETE /team/members/:id': { auth: 'user' },

  'POST /pairing-codes': { auth: 'user', status: 201 },
  'POST /agent/pair': { auth: 'none', body: fleet.pairBody, status: 201 },
  'GET /agent/me': { auth: 'agent' },
  'GET /machines': { auth: 'user' },
  'GET /machines/:id': { auth: 'user' },
  'PATCH /machines/:id': { auth: 'user', body: fleet.updateMachineBody },
  'GET /projects/:id': { auth: 'user' },

  'POST /commands': { auth: 'user', body: proposeBody, status: 201 },
  'POST /commands/:id/confirm': { auth: 'user' },
  'POST /commands/:id/cancel': { auth: 'user' },
  'GET /commands': { auth: 'user', query: commandsQuery },
  'GET /commands/:id': { auth: 'user' },

  'GET /alerts': { auth: 'user', query: alertsQuery },
  'GET /alerts/:id': { auth: 'user' },
  'PATCH /alerts/:id': { auth: 'user', body: acknowledgeBody },
  'GET /alert-counts': { auth: 'user' },

  'PUT /device-tokens': { auth: 'user', body: deviceTokenBody },
  'POST /device-tokens/test': { auth: 'user' },

  'POST /threads': { auth: 'user', body: newThreadBody, status: 201 },
  'GET /threads': { auth: 'user', query: pageQuery },
  'GET /threads/:id': { auth: 'user' },
  'DELETE /threads/:id': { auth: 'user' },
  'GET /threads/:id/messages': { auth: 'user', query: pageQuery },
} as const satisfies Record<string, RouteSpec>;

export type RouteName = keyof typeof routes;

/** The replies that carry a record. Every other route replies `{ok: true}`. */
interface Replies {
  'GET /server': accounts.ServerInfo;
  'POST /auth/register': accounts.SignedIn;
  'POST /auth/login': accounts.SignedIn;
  'POST /auth/magic-link/redeem': accounts.SignedIn;
  'POST /auth/recovery/redeem': accounts.SignedIn;
  'GET /me': accounts.Me;
  'PATCH /me': accounts.Me;
  'GET /me/sessions': accounts.Session[];
  'GET /team': teams.TeamDetail | null;
  'PATCH /team': teams.TeamDetail;
  'POST /team/invitations': teams.NewInvitation;
  'POST /team/join': accounts.Me;
  'POST /team/leave': accounts.Me;
  'PATCH /team/members/:id': teams.Member;
  'POST /pairing-codes': fleet.PairingCode;
  'POST /agent/pair': { machineId: string; token: string };
  'GET /agent/me': { machineId: string; name: string; connected: boolean };
  'GET /machines': fleet.Machine[];
  'GET /machines/:id': fleet.MachineDetail;
  'PATCH /machines/:id': fleet.Machine;
  'GET /projects/:id': Project;
  'POST /commands': Command;
  'POST /commands/:id/confirm': Command;
  'POST /commands/:id/cancel': Command;
  'GET /commands': Command[];
  'GET /commands/:id': Command;
  'GET /alerts': Alert[];
  'GET /alerts/:id': Alert;
  'PATCH /alerts/:id': Alert;
  'GET /alert-counts': AlertCounts;
  'PUT /device-tokens': DeviceToken;
  'POST /threads': ChatThread;
  'GET /threads': ChatThread[];
  'GET /threads/:id': ChatThread;
  'GET /threads/:id/messages': ChatMessage[];
}

export type RouteReply<Name extends RouteName> = Name extends keyof Replies
  ? Replies[Name]
  : { ok: true };

type Part = 'body' | 'query';

/** A route's body or query, as a client sends it. */
export type RouteInput<Name extends RouteName, P extends Part> =
  (typeof routes)[Name] extends Record<P, infer Schema> ? z.input<Schema> : undefined;

/** A route's body or query, once it is checked. */
export type RouteParsed<Name extends RouteName, P extends Part> =
  (typeof routes)[Name] extends Record<P, infer Schema> ? z.output<Schema> : undefined;
