import { DAY } from '@pomona/protocol';
import { expect, onTestFinished } from 'vitest';
import { callRoute, type Phone } from '../../support/phone';
import { PASSWORD } from '../../support/server';
import { PUBLIC_URL, test } from '../accounts/withMail';

const invite = (owner: Phone, email?: string) =>
  owner.call('POST /team/invitations', { body: { email } });
const join = (phone: Phone, code: string) => phone.call('POST /team/join', { body: { code } });
const register = ({ serverUrl }: Phone, email: string, code: string) =>
  callRoute(serverUrl, 'POST /auth/register', {
    body: { email, code, password: PASSWORD, displayName: 'Member' },
  });

test('a mailed invitation makes the team and registers a read-only member, once', async ({
  smtp,
  owner,
  mac,
}) => {
  expect(await owner.call('GET /team')).toBeNull();
  const invitation = await invite(owner, ' New@Example.com ');
  expect(invitation).toMatchObject({ email: 'new@example.com', mailed: true });
  const [{ code, link, text }] = smtp.mailsTo('new@example.com');
  expect(code).toBe(invitation.code);
  expect(link).toBe(`${PUBLIC_URL}/app/sign-in/register#email=new%40example.com&code=${code}`);
  expect(text).toContain('Join a team');

  await expect(register(owner, 'other@example.com', code)).rejects.toThrow(/another email address/);
  const { token, user } = await register(owner, 'new@example.com', code);
  expect(user).toMatchObject({ role: 'member', teamName: 'Owner’s team', operateMachineIds: [] });
  expect(await owner.call('GET /machines', { token })).toMatchObject([{ id: mac.machineId }]);
  expect(await owner.call('GET /team')).toMatchObject({
    ownerId: owner.user.id,
    memberIds: [owner.user.id, user.id],
    members: [{ role: 'owner' }, { role: 'member', email: 'new@example.com' }],
    invitations: [],
  });
  await expect(invite(owner, 'new@example.com')).rejects.toMatchObject({
    status: 422,
    field: 'email',
  });
});

test('a name stays text in the invitation', async ({ server, smtp }) => {
  const displayName = '<a href="x">R&D</a>';
  await invite(await server.signUp({ displayName }), 'markup@example.com');
  const [{ subject, html }] = smtp.mailsTo('markup@example.com');
  expect(subject).toContain(displayName);
  expect(html).toContain('&lt;a href=&quot;x&quot;&gt;R&amp;D&lt;/a&gt;');
  expect(html).not.toContain(displayName);
});

test('when the mail fails, the owner is told and the code still works', async ({ smtp, owner }) => {
  smtp.refusing = true;
  onTestFinished(() => void (smtp.refusing = false));
  const { code, mailed } = await invite(owner, 'unmailed@example.com');
  expect(mailed).toBe(false);
  expect((await register(owner, 'unmailed@example.com', code)).user.role).toBe('member');
});

test('a shared code admits one of those who race for it', async ({ server, owner }) => {
  const { code } = await invite(owner);
  const phones = [await server.signUp(), await server.signUp()];
  await Promise.allSettled([
    ...phones.map((phone) => join(phone, code)),
    register(owner, 'racer@example.com', code),
  ]);
  expect((await owner.call('GET /team'))?.members).toHaveLength(2);
});

test('an invitation ends when it is withdrawn, replaced or a week old', async ({
  server,
  owner,
}) => {
  const guest = await server.signUp();
  const dead = { status: 422, field: 'code' };
  const withdrawn = await invite(owner);
  await owner.call('DELETE /team/invitations/:id', { id: withdrawn.id });
  await expect(join(guest, withdrawn.code)).rejects.toMatchObject(dead);

  const [replaced, latest] = [
    await invite(owner, guest.user.email),
    await invite(owner, guest.user.email),
  ];
  await expect(join(guest, replaced.code)).rejects.toMatchObject(dead);
  const { id, email, expiresAt } = latest;
  expect((await owner.call('GET /team'))?.invitations).toEqual([{ id, email, expiresAt }]);

  await server.advance(7 * DAY);
  await expect(join(guest, latest.code)).rejects.toMatchObject(dead);
  expect((await server.ctx.pool.query('select from invitations')).rowCount).toBe(0);
});

test('a user is in one team at a time, and a refusal doesn’t spend the code', async ({
  server,
  owner,
}) => {
  const rival = await server.signUp();
  const member = await server.addMember(rival);
  const { code } = await invite(owner);
  await expect(join(owner, code)).rejects.toThrow(/already in that team/);
  await expect(join(member, code)).rejects.toThrow(/Leave your present team/);
  await expect(join(rival, code)).rejects.toThrow(/Remove its members first/);
  await expect(register(owner, member.user.email, code)).rejects.toThrow(/has an account/);

  await member.call('POST /team/leave');
  expect(await join(rival, code)).toMatchObject({ role: 'member', teamOwnerId: owner.user.id });
});
