import { LIMITS } from '@pomona/protocol';
import { expect } from 'vitest';
import { numbered, print, textsHeard } from '../server/logs/support';
import { test } from '../support/fixtures';
import { Phone } from '../support/phone';
import { startProxy } from './support/proxy';

test('a flooding agent is refused its excess, and its backlog holds up no other Mac', async ({
  server,
  owner,
  mac,
}) => {
  const flooder = await server.addMac(owner, { name: 'Flooder' });
  // With its row locked the backlog stands still, however fast this computer is.
  const lock = await server.ctx.pool.connect();
  await lock.query('begin');
  await lock.query('select from machines where id = $1 for update', [flooder.machineId]);

  const writes = 5 * server.ctx.pool.options.max;
  const backlog = numbered(0, LIMITS.waitingEvents).map((text, index) =>
    print(flooder, null, index < writes ? [text] : []),
  );
  try {
    expect(await print(flooder, null, ['one more'])).toMatchObject({ error: { code: 'too_many' } });
    const { id } = await owner.proposeAndConfirm({
      machineId: mac.machineId,
      kind: 'restart_machine',
    });
    await owner.commandReaches(id, 'succeeded');
  } finally {
    lock.release(true);
  }
  expect((await Promise.all(backlog)).filter(({ ok }) => !ok)).toEqual([]);
  expect(await flooder.heartbeat()).toEqual({ ok: true });
});

test('a stalled phone holds up nobody, is queued no more logs, and catches up', async ({
  server,
  owner,
  mac,
}) => {
  const link = await startProxy(server.url);
  const stalled = new Phone(link.url, owner);
  await stalled.connect();
  for (const phone of [owner, stalled])
    await phone.emit('logs:subscribe', { machineId: mac.machineId });
  const resume = link.stall();

  // 40 MB, which is several times what the system's socket buffers can take.
  const lines = numbered(0, 20_000).map((text) => text.padEnd(LIMITS.logLine));
  for (let from = 0; from < lines.length; from += 500)
    await print(mac, 'api', lines.slice(from, from + 500));
  const hasLastLine = (phone) => textsHeard(phone).at(-1) === lines.at(-1);
  await expect.poll(() => hasLastLine(owner)).toBe(true);
  expect(textsHeard(stalled)).toHaveLength(0);

  resume();
  await expect.poll(() => hasLastLine(stalled)).toBe(true);
  expect(textsHeard(stalled).length).toBeLessThan(lines.length * 0.75);
  expect(textsHeard(stalled).slice(-LIMITS.logTail)).toEqual(lines.slice(-LIMITS.logTail));
});
