import { hostname } from 'node:os';
import type { Battery } from '@pomona/protocol';
import type { Identity } from '../host';
import { fingerprint } from '../system/fingerprint';
import type { RunTool } from './tools';

export async function readIdentity(run: RunTool): Promise<Identity> {
  const [platform, boot, name, hardware, version] = await Promise.all([
    run('/usr/sbin/ioreg', ['-rd1', '-c', 'IOPlatformExpertDevice']),
    // Unlike the boot time, this does not shift when the clock is corrected.
    run('/usr/sbin/sysctl', ['-n', 'kern.bootsessionuuid']),
    run('/usr/sbin/scutil', ['--get', 'ComputerName']),
    run('/usr/sbin/system_profiler', ['SPHardwareDataType', '-json']),
    run('/usr/bin/sw_vers'),
  ]);
  const uuid = /"IOPlatformUUID" = "([^"]+)"/.exec(platform.stdout)?.[1];
  const bootId = /^[0-9A-F-]{36}$/i.exec(boot.stdout.trim())?.[0];
  // A guess at either would pass for other hardware, or for a restart that never happened.
  if (!uuid) throw new Error(`macOS did not give this Mac's hardware id. ${platform.problem}`);
  if (!bootId) throw new Error(`macOS did not give this boot's id. ${boot.problem}`);
  const release = /^ProductVersion:\s*(\S+)/m.exec(version.stdout)?.[1];
  return {
    hardwareId: fingerprint(uuid),
    bootId,
    name: name.stdout.trim() || hostname().replace(/\.local$/, ''),
    model: /"machine_name"\s*:\s*"([^"]+)"/.exec(hardware.stdout)?.[1],
    osVersion: release ? `macOS ${release}` : 'macOS',
  };
}

/** Activity Monitor's "Memory Used". Node's own figure counts the file cache as used. */
export async function readMemoryUsedBytes(run: RunTool) {
  const { stdout } = await run('/usr/bin/vm_stat');
  const figure = (label: string) => Number(new RegExp(`${label}\\s+(\\d+)`).exec(stdout)?.[1]);
  const pages =
    figure('Anonymous pages:') -
    figure('Pages purgeable:') +
    figure('Pages wired down:') +
    figure('Pages occupied by compressor:');
  const bytes = pages * figure('page size of');
  return Number.isNaN(bytes) ? undefined : bytes;
}

export async function readBattery(run: RunTool): Promise<Battery | undefined> {
  const { stdout } = await run('/usr/bin/pmset', ['-g', 'batt']);
  const charge = /InternalBattery.*?(\d+)%/.exec(stdout)?.[1];
  if (charge === undefined) return undefined;
  return {
    pct: Math.min(100, Number(charge)),
    onBattery: stdout.includes("Now drawing from 'Battery Power'"),
  };
}
