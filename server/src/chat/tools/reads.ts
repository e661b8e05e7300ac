import { LIMITS, type LogEntry } from '@pomona/protocol';
import { desc, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { unresolvedAlerts } from '../../alerts/queries';
import { commands } from '../../commands/tables';
import { readLines } from '../../logs/read';
import { shortened } from '../../text';
import { ask, projectNamed, projectsOn, tryAsking } from './lookups';
import { defineTool } from './tool';

const LOG_LINES = 40;
const LIST_LENGTH = 10;
const LINE_LENGTH = 240;

const noInput = z.object({});
const described = (description: string) =>
  z.optional(z.string().check(z.maxLength(200), z.describe(description)));

const gigabytes = (bytes: number | null) => (bytes === null ? null : Math.round(bytes / 1e8) / 10);

const projectStatus = defineTool({
  name: 'project_status',
  description: 'State, command, ports and last exit of projects.',
  input: z.object({ project: described('A name. Leave out for all.') }),
  activity: 'Reading project status',
  async run(ctx, { machine, writeTime }, input) {
    const projects = input.project
      ? [await projectNamed(ctx, machine, input.project)]
      : await projectsOn(ctx, machine);
    const items = projects.map((project) => ({
      name: project.name,
      state: project.state,
      command: shortened(project.commandLine, LINE_LENGTH),
      ports: project.ports,
      startedAt: project.startedAt && writeTime(project.startedAt),
      exitedAt: project.exitedAt && writeTime(project.exitedAt),
      lastExitCode: project.lastExitCode,
      portsHeldByOthers: project.portHolders
        .slice(0, LIST_LENGTH)
        .map(({ port, pid, name }) => ({ port, pid, name })),
    }));
    return { items, source: () => 'project status' };
  },
});

const readLogs = defineTool({
  name: 'read_logs',
  description: `The last ${LOG_LINES} log lines, oldest first.`,
  input: z.object({
    project: described('A name. Leave out for the whole Mac.'),
    search: described('Only lines that contain this text.'),
  }),
  activity: 'Reading logs',
  async run(ctx, { machine, writeTime }, { project: name, search }) {
    const project = name ? await projectNamed(ctx, machine, name) : null;
    const source = project ? { projectId: project.id } : { machineId: machine.id };
    const matches = ({ text }: LogEntry) =>
      text.toLowerCase().includes(search?.toLowerCase() ?? '');
    // The Mac has the lines that it hasn't sent yet.
    const live =
      project &&
      (await tryAsking(ctx, machine, {
        kind: 'logs',
        project: project.name,
        limit: LOG_LINES,
        search,
      }));
    const lines = live ?? (await readLines(ctx, source, LIMITS.logTail)).filter(matches);
    return {
      items: lines
        .slice(-LOG_LINES)
        .map(
          ({ ts, level, text }) => `${writeTime(ts)} [${level}] ${shortened(text, LINE_LENGTH)}`,
        ),
      keepsLast: true,
      source: (count) => (count > 1 ? `${count} log lines` : 'the log'),
    };
  },
});

const listeningPorts = defineTool({
  name: 'listening_ports',
  description: 'Listening TCP ports and the processes that hold them.',
  input: noInput,
  activity: 'Checking listening ports',
  async run(ctx, { machine }) {
    const ports = await ask(ctx, machine, { kind: 'ports' });
    return {
      items: ports.map(({ port, pid, name, project }) => ({ port, pid, name, project })),
      source: () => 'listening ports',
    };
  },
});

const busiestProcesses = defineTool({
  name: 'busiest_processes',
  description: 'The processes using the most CPU, with their memory.',
  input: noInput,
  activity: 'Checking processes',
  async run(ctx, { machine }) {
    const processes = await ask(ctx, machine, { kind: 'processes', limit: LIST_LENGTH });
    const items = processes.map(({ pid, name, project, cpuPct, memoryBytes }) => ({
      pid,
      name,
      project,
      cpuPct: Math.round(cpuPct),
      memoryMB: Math.round(memoryBytes / 1e6),
    }));
    return { items, source: () => 'processes' };
  },
});

const diskUse = defineTool({
  name: 'disk_use',
  description: 'Used and free space on the startup disk.',
  input: noInput,
  activity: 'Checking the disk',
  async run(ctx, { machine }) {
    const stored = {
      usedPct: machine.diskUsedPct,
      freeBytes: machine.diskFreeBytes,
      totalBytes: machine.diskTotalBytes,
    };
    const disk = (await tryAsking(ctx, machine, { kind: 'disk' })) ?? stored;
    const use = {
      usedPct: Math.round(disk.usedPct),
      freeGB: gigabytes(disk.freeBytes),
      totalGB: gigabytes(disk.totalBytes),
    };
    return { items: [use], source: () => 'disk use' };
  },
});

const certificates = defineTool({
  name: 'certificates',
  description: 'Watched certificates and when each expires, soonest first.',
  input: noInput,
  activity: 'Checking certificates',
  run: (_ctx, { machine, writeTime }) => ({
    items: machine.certificates
      .toSorted((a, b) => Date.parse(a.notAfter) - Date.parse(b.notAfter))
      .map(({ name, notAfter, selfRenewing }) => ({
        name,
        expires: writeTime(notAfter),
        selfRenewing,
      })),
    source: () => 'certificates',
  }),
});

const openAlerts = defineTool({
  name: 'alerts',
  description: 'Unresolved alerts, with their cause and suggested fix.',
  input: noInput,
  activity: 'Reading alerts',
  async run(ctx, { machine, writeTime }) {
    const alerts = await unresolvedAlerts(ctx, machine.id);
    const items = alerts.map(
      ({ type, severity, message, projectName, createdAt, evidence, suggestedFix: fix }) => ({
        type,
        severity,
        message,
        project: projectName,
        since: writeTime(createdAt),
        cause: 'explanation' in evidence ? evidence.explanation : null,
        suggestedFix: fix && { kind: fix.kind, args: fix.args },
      }),
    );
    return { items, source: () => 'alerts' };
  },
});

const recentCommands = defineTool({
  name: 'recent_commands',
  description: 'The latest actions on this Mac: who asked, and how each ended.',
  input: noInput,
  activity: 'Reading recent activity',
  async run(ctx, { machine, writeTime }) {
    const rows = await ctx.db
      .select()
      .from(commands)
      .where(eq(commands.machineId, machine.id))
      .orderBy(desc(commands.seq))
      .limit(LIST_LENGTH);
    const items = rows.map((command) => ({
      kind: command.kind,
      project: command.projectName,
      by: command.requestedByName,
      at: writeTime(command.createdAt),
      status: command.status,
      result: command.resultMessage && shortened(command.resultMessage, LINE_LENGTH),
    }));
    return { items, source: () => 'recent activity' };
  },
});

export const readTools = [
  projectStatus,
  readLogs,
  listeningPorts,
  busiestProcesses,
  diskUse,
  certificates,
  openAlerts,
  recentCommands,
];
