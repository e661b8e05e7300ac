import { DAY, HOUR, SECOND, TIMING } from '@pomona/protocol';
import { profiles } from '../../../dev/macs/profiles';
import { seedDiskHistory } from '../../../dev/server/diskHistory';
import { pairScriptedAgent, RESTARTABLE } from '../../support/scriptedAgent';

/** Forty characters, in three scripts. */
export const LONG_NAME = '東京オフィス Сборочный сервер Mac Studio Ultra';
const LONG_PROJECT = 'customer-notifications-delivery-worker';

const LINES = [
  ['info', 'Listening on http://localhost:3000'],
  ['info', 'GET /orders?status=open&page=2 200 in 12 ms'],
  ['warn', 'Slow query took 840 ms: select * from orders where customer = $1'],
  ['info', '注文 1042 を受け付けました'],
  ['error', 'Error: listen EADDRINUSE: address already in use :::3000'],
];

function factsOf({ uptimeMs, diskTotalBytes, diskUsedPct, restart, ...profile }) {
  return {
    ...profile,
    diskTotalBytes,
    diskUsedPct,
    diskFreeBytes: (diskTotalBytes * (100 - diskUsedPct)) / 100,
    uptimeSec: uptimeMs / SECOND,
    agentVersion: '1.0.0',
    restart: { ...RESTARTABLE, ...restart },
    certificates: [],
    fixes: [{ name: 'clear-caches', commandLine: 'rm -rf ~/Library/Caches', for: 'disk_pressure' }],
  };
}

/** A Mac in each state, an alert of each type, and names as awkward as the limits allow. */
export async function addFleet(server, owner) {
  const at = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
  const running = (name, ports) => ({ name, ports, pid: 4821, startedAt: at(-4 * HOUR) });
  const add = (profile, name, projects) =>
    server.addMac(owner, { name, facts: factsOf(profile), projects });

  const silent = await add(profiles.ciRunner, 'CI Runner', [running('runner', [])]);
  silent.disconnect();
  await server.advance(TIMING.silence);

  const asleep = await add(profiles.travelAir, 'Travel Air', [{ name: 'blog', state: 'stopped' }]);
  await asleep.sleep();

  const studio = await add(profiles.studio, 'Studio', [
    { ...running('api', [3000]), cwd: '/Users/dev/code/api' },
    running('web', [5173]),
    { name: 'worker', state: 'stopped' },
  ]);
  await seedDiskHistory(server.ctx, studio.machineId, profiles.studio.diskUsedPct, 7);
  const lines = Array.from({ length: 12 }, () => LINES).flat();
  await studio.emit('logs', {
    project: 'api',
    lines: lines.map(([level, text], index) => ({ level, text, ts: at(index * SECOND) })),
  });
  await studio.setProject({
    name: 'api',
    state: 'crashed',
    pid: null,
    lastExitCode: 1,
    exitedAt: at(lines.length * SECOND),
    portHolders: [{ port: 3000, pid: 912, name: 'node', startedAt: at(-DAY) }],
  });

  const awkward = await add(profiles.officeMini, LONG_NAME, [
    {
      ...running(LONG_PROJECT, [3000, 3001, 8080, 9229, 24678]),
      commandLine: 'node /Users/dev/code/platform/services/notifications/dist/worker.js --watch',
    },
  ]);
  await awkward.heartbeat({
    certificates: [
      { name: 'checkout.staging.example.com', notBefore: at(-80 * DAY), notAfter: at(10 * DAY) },
    ],
    problems: [{ key: 'config', message: 'config.yaml, line 4: “comand” is not a key.' }],
  });

  const unheard = await pairScriptedAgent(owner, { name: 'New Mini' });
  await server.settled();

  const details = await Promise.all([studio, awkward].map((mac) => owner.machine(mac.machineId)));
  const [api, web, worker, long] = ['api', 'web', 'worker', LONG_PROJECT].map((wanted) =>
    details.flatMap(({ projects }) => projects).find(({ name }) => name === wanted),
  );
  const alerts = await owner.call('GET /alerts');
  return {
    ...{ silent, asleep, studio, awkward, unheard },
    projects: { api, web, worker, long },
    alerts: Object.fromEntries(alerts.map((alert) => [alert.type, alert])),
  };
}
