import { hasEnded, isInFlight, MINUTE, SECOND, TIMING, type Command } from '@pomona/protocol';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import type { TestServer } from '../../support/server';

/** Counts back from the newest command. */
const which = fc.constantFrom(0, 0, 0, 1, 2);

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(fc.constant('propose'), fc.constantFrom('api', 'web', 'fix', 'mac')),
  },
  { weight: 5, arbitrary: fc.tuple(fc.constant('confirm'), which) },
  fc.tuple(fc.constant('cancel'), which),
  {
    weight: 7,
    arbitrary: fc.tuple(
      fc.constant('report'),
      which,
      fc.constantFrom('sent', 'running', 'running', 'succeeded', 'succeeded', 'failed'),
    ),
  },
  fc.tuple(fc.constant('disconnect')),
  { weight: 2, arbitrary: fc.tuple(fc.constant('reconnect'), fc.constantFrom('boot 1', 'boot 2')) },
  {
    weight: 2,
    arbitrary: fc.tuple(
      fc.constant('jump'),
      fc.constantFrom(500, 20 * SECOND, 59_500, 3 * MINUTE, 11 * MINUTE),
    ),
  },
);

/** One Mac and its owner, with what each was told as they act in any order. */
async function stage(server: TestServer) {
  const owner = await server.signUp();
  const mac = await server.addMac(owner, {
    script: 'silent',
    projects: [{ name: 'api' }, { name: 'web' }],
    facts: { bootId: 'boot 1', fixes: [{ name: 'tidy', commandLine: 'brew cleanup' }] },
  });
  const { machineId } = mac;
  const [api, web] = (await owner.machine(machineId)).projects;
  const proposals = {
    api: { kind: 'restart_project', projectId: api.id },
    web: { kind: 'stop_project', projectId: web.id },
    fix: { kind: 'apply_fix', args: { fix: 'tidy' } },
    mac: { kind: 'restart_machine' },
  };
  const ids: string[] = [];
  const confirmedAt = new Map<string, number>();
  const cancelled = new Set<string>();
  const claimed = new Set<string>();
  const now = () => server.clock.now().getTime();
  const pick = (back: number) => ids.at(-1 - back) ?? 'none';
  const refused = ({ status }) => void expect([404, 409, 422]).toContain(status);
  const list = () => owner.call('GET /commands');
  let before: Command[] = [];
  const hadEnded = (id: string) =>
    before.some((command) => command.id === id && hasEnded(command.status));

  const steps = {
    propose: (target) =>
      owner.propose({ machineId, ...proposals[target] }).then(({ id }) => ids.push(id), refused),
    confirm: (back) =>
      owner
        .confirm(pick(back))
        .then(({ id }) => confirmedAt.set(id, confirmedAt.get(id) ?? now()), refused),
    cancel: (back) => owner.cancel(pick(back)).then(({ id }) => cancelled.add(id), refused),
    async report(back, status) {
      const id = pick(back);
      if (!mac.socket.connected || !(await mac.report(id, status)).ok || status !== 'running')
        return;
      expect(now() - confirmedAt.get(id), 'runs only soon after a confirm').toBeLessThan(
        TIMING.claim,
      );
      expect(hadEnded(id), 'runs after it ended').toBe(false);
      claimed.add(id);
    },
    disconnect: () => mac.disconnect(),
    async reconnect(bootId) {
      mac.disconnect();
      await mac.connect();
      await mac.heartbeat({ bootId });
    },
    jump: (ms) => server.advance(ms),
  };

  async function take([name, ...args]) {
    await steps[name](...args);
    if (mac.socket.connected) await mac.caughtUp();
    for (const { id } of mac.heard('command')) {
      expect(confirmedAt.has(id) && !cancelled.has(id), 'delivered only once confirmed').toBe(true);
      expect(claimed.has(id) || hadEnded(id), 'delivered after it ran or ended').toBe(false);
    }
    mac.forget();

    const after = await list();
    expect(after).toEqual(expect.arrayContaining(before.filter(({ status }) => hasEnded(status))));
    const inFlight = after.filter(({ status }) => isInFlight(status));
    expect(new Set(inFlight.map(({ projectId }) => projectId)).size).toBe(inFlight.length);
    if (inFlight.some(({ kind }) => kind === 'restart_machine')) expect(inFlight).toHaveLength(1);
    before = after;
  }

  async function finish() {
    await take(['jump', 16 * MINUTE]);
    expect(before.filter(({ status }) => !hasEnded(status))).toEqual([]);
    expect((await owner.machine(machineId)).inFlight).toEqual([]);
    await owner.caughtUp();
    for (const id of ids) {
      const starts = owner
        .heard('command:status')
        .filter((seen) => seen.id === id && seen.status === 'running');
      expect(starts).toHaveLength(claimed.has(id) ? 1 : 0);
    }
    mac.disconnect();
    owner.disconnect();
    return before;
  }
  return { take, finish };
}

test('in any order of events, no command is delivered unconfirmed, runs twice or late, or stays in flight', async ({
  server,
}) => {
  const endings = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const { take, finish } = await stage(server);
      for (const next of steps) await take(next);
      for (const { status } of await finish()) endings.add(status);
    }),
    { seed: 20260301, numRuns: 20 },
  );
  expect([...endings].sort()).toEqual(['expired', 'failed', 'rejected', 'succeeded']);
});
