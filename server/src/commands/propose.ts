import {
  TIMING,
  WHOLE_MACHINE_KINDS,
  type Command,
  type CommandSource,
  type Me,
  type Proposal,
} from '@pomona/protocol';
import { and, eq } from 'drizzle-orm';
import { assertAlertOn } from '../alerts/queries';
import { shifted } from '../clock';
import type { Context } from '../context';
import { hasId, onlyRow } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { announce } from '../events';
import { lockMachine, unknownMachine, visibleMachine } from '../fleet/access';
import { unknownProject } from '../projects/read';
import { projects } from '../projects/tables';
import { instructionFor } from './instruction';
import { previewOf } from './preview';
import { publishCommand, toCommand } from './record';
import { commands } from './tables';

async function targetProject(ctx: Context, { kind, machineId, projectId }: Proposal) {
  if (!projectId || kind === 'unpair_machine' || WHOLE_MACHINE_KINDS.includes(kind)) return null;
  const [project] = await ctx.db
    .select()
    .from(projects)
    .where(and(hasId(projects.id, projectId), eq(projects.machineId, machineId)));
  if (!project) throw unknownProject();
  return project;
}

/** Stores a command with its preview. Nothing happens on any Mac until its proposer confirms it. */
export async function proposeCommand(
  ctx: Context,
  viewer: Me,
  proposal: Proposal,
  source: CommandSource,
): Promise<Command> {
  const machine = await visibleMachine(ctx, viewer, proposal.machineId);
  const project = await targetProject(ctx, proposal);
  if (proposal.alertId) await assertAlertOn(ctx, machine.id, proposal.alertId);
  const intent = { kind: proposal.kind, args: proposal.args ?? {}, machine, project };
  const instruction = instructionFor(viewer, intent);
  const preview = await previewOf(ctx, intent, instruction);

  return inTransaction(ctx, async (ctx) => {
    // Unpairing must either see this command, and expire it, or have come first.
    if (!(await lockMachine(ctx, machine.id))) throw unknownMachine();
    const now = ctx.clock.now();
    const command = onlyRow(
      await ctx.db
        .insert(commands)
        .values({
          ...instruction,
          ...preview,
          kind: intent.kind,
          ownerAccountId: machine.ownerAccountId,
          machineId: machine.id,
          machineName: machine.name,
          projectId: project?.id,
          projectName: project?.name,
          source,
          alertId: proposal.alertId,
          requestedBy: viewer.id,
          requestedByName: viewer.displayName,
          createdAt: now,
          deadlineAt: shifted(now, TIMING.proposal),
        })
        .returning(),
    );
    publishCommand(ctx, command);
    await announce(ctx, 'commandProposed', { command });
    return toCommand(command);
  });
}
