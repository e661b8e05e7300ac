import type { Heartbeat } from '@pomona/protocol';
import type { Phone } from '../../support/phone';
import type { TestServer } from '../../support/server';

export const HOME = { lanId: 'home', mac: 'a4:83:e7:12:34:56', broadcast: '127.0.0.1' };
export const OFFICE = { ...HOME, lanId: 'office' };

/** "Air", asleep at home, with its link down. */
export async function addSleeper(server: TestServer, owner: Phone, facts?: Partial<Heartbeat>) {
  const sleeper = await server.addMac(owner, { name: 'Air', facts: { network: HOME, ...facts } });
  await sleeper.sleep();
  sleeper.disconnect();
  await owner.waitFor(
    'machine:state',
    ({ id, state, connected }) => id === sleeper.machineId && state === 'asleep' && !connected,
  );
  return sleeper;
}
