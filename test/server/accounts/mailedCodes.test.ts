import { MINUTE } from '@pomona/protocol';
import { recoverByCommand } from '@pomona/server/accounts/recoverCommand';
import { expect } from 'vitest';
import type { Phone } from '../../support/phone';
import { PASSWORD } from '../../support/server';
import { PUBLIC_URL, statusFrom, test as base } from './withMail';

const WRONG_CODE = { status: 401, code: 'wrong_code', field: 'code' };
const NEW_PASSWORD = 'a new password';

const test = base.extend({
  /** Asks for a mail, and returns it once the SMTP server has it. */
  ask: ({ server, smtp, owner }, use) =>
    use(async (route = 'POST /auth/magic-link') => {
      await owner.call(route, { body: { email: owner.user.email } });
      await server.settled();
      return smtp.mailsTo(owner.user.email).at(-1);
    }),
});

const redeem = (phone: Phone, code: string) =>
  phone.call('POST /auth/magic-link/redeem', { body: { email: phone.user.email, code } });
const recover = (phone: Phone, code: string) =>
  phone.call('POST /auth/recovery/redeem', {
    body: { email: phone.user.email, code, password: NEW_PASSWORD },
  });
const login = (phone: Phone, password: string) =>
  phone.call('POST /auth/login', { body: { email: phone.user.email, password } });

test('the sign-in mail holds one code and link, as text and as HTML', async ({
  server,
  owner,
  ask,
}) => {
  const { subject, from, html, text, code, link } = await ask();
  const fragment = new URLSearchParams({ email: owner.user.email, code }).toString();
  expect(subject).toBe('Sign in to Pomona');
  expect(from.value).toEqual([{ name: 'Pomona', address: 'pomona@example.com' }]);
  expect(code).toMatch(/^\w{4}-\w{4}$/);
  expect(link).toBe(`${PUBLIC_URL}/app/sign-in/code#${fragment}`);
  expect(text).toContain('within 15 minutes');
  expect(html).toContain(`>${code}<`);
  expect(html).toContain(`href="${link.replace('&', '&amp;')}"`);

  const stored = JSON.stringify((await server.ctx.pool.query('select * from account_codes')).rows);
  expect(stored).toContain(owner.user.id);
  expect(stored).not.toMatch(new RegExp(code.replace('-', '-?')));
});

test('a code signs in once, however it is typed and however many race for it', async ({
  owner,
  ask,
}) => {
  const { code } = await ask();
  const typed = ` ${code.toLowerCase().replace('-', '–')} `;
  const attempts = await Promise.allSettled([1, 2, 3, 4].map(() => redeem(owner, typed)));
  expect(attempts.filter(({ status }) => status === 'fulfilled')).toMatchObject([
    { value: { user: owner.user } },
  ]);
});

test('a code expires, and fits only its own account and purpose', async ({
  server,
  owner,
  ask,
}) => {
  const { code } = await ask();
  await expect(redeem(await server.signUp(), code)).rejects.toMatchObject(WRONG_CODE);
  await expect(recover(owner, code)).rejects.toMatchObject(WRONG_CODE);
  await server.advance(15 * MINUTE);
  await expect(redeem(owner, code)).rejects.toMatchObject(WRONG_CODE);
});

test('an earlier mail still works after asking again, and using it ends both', async ({
  owner,
  ask,
}) => {
  const [first, second] = [await ask(), await ask()];
  expect((await redeem(owner, first.code)).user).toEqual(owner.user);
  await expect(redeem(owner, second.code)).rejects.toMatchObject(WRONG_CODE);
});

test('neither the reply nor the limit on mails tells who has an account', async ({
  server,
  smtp,
  owner,
}) => {
  for (const email of [owner.user.email, 'nobody@example.com']) {
    const statuses = [];
    for (let n = 0; n < 6; n++) {
      statuses.push(await statusFrom(`100.64.0.${n}`, server, 'POST /auth/magic-link', { email }));
    }
    expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
  }
  await server.settled();
  expect(smtp.mailsTo(owner.user.email)).toHaveLength(5);
  expect(smtp.mailsTo('nobody@example.com')).toEqual([]);
});

test('guessing at a code stops after ten tries, and the password still works', async ({
  owner,
  ask,
}) => {
  const { code } = await ask();
  for (let n = 0; n < 10; n++)
    await expect(redeem(owner, `GUESS${n}`)).rejects.toMatchObject(WRONG_CODE);
  await expect(redeem(owner, code)).rejects.toMatchObject({ status: 429 });
  expect((await login(owner, PASSWORD)).user).toEqual(owner.user);
});

test('recovery by mail sets the password and ends every other way in', async ({ owner, ask }) => {
  const signInMail = await ask();
  const { code, link } = await ask('POST /auth/recovery');
  expect(link).toContain('/app/sign-in/recover#');

  const { token } = await recover(owner, code);
  expect(await owner.call('GET /me', { token })).toEqual(owner.user);
  expect((await login(owner, NEW_PASSWORD)).user).toEqual(owner.user);
  await expect(login(owner, PASSWORD)).rejects.toMatchObject({ status: 401 });
  await expect(owner.call('GET /me')).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => owner.socket.connected).toBe(false);
  await expect(redeem(owner, signInMail.code)).rejects.toMatchObject(WRONG_CODE);
  await expect(recover(owner, code)).rejects.toMatchObject(WRONG_CODE);
});

test('the recovery command prints a working code, or the accounts to choose from', async ({
  server,
  owner,
}) => {
  const run = (email?: string) => recoverByCommand(server.ctx.settings, server.clock, email);
  await expect(run()).rejects.toThrow(owner.user.email);
  await expect(run('nobody@example.com')).rejects.toThrow(owner.user.email);

  const printed = await run(owner.user.email.toUpperCase());
  expect(printed).toContain(`${PUBLIC_URL}/app/sign-in/recover#`);
  await recover(owner, /^Recovery code: (\S+)/.exec(printed)?.[1] ?? '');
  expect((await login(owner, NEW_PASSWORD)).user).toEqual(owner.user);
});
