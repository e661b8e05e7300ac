import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { SettingsError } from '@pomona/server/settings';
import { Advice } from './advice';
import { startBundler } from './bundler';
import { findLan, type Lan } from './lan';
import { PORTS, requireFreePorts } from './ports';
import { startControls } from './scenarios/controls';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD, seedAccounts } from './server/accounts';
import { ensureDevDatabase } from './server/database';
import { startDevServer } from './server/devServer';
import { startSampleFleet } from './server/sampleFleet';

const stopping = new AbortController();
const stopped = once(stopping.signal, 'abort');
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());
const cleanups: (() => PromiseLike<unknown>)[] = [];

function welcome(lan: Lan | null): string {
  return [
    `\nPomona is ready: http://localhost:${PORTS.app}`,
    ...(lan ? [`In Expo Go on your phone: exp://${lan.address}:${PORTS.app}`] : []),
    '\nSample logins:',
    ...Object.values(SAMPLE_ACCOUNTS).map(
      ({ email, about }) => `  ${email.padEnd(20)} password: ${SAMPLE_PASSWORD}   (${about})`,
    ),
    '\n"npm run scenario" crashes a project, silences a Mac and more. Ctrl-C stops everything.',
  ].join('\n');
}

async function develop() {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const lan = values.phone ? findLan() : null;
  await requireFreePorts();
  const databaseUrl = await ensureDevDatabase();
  console.log(
    'Starting the server, four simulated Macs and the app. The first time takes a minute.',
  );

  const bundler = startBundler(lan, stopping.signal);
  cleanups.push(() => bundler.ended);
  void bundler.ended.then(() => stopping.abort());

  const controls = await startControls();
  const server = await startDevServer(
    databaseUrl,
    { send: async (push) => controls.notify(push, push.token) },
    lan,
  );
  cleanups.push(server.close);

  const owner = await seedAccounts(server.ctx);
  const folder = join(import.meta.dirname, '../.cache/macs');
  const fleet = await startSampleFleet({ server, ownerId: owner.id, folder });
  cleanups.push(() => Promise.all([...fleet.values()].map((mac) => mac.stop())));
  controls.direct(fleet);

  await bundler.warm();
  console.log(welcome(lan));
  await stopped;
}

try {
  await develop();
} catch (error) {
  if (!stopping.signal.aborted) {
    console.error(
      error instanceof Advice || error instanceof SettingsError ? error.message : error,
    );
    process.exitCode = 1;
  }
}
stopping.abort();
for (const cleanup of cleanups.reverse()) await cleanup();
process.exit();
