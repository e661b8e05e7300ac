import type { Battery, NetworkFacts, RestartFacts } from '@pomona/protocol';

/** What stays the same until the next boot. */
export interface Identity {
  hardwareId: string;
  bootId: string;
  name: string;
  model: string | undefined;
  osVersion: string;
}

export interface Disk {
  totalBytes: number;
  freeBytes: number;
}

export interface Vitals {
  uptimeSec: number;
  cpuPct: number | undefined;
  memoryPct: number | undefined;
  battery: Battery | undefined;
  disk: Disk;
}

export type WakeTarget = Pick<NetworkFacts, 'mac' | 'broadcast'>;

export type PowerEvent = 'sleep' | 'wake';

/** The computer under the agent: its facts, its power, and its local network. */
export interface Host {
  identity(): Promise<Identity>;
  vitals(): Promise<Vitals>;
  /** What could keep the Mac from coming back. Undefined on a system that is never restarted. */
  restartFacts(): Promise<RestartFacts | undefined>;
  /** Whether the address leads to this very computer. */
  serves(url: string): Promise<boolean>;
  /** Resolves once the system has taken the order, and rejects with its reason for refusing. */
  restart(): Promise<void>;
  /** How another Mac would reach this one with a wake packet. */
  network(): Promise<NetworkFacts | undefined>;
  sendWakePackets(target: WakeTarget): Promise<void>;
  /** Returns the function that ends the watch. */
  watchPower(listener: (event: PowerEvent) => void): () => void;
  /** A sleeping Mac runs for a moment now and then, with the display off, and sleeps on. */
  inDarkWake(): Promise<boolean>;
  /** Turns a dark wake into a full one. */
  wakeFully(): Promise<void>;
}
