import { WHOLE_MACHINE_KINDS } from '@pomona/protocol';
import type { Context } from '../context';
import type { ServerEvents } from '../events';
import { endCommand, lockCommand } from './lifecycle';
import { noteReturn } from './restart';

/** A wake and a restart both wait for their target's heartbeat. */
export async function followHeartbeat(ctx: Context, { machine }: ServerEvents['machineReported']) {
  const waiting = machine.inFlight.find(({ kind }) => WHOLE_MACHINE_KINDS.includes(kind));
  const locked = waiting && (await lockCommand(ctx, waiting.id));
  if (!locked) return;
  if (waiting.kind === 'wake')
    await endCommand(ctx, locked, 'succeeded', `${machine.name} is awake.`);
  else await noteReturn(ctx, locked);
}
