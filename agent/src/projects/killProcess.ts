import { systemClock, waitAtMost } from '../clock';
import { isOwn, listProcesses } from '../processes/processList';
import { terminate } from '../processes/terminate';
import { ownersOf } from './processQueries';
import type { Project } from './project';

/** ps gives whole seconds, and no system hands out a pid again this soon. */
const START_TIME_TOLERANCE_MS = 2000;
/** A parent such as npm exits a moment after its child. */
const FOLLOWING_EXIT_MS = 1000;

export interface ProcessTarget {
  pid: number;
  startedAt: string;
}

/** Ends one process of the agent's user, provided that it is still the one that was confirmed. */
export async function killProcess(
  { pid, startedAt }: ProcessTarget,
  projects: Project[],
  graceMs: number,
): Promise<string> {
  const processes = await listProcesses();
  const entry = processes.find((each) => each.pid === pid);
  if (!entry) throw new Error(`Process ${pid} has already ended.`);
  const isSame =
    Math.abs(Date.parse(entry.startedAt) - Date.parse(startedAt)) <= START_TIME_TOLERANCE_MS;
  if (!isSame) throw new Error(`Pid ${pid} now belongs to another process, which was left alone.`);

  const label = `${entry.name} (pid ${pid})`;
  if (!isOwn(entry)) throw new Error(`${label} belongs to another user.`);
  if (pid === process.pid || pid === process.ppid)
    throw new Error(`${label} runs the Pomona agent itself.`);

  async function end() {
    const ending = await terminate([pid], graceMs);
    return ending === 'forced' ? `${label} ignored SIGTERM and was killed.` : `Ended ${label}.`;
  }

  const owner = ownersOf(processes, projects).get(pid);
  const run = owner?.status.run;
  if (!run) return end();
  if (run.pid === pid) return owner.stop();

  run.exitWanted = true;
  const message = await end();
  let exited = false;
  await waitAtMost(
    systemClock,
    FOLLOWING_EXIT_MS,
    run.exited.then(() => (exited = true)),
  );
  run.exitWanted = exited;
  return message;
}
