import { MINUTE, RUN_TIME, SECOND } from '@pomona/protocol';
import type { Context } from '../../context';
import { projectsOf } from '../../projects/read';
import { askAgent } from '../../realtime/agentLink';
import type { Intent } from '../instruction';
import { effect, listed, preview, warning, type Preview } from './notes';

const LOOKUP_PATIENCE = 1.5 * SECOND;

export async function previewKill(ctx: Context, { machine, args }: Intent): Promise<Preview> {
  const { pid, startedAt = '' } = args;
  const isTarget = (process: { pid: number; startedAt: string }) =>
    process.pid === pid && Date.parse(process.startedAt) === Date.parse(startedAt);
  const askTheMac = async () =>
    (await askAgent(ctx, machine.id, { kind: 'processes', pid, limit: 1 }, LOOKUP_PATIENCE))?.find(
      isTarget,
    );

  const held = (await projectsOf(ctx, machine.id))
    .flatMap((row) => row.portHolders)
    .filter(isTarget);
  const ports = [...new Set(held.map(({ port }) => port))];
  const live = held.length === 0 ? await askTheMac() : undefined;
  const name = (held[0] ?? live)?.name;
  return preview('high', [
    name
      ? effect('process', `Ends ${name} (pid ${pid}) on ${machine.name}.`, [name, machine.name])
      : effect('process', `Ends process ${pid} on ${machine.name}, if it still runs.`, [
          machine.name,
        ]),
    ports.length > 0 && effect('ports', `Frees port ${listed(ports)}.`, ports.map(String)),
    !name && warning('process', `${machine.name} didn’t say which program this is.`),
    !!live?.project &&
      warning('projects', `It is part of ${live.project}, which may crash.`, [live.project]),
    warning('data', 'Whatever it hasn’t saved is lost.'),
  ]);
}

export const previewFix = (_ctx: Context, { machine, args: { fix = '' } }: Intent): Preview =>
  preview('medium', [
    effect('fix', `Runs ${fix}, as written in the configuration on ${machine.name}.`, [
      fix,
      machine.name,
    ]),
    effect(
      'data',
      `It may take up to ${RUN_TIME.apply_fix / MINUTE} minutes, and Pomona can’t undo it.`,
    ),
  ]);
