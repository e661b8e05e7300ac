import { profiles } from '../../../dev/macs/profiles';
import { createSimulatedHost } from '../../../dev/macs/simulatedHost';

/** Every agent that runs in one folder sees the same boot, as it would on a real Mac. */
export function hostOn(home: string) {
  const { host, state } = createSimulatedHost(profiles.officeMini, () => {});
  state.bootId = home;
  return host;
}
