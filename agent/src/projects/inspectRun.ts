import { setTimeout as delay } from 'node:timers/promises';
import { listenersAmong, type Listener } from '../processes/listeners';
import { listProcesses, type ProcessEntry } from '../processes/processList';
import { treeOfGroup } from '../processes/processTree';
import type { Run, RunIdentity } from './run';

/** How long a start is watched for an early death, unless it opens its ports sooner. */
const WATCH_MS = { withPorts: 5000, withoutPorts: 1500 };
const FIRST_LOOK_MS = 20;

export interface RunFacts {
  /** The command's own process, below the wrapper. */
  pid?: number;
  ports: number[];
  listenerPids?: number[];
}

export function factsOf(
  run: RunIdentity,
  processes: ProcessEntry[],
  listeners: Listener[],
): RunFacts {
  const tree = treeOfGroup(processes, run.pid);
  const own = listeners.filter(({ pid }) => tree.some((entry) => entry.pid === pid));
  return {
    pid: tree.find(({ parentPid }) => parentPid === run.pid)?.pid,
    ports: [...new Set(own.map(({ port }) => port))],
    listenerPids: own.map(({ pid }) => pid),
  };
}

async function inspect(run: RunIdentity): Promise<RunFacts> {
  const tree = treeOfGroup(await listProcesses(), run.pid);
  return factsOf(run, tree, await listenersAmong(tree));
}

/**
 * Whether a new run gets going: it opens its ports, or is still there after a moment.
 * `onFacts` returns whether to keep watching.
 */
export async function survivesStart(
  run: Run,
  expectedPorts: number[],
  onFacts: (facts: RunFacts) => boolean,
) {
  const deadline =
    performance.now() + (expectedPorts.length > 0 ? WATCH_MS.withPorts : WATCH_MS.withoutPorts);
  const died = run.exited.then(() => undefined);

  for (let pause = FIRST_LOOK_MS; performance.now() < deadline; pause *= 1.5) {
    // The run itself is fine when ps or lsof fails, and the port watch reports that failure.
    const look = delay(Math.min(pause, deadline - performance.now()))
      .then(() => inspect(run))
      .catch((): RunFacts => ({ ports: [] }));
    const facts = await Promise.race([died, look]);
    if (!facts) return false;
    if (!onFacts(facts)) break;
    if (facts.ports.length > 0 && expectedPorts.every((port) => facts.ports.includes(port))) break;
  }
  return true;
}
