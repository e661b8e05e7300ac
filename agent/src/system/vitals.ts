import { statfs } from 'node:fs/promises';
import { cpus } from 'node:os';
import type { Disk } from '../host';

/** To one decimal, and never outside 0 to 100. */
export const percent = (part: number, whole: number) =>
  whole > 0 ? Math.min(100, Math.max(0, Math.round((part / whole) * 1000) / 10)) : 0;

/** APFS volumes share their container's free space, so what one volume holds says nothing. */
export const diskUsedPct = ({ totalBytes, freeBytes }: Disk) =>
  percent(totalBytes - freeBytes, totalBytes);

export async function readDisk(path: string): Promise<Disk> {
  const { blocks, bavail, bsize } = await statfs(path);
  return { totalBytes: blocks * bsize, freeBytes: bavail * bsize };
}

/** Each call gives the share of all cores that was busy since the call before, or since boot. */
export function createCpuMeter() {
  let before = { busy: 0, all: 0 };
  return () => {
    const now = { busy: 0, all: 0 };
    for (const { times } of cpus()) {
      const busy = times.user + times.nice + times.sys + times.irq;
      now.busy += busy;
      now.all += busy + times.idle;
    }
    if (now.all <= before.all) return undefined;
    const share = percent(now.busy - before.busy, now.all - before.all);
    before = now;
    return share;
  };
}
