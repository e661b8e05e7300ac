import { mkdirSync, unwatchFile, watch, watchFile, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { EMPTY_CONFIG, type Config } from './config';
import { CONFIG_FILE, readConfig, type ConfigReading } from './readConfig';

/** Lets an agent that starts on a broken file, as after a boot, still run its projects. */
const LAST_GOOD_FILE = '.config.last-good.yaml';

const SAVE_SETTLES_MS = 100;
/** Editors empty or move the file while they save, and believing that would stop every project. */
const EMPTINESS_SETTLES_MS = 1500;
/** A save through a symlink, as into a dotfiles repository, raises no event in this folder. */
const POLL_MS = 2000;

export interface ConfigWatcher {
  /** The last configuration without a mistake. */
  readonly current: Config;
  /** What is wrong with the file now. */
  readonly error: string | null;
  onChange(listener: () => void): void;
  close(): void;
}

export function watchConfig(home: string): ConfigWatcher {
  const path = join(home, CONFIG_FILE);
  const listeners: (() => void)[] = [];
  let timer: NodeJS.Timeout | undefined;

  function keepCopy(text: string) {
    try {
      writeFileSync(join(home, LAST_GOOD_FILE), text, { mode: 0o600 });
    } catch {
      // A full disk must not keep the fix that would clear it from being loaded.
    }
  }

  function accept(reading: ConfigReading) {
    if (reading.config) keepCopy(reading.text);
    const current = reading.config ?? watcher.current;
    if (reading.error === watcher.error && isDeepStrictEqual(current, watcher.current)) return;
    Object.assign(watcher, { current, error: reading.error });
    for (const listener of listeners) listener();
  }

  function after(ms: number, task: () => void) {
    clearTimeout(timer);
    timer = setTimeout(task, ms).unref();
  }

  function reloadSoon() {
    after(SAVE_SETTLES_MS, () => {
      const reading = readConfig(home);
      if (reading.config && !reading.text)
        after(EMPTINESS_SETTLES_MS, () => accept(readConfig(home)));
      else accept(reading);
    });
  }

  mkdirSync(home, { recursive: true, mode: 0o700 });
  const folderWatch = watch(home, { persistent: false }, (_event, file) => {
    if (file === CONFIG_FILE) reloadSoon();
  }).on('error', reloadSoon);
  watchFile(path, { persistent: false, interval: POLL_MS }, reloadSoon);

  const first = readConfig(home);
  const watcher: ConfigWatcher = {
    current: first.config ?? readConfig(home, LAST_GOOD_FILE).config ?? EMPTY_CONFIG,
    error: first.error,
    onChange: (listener) => void listeners.push(listener),
    close() {
      clearTimeout(timer);
      folderWatch.close();
      unwatchFile(path, reloadSoon);
    },
  };
  accept(first);
  return watcher;
}
