import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listProcesses } from './processes/processList';
import { codeOf } from './system/errors';

/**
 * Keeps a second agent out of the folder, since both would supervise the same projects. Each agent
 * leaves a file named for its pid and start time, then looks for the others: so a killed agent's
 * file blocks nobody, and two that start together can never both go on.
 */
export async function lockFolder(home: string) {
  const folder = join(home, 'agents');
  const nameOf = ({ pid, startedAt }: { pid: number; startedAt: string }) =>
    `${pid}-${Date.parse(startedAt)}`;
  const taken = (pid: number) => new Error(`An agent is already running in ${home} (pid ${pid}).`);

  const self = (await listProcesses()).find(({ pid }) => pid === process.pid);
  if (!self) throw new Error('The agent could not find itself in the list of processes.');
  const ownName = nameOf(self);
  const remove = (name: string) => rmSync(join(folder, name), { force: true });

  mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (readdirSync(folder).includes(ownName)) throw taken(self.pid);
  try {
    writeFileSync(join(folder, ownName), '');
  } catch (error) {
    // A Mac with a full disk needs its agent more than it needs the lock.
    if (codeOf(error) !== 'ENOSPC') throw error;
  }

  const others = readdirSync(folder).filter((name) => name !== ownName);
  const rival =
    others.length > 0 && (await listProcesses()).find((p) => others.includes(nameOf(p)));
  if (rival) {
    remove(ownName);
    throw taken(rival.pid);
  }
  others.forEach(remove);
  return () => remove(ownName);
}
