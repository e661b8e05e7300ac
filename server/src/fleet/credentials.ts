import { eq } from 'drizzle-orm';
import { hashToken } from '../accounts/secrets';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { Refusal } from '../http/refusal';
import { machines } from './tables';

export interface PairedAgent {
  machineId: string;
  ownerId: string;
  name: string;
  hardwareId: string;
  linkId: string | null;
}

const agentByToken = prepared((db) =>
  db
    .select({
      machineId: machines.id,
      ownerId: machines.ownerAccountId,
      name: machines.name,
      hardwareId: machines.hardwareId,
      linkId: machines.linkId,
    })
    .from(machines)
    .where(eq(machines.tokenHash, slot('tokenHash')))
    .prepare('agent_by_token'),
);

export const notPaired = () => new Refusal('unpaired', 'This Mac isn’t paired. Pair it again.');

export async function requireAgent(ctx: Context, token: unknown): Promise<PairedAgent> {
  if (typeof token !== 'string') throw notPaired();
  const [agent] = await agentByToken(ctx).execute({ tokenHash: hashToken(token) });
  if (!agent) throw notPaired();
  return agent;
}

/** Migration Assistant and cloned disks copy an agent's token to a Mac that was never paired. */
export function requireSameHardware(agent: PairedAgent, hardwareId: unknown): void {
  if (hardwareId === agent.hardwareId) return;
  throw new Refusal('wrong_hardware', 'These credentials belong to another Mac. Pair this one.');
}
