import { existsSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { startAgent, type Agent } from '@pomona/agent/agent';
import type { Host } from '@pomona/agent/host';
import { loadCredentials } from '@pomona/agent/link/credentials';
import { pair } from '@pomona/agent/link/pair';
import { listProcesses } from '@pomona/agent/processes/processList';
import { clearAbandoned } from '@pomona/agent/projects/restore';
import { SECOND } from '@pomona/protocol';
import type { MacProfile } from './profiles';
import { BUILD_CACHE, writeSampleFolder } from './sampleFolder';
import { createSimulatedClock } from './simulatedClock';
import { createSimulatedHost, simulatedLans, wakeChannel } from './simulatedHost';

const BUILD_CACHE_PCT = 12;
const SETTLE_LIMIT_MS = 20 * SECOND;
/** Long enough for the agent to notice that it was suspended. */
const SLEPT_MS = 11 * SECOND;

interface SimulatedMacOptions {
  serverUrl: string;
  home: string;
  profile: MacProfile;
  /** Without one, `home` must hold an earlier pairing. */
  pairingCode?: string;
  /** How long a restart keeps the Mac away. */
  rebootMs?: number;
}

export type SimulatedMac = Awaited<ReturnType<typeof startSimulatedMac>>;

/** Ends the projects that a stopped agent left running. */
export const endProjects = (home: string) => clearAbandoned(join(home, 'projects'), [], SECOND);

/** The real agent, with real projects, on a Mac that exists only in this process. */
export async function startSimulatedMac(options: SimulatedMacOptions) {
  const { serverUrl, profile, pairingCode, rebootMs = 6 * SECOND } = options;
  const home = resolve(options.home);
  const clock = createSimulatedClock();
  const unplugged = new AbortController();
  const mac = createSimulatedHost(profile, () => void inTurn(reboot));
  const buildCache = join(home, BUILD_CACHE);
  let fullDiskPct = profile.diskUsedPct;
  let agent: Agent | undefined;
  let lastChange: Promise<unknown> = Promise.resolve();

  const host: Host = {
    ...mac.host,
    vitals() {
      const cleared = existsSync(buildCache) ? 0 : BUILD_CACHE_PCT;
      mac.state.diskUsedPct = Math.max(0, fullDiskPct - cleared);
      return mac.host.vitals();
    },
  };

  /** Starting and stopping take a while, and must not overlap. */
  function inTurn(change: () => Promise<void>) {
    const done = lastChange.then(change);
    lastChange = Promise.allSettled([done]);
    return done;
  }

  /** Resolves once the server has heard from it, and its projects have started. */
  async function runAgent() {
    if (unplugged.signal.aborted) return;
    const running = (agent ??= await startAgent({ home, host, clock }));
    const starting = () => running.supervisor.list().some(({ state }) => state === 'starting');
    const limit = Date.now() + SETTLE_LIMIT_MS;
    while (Date.now() < limit && !unplugged.signal.aborted) {
      if (!starting() && (await running.report())) return;
      await delay(25);
    }
  }

  async function stopAgent() {
    await agent?.stop();
    agent = undefined;
  }

  async function reboot() {
    await stopAgent();
    await delay(rebootMs, undefined, { signal: unplugged.signal }).catch(() => undefined);
    mac.boot();
    await runAgent();
  }

  const hearWakePacket = () => mac.state.asleep && clock.jump(SLEPT_MS);

  await writeSampleFolder(home, profile);
  if (pairingCode) await pair({ home, host, serverUrl, code: pairingCode });
  await runAgent();
  simulatedLans.on(wakeChannel(profile.network), hearWakePacket);

  const heartbeat = async () => void (await agent?.report());

  return {
    machineId: loadCredentials(home, mac.state.hardwareId).machineId,
    /** Reports at once, as is needed after moving the server's clock. */
    heartbeat,
    /** The agent goes away, and the projects keep running. */
    silence: () => inTurn(stopAgent),
    resume: () => inTurn(runAgent),
    sleep() {
      mac.announce('sleep');
      return heartbeat();
    },
    wake() {
      mac.announce('wake');
      return inTurn(runAgent);
    },
    setDisk(pct: number) {
      mkdirSync(buildCache, { recursive: true });
      fullDiskPct = pct;
      return heartbeat();
    },
    async crash(project: string) {
      const pid = agent?.supervisor.list().find(({ name }) => name === project)?.pid;
      const processes = await listProcesses();
      const group = processes.find((entry) => entry.pid === pid)?.groupId;
      const program = processes.find(({ groupId, name }) => groupId === group && name !== 'sh');
      if (!program) throw new Error(`${profile.name} is not running a project called ${project}.`);
      process.kill(program.pid, 'SIGUSR2');
    },
    async stop() {
      unplugged.abort();
      simulatedLans.off(wakeChannel(profile.network), hearWakePacket);
      await inTurn(stopAgent);
      await endProjects(home);
    },
  };
}
