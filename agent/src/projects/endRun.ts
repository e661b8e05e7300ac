import { listListeners } from '../processes/listeners';
import { carriesMark } from '../processes/processList';
import { terminate, terminateTree, type Ending } from '../processes/terminate';
import type { RunIdentity } from './run';

/**
 * Ends all that is left of a run. A server that turned itself into a daemon has left the tree, so
 * it is found by its port.
 */
export async function endRun(
  run: RunIdentity,
  strayPorts: (treePids: number[]) => number[],
  graceMs: number,
): Promise<Ending> {
  const { ending, pids } = await terminateTree(run.pid, graceMs);
  const ports = strayPorts(pids);
  if (ports.length === 0) return ending;

  const daemons = new Set<number>();
  for (const { pid, port } of await listListeners()) {
    if (ports.includes(port) && (await carriesMark(pid, run.id))) daemons.add(pid);
  }
  return (await terminate([...daemons], graceMs)) === 'forced' ? 'forced' : ending;
}
