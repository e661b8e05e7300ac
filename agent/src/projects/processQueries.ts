import type { QueryAnswer } from '@pomona/protocol';
import { listenersAmong } from '../processes/listeners';
import { listOwnProcesses, type ProcessEntry } from '../processes/processList';
import { treeOfGroup } from '../processes/processTree';
import type { Project } from './project';

const MAX_ROWS = 1000;

/** The project that each pid belongs to. */
export function ownersOf(processes: ProcessEntry[], projects: Project[]): Map<number, Project> {
  const owners = new Map<number, Project>();
  for (const project of projects) {
    const { run } = project.status;
    for (const { pid } of run ? treeOfGroup(processes, run.pid) : []) owners.set(pid, project);
  }
  return owners;
}

function identify({ pid, name, startedAt }: ProcessEntry, owners: Map<number, Project>) {
  return { pid, name, startedAt, project: owners.get(pid)?.name ?? null };
}

export async function describePorts(projects: Project[]): Promise<QueryAnswer<'ports'>> {
  const processes = await listOwnProcesses();
  const owners = ownersOf(processes, projects);
  const listeners = await listenersAmong(processes);
  return listeners
    .slice(0, MAX_ROWS)
    .map((each) => ({ ...identify(each, owners), port: each.port }));
}

export async function describeProcesses(
  projects: Project[],
  { limit, pid }: { limit: number; pid?: number },
): Promise<QueryAnswer<'processes'>> {
  const processes = await listOwnProcesses();
  const owners = ownersOf(processes, projects);
  return processes
    .filter((each) => pid === undefined || each.pid === pid)
    .slice(0, Math.min(limit, MAX_ROWS))
    .map((each) => ({
      ...identify(each, owners),
      cpuPct: each.cpuPct,
      memoryBytes: each.memoryBytes,
    }));
}
