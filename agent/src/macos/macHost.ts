import os from 'node:os';
import type { Host } from '../host';
import { sendWakePackets } from '../power/wakePackets';
import { isThisComputer } from '../system/addresses';
import { createCpuMeter, percent, readDisk } from '../system/vitals';
import { readBattery, readIdentity, readMemoryUsedBytes } from './facts';
import { readNetwork } from './network';
import { createDarkWakeCheck, wakeFully, watchPower } from './power';
import { orderRestart, readRestartFacts } from './restart';
import { runTool } from './tools';

/** `/` is the sealed system volume; people's files are here. */
const DATA_VOLUME = '/System/Volumes/Data';

export function createMacHost(): Host {
  const cpuPct = createCpuMeter();
  return {
    identity: () => readIdentity(runTool),
    async vitals() {
      const [disk, used, battery] = await Promise.all([
        readDisk(DATA_VOLUME),
        readMemoryUsedBytes(runTool),
        readBattery(runTool),
      ]);
      return {
        uptimeSec: Math.floor(os.uptime()),
        cpuPct: cpuPct(),
        memoryPct: used === undefined ? undefined : percent(used, os.totalmem()),
        battery,
        disk,
      };
    },
    restartFacts: () => readRestartFacts(runTool),
    serves: isThisComputer,
    restart: () => orderRestart(runTool),
    network: () => readNetwork(runTool, os.networkInterfaces()),
    sendWakePackets,
    watchPower,
    inDarkWake: createDarkWakeCheck(runTool),
    wakeFully,
  };
}
