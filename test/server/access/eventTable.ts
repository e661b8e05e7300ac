import { randomUUID } from 'node:crypto';
import type { agentEmits, phoneEmits } from '@pomona/protocol';
import { ownersThread } from './routeTable';
import type { World } from './world';

interface EventRow {
  /** As in the route table. A refused connection is 401. */
  answers: (number | 'ok')[];
  /** A well-formed payload, with every optional field. */
  payload: (world: World) => unknown;
}

const ok = 'ok';
const now = ({ server }: World) => server.clock.now().toISOString();

export const phoneEventTable: Record<keyof typeof phoneEmits, EventRow> = {
  'logs:subscribe': {
    answers: [401, 401, 401, 404, ok, ok, ok],
    payload: ({ projectId }) => ({ projectId }),
  },
  'logs:unsubscribe': {
    answers: [401, 401, 401, ok, ok, ok, ok],
    payload: ({ machineId }) => ({ machineId }),
  },
  'chat:ask': {
    answers: [401, 401, 401, 404, 404, 404, ok],
    payload: async (world) => ({
      threadId: (await ownersThread(world)).id,
      machineId: world.machineId,
      text: 'why is web down?',
      timeZone: 'Europe/Berlin',
    }),
  },
  'chat:retry': {
    // The owner gets past the access check, and learns that the thread has no question to retry.
    answers: [401, 401, 401, 404, 404, 404, 422],
    payload: async (world) => ({ threadId: (await ownersThread(world)).id }),
  },
};

const answers = [401, 401, ok, 401, 401, 401, 401];

export const agentEventTable: Record<keyof typeof agentEmits, EventRow> = {
  heartbeat: {
    answers,
    payload: (world) => ({
      ...world.mac.facts,
      diskUsedPct: 91,
      diskFreeBytes: 9e9,
      diskTotalBytes: 1e11,
      model: 'Mac Studio',
      agentVersion: '1.0.0',
      cpuPct: 5,
      memoryPct: 40,
      battery: { pct: 80, onBattery: false },
      restart: { ...world.mac.facts.restart, hostsServer: false, openApps: ['Notes'] },
      network: {
        lanId: 'office',
        mac: 'a4:83:e7:12:34:56',
        broadcast: '127.0.0.1',
        wifi: true,
        wakeOnLan: true,
      },
      certificates: [
        { name: 'shop.test', notBefore: now(world), notAfter: now(world), selfRenewing: true },
      ],
      fixes: [{ name: 'tidy', commandLine: 'true', for: 'disk_pressure' }],
      problems: [{ key: 'config', message: 'Line 3 is broken.' }],
    }),
  },
  projects: {
    answers,
    payload: (world) => [
      {
        name: randomUUID(),
        state: 'crashed',
        commandLine: 'npm run dev',
        lastExitCode: 1,
        ports: [3000],
        startedAt: now(world),
        cwd: '~/shop',
        pid: 811,
        exitedAt: now(world),
        portHolders: [{ port: 3000, pid: 812, name: 'node', startedAt: now(world) }],
      },
    ],
  },
  logs: {
    answers,
    payload: (world) => ({
      project: 'api',
      batchId: randomUUID(),
      lines: [{ ts: now(world), level: 'info', text: 'ready', skipped: 1 }],
    }),
  },
  sleep: { answers, payload: () => ({}) },
  'command:status': {
    answers,
    async payload({ owner, mac, machineId }) {
      mac.script = 'silent';
      const { inFlight } = await owner.machine(machineId);
      const { id } =
        inFlight[0] ?? (await owner.proposeAndConfirm({ machineId, kind: 'restart_machine' }));
      return { id, status: 'failed', message: 'Permission denied.' };
    },
  },
};
