import type { Alert, Heartbeat, LogEntry, ProjectReport } from '@pomona/protocol';
import type { CommandRow } from './commands/tables';
import type { Context } from './context';
import type { MachineRow } from './fleet/tables';
import type { ProjectRow } from './projects/tables';
import type { AgentIdentity } from './realtime/sockets';

/** What one area tells the others. */
export interface ServerEvents {
  agentConnected: AgentIdentity;
  /** A heartbeat that brought news, or the first one in five minutes. */
  machineReported: { machine: MachineRow; previous: MachineRow; heartbeat: Heartbeat };
  /** A Mac that was not online has said that it sleeps. */
  machineFoundAsleep: { machine: MachineRow };
  /** A Mac is unreachable, and no restart in flight explains it. */
  machineSilent: { machine: MachineRow; cause: string | null };
  /** Its row is already gone. */
  machineRemoved: { machine: MachineRow };
  projectChanged: {
    machine: MachineRow;
    project: ProjectRow;
    previous: ProjectRow | null;
    report: ProjectReport;
  };
  commandProposed: { command: CommandRow };
  commandEnded: { command: CommandRow };
  projectRemoved: { machine: MachineRow; project: ProjectRow };
  /** An alert opened, reopened or escalated: each time is worth one notification. */
  alertRaised: { alert: Alert; ownerId: string };
  /** Lines that arrived after the report of the crash. */
  crashedProjectLogged: { project: ProjectRow; lines: LogEntry[] };
}

export type Reactions = {
  [Name in keyof ServerEvents]?: (
    ctx: Context,
    event: ServerEvents[Name],
  ) => Promise<unknown> | void;
};

/**
 * Runs every area's reaction inside the caller's transaction, so that a change and what follows
 * from it are stored together or not at all. A reaction must therefore never wait on the network.
 */
export async function announce<Name extends keyof ServerEvents>(
  ctx: Context,
  name: Name,
  event: ServerEvents[Name],
): Promise<void> {
  for (const area of ctx.areas) await area.reactions?.[name]?.(ctx, event);
}
