import type { Ack, RestartFacts } from '@pomona/protocol';
import type { AgentContext } from '../context';
import { messageOf } from '../system/errors';
import { createHeartbeatSource } from './heartbeat';

export type Reporter = ReturnType<typeof createReporter>;

/** Keeps the server's picture of this Mac true. Each report resolves to whether it was answered. */
export function createReporter(context: AgentContext, isAsleep: () => boolean) {
  const { link, logs, supervisor, note } = context;
  const source = createHeartbeatSource(context);
  let restartFacts: RestartFacts | undefined;
  let projectsOwed = true;
  let lastReport = Promise.resolve(false);

  function answered(what: string, ack: Ack | undefined) {
    if (ack && !ack.ok) note('error', `The server refused ${what}: ${ack.error.message}`);
    return ack !== undefined;
  }

  const sleep = async () => answered('the sleep report', await link.send('sleep', {}));

  async function presence() {
    if (isAsleep()) return sleep();
    const heartbeat = await source.read();
    // A heartbeat that followed the sleep report would undo it.
    if (isAsleep()) return sleep();
    const ack = await link.send('heartbeat', heartbeat);
    if (ack?.ok) restartFacts = heartbeat.restart ?? undefined;
    return answered('a heartbeat', ack);
  }

  async function projects() {
    projectsOwed = !answered('the projects', await link.send('projects', supervisor.list()));
    return !projectsOwed;
  }

  async function everything() {
    if (!(await presence()) || (projectsOwed && !(await projects()))) return false;
    void logs.flush();
    return true;
  }

  /** One at a time, or a report that was slow to gather could overwrite a newer one. */
  function report() {
    lastReport = lastReport.then(everything).catch((error: unknown) => {
      note('error', `Could not read this Mac’s state: ${messageOf(error)}`);
      return false;
    });
    return lastReport;
  }

  return {
    report,
    projects,
    sleep,
    greet() {
      projectsOwed = true;
      return report();
    },
    forgetSlowFacts: source.forgetSlowFacts,
    /** A report with even the slow facts read anew. */
    refresh() {
      source.forgetSlowFacts();
      return report();
    },
    /** What the server was last told, and so what Confirm showed. */
    reportedRestartFacts: () => restartFacts,
  };
}
