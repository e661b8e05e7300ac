import { visibleAccountIds, type Viewer } from '@pomona/protocol';
import { and, desc, inArray, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId } from '../db/rows';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { toCommand } from './record';
import { commands, type CommandRow } from './tables';

export const unknownCommand = () => new Refusal('not_found', 'There is no such action.');

const visibleTo = (viewer: Viewer) => inArray(commands.ownerAccountId, visibleAccountIds(viewer));

export async function visibleCommand(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<CommandRow> {
  const [command] = await ctx.db
    .select()
    .from(commands)
    .where(and(hasId(commands.id, id), visibleTo(viewer)));
  if (!command) throw unknownCommand();
  return command;
}

/** A team sees each other's commands, but only the one who proposed a command decides on it. */
export function requireProposer(viewer: Viewer, command: CommandRow): void {
  if (!visibleAccountIds(viewer).includes(command.ownerAccountId)) throw unknownCommand();
  if (command.requestedBy === viewer.id) return;
  throw new Refusal('not_found', `Only ${command.requestedByName} can decide on this action.`);
}

export const showCommand: RouteHandler<'GET /commands/:id'> = async (ctx, { caller, params }) =>
  toCommand(await visibleCommand(ctx, caller.viewer, params.id));

export const listCommands: RouteHandler<'GET /commands'> = async (
  ctx,
  { caller: { viewer }, query: { machineId, projectId, before, limit } },
) => {
  const last = before ? await visibleCommand(ctx, viewer, before) : undefined;
  const rows = await ctx.db
    .select()
    .from(commands)
    .where(
      and(
        visibleTo(viewer),
        machineId ? hasId(commands.machineId, machineId) : undefined,
        projectId ? hasId(commands.projectId, projectId) : undefined,
        last && lt(commands.seq, last.seq),
      ),
    )
    .orderBy(desc(commands.seq))
    .limit(limit);
  return rows.map(toCommand);
};
