import type { Machine, MachineState } from '@pomona/protocol';
import { byName } from './byName';
import { diskToneOf, transitionOf } from './looks';

export type FleetFilter = MachineState | 'all';

/** All that the list itself needs. It stays equal through a heartbeat, which redraws one row. */
export interface Overview {
  ids: string[];
  counts: Record<FleetFilter, number>;
}

/** Lowest first. A lost link is left out, because it comes and goes too often to move a row. */
function calmOf(machine: Machine): number {
  if (machine.state === 'unreachable' && !transitionOf(machine)) return 0;
  const { projectsCrashed, diskUsedPct, problems } = machine;
  if (projectsCrashed > 0 || diskToneOf(diskUsedPct) || problems.length > 0) return 1;
  return machine.state === 'asleep' ? 3 : 2;
}

/** Ignores case and accents, and the curly apostrophe that macOS puts in a computer's name. */
const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase();

export function overviewOf(fleet: Machine[], filter: FleetFilter, search: string): Overview {
  const counts = { all: fleet.length, online: 0, asleep: 0, unreachable: 0 };
  for (const { state } of fleet) counts[state] += 1;

  const words = plain(search).split(/\s+/).filter(Boolean);
  const ids = fleet
    .filter(({ state }) => filter === 'all' || state === filter)
    .filter(({ name, model }) =>
      words.every((word) => plain(`${name} ${model ?? ''}`).includes(word)),
    )
    .map((machine) => ({ id: machine.id, name: machine.name, calm: calmOf(machine) }))
    .sort((a, b) => a.calm - b.calm || byName(a, b) || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
  return { ids, counts };
}
