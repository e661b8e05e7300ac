import { inTransaction } from '../db/transaction';
import { announce } from '../events';
import type { AgentHandler } from '../realtime/agents';
import { lockMachine } from './access';
import { notPaired } from './credentials';
import { changeMachine } from './record';
import { bestRelay, refreshRelays } from './relays';

/** Also sent in each dark wake, which corrects a Mac whose first report lost the race with sleep. */
export const receiveSleep: AgentHandler<'sleep'> = async (ctx, { machineId }) => {
  await inTransaction(ctx, async (ctx) => {
    const previous = await lockMachine(ctx, machineId);
    if (!previous) throw notPaired();
    if (previous.bootId === null) return;
    const machine = await changeMachine(ctx, machineId, {
      state: 'asleep',
      lastSeenAt: ctx.clock.now(),
      wakeRelayMachineId: bestRelay(),
    });
    await announce(ctx, 'machineSlept', { machine });
  });
  await refreshRelays(ctx);
};
