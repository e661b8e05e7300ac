import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { PowerEvent } from '../host';
import type { RunTool } from './tools';

const RESPAWN_MS = 10_000;
/** Time for the person who woke the Mac to start using it. */
const STAY_AWAKE_SEC = 300;

export function parsePowerEvent(line: string): PowerEvent | undefined {
  if (line.includes('...Sleeping...')) return 'sleep';
  if (line.includes('...HasPoweredOn...')) return 'wake';
  return undefined;
}

export function watchPower(listener: (event: PowerEvent) => void) {
  let watcher: ChildProcess;
  let respawn: NodeJS.Timeout | undefined;
  const watch = () => {
    const child = spawn('/usr/bin/pmset', ['-g', 'pslog'], { stdio: ['ignore', 'pipe', 'ignore'] });
    createInterface({ input: child.stdout }).on('line', (line) => {
      const event = parsePowerEvent(line);
      if (event) listener(event);
    });
    // 'close' follows a failed start too.
    child.on('error', () => undefined).on('close', () => (respawn = setTimeout(watch, RESPAWN_MS)));
    watcher = child;
  };
  watch();
  return () => {
    clearTimeout(respawn);
    watcher.removeAllListeners('close').kill();
  };
}

/**
 * Only a full wake lists Graphics. A Mac that has never listed it (one without a display may not)
 * counts as awake, since the other mistake would show it asleep for good.
 */
export function createDarkWakeCheck(run: RunTool) {
  let hasListedGraphics = false;
  return async () => {
    const { stdout } = await run('/usr/bin/pmset', ['-g', 'systemstate']);
    const capabilities = /Current System Capabilities are:(.*)/.exec(stdout)?.[1];
    if (capabilities === undefined) return false;
    const graphics = capabilities.includes('Graphics');
    hasListedGraphics ||= graphics;
    return hasListedGraphics && !graphics;
  };
}

/** -u counts as someone at the keyboard, and -i then holds off idle sleep. */
export async function wakeFully() {
  const args = ['-u', '-i', '-t', String(STAY_AWAKE_SEC)];
  const child = spawn('/usr/bin/caffeinate', args, { stdio: 'ignore' });
  child.unref();
  await once(child, 'spawn');
}
