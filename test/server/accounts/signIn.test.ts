import { DAY, MESSAGES } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { callRoute, Phone } from '../../support/phone';
import { PASSWORD } from '../../support/server';

const SIGNED_OUT = { status: 401, code: 'unauthenticated' };

async function signInAgain({ serverUrl, user }: Phone, changes = {}) {
  const body = { email: user.email, password: PASSWORD, deviceName: 'iPad', ...changes };
  const phone = new Phone(serverUrl, await callRoute(serverUrl, 'POST /auth/login', { body }));
  await phone.connect();
  return phone;
}

async function expectSignedOut(phone: Phone) {
  await expect(phone.call('GET /me')).rejects.toMatchObject(SIGNED_OUT);
  await expect.poll(() => phone.socket.connected).toBe(false);
}

test('a wrong password and an unknown address get the same answer', async ({ owner }) => {
  const answer = { status: 401, code: 'wrong_credentials', message: MESSAGES.wrongCredentials };
  await expect(signInAgain(owner, { password: 'wrong' })).rejects.toMatchObject(answer);
  await expect(signInAgain(owner, { email: 'nobody@example.com' })).rejects.toMatchObject(answer);
  const again = await signInAgain(owner, { email: ` ${owner.user.email.toUpperCase()} ` });
  expect(again.user).toEqual(owner.user);
});

test('the database holds an argon2id hash and no token', async ({ server, owner }) => {
  const { rows } = await server.ctx.pool.query(
    'select * from users join sessions on user_id = users.id where users.id = $1',
    [owner.user.id],
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(JSON.stringify(rows)).not.toContain(owner.token);
  await expect(owner.call('GET /me', { token: rows[0].token_hash })).rejects.toMatchObject(
    SIGNED_OUT,
  );
  expect(JSON.stringify(await owner.call('GET /me'))).not.toContain('argon2');
});

test('a sign-in lasts while it is used, and ends after 30 idle days', async ({ server, owner }) => {
  owner.disconnect();
  for (let month = 0; month < 2; month++) {
    await server.advance(29 * DAY);
    expect(await owner.call('GET /me')).toEqual(owner.user);
  }
  await server.advance(30 * DAY);
  await expectSignedOut(owner);
  expect((await server.ctx.pool.query('select from sessions')).rowCount).toBe(0);
});

test('one device lists the others and signs them out', async ({ owner }) => {
  const tablet = await signInAgain(owner);
  const devices = await owner.call('GET /me/sessions');
  expect(devices).toMatchObject([
    { deviceName: 'iPhone', current: true },
    { deviceName: 'iPad', current: false },
  ]);
  await owner.call('DELETE /me/sessions/:id', { id: devices[1].id });
  await expectSignedOut(tablet);
  expect(await owner.call('GET /me/sessions')).toHaveLength(1);
  expect(owner.socket.connected).toBe(true);

  await owner.call('POST /auth/logout');
  await expectSignedOut(owner);
});

test('a changed name reaches the other devices', async ({ owner }) => {
  const tablet = await signInAgain(owner);
  expect(await owner.call('PATCH /me', { body: {} })).toEqual(owner.user);
  const me = await owner.call('PATCH /me', { body: { displayName: ' 所有者 ' } });
  expect(me).toEqual({ ...owner.user, displayName: '所有者' });
  expect(await tablet.waitFor('me:changed')).toEqual(me);
});

test('changing the password needs the old one and signs the other devices out', async ({
  owner,
}) => {
  const tablet = await signInAgain(owner);
  const newPassword = 'crème brûlée';
  await expect(
    owner.call('PUT /me/password', { body: { currentPassword: 'wrong', newPassword } }),
  ).rejects.toMatchObject({ status: 422, field: 'currentPassword' });

  await owner.call('PUT /me/password', { body: { currentPassword: PASSWORD, newPassword } });
  await expectSignedOut(tablet);
  expect(await owner.call('GET /me')).toEqual(owner.user);
  await expect(signInAgain(owner)).rejects.toMatchObject({ status: 401 });
  expect((await signInAgain(owner, { password: newPassword.normalize('NFD') })).user).toEqual(
    owner.user,
  );
});

test('no sign-in with the old password outlives the change, however it is timed', async ({
  owner,
}) => {
  const body = { email: owner.user.email, password: PASSWORD };
  async function keepSigningIn() {
    for (;;) await owner.call('POST /auth/login', { body });
  }
  const refused = Promise.allSettled([keepSigningIn(), keepSigningIn(), keepSigningIn()]);
  await owner.call('PUT /me/password', {
    body: { currentPassword: PASSWORD, newPassword: 'a new password' },
  });
  await refused;
  expect(await owner.call('GET /me/sessions')).toMatchObject([{ current: true }]);
});

test('deleting an account unpairs its Macs, ends its team and leaves no row', async ({
  server,
  owner,
  mac,
}) => {
  const member = await server.addMember(owner, [mac.machineId]);
  await mac.setProject({ name: 'api', state: 'crashed' });
  await owner.propose({ machineId: mac.machineId, kind: 'restart_machine' });
  await owner.call('POST /threads', { body: { machineId: mac.machineId } });
  await owner.call('POST /pairing-codes');
  await expect(owner.call('DELETE /me', { body: { password: 'wrong' } })).rejects.toMatchObject({
    status: 422,
    field: 'password',
  });

  await owner.call('DELETE /me', { body: { password: PASSWORD } });
  await expectSignedOut(owner);
  await expect.poll(() => mac.heard('unpaired')).toHaveLength(1);
  await expect(mac.connect()).rejects.toMatchObject({ data: { code: 'unpaired' } });
  expect(await member.waitFor('machine:removed')).toEqual({ id: mac.machineId });
  await member.waitFor('me:changed', ({ teamId }) => teamId === null);

  await server.settled();
  const { rows } = await server.ctx.pool.query(
    `select schema_to_xml('public', true, false, '') as dump`,
  );
  expect(rows[0].dump).toContain(member.user.email);
  for (const trace of [owner.user.id, owner.user.email, mac.machineId]) {
    expect(rows[0].dump).not.toContain(trace);
  }
});
