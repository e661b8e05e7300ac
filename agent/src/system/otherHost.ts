import { readFile } from 'node:fs/promises';
import os from 'node:os';
import type { Host } from '../host';
import { sendWakePackets } from '../power/wakePackets';
import { isThisComputer } from './addresses';
import { fingerprint } from './fingerprint';
import { createCpuMeter, percent, readDisk } from './vitals';

export const ONLY_MACS_RESTART = `Pomona restarts only Macs, and this computer runs ${os.type()}.`;

const readLine = (path: string) =>
  readFile(path, 'utf8').then(
    (text) => text.trim(),
    () => '',
  );

/** Any system but macOS: true facts and projects, with no restart and no sleep. */
export function createOtherHost(): Host {
  const cpuPct = createCpuMeter();
  return {
    identity: async () => ({
      // Containers often have no machine id.
      hardwareId: fingerprint((await readLine('/etc/machine-id')) || os.hostname()),
      bootId: (await readLine('/proc/sys/kernel/random/boot_id')) || 'unknown',
      name: os.hostname(),
      model: `${os.type()} ${os.machine()}`,
      osVersion: `${os.type()} ${os.release()}`,
    }),
    vitals: async () => ({
      uptimeSec: Math.floor(os.uptime()),
      cpuPct: cpuPct(),
      memoryPct: percent(os.totalmem() - os.freemem(), os.totalmem()),
      battery: undefined,
      disk: await readDisk('/'),
    }),
    restartFacts: async () => undefined,
    serves: isThisComputer,
    restart: () => Promise.reject(new Error(ONLY_MACS_RESTART)),
    network: async () => undefined,
    sendWakePackets,
    watchPower: () => () => undefined,
    inDarkWake: async () => false,
    wakeFully: async () => undefined,
  };
}
