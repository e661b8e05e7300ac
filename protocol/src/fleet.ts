import * as z from 'zod/mini';
import type { Battery, DeclaredFix, NetworkFacts, Problem, RestartFacts } from './agent';
import type { Alert } from './alerts';
import type { CommandInFlight } from './commands';
import { codeField, exactText, idField, nameField, type Revised, type Timestamp } from './fields';
import { LIMITS } from './limits';
import type { Project } from './projects';

export const MACHINE_STATES = ['online', 'asleep', 'unreachable'] as const;
export type MachineState = (typeof MACHINE_STATES)[number];

export interface Machine extends Revised {
  ownerAccountId: string;
  name: string;
  state: MachineState;
  /** The time of pairing, until the first heartbeat. */
  lastSeenAt: Timestamp;
  /** Empty until the first heartbeat. */
  osVersion: string;
  uptimeSec: number;
  diskUsedPct: number;
  /** The online Mac that would wake this one. Kept live while this one is asleep. */
  wakeRelayMachineId: string | null;
  pairedAt: Timestamp;
  /** False until the first heartbeat. */
  hasReported: boolean;
  /** Whether the agent's link is up. It drops at once, while `state` waits out the silence. */
  connected: boolean;
  projectsRunning: number;
  projectsCrashed: number;
  projectsTotal: number;
  inFlight: CommandInFlight[];
  /** Such as "Mac Studio". */
  model: string | null;
  agentVersion: string | null;
  cpuPct: number | null;
  memoryPct: number | null;
  diskFreeBytes: number | null;
  diskTotalBytes: number | null;
  battery: Battery | null;
  restart: RestartFacts | null;
  lastRestartSec: number | null;
  network: NetworkFacts | null;
  /** The owner's choice of relay; null lets the server choose. */
  pinnedRelayId: string | null;
  /** The owner's choice of hardware address to wake; null uses the reported one. */
  wakeMac: string | null;
  fixes: DeclaredFix[];
  problems: Problem[];
}

export interface DiskSample {
  ts: Timestamp;
  diskUsedPct: number;
}

export interface MachineDetail extends Machine {
  projects: Project[];
  recentAlerts: Alert[];
  /** The last 24 hours, oldest first. */
  diskHistory: DiskSample[];
}

export interface PairingCode {
  code: string;
  expiresAt: Timestamp;
}

function normalizeMac(typed: string): string {
  const text = typed.trim().toLowerCase();
  if (!/[:\s-]/.test(text)) return text.replaceAll('.', '').replace(/..(?=.)/g, '$&:');
  // macOS prints addresses without leading zeros.
  return text
    .split(/[:\s-]+/)
    .map((octet) => octet.replace(/^.$/, '0$&'))
    .join(':');
}

/** A hardware address in any usual spelling, as lower-case pairs with colons. */
export const macAddressField = exactText(64).check(
  z.overwrite(normalizeMac),
  z.regex(/^([0-9a-f]{2}:){5}[0-9a-f]{2}$/, 'Enter six pairs, like a4:83:e7:12:34:56.'),
);

export const hardwareIdField = exactText(200).check(z.minLength(1));
export const machineNameField = nameField(LIMITS.machineName);

export const pairBody = z.object({
  code: codeField,
  name: machineNameField,
  hardwareId: hardwareIdField,
});

export const updateMachineBody = z.object({
  name: z.optional(machineNameField),
  pinnedRelayId: z.nullish(idField),
  wakeMac: z.nullish(macAddressField),
});
