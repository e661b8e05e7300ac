import { mayOperate, type Access } from './access';
import type { CommandInFlight, CommandKind } from './commands';
import type { ErrorBody } from './errors';
import type { Machine } from './fleet';
import { MESSAGES } from './messages';
import type { Project, ProjectState } from './projects';

/** An action, and the state of what it would act on. */
export interface Action {
  kind: CommandKind;
  machine: Pick<Machine, 'name' | 'state' | 'restart' | 'wakeRelayMachineId' | 'inFlight'>;
  project?: Pick<Project, 'id' | 'name' | 'state'> | null;
}

const PROJECT_STATES_FOR: Partial<Record<CommandKind, readonly ProjectState[]>> = {
  start_project: ['stopped', 'crashed'],
  stop_project: ['running'],
  restart_project: ['running', 'crashed'],
};

/** These kinds conflict with everything else on their Mac. */
export const WHOLE_MACHINE_KINDS: readonly CommandKind[] = ['restart_machine', 'wake'];

export const actsOnProject = (kind: CommandKind): boolean => kind in PROJECT_STATES_FOR;

/** Whether an action's button is drawn at all. */
export function isOffered({ kind, machine, project }: Action): boolean {
  if (kind === 'wake') return machine.state === 'asleep';
  if (kind === 'restart_machine') return machine.state === 'online';
  const states = PROJECT_STATES_FOR[kind];
  return !states || (!!project && states.includes(project.state));
}

function conflicts({ kind, project }: Action, other: CommandInFlight): boolean {
  return (
    WHOLE_MACHINE_KINDS.includes(kind) ||
    WHOLE_MACHINE_KINDS.includes(other.kind) ||
    other.projectId === (project?.id ?? null)
  );
}

function restartObstacle({ name, restart }: Action['machine']): string | null {
  if (!restart) return `${name} can’t be restarted from Pomona: its agent doesn’t offer it.`;
  if (restart.permitted) return null;
  return `Restarting needs a sudo rule on ${name}. Run “node pomona-agent.mjs doctor” there for the line to add.`;
}

function obstacle(action: Action): string | null {
  const { kind, machine, project } = action;
  if (kind === 'wake') {
    if (!isOffered(action)) return `${machine.name} is not asleep.`;
    return machine.wakeRelayMachineId ? null : MESSAGES.noRelay;
  }
  if (machine.state !== 'online') return `${machine.name} is ${machine.state}.`;
  if (kind === 'restart_machine') return restartObstacle(machine);
  if (isOffered(action)) return null;
  return project ? `${project.name} is ${project.state}.` : 'Choose a project.';
}

/**
 * Why an action can't be taken now, or null if it can. The server enforces this on propose and on
 * confirm, and the app draws its buttons from it.
 */
export function refusalOf(action: Action, access: Access): ErrorBody | null {
  const readOnly: ErrorBody = { code: 'read_only', message: MESSAGES.readOnly };
  if (action.kind === 'unpair_machine') return access === 'own' ? null : readOnly;
  if (!mayOperate(access)) return readOnly;
  if (action.machine.inFlight.some((other) => conflicts(action, other))) {
    return { code: 'busy', message: MESSAGES.busy };
  }
  const message = obstacle(action);
  return message === null ? null : { code: 'not_possible', message };
}
