import * as z from 'zod/mini';
import { exactText, idField, pageQuery, type Revised, type Timestamp } from './fields';
import { LIMITS, MINUTE, SECOND } from './limits';

export const COMMAND_KINDS = [
  'wake',
  'restart_machine',
  'start_project',
  'stop_project',
  'restart_project',
  'kill_process',
  'apply_fix',
  'unpair_machine',
] as const;
export type CommandKind = (typeof COMMAND_KINDS)[number];

export type CommandSource = 'manual' | 'chat' | 'alert';
export type Risk = 'low' | 'medium' | 'high';

export type CommandStatus =
  'proposed' | 'confirmed' | 'sent' | 'running' | 'succeeded' | 'failed' | 'rejected' | 'expired';

/** For each status, those that a command may move to next. */
export const NEXT_STATUSES: Record<CommandStatus, readonly CommandStatus[]> = {
  proposed: ['confirmed', 'rejected', 'expired'],
  confirmed: ['sent', 'running', 'failed', 'expired'],
  sent: ['running', 'failed', 'expired'],
  running: ['succeeded', 'failed', 'expired'],
  succeeded: [],
  failed: [],
  rejected: [],
  expired: [],
};

export const IN_FLIGHT_STATUSES: readonly CommandStatus[] = ['confirmed', 'sent', 'running'];
export const isInFlight = (status: CommandStatus): boolean => IN_FLIGHT_STATUSES.includes(status);
export const hasEnded = (status: CommandStatus): boolean => NEXT_STATUSES[status].length === 0;

/** How long each kind may stay `running`, in milliseconds. */
export const RUN_TIME: Record<CommandKind, number> = {
  wake: 2 * MINUTE,
  restart_machine: 10 * MINUTE,
  start_project: 2 * MINUTE,
  stop_project: 2 * MINUTE,
  restart_project: 2 * MINUTE,
  kill_process: 2 * MINUTE,
  apply_fix: 15 * MINUTE,
  unpair_machine: MINUTE,
};

/** How long a process gets between TERM and KILL, in milliseconds. */
export const STOP_GRACE = 10 * SECOND;

const SIGNALS = `SIGTERM, then SIGKILL after ${STOP_GRACE / SECOND} s`;

// The server shows these lines and the agent compares them, so both build them here.
export const stopCommandLine = (projectCommand: string): string => `${SIGNALS}: ${projectCommand}`;
export const killCommandLine = (pid: number): string => `${SIGNALS}: pid ${pid}`;

export interface CommandArgs {
  /** `apply_fix`: a name that the Mac's file declares. */
  fix?: string;
  /** `kill_process`: the start time tells a process from a later one with the same pid. */
  pid?: number;
  startedAt?: Timestamp;
  /** `wake`: set by the server. */
  mac?: string;
  broadcast?: string;
}

export type NoteTopic =
  | 'projects'
  | 'apps'
  | 'filevault'
  | 'login'
  | 'server'
  | 'relay'
  | 'network'
  | 'battery'
  | 'ports'
  | 'process'
  | 'fix'
  | 'data';

/** One sentence of a preview, with what the app needs to draw it. */
export interface PreviewNote {
  text: string;
  topic: NoteTopic;
  warning: boolean;
  /** Names in the sentence, to set in bold. */
  names: string[];
}

export interface CommandPreview {
  commandLine: string;
  risk: Risk;
  /** The sentences of `notes`, sorted into the two kinds. */
  effects: string[];
  warnings: string[];
  notes: PreviewNote[];
}

export interface Command extends Revised {
  machineId: string;
  projectId: string | null;
  kind: CommandKind;
  args: CommandArgs;
  requestedBy: string;
  source: CommandSource;
  status: CommandStatus;
  createdAt: Timestamp;
  confirmedAt: Timestamp | null;
  resultMessage: string | null;
  preview: CommandPreview;
  /** Names as they were when it was proposed; they outlive the Mac, project and user. */
  machineName: string;
  projectName: string | null;
  requestedByName: string;
  confirmedBy: string | null;
  /** The name of the device on which Confirm was pressed. */
  confirmedFrom: string | null;
  alertId: string | null;
  sentAt: Timestamp | null;
  runningAt: Timestamp | null;
  endedAt: Timestamp | null;
  /** When the present status runs out; null once it has ended. */
  deadlineAt: Timestamp | null;
  /** What the agent last said while running. */
  progressMessage: string | null;
}

export type CommandInFlight = Pick<Command, 'id' | 'kind' | 'projectId'>;

export const proposedArgs = z.object({
  fix: z.optional(exactText(LIMITS.entryName)),
  pid: z.optional(z.int32().check(z.gte(2))),
  startedAt: z.optional(z.iso.datetime({ offset: true })),
});

export const proposeBody = z.object({
  machineId: idField,
  kind: z.enum(COMMAND_KINDS),
  projectId: z.nullish(idField),
  args: z.nullish(proposedArgs),
  alertId: z.nullish(idField),
});
export type Proposal = z.output<typeof proposeBody>;

export const commandsQuery = z.extend(pageQuery, {
  machineId: z.optional(idField),
  projectId: z.optional(idField),
});
