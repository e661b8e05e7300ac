import { SECOND, TIMING, type CommandKind } from '@pomona/protocol';
import type { Context } from '../../context';
import type { Instruction, Intent } from '../instruction';
import { previewRestart, previewUnpair, previewWake } from './machine';
import { preview, warning, type Preview } from './notes';
import { previewProjectAction } from './project';
import { previewFix, previewKill } from './remedy';

type Previewer = (
  ctx: Context,
  intent: Intent,
  instruction: Instruction,
) => Preview | Promise<Preview>;

const PREVIEWERS: Record<CommandKind, Previewer> = {
  restart_machine: previewRestart,
  wake: previewWake,
  unpair_machine: previewUnpair,
  start_project: previewProjectAction,
  stop_project: previewProjectAction,
  restart_project: previewProjectAction,
  kill_process: previewKill,
  apply_fix: previewFix,
};

/** What Confirm says about a command. */
export async function previewOf(
  ctx: Context,
  intent: Intent,
  instruction: Instruction,
): Promise<Preview> {
  const {
    kind,
    machine: { name, state, linkId },
  } = intent;
  const { risk, notes } = await PREVIEWERS[kind](ctx, intent, instruction);
  const awaitsLink = state === 'online' && linkId === null && kind !== 'unpair_machine';
  const lostLink = `The link to ${name} is down. This runs only if it is back within ${TIMING.claim / SECOND} s.`;
  return preview(risk, [...notes, awaitsLink && warning('network', lostLink, [name])]);
}
