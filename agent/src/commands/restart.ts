import { MINUTE, type AgentCommand, type RestartFacts } from '@pomona/protocol';
import { pause, waitAtMost } from '../clock';
import { messageOf } from '../system/errors';
import { ONLY_MACS_RESTART } from '../system/otherHost';
import { requireConfirmedLine, type CommandContext, type Prepare } from './action';
import type { RestartRecord } from './journal';
import { countProjects, describeDuration, sentences } from './wording';

/** A project that will not stop may be the very reason for the restart. */
const STOP_PROJECTS_MS = MINUTE;
/** Any later and the Mac must have slept in between: nobody expects this restart any more. */
const ORDER_WITHIN_MS = 2 * MINUTE;
/** Leaves time to start the projects again and say so before the server's own deadline. */
const SHUTDOWN_MS = 5 * MINUTE;

const HAZARDS: [isPresent: (facts: RestartFacts) => boolean, news: string][] = [
  [({ fileVault }) => fileVault === true, 'FileVault is now on'],
  [({ startsAtBoot }) => startsAtBoot === false, 'the agent no longer starts at boot'],
  [({ meshWaitsForLogin }) => meshWaitsForLogin === true, 'Tailscale now waits for a login'],
];

/** Confirm showed facts that may be minutes old, so they are read again before anything stops. */
export const prepareRestart: Prepare = async (command, context) => {
  const { host, reporter } = context;
  const shown = reporter.reportedRestartFacts();
  const facts = await host.restartFacts();
  if (!facts) throw new Error(ONLY_MACS_RESTART);
  requireConfirmedLine(command, facts.commandLine);

  const unseen = shown && HAZARDS.find(([isPresent]) => isPresent(facts) && !isPresent(shown));
  if (facts.permitted && !unseen) return () => restart(command, context);

  await reporter.refresh();
  throw new Error(
    unseen
      ? `Not restarted: ${unseen[1]}, so the Mac may not come back by itself. Restart again to go ahead anyway.`
      : 'Not restarted: the sudo rule is missing. Run the agent’s doctor command on the Mac to get it.',
  );
};

/** From here on nothing waits for the server, which may be among the things that stop. */
async function restart(command: AgentCommand, context: CommandContext) {
  const { host, identity, clock, supervisor, journal, link, logs, note, stopping } = context;
  const record: RestartRecord = {
    bootId: identity.bootId,
    projects: supervisor.running(),
    beganAt: clock.now(),
  };
  const saveRecord = () => journal.record(command, { stage: 'restarting', restart: record });
  const unrecorded =
    'Not restarted: the agent could not write down what to start again. Is the disk full?';
  if (!saveRecord()) throw new Error(unrecorded);

  const stopped = supervisor.stopAll().catch((error: unknown) => note('warn', messageOf(error)));
  await waitAtMost(clock, STOP_PROJECTS_MS, stopped);
  if (stopping.aborted) return undefined;
  if (clock.now() - record.beganAt > ORDER_WITHIN_MS) {
    return giveUp('Not restarted: the Mac fell asleep first', record, context);
  }

  const count = record.projects.length;
  const message = sentences(
    count > 0 && `${countProjects(count)} stopped`,
    'Waiting for the Mac to come back',
  );
  void link.send('command:status', { id: command.id, status: 'running', message });
  note('info', 'Restarting now.');
  void logs.flush();

  record.orderedAt = clock.now();
  if (!saveRecord()) return giveUp(unrecorded, record, context);
  try {
    await host.restart();
  } catch (error) {
    return giveUp(`macOS refused to restart: ${messageOf(error)}`, record, context);
  }
  return concludeRestart(record, context);
}

/** Ends a restart from its record alone, so that it works the same in the agent that comes next. */
export async function concludeRestart(record: RestartRecord, context: CommandContext) {
  const { identity, clock, stopping } = context;
  if (identity.bootId !== record.bootId) {
    const took = describeDuration(clock.now() - record.beganAt);
    return sentences(`Back after ${took}`, ...(await startAgain(record, context)));
  }
  if (record.orderedAt === undefined) {
    return giveUp(
      'Interrupted: the agent stopped before it could restart the Mac',
      record,
      context,
    );
  }
  // A restart that works ends this process during the pause.
  await pause(clock, record.orderedAt + SHUTDOWN_MS - clock.now(), stopping);
  const cause = `macOS took the order, but had not restarted after ${describeDuration(SHUTDOWN_MS)}`;
  return giveUp(cause, record, context);
}

async function giveUp(cause: string, record: RestartRecord, context: CommandContext) {
  if (context.stopping.aborted) return undefined;
  throw new Error(sentences(cause, ...(await startAgain(record, context))));
}

async function startAgain({ projects }: RestartRecord, { supervisor }: CommandContext) {
  if (projects.length === 0) return [];
  const { started, failed } = await supervisor.startAll(projects);
  if (failed.length === 0) return [`${countProjects(started.length)} started again`];
  return [
    `${started.length} of ${countProjects(projects.length)} started again`,
    `Did not start: ${failed.join(', ')}`,
  ];
}
