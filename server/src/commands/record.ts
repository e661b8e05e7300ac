import type { Command } from '@pomona/protocol';
import type { Context } from '../context';
import { publishToFleet } from '../realtime/publish';
import type { CommandRow } from './tables';

const timestamp = (time: Date | null) => time?.toISOString() ?? null;

export const toCommand = (row: CommandRow): Command => ({
  id: row.id,
  revision: row.revision,
  machineId: row.machineId,
  machineName: row.machineName,
  projectId: row.projectId,
  projectName: row.projectName,
  kind: row.kind,
  args: row.args,
  preview: {
    commandLine: row.commandLine,
    risk: row.risk,
    effects: row.notes.filter((note) => !note.warning).map((note) => note.text),
    warnings: row.notes.filter((note) => note.warning).map((note) => note.text),
    notes: row.notes,
  },
  source: row.source,
  alertId: row.alertId,
  requestedBy: row.requestedBy,
  requestedByName: row.requestedByName,
  confirmedBy: row.confirmedBy,
  confirmedFrom: row.confirmedFrom,
  status: row.status,
  progressMessage: row.progressMessage,
  resultMessage: row.resultMessage,
  createdAt: row.createdAt.toISOString(),
  confirmedAt: timestamp(row.confirmedAt),
  sentAt: timestamp(row.sentAt),
  runningAt: timestamp(row.runningAt),
  endedAt: timestamp(row.endedAt),
  deadlineAt: timestamp(row.deadlineAt),
});

export function publishCommand(ctx: Context, command: CommandRow): void {
  publishToFleet(ctx, command.ownerAccountId, 'command:status', toCommand(command));
}
