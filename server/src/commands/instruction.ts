import {
  accessTo,
  killCommandLine,
  refusalOf,
  stopCommandLine,
  type CommandArgs,
  type CommandKind,
  type Viewer,
} from '@pomona/protocol';
import type { MachineRow } from '../fleet/tables';
import { Refusal } from '../http/refusal';
import type { ProjectRow } from '../projects/tables';

/** What someone wants done, with the present state of what it would act on. */
export interface Intent {
  kind: CommandKind;
  args: CommandArgs;
  machine: MachineRow;
  project: ProjectRow | null;
}

/** Exactly what would be done, and by which Mac. */
export interface Instruction {
  commandLine: string;
  args: CommandArgs;
  executorId: string;
}

const LOCAL_BROADCAST = '255.255.255.255';

const BY_KIND: Record<CommandKind, (intent: Intent) => Partial<Instruction>> = {
  restart_machine: ({ machine }) => ({ commandLine: machine.restart?.commandLine }),
  start_project: ({ project }) => ({ commandLine: project?.commandLine }),
  restart_project: ({ project }) => ({ commandLine: project?.commandLine }),
  stop_project: ({ project }) => ({ commandLine: stopCommandLine(project?.commandLine ?? '') }),
  unpair_machine: ({ machine }) => ({ commandLine: `unpair ${machine.name}` }),

  wake({ machine: { wakeMac, network, wakeRelayMachineId } }) {
    const args = { mac: wakeMac ?? network?.mac, broadcast: network?.broadcast ?? LOCAL_BROADCAST };
    const commandLine = `wake-on-lan ${args.mac} via ${args.broadcast}`;
    return { commandLine, args, executorId: wakeRelayMachineId ?? undefined };
  },

  kill_process({ args: { pid, startedAt } }) {
    if (!pid || !startedAt) {
      throw new Refusal('malformed', 'Name the process by its pid and startedAt.', 'args');
    }
    return { commandLine: killCommandLine(pid), args: { pid, startedAt } };
  },

  apply_fix({ machine, args: { fix } }) {
    if (!fix) throw new Refusal('malformed', 'Name the fix to apply.', 'args.fix');
    const declared = machine.fixes.find(({ name }) => name === fix);
    if (!declared) throw new Refusal('not_possible', `${machine.name} has no fix named “${fix}”.`);
    return { commandLine: declared.commandLine, args: { fix } };
  },
};

/**
 * Refuses an action that this user can't take now. Otherwise it spells the action out from what the
 * Mac itself declared: no text from a request ever becomes part of a command line.
 */
export function instructionFor(viewer: Viewer, intent: Intent): Instruction {
  const refusal = refusalOf(intent, accessTo(viewer, intent.machine));
  if (refusal) throw new Refusal(refusal.code, refusal.message);
  const {
    commandLine = '',
    args = {},
    executorId = intent.machine.id,
  } = BY_KIND[intent.kind](intent);
  return { commandLine, args, executorId };
}
