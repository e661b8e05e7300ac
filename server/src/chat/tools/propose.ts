import { actsOnProject, COMMAND_KINDS, proposeBody, type CommandArgs } from '@pomona/protocol';
import * as z from 'zod/mini';
import { proposeCommand } from '../../commands/propose';
import type { Context } from '../../context';
import type { MachineRow } from '../../fleet/tables';
import { checked } from '../../http/input';
import { Refusal } from '../../http/refusal';
import { readArguments } from '../modelReply';
import { ask, projectNamed } from './lookups';
import { defineTool, withoutBlanks } from './tool';

const PROPOSABLE_KINDS = COMMAND_KINDS.filter((kind) => kind !== 'unpair_machine');

const looseArgs = z.pipe(
  z.transform((given) => withoutBlanks(readArguments(given) ?? {})),
  z.partial(z.object({ fix: z.string(), pid: z.coerce.number(), startedAt: z.string() })),
);

/** A model names a process by its pid alone, so the Mac is asked which process that is now. */
async function withStartTime(
  ctx: Context,
  machine: MachineRow,
  args: CommandArgs,
): Promise<CommandArgs> {
  if (args.pid === undefined || args.startedAt) return args;
  const processes = await ask(ctx, machine, { kind: 'processes', limit: 1, pid: args.pid });
  const startedAt = processes.find(({ pid }) => pid === args.pid)?.startedAt;
  if (!startedAt)
    throw new Refusal('not_found', `No process of the agent’s user has pid ${args.pid}.`);
  return { ...args, startedAt };
}

/** Chat's only way to a write. It ends at `proposed`, like a tap on any action button. */
export const proposeTool = defineTool({
  name: 'propose_command',
  description:
    'Show the user one action to approve or reject. It does not run it. Project actions need project; apply_fix needs args.fix; kill_process needs args.pid.',
  input: z.object({
    kind: z.enum(PROPOSABLE_KINDS),
    project: z.optional(z.string()),
    args: z.optional(looseArgs),
  }),
  activity: 'Preparing an action',
  async run(ctx, inquiry, { kind, project: name, args }) {
    const { asker, machine } = inquiry;
    if (inquiry.proposal)
      throw new Refusal('too_many', 'You already proposed an action. Now answer in words.');
    const project = name && actsOnProject(kind) ? await projectNamed(ctx, machine, name) : null;
    const proposal = checked(proposeBody, {
      machineId: machine.id,
      kind,
      projectId: project?.id,
      args,
    });
    if (kind === 'kill_process')
      proposal.args = await withStartTime(ctx, machine, proposal.args ?? {});
    inquiry.proposal = await proposeCommand(ctx, asker, proposal, 'chat');
    return { items: ['Proposed. It has not run: the user must approve it.'] };
  },
});
