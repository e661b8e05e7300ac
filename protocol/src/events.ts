import * as z from 'zod/mini';
import type { Me } from './accounts';
import {
  commandReport,
  heartbeat,
  logBatch,
  projectReports,
  type AgentCommand,
  type AgentQuery,
  type QueryAnswer,
} from './agent';
import type { Alert } from './alerts';
import { chatQuestion, chatRetry, type ChatMessage, type ChatProgress } from './chat';
import type { Command } from './commands';
import type { ErrorBody } from './errors';
import type { Timestamp } from './fields';
import type { Machine } from './fleet';
import { logSource, type LogLine } from './logs';
import type { Project } from './projects';

export const AGENT_NAMESPACE = '/agent';

/** The reply to every emit, given once it has taken effect. */
export type Ack = { ok: true } | { ok: false; error: ErrorBody };
export type QueryAck = { ok: true; answer: QueryAnswer } | { ok: false; error: ErrorBody };

/** What a phone may emit. */
export const phoneEmits = {
  'logs:subscribe': logSource,
  'logs:unsubscribe': logSource,
  'chat:ask': chatQuestion,
  'chat:retry': chatRetry,
};

/** What an agent may emit. */
export const agentEmits = {
  heartbeat,
  projects: projectReports,
  logs: logBatch,
  sleep: z.object({}),
  'command:status': commandReport,
};

type Acknowledged<Schemas extends Record<string, z.ZodMiniType>> = {
  [Name in keyof Schemas]: (payload: z.input<Schemas[Name]>, reply: (ack: Ack) => void) => void;
};

export type PhoneToServer = Acknowledged<typeof phoneEmits>;
export type AgentToServer = Acknowledged<typeof agentEmits>;

export interface ServerToPhone {
  'machine:state': (machine: Machine) => void;
  'machine:removed': (machine: { id: string }) => void;
  'project:state': (project: Project) => void;
  'project:removed': (project: { id: string }) => void;
  'log:line': (lines: LogLine[]) => void;
  /** Also carries every update of an alert. */
  'alert:new': (alert: Alert) => void;
  'command:status': (command: Command) => void;
  'chat:message': (message: ChatMessage) => void;
  'chat:progress': (progress: ChatProgress) => void;
  /** The user's account, team or access changed. */
  'me:changed': (me: Me) => void;
  /** Sent on connect, so that ages and countdowns don't depend on the phone's clock. */
  'server:time': (now: Timestamp) => void;
}

export interface ServerToAgent {
  command: (command: AgentCommand) => void;
  /** A wake is in flight for this Mac: turn a dark wake into a full one. */
  'wake:pending': () => void;
  /** Whether anyone is reading this Mac's logs. Nobody is, at the start of a connection. */
  'logs:watch': (state: { watching: boolean }) => void;
  query: (query: AgentQuery, reply: (ack: QueryAck) => void) => void;
  unpaired: () => void;
}
