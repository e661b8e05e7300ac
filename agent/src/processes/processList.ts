import { basename } from 'node:path';
import { readOutput } from './readOutput';

export interface ProcessEntry {
  pid: number;
  parentPid: number;
  groupId: number;
  userId: number;
  cpuPct: number;
  memoryBytes: number;
  /** With the pid, this tells a process from a later one that got the same number. */
  startedAt: string;
  /** The executable alone: arguments often hold secrets. */
  name: string;
}

const COLUMNS = ['pid', 'ppid', 'pgid', 'uid', 'stat', 'pcpu', 'rss', 'lstart', 'comm'].flatMap(
  (column) => ['-o', `${column}=`],
);
const ROW =
  /^ *(\d+) +(\d+) +(\d+) +(-?\d+) +(\S+) +([\d.]+) +(\d+) +(\w+ \w+ +\d+ [\d:]+ \d+) +(.+)$/gm;

/** Leaves out zombies, which have ended and hold nothing. */
export function parseProcessList(output: string): ProcessEntry[] {
  return [...output.matchAll(ROW)].flatMap(
    ([, pid, parentPid, groupId, userId, state = '', cpuPct, memoryKib, started, path = '']) =>
      state.startsWith('Z')
        ? []
        : {
            pid: Number(pid),
            parentPid: Number(parentPid),
            groupId: Number(groupId),
            userId: Number(userId),
            cpuPct: Number(cpuPct),
            memoryBytes: Number(memoryKib) * 1024,
            startedAt: new Date(`${started} UTC`).toISOString(),
            name: basename(path.trim()),
          },
  );
}

export async function listProcesses(): Promise<ProcessEntry[]> {
  return parseProcessList(await readOutput('ps', ['-A', '-ww', ...COLUMNS]));
}

export async function findProcess(pid: number): Promise<ProcessEntry | undefined> {
  return (await listProcesses()).find((entry) => entry.pid === pid);
}

export const isOwn = (entry: ProcessEntry) => entry.userId === process.getuid?.();

/** The processes of the agent's user, busiest first. */
export async function listOwnProcesses(): Promise<ProcessEntry[]> {
  return (await listProcesses())
    .filter((entry) => isOwn(entry) && !(entry.parentPid === process.pid && entry.name === 'ps'))
    .sort((a, b) => b.cpuPct - a.cpuPct || b.memoryBytes - a.memoryBytes);
}

/** Whether the text is in the process's arguments or environment. */
export async function carriesMark(pid: number, mark: string): Promise<boolean> {
  return (await readOutput('ps', ['eww', String(pid)])).includes(mark);
}
