import { inTransaction } from '../db/transaction';
import { announce } from '../events';
import type { AgentHandler } from '../realtime/agents';
import { lockMachine } from './access';
import { notPaired } from './credentials';
import { changeMachine } from './record';
import { bestRelay, refreshRelaysAround } from './relays';

/** Also sent in each dark wake, which corrects a Mac whose first report lost the race with sleep. */
export const receiveSleep: AgentHandler<'sleep'> = async (ctx, { machineId }) => {
  const sleeper = await inTransaction(ctx, async (ctx) => {
    const previous = await lockMachine(ctx, machineId);
    if (!previous) throw notPaired();
    if (previous.bootId === null) return null;
    const machine = await changeMachine(ctx, machineId, {
      state: 'asleep',
      lastSeenAt: ctx.clock.now(),
      wakeRelayMachineId: bestRelay(),
    });
    await announce(ctx, 'machineSlept', { machine });
    return machine;
  });
  if (sleeper) await refreshRelaysAround(ctx, sleeper);
};
