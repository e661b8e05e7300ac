import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startAgent } from '@pomona/agent/agent';
import { pair } from '@pomona/agent/link/pair';
import { listProcesses } from '@pomona/agent/processes/processList';
import { expect, onTestFinished } from 'vitest';
import type { Phone } from '../../support/phone';
import { hostOn, restartsOf } from './host';

const configIn = (home: string) => ({
  projects: { api: { command: 'echo "Error: boom"; exit 1', cwd: home } },
  fixes: {
    tally: {
      command: 'echo $$ > pid; printf x >> runs; while [ -e hold ]; do sleep 0.05; done',
      cwd: home,
    },
  },
});

/** A paired folder for the real agent, with a project that crashes and a fix that counts its runs. */
export async function pairRealMac(owner: Phone, serverUrl: string) {
  const home = await mkdtemp(join(tmpdir(), 'pomona-faults-'));
  onTestFinished(() => rm(home, { recursive: true, force: true, maxRetries: 5 }));
  await writeFile(join(home, 'config.yaml'), JSON.stringify(configIn(home)));
  await writeFile(join(home, 'runs'), '');

  const { code } = await owner.call('POST /pairing-codes');
  const { machineId } = await pair({ home, host: hostOn(home), serverUrl, code });

  return {
    home,
    machineId,
    fix: { machineId, kind: 'apply_fix', args: { fix: 'tally' } } as const,
    restart: { machineId, kind: 'restart_machine' } as const,
    restarts: () => restartsOf(home),
    journal: async () => JSON.parse(await readFile(join(home, 'journal.json'), 'utf8')) as unknown,
    fixRuns: async () => (await readFile(join(home, 'runs'))).length,
    async fixIsAlive() {
      const pid = Number(await readFile(join(home, 'pid'), 'utf8'));
      return (await listProcesses()).some((process) => process.pid === pid);
    },
    /** Keeps the fix from finishing, until the returned function is called. */
    async holdFix() {
      await writeFile(join(home, 'hold'), '');
      return () => rm(join(home, 'hold'));
    },
    isHeardBy: (phone: Phone) =>
      expect
        .poll(() => phone.machine(machineId))
        .toMatchObject({ state: 'online', connected: true, projectsTotal: 1 }),
    /** Runs the agent in the test's own process. */
    async startAgent() {
      const agent = await startAgent({ home, host: hostOn(home) });
      onTestFinished(agent.stop);
      return agent;
    },
  };
}
