import { LIMITS } from '@pomona/protocol';
import { expect } from 'vitest';
import { numbered, print, textsHeard } from '../server/logs/support';
import { test } from '../support/fixtures';
import { Phone } from '../support/phone';
import { startProxy } from './support/proxy';

test('a flooding agent is refused its excess, and another Mac’s command overtakes the rest', async ({
  server,
  owner,
  mac,
}) => {
  const flooder = await server.addMac(owner, { name: 'Flooder' });
  const outcomes = [];
  const flood = numbered(0, 2 * LIMITS.waitingEvents).map(async (text) => {
    const ack = await print(flooder, null, [text]);
    outcomes.push(ack.ok ? 'stored' : ack.error.code);
  });
  await expect.poll(() => outcomes.includes('too_many')).toBe(true);

  const { id } = await owner.proposeAndConfirm({
    machineId: mac.machineId,
    kind: 'restart_machine',
  });
  await owner.commandReaches(id, 'succeeded');
  expect(outcomes.length).toBeLessThan(flood.length);

  await Promise.all(flood);
  expect(new Set(outcomes)).toEqual(new Set(['stored', 'too_many']));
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
