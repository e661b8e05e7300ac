import { listOwnProcesses, type ProcessEntry } from './processList';
import { readOutput } from './readOutput';

export interface Listener extends ProcessEntry {
  port: number;
}

/** One entry per process and port, however many addresses it listens on. */
export function parseListeners(output: string): { pid: number; port: number }[] {
  const found = new Map<string, { pid: number; port: number }>();
  let pid = 0;
  for (const line of output.split('\n')) {
    if (line.startsWith('p')) pid = Number(line.slice(1));
    const port = Number(/^n.*:(\d+)$/.exec(line)?.[1]);
    if (pid && port) found.set(`${pid}:${port}`, { pid, port });
  }
  return [...found.values()].sort((a, b) => a.port - b.port || a.pid - b.pid);
}

/** The TCP ports that these processes listen on. */
export async function listenersAmong(processes: ProcessEntry[]): Promise<Listener[]> {
  if (processes.length === 0) return [];
  const byPid = new Map(processes.map((entry) => [entry.pid, entry]));
  const selection = ['-a', '-p', [...byPid.keys()].join(), '-iTCP', '-sTCP:LISTEN'];
  // -b keeps lsof from visiting every mounted volume, where a dead network share would hang it.
  const output = await readOutput('lsof', ['-bnPw', ...selection, '-Fpn']);
  return parseListeners(output).flatMap(({ pid, port }) => {
    const entry = byPid.get(pid);
    return entry ? { ...entry, port } : [];
  });
}

/** The ports of this user's processes: the system shows no one else's. */
export async function listListeners(): Promise<Listener[]> {
  return listenersAmong(await listOwnProcesses());
}
