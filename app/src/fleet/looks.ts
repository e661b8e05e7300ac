import {
  DISK_THRESHOLDS,
  WHOLE_MACHINE_KINDS,
  type CommandKind,
  type Machine,
  type MachineState,
} from '@pomona/protocol';
import { VERBS } from '@/commands/wording';
import type { IconName } from '@/components/Icon';
import { formatAgo } from '@/lib/time';
import type { Tone } from '@/theme';

interface Look {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const MACHINE_LOOKS: Record<MachineState, Look> = {
  online: { label: 'Online', tone: 'good' },
  asleep: { label: 'Asleep', tone: 'rest', icon: 'moon' },
  unreachable: { label: 'Unreachable', tone: 'bad', icon: 'cloud-offline' },
};

/** The restart or wake under way. While there is one, a Mac's silence is expected. */
export const transitionOf = ({ inFlight }: Machine) =>
  inFlight.find(({ kind }) => WHOLE_MACHINE_KINDS.includes(kind));

export function badgeOf(machine: Machine): Look {
  const transition = transitionOf(machine);
  if (!transition) return MACHINE_LOOKS[machine.state];
  return { label: VERBS[transition.kind].doing, tone: 'brand', icon: 'sync' };
}

const OBJECTS: Partial<Record<CommandKind, string>> = {
  apply_fix: 'a fix',
  kill_process: 'a process',
};

/** The link is down, but the silence is still too short to call the Mac unreachable. */
export const hasLostLink = (machine: Machine) =>
  machine.state === 'online' && !machine.connected && !transitionOf(machine);

/** What is going on that the badge doesn't say. */
export function remarkOn(machine: Machine): Look | null {
  if (hasLostLink(machine)) return { label: 'Link lost', tone: 'warn' };
  const kind = machine.inFlight[0]?.kind;
  if (!kind || transitionOf(machine)) return null;
  return { label: `${VERBS[kind].doing} ${OBJECTS[kind] ?? 'a project'}`, tone: 'brand' };
}

export function lastSeenOf(machine: Machine, now: number): string {
  const ago = formatAgo(machine.lastSeenAt, now);
  if (!machine.hasReported) return `Paired ${ago}`;
  return machine.state === 'online' ? `Seen ${ago}` : `Last seen ${ago}`;
}

export function machineIcon({ model }: Machine): IconName {
  if (model?.includes('Book')) return 'laptop-outline';
  return model?.includes('mini') ? 'cube-outline' : 'desktop-outline';
}

export function diskToneOf(usedPct: number): Tone | undefined {
  if (usedPct >= DISK_THRESHOLDS.critical) return 'bad';
  return usedPct >= DISK_THRESHOLDS.warning ? 'warn' : undefined;
}

export const UNREACHABLE_ADVICE = 'Check that it has power, is on your mesh and runs the agent.';
