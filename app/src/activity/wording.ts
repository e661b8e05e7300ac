import { isInFlight, type Command, type CommandKind, type CommandSource } from '@pomona/protocol';

const VERBS: Record<CommandKind, [asked: string, doing: string, done: string]> = {
  wake: ['wake', 'Waking', 'Woke'],
  restart_machine: ['restart', 'Restarting', 'Restarted'],
  start_project: ['start', 'Starting', 'Started'],
  stop_project: ['stop', 'Stopping', 'Stopped'],
  restart_project: ['restart', 'Restarting', 'Restarted'],
  kill_process: ['end', 'Ending', 'Ended'],
  apply_fix: ['apply', 'Applying', 'Applied'],
  unpair_machine: ['unpair', 'Unpairing', 'Unpaired'],
};

const ORIGINS: Record<CommandSource, string | null> = {
  manual: null,
  chat: 'from chat',
  alert: 'from an alert',
};

type Told = Pick<Command, 'kind' | 'status' | 'args' | 'machineName' | 'projectName'>;

function objectOf({ kind, args, machineName, projectName }: Told): string {
  if (kind === 'kill_process') return `process ${args.pid}`;
  return args.fix ?? projectName ?? machineName;
}

/** What was asked and how it ended, in a few words: "Restarted api", "Couldn’t wake Studio". */
export function describeOutcome(command: Told): string {
  const [asked, doing, done] = VERBS[command.kind];
  const object = objectOf(command);
  if (isInFlight(command.status)) return `${doing} ${object}`;
  switch (command.status) {
    case 'succeeded':
      return `${done} ${object}`;
    case 'failed':
      return `Couldn’t ${asked} ${object}`;
    case 'rejected':
      return `Chose not to ${asked} ${object}`;
    case 'expired':
      return `Request to ${asked} ${object} expired`;
    default:
      return `Proposed to ${asked} ${object}`;
  }
}

/** "You · from chat" */
export function describeRequester(
  command: Pick<Command, 'requestedBy' | 'requestedByName' | 'source'>,
  userId: string | undefined,
): string {
  const who = command.requestedBy === userId ? 'You' : command.requestedByName;
  return [who, ORIGINS[command.source]].filter(Boolean).join(' · ');
}
