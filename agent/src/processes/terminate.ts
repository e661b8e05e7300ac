import { setTimeout as delay } from 'node:timers/promises';
import { listProcesses } from './processList';
import { treeOfGroup } from './processTree';

/** As for kill(2): a pid, or a process group's id negated. */
type Target = number;

/** `forced` means that TERM was not enough. */
export type Ending = 'gentle' | 'forced';

const KILL_WAIT_MS = 5000;
const FIRST_CHECK_MS = 5;
const SLOWEST_CHECK_MS = 250;

/** Whether the signal reached a process. Signal 0 only asks whether there is one. */
export function sendSignal(target: Target, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(target, signal);
  } catch {
    return false;
  }
}

async function survivors(targets: Target[]): Promise<Target[]> {
  if (!targets.some((target) => sendSignal(target, 0))) return [];
  // Zombies still answer signals, and only the process list tells them apart.
  const alive = new Set((await listProcesses()).flatMap(({ pid, groupId }) => [pid, -groupId]));
  return targets.filter((target) => alive.has(target));
}

async function signalAndWait(targets: Target[], signal: NodeJS.Signals, waitMs: number) {
  let left = targets.filter((target) => sendSignal(target, signal));
  const deadline = performance.now() + waitMs;
  for (let pause = FIRST_CHECK_MS; left.length > 0 && performance.now() < deadline; pause *= 2) {
    await delay(Math.min(pause, SLOWEST_CHECK_MS));
    left = await survivors(left);
  }
  return left;
}

/** TERM, a grace period, then KILL. Resolves once every target is gone. */
export async function terminate(targets: Target[], graceMs: number): Promise<Ending> {
  const stubborn = await signalAndWait(targets, 'SIGTERM', graceMs);
  if (stubborn.length === 0) return 'gentle';
  const [stuck] = await signalAndWait(stubborn, 'SIGKILL', KILL_WAIT_MS);
  if (stuck) throw new Error(`Process ${Math.abs(stuck)} did not end, even after KILL.`);
  return 'forced';
}

/** Signals whole groups, so that a process forked meanwhile is not missed. */
export async function terminateTree(groupId: number, graceMs: number) {
  const tree = sendSignal(-groupId, 0) ? treeOfGroup(await listProcesses(), groupId) : [];
  const ending = await terminate([...new Set(tree.map((entry) => -entry.groupId))], graceMs);
  return { ending, pids: tree.map(({ pid }) => pid) };
}
