import type { Command, CommandKind, CommandSource } from '@pomona/protocol';

type Named = Pick<Command, 'kind' | 'args' | 'machineName' | 'projectName'>;

export const CONFIRM_WITHDRAWN =
  'Your confirmation didn’t reach the server, so it was cancelled. Nothing ran.';

const RESTART = { ask: 'Restart', doing: 'Restarting', done: 'Restarted' };

export const VERBS: Record<CommandKind, typeof RESTART> = {
  wake: { ask: 'Wake', doing: 'Waking', done: 'Woke' },
  restart_machine: RESTART,
  start_project: { ask: 'Start', doing: 'Starting', done: 'Started' },
  stop_project: { ask: 'Stop', doing: 'Stopping', done: 'Stopped' },
  restart_project: RESTART,
  kill_process: { ask: 'End', doing: 'Ending', done: 'Ended' },
  apply_fix: { ask: 'Run', doing: 'Running', done: 'Ran' },
  unpair_machine: { ask: 'Unpair', doing: 'Unpairing', done: 'Unpaired' },
};

export const SOURCES: Record<CommandSource, string> = {
  manual: 'from the app',
  chat: 'from chat',
  alert: 'from an alert',
};

function objectOf({ kind, args, machineName, projectName }: Named): string {
  if (kind === 'apply_fix') return args.fix ?? 'a fix';
  if (kind === 'kill_process') return `process ${args.pid}`;
  return projectName ?? machineName;
}

/** "Restart api" */
export const commandTitle = (command: Named) => `${VERBS[command.kind].ask} ${objectOf(command)}`;

/** "api on Studio" */
export const commandTarget = ({ machineName, projectName }: Named) =>
  projectName ? `${projectName} on ${machineName}` : machineName;

/** "Restart api?", "Restarting api", "Restarted api", "Couldn’t restart api" */
export function statusTitle(command: Named & Pick<Command, 'status'>): string {
  const { ask, doing, done } = VERBS[command.kind];
  const object = objectOf(command);
  switch (command.status) {
    case 'proposed':
      return `${ask} ${object}?`;
    case 'succeeded':
      return `${done} ${object}`;
    case 'failed':
      return `Couldn’t ${ask.toLowerCase()} ${object}`;
    case 'rejected':
    case 'expired':
      return `Didn’t ${ask.toLowerCase()} ${object}`;
    default:
      return `${doing} ${object}`;
  }
}
