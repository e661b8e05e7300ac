import { LIMITS, SECOND } from '@pomona/protocol';
import { expect } from 'vitest';
import { test as base } from '../../support/fixtures';
import { Phone } from '../../support/phone';
import { numbered, print, projectIdOf, textsHeard } from './support';

const test = base.extend({
  api: async ({ owner, mac }, use) => use({ projectId: await projectIdOf(owner, mac, 'api') }),
});

async function storedLines(server, { machineId }) {
  const sum =
    'select coalesce(sum(line_count), 0)::int as lines from log_batches where machine_id = $1';
  return (await server.ctx.pool.query(sum, [machineId])).rows[0].lines;
}

const watchHistory = (mac) => mac.heard('logs:watch').map(({ watching }) => watching);

test('the stored tail is the last 500 lines, and outlives the Mac', async ({
  server,
  owner,
  mac,
  api,
}) => {
  for (let from = 0; from < 2100; from += 70) await print(mac, 'api', numbered(from, 70));
  mac.disconnect();
  await server.advance(90 * SECOND);

  expect(await owner.emit('logs:subscribe', api)).toEqual({ ok: true });
  expect(textsHeard(owner)).toEqual(numbered(1600, 500));
  expect(owner.heard('log:line')[0][0]).toMatchObject({
    ...api,
    machineId: mac.machineId,
    level: 'info',
  });
  expect(await storedLines(server, mac)).toBeLessThan(2 * LIMITS.logTail);
});

test('subscribing in the middle of a stream gives no gap and no repeat', async ({
  owner,
  mac,
  api,
}) => {
  const sent = Array.from({ length: 300 }, (_, batch) => print(mac, 'api', numbered(batch * 7, 7)));
  await sent[10];
  await owner.emit('logs:subscribe', api);
  await Promise.all(sent);

  await expect.poll(() => textsHeard(owner).at(-1)).toBe('line 2099');
  const { length } = textsHeard(owner);
  expect(textsHeard(owner)).toEqual(numbered(2100 - length, length));
  expect(length).toBeGreaterThanOrEqual(LIMITS.logTail);
});

test('a line has the same id live and stored, so a reconnect repeats nothing', async ({
  owner,
  mac,
  api,
}) => {
  await owner.emit('logs:subscribe', api);
  await print(mac, 'api', ['one', 'two']);
  const live = await owner.waitFor('log:line', (lines) => lines.length > 0);
  await owner.emit('logs:subscribe', api);
  await print(mac, 'api', ['three']);
  await expect
    .poll(() => owner.heard('log:line'))
    .toMatchObject([[], live, live, [{ text: 'three' }]]);
});

test('the largest batch arrives whole', async ({ owner, mac, api }) => {
  await owner.emit('logs:subscribe', api);
  await print(mac, 'api', numbered(0, LIMITS.logBatch));
  await print(mac, 'api', numbered(LIMITS.logBatch, 1));
  await expect.poll(() => textsHeard(owner).length).toBe(LIMITS.logBatch + 1);
  expect(textsHeard(owner)).toEqual(numbered(0, LIMITS.logBatch + 1));
});

test('a Mac’s log holds its own lines and its projects’, and none crowds out another’s', async ({
  owner,
  mac,
  api,
}) => {
  await print(mac, 'api', ['from api']);
  await print(mac, 'web', numbered(0, 1500));
  await print(mac, null, ['from the agent']);

  await owner.emit('logs:subscribe', { machineId: mac.machineId });
  await owner.emit('logs:subscribe', api);
  const [whole, ofApi] = owner.heard('log:line');
  expect(whole.map(({ text }) => text)).toEqual([...numbered(1001, 499), 'from the agent']);
  expect(whole.at(-1).projectId).toBeNull();
  expect(ofApi).toMatchObject([{ text: 'from api' }]);
});

test('a batch sent again is stored once, and any text is stored', async ({ owner, mac, api }) => {
  const texts = ['x'.repeat(3000), 'nul \0 half \ud83d', '日本語 "quoted" \\'];
  await print(mac, 'api', texts, { batchId: 'a' });
  expect(await print(mac, 'api', texts, { batchId: 'a' })).toEqual({ ok: true });
  await owner.emit('logs:subscribe', api);
  expect(textsHeard(owner)).toEqual(['x'.repeat(2000), 'nul \ufffd half \ufffd', texts[2]]);
});

test('a project’s lines go with it, and later ones are refused', async ({ server, mac }) => {
  await print(mac, 'api', ['kept for now']);
  await mac.emit('projects', []);
  expect(await print(mac, 'api', ['late'])).toMatchObject({ error: { code: 'not_found' } });
  expect(await storedLines(server, mac)).toBe(0);
});

test('a batch that was on its way when its Mac was removed is refused', async ({ server, mac }) => {
  await server.ctx.pool.query('delete from machines where id = $1', [mac.machineId]);
  expect(await print(mac, null, ['late'])).toMatchObject({ error: { code: 'unpaired' } });
});

test('the agent is told of the first watcher and the last, also after it reconnects', async ({
  server,
  owner,
  mac,
  api,
}) => {
  const tablet = new Phone(server.url, owner);
  await tablet.connect();
  await owner.emit('logs:subscribe', api);
  await tablet.emit('logs:subscribe', { machineId: mac.machineId });
  await owner.emit('logs:unsubscribe', api);
  await print(mac, 'api', ['for the tablet']);
  await expect.poll(() => textsHeard(tablet)).toEqual(['for the tablet']);
  expect(textsHeard(owner)).toEqual([]);
  expect(watchHistory(mac)).toEqual([true]);

  mac.disconnect();
  await mac.start();
  tablet.disconnect();
  await expect.poll(() => watchHistory(mac)).toEqual([true, true, false]);
});

test('a stranger gets no lines, and a removed member no more', async ({
  server,
  owner,
  mac,
  api,
}) => {
  const stranger = await server.signUp();
  for (const source of [api, { machineId: mac.machineId }, { projectId: 'nonsense' }]) {
    expect(await stranger.emit('logs:subscribe', source)).toMatchObject({
      error: { code: 'not_found' },
    });
  }
  const member = await server.addMember(owner);
  await print(mac, 'api', ['shared']);
  await member.emit('logs:subscribe', api);
  await owner.call('DELETE /team/members/:id', { id: member.user.id });
  await print(mac, 'api', ['private']);
  await server.advance(5 * SECOND);

  await Promise.all([member.caughtUp(), mac.caughtUp()]);
  expect(textsHeard(member)).toEqual(['shared']);
  expect(watchHistory(mac)).toEqual([true, false]);
});

test('one socket follows a limited number of logs', async ({ server, owner }) => {
  const projects = numbered(0, LIMITS.logSubscriptions).map((name) => ({ name }));
  const { machineId } = await server.addMac(owner, { projects });
  for (const { id } of (await owner.machine(machineId)).projects)
    await owner.emit('logs:subscribe', { projectId: id });
  expect(owner.heard('log:line')).toHaveLength(LIMITS.logSubscriptions);
  expect(await owner.emit('logs:subscribe', { machineId })).toMatchObject({
    error: { code: 'too_many' },
  });
});
