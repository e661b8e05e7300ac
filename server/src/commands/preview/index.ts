import type { CommandKind } from '@pomona/protocol';
import type { Context } from '../../context';
import type { Instruction, Intent } from '../instruction';
import { previewRestart, previewUnpair, previewWake } from './machine';
import type { Preview } from './notes';
import { previewProjectAction } from './project';
import { previewFix, previewKill } from './remedy';

type Previewer = (
  ctx: Context,
  intent: Intent,
  instruction: Instruction,
) => Preview | Promise<Preview>;

/** What Confirm says about each kind of command. */
export const PREVIEWERS: Record<CommandKind, Previewer> = {
  restart_machine: previewRestart,
  wake: previewWake,
  unpair_machine: previewUnpair,
  start_project: previewProjectAction,
  stop_project: previewProjectAction,
  restart_project: previewProjectAction,
  kill_process: previewKill,
  apply_fix: previewFix,
};
