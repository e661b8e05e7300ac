import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '@pomona/server/context';
import { issuePairingCode } from '@pomona/server/fleet/pairing';
import { profiles, type MacProfile } from '../macs/profiles';
import { endProjects, startSimulatedMac, type SimulatedMac } from '../macs/simulatedMac';
import { seedDiskHistory } from './diskHistory';

/** The simulated Macs, by name. */
export type SampleFleet = Map<string, SimulatedMac>;

interface Options {
  server: { url: string; ctx: Context };
  ownerId: string;
  /** Each Mac's agent gets a folder in this one. */
  folder: string;
}

/** Four Macs, one in each kind of trouble. Pairing again finds a Mac's record from an earlier run. */
export async function startSampleFleet({ server, ownerId, folder }: Options): Promise<SampleFleet> {
  const fleet: SampleFleet = new Map();

  async function start(profile: MacProfile, diskGrowthPct: number) {
    const home = join(folder, profile.name);
    await endProjects(home);
    await rm(home, { recursive: true, force: true });
    const { code } = await issuePairingCode(server.ctx, ownerId);
    const mac = await startSimulatedMac({
      serverUrl: server.url,
      home,
      profile,
      pairingCode: code,
    });
    await seedDiskHistory(server.ctx, mac.machineId, profile.diskUsedPct, diskGrowthPct);
    fleet.set(profile.name, mac);
    return mac;
  }

  await Promise.all([
    start(profiles.studio, 7).then((mac) => mac.crash('api')),
    start(profiles.officeMini, 2),
    start(profiles.travelAir, 1).then((mac) => mac.sleep()),
    start(profiles.ciRunner, -4).then((mac) => mac.silence()),
  ]);
  return fleet;
}
