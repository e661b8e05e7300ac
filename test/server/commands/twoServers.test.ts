import { isInFlight, SECOND } from '@pomona/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { Phone } from '../../support/phone';
import { startTestServer } from '../../support/server';

async function startPair() {
  const env = { CLUSTER: 'true' };
  const first = await startTestServer({ env });
  const second = await startTestServer({ env, clock: first.clock, databaseUrl: first.databaseUrl });
  onTestFinished(async () => {
    await second.close();
    await first.close();
  });
  const here = await first.signUp();
  const mac = await first.addMac(here, { script: 'silent' });
  const restart = { machineId: mac.machineId, kind: 'restart_machine' } as const;
  return { first, here, there: new Phone(second.url, here), mac, restart };
}

test('confirms that race on two servers leave one in flight, which is resent until it is claimed', async () => {
  const { first, here, there, mac, restart } = await startPair();
  const proposed = await Promise.all(Array.from({ length: 10 }, () => here.propose(restart)));
  const outcomes = await Promise.all(
    proposed.flatMap(({ id }) =>
      [there, here].map((phone) => phone.confirm(id).catch((error) => error)),
    ),
  );
  expect(new Set(outcomes.map(({ status }) => status))).toEqual(new Set(['confirmed', 409]));
  const inFlight = (await here.call('GET /commands')).filter(({ status }) => isInFlight(status));
  expect(inFlight).toHaveLength(1);

  await first.advance(5 * SECOND);
  await mac.waitFor('command');
  mac.forget();
  mac.script = 'hang';
  await first.advance(5 * SECOND);
  await here.commandReaches(inFlight[0].id, 'running');
  expect(new Set(mac.heard('command').map(({ id }) => id))).toEqual(new Set([inFlight[0].id]));
});
