import { SECOND, type Machine, type Project } from '@pomona/protocol';
import { formatAgo, formatUptime } from '@/lib/time';

type Run = Pick<Project, 'state' | 'startedAt' | 'exitedAt' | 'lastExitCode' | 'ports'>;
type Host = Pick<Machine, 'state' | 'lastSeenAt'> | undefined;

const PORTS_IN_A_ROW = 3;

/** Counts only as far as the Mac has been heard from. */
export function uptimeOf({ state, startedAt }: Run, host: Host, now: number): string | null {
  if (state !== 'running' || !startedAt) return null;
  const until = host && host.state !== 'online' ? Date.parse(host.lastSeenAt) : now;
  return formatUptime((until - Date.parse(startedAt)) / SECOND);
}

/** "crashed 2 min ago", "started 4 h ago" */
export function describeLastChange(project: Run, now: number): string | null {
  const { state, startedAt, exitedAt } = project;
  if (state === 'running') return startedAt && `started ${formatAgo(startedAt, now)}`;
  if (state === 'starting' || state === 'stopping') return null;
  return exitedAt && `${state} ${formatAgo(exitedAt, now)}`;
}

/** "Exit code 1 · 2 min ago", ":5173 · up 4h 12m" */
export function summarizeProject(project: Run, host: Host, now: number): string {
  const { state, ports, lastExitCode, exitedAt } = project;
  const exited = exitedAt && formatAgo(exitedAt, now);
  if (state === 'stopped') return exited ? `Last ran ${exited}` : 'Not started';
  const uptime = uptimeOf(project, host, now);
  const listed = ports.slice(0, PORTS_IN_A_ROW).map((port) => `:${port}`);
  if (ports.length > PORTS_IN_A_ROW) listed.push(`+${ports.length - PORTS_IN_A_ROW}`);
  const parts =
    state === 'crashed'
      ? [lastExitCode === null ? 'No exit code' : `Exit code ${lastExitCode}`, exited]
      : [listed.join(' '), uptime && `up ${uptime}`];
  return parts.filter(Boolean).join(' · ');
}
