import { MINUTE, type Heartbeat } from '@pomona/protocol';
import manifest from '../../package.json' with { type: 'json' };
import { createSurveyor } from '../certificates/surveyor';
import type { Clock } from '../clock';
import type { AgentContext } from '../context';
import { diskUsedPct } from '../system/vitals';

/** These facts take a dozen processes or a network to find, and seldom change. */
const SLOW_FACTS_MS = 5 * MINUTE;
/** A site that was still starting should not look broken for long. */
const UNREADABLE_RETRY_MS = MINUTE;
/** This soon after a boot, a site that does not answer is still starting. */
const STARTING_UP_SEC = 180;

function remember<T>(clock: Clock, read: () => Promise<T>, lifetime: (value: T) => number) {
  let kept: { value: Promise<T>; until: number } | undefined;
  return {
    get() {
      if (kept && clock.now() < kept.until) return kept.value;
      const reading = { value: read(), until: Infinity };
      reading.value.then(
        (value) => (reading.until = clock.now() + lifetime(value)),
        () => (reading.until = 0),
      );
      kept = reading;
      return reading.value;
    },
    forget: () => (kept = undefined),
  };
}

export function createHeartbeatSource(context: AgentContext) {
  const { host, identity, clock, config, serverUrl } = context;
  const settings = remember(
    clock,
    () => Promise.all([host.restartFacts(), host.serves(serverUrl()), host.network()]),
    () => SLOW_FACTS_MS,
  );
  const survey = remember(clock, createSurveyor(context), ({ problems }) =>
    problems.length > 0 ? UNREADABLE_RETRY_MS : SLOW_FACTS_MS,
  );

  async function read(): Promise<Heartbeat> {
    const [[restart, hostsServer, network], { certificates, problems }] = await Promise.all([
      settings.get(),
      survey.get(),
    ]);
    const { disk, ...vitals } = await host.vitals();
    const unreadable = problems
      .filter(({ kind }) => kind === 'file' || vitals.uptimeSec >= STARTING_UP_SEC)
      .map(({ key, message }) => ({ key, message }));
    return {
      bootId: identity.bootId,
      osVersion: identity.osVersion,
      model: identity.model,
      agentVersion: manifest.version,
      ...vitals,
      diskUsedPct: diskUsedPct(disk),
      diskFreeBytes: disk.freeBytes,
      diskTotalBytes: disk.totalBytes,
      restart: restart && { ...restart, hostsServer },
      network,
      certificates,
      fixes: config.current.fixes.map((fix) => ({
        name: fix.name,
        commandLine: fix.command,
        for: fix.for,
      })),
      problems: config.error
        ? [{ key: 'config', message: config.error }, ...unreadable]
        : unreadable,
    };
  }

  return {
    read,
    forgetSlowFacts() {
      settings.forget();
      survey.forget();
    },
  };
}
