import { MINUTE, SECOND } from '@pomona/protocol';
import { listenersAmong } from '../processes/listeners';
import { listOwnProcesses } from '../processes/processList';
import { treeOfGroup } from '../processes/processTree';
import type { ProjectStatus } from './projectStatus';

/** Ports open soon after a start and then rarely change, so looks get rarer while nothing happens. */
const PAUSE_MS = { first: SECOND, longest: 5 * MINUTE };

async function look(statuses: ProjectStatus[]) {
  const runs = statuses.map(({ run }) => run);
  const seeksHolders = statuses.some(({ portsToKeepFree }) => portsToKeepFree.length > 0);
  if (!seeksHolders && !runs.some(Boolean)) return;

  const processes = await listOwnProcesses();
  const listeners = await listenersAmong(
    seeksHolders ? processes : runs.flatMap((run) => (run ? treeOfGroup(processes, run.pid) : [])),
  );
  // What was seen says nothing about a run that began meanwhile.
  const unchanged = statuses.filter(({ run }, index) => run === runs[index]);
  for (const status of unchanged) status.observe(processes, listeners);
}

interface PortWatchOptions {
  statuses(): ProjectStatus[];
  onLooked(): void;
  onError(error: unknown): void;
}

/** Keeps every project's ports and port holders current, with one ps and one lsof for all. */
export function watchPorts({ statuses, onLooked, onError }: PortWatchOptions) {
  let timer: NodeJS.Timeout | undefined;

  const lookNow = () => look(statuses()).then(onLooked, onError);

  function lookAfter(pauseMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      lookAfter(Math.min(pauseMs * 4, PAUSE_MS.longest));
      void lookNow();
    }, pauseMs).unref();
  }

  return {
    lookNow,
    lookOften: () => lookAfter(PAUSE_MS.first),
    close: () => clearTimeout(timer),
  };
}
