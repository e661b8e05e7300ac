import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { profiles } from '../../../dev/macs/profiles';
import { createSimulatedHost } from '../../../dev/macs/simulatedHost';

export const restartsOf = (home: string) =>
  readFileSync(join(home, 'restarts'), { flag: 'a+' }).length;

/** Every agent that runs in one folder sees the same boot, until one of them orders a restart. */
export function hostOn(home: string, shutDown = () => {}) {
  const { host, state } = createSimulatedHost(profiles.officeMini, () => {
    appendFileSync(join(home, 'restarts'), 'x');
    shutDown();
  });
  state.bootId = `${home} ${restartsOf(home)}`;
  return host;
}
