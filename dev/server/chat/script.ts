import type {
  AlertType,
  CommandArgs,
  CommandKind,
  CommandStatus,
  ProjectState,
} from '@pomona/protocol';

interface Process {
  pid: number;
  name: string;
  project?: string;
}

export interface ProjectReading {
  name: string;
  state: ProjectState;
  ports: number[];
  startedAt?: string;
  exitedAt?: string;
  lastExitCode?: number;
}

export interface AlertReading {
  type: AlertType;
  message: string;
  project?: string;
  since: string;
  cause?: string;
  suggestedFix?: { kind: CommandKind; args: CommandArgs };
}

/** What each tool returns. One that failed, or wasn't called, is missing. */
export interface Readings {
  project_status?: ProjectReading[];
  read_logs?: string[];
  alerts?: AlertReading[];
  listening_ports?: (Process & { port: number })[];
  busiest_processes?: (Process & { cpuPct: number; memoryMB: number })[];
  disk_use?: { usedPct: number; freeGB?: number; totalGB?: number }[];
  certificates?: { name: string; expires: string }[];
  recent_commands?: {
    kind: CommandKind;
    project?: string;
    by: string;
    at: string;
    status: CommandStatus;
  }[];
}

export interface Conclusion {
  text: string;
  action?: { command: { kind: CommandKind; project?: string; args?: CommandArgs }; reason: string };
}

/** How to answer one kind of question: the tools to call, with their input, and what to make of it. */
export interface Script {
  reads: { [Tool in keyof Readings]?: Record<string, unknown> };
  conclude(readings: Readings): Conclusion;
}

const LIST_LENGTH = 6;

export const listed = (heading: string, lines: string[], whenEmpty: string): string =>
  lines.length === 0
    ? whenEmpty
    : `${heading}\n\n${lines
        .slice(0, LIST_LENGTH)
        .map((line) => `- ${line}`)
        .join('\n')}`;

export const codeBlock = (lines: string[]): string => ['```', ...lines, '```'].join('\n');

/** The text of each error line, without stack frames. */
export const errorsIn = (logLines: string[] = []): string[] =>
  logLines.flatMap((line) => /^[^[]*\[error\] (\S.*)/.exec(line)?.[1] ?? []);
