import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { execaNode } from 'execa';
import { expoCli, quietExpo } from '../scripts/expo';
import type { Lan } from './lan';
import { PORTS } from './ports';

const LOCAL = `http://127.0.0.1:${PORTS.app}`;

/** The first page takes long to bundle, so it is fetched once before anyone is sent there. */
async function warm(signal: AbortSignal) {
  const fetchPage = () =>
    fetch(LOCAL, { signal, headers: { Accept: 'text/html' } }).catch(() => null);
  let page = await fetchPage();
  while (!page) page = await delay(250, null, { signal }).then(fetchPage);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(new URL(script, LOCAL), { signal })).arrayBuffer();
}

/** Runs Expo's bundler on the dev entry, on loopback unless a LAN is given. */
export function startBundler(lan: Lan | null, signal: AbortSignal) {
  const reach = lan ? '--lan' : '--localhost';
  const ended = execaNode(expoCli, ['start', reach, '--port', String(PORTS.app)], {
    cwd: join(import.meta.dirname, 'app'),
    env: {
      ...quietExpo,
      EXPO_PUBLIC_SERVER_URL: `http://${lan?.address ?? 'localhost'}:${PORTS.server}`,
      // Scenarios stay on loopback, where a phone can't follow their feed.
      EXPO_PUBLIC_PUSH_FEED: lan ? '' : `ws://127.0.0.1:${PORTS.scenarios}`,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    cancelSignal: signal,
    reject: false,
  });
  return { ended, warm: () => warm(signal) };
}
