import { expect, onTestFinished, test } from 'vitest';
import { callRoute } from '../../support/phone';
import { PASSWORD, startTestServer } from '../../support/server';

async function freshServer(env = {}) {
  const printed: string[] = [];
  const server = await startTestServer({ env, print: (text) => printed.push(text) });
  onTestFinished(() => server.close());
  return {
    server,
    setupCodes: () => printed.map((text) => /^Setup code: (\S+)/.exec(text)?.[1] ?? ''),
    signup: async () => (await callRoute(server.url, 'GET /server')).signup,
    register: (email: string, code?: string) =>
      callRoute(server.url, 'POST /auth/register', {
        body: { email, code, password: PASSWORD, displayName: '  The\tOwner ' },
      }),
  };
}

test('the first account needs the printed setup code, and later ones an invitation', async () => {
  const { server, setupCodes, signup, register } = await freshServer();
  const [code] = setupCodes();
  const refused = { status: 401, field: 'code' };
  expect(await signup()).toBe('setup');
  await expect(register('owner@example.com')).rejects.toThrow(/Enter the setup code/);
  await expect(register('owner@example.com', 'AAAA-AAAA')).rejects.toMatchObject(refused);

  const { token, user } = await register(
    ' Owner@Example.com ',
    ` ${code.toLowerCase().replace('-', ' ')}\n`,
  );
  expect(user).toMatchObject({
    email: 'owner@example.com',
    displayName: 'The Owner',
    teamId: null,
  });
  expect(await callRoute(server.url, 'GET /me', { token })).toEqual(user);

  expect(await signup()).toBe('invite');
  await expect(register('second@example.com', code)).rejects.toMatchObject(refused);
  await expect(register('second@example.com')).rejects.toThrow(/invitation code/);
  // Without a good code, a taken address gets the same answer as a free one.
  await expect(register('owner@example.com')).rejects.toThrow(/invitation code/);

  await server.stop();
  await server.start();
  expect(setupCodes()).toHaveLength(1);

  await callRoute(server.url, 'DELETE /me', { token, body: { password: PASSWORD } });
  expect((await register('next@example.com', setupCodes()[1])).user.email).toBe('next@example.com');
});

test('the setup codes of two starts, used at once, make one account', async () => {
  const { server, setupCodes, register } = await freshServer();
  await server.stop();
  await server.start();
  const attempts = await Promise.allSettled(
    [...setupCodes(), ...setupCodes()].map((code, n) => register(`owner${n}@example.com`, code)),
  );
  expect(attempts.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'rejected',
  ]);
});

test('with SIGNUP=open anyone registers a separate account, once per address', async () => {
  const { server, setupCodes, register } = await freshServer({ SIGNUP: 'open' });
  expect(setupCodes()).toEqual([]);
  await register('one@example.com');
  expect((await register('two@example.com', '')).user).toMatchObject({ teamId: null, role: null });
  await expect(register('ONE@example.com')).rejects.toMatchObject({ status: 422, field: 'email' });
  await expect(register('three@example.com', 'MIST-YPED')).rejects.toMatchObject({ field: 'code' });
  await expect(
    callRoute(server.url, 'POST /auth/register', {
      body: { email: 'four@example.com', password: 'short', displayName: 'Four' },
    }),
  ).rejects.toMatchObject({ status: 400, field: 'password' });
});

test('a server without mail says so, and points to the recovery command', async () => {
  const { server } = await freshServer();
  const body = { email: 'owner@example.com' };
  expect(await callRoute(server.url, 'GET /server')).toMatchObject({ mail: false, push: false });
  await expect(callRoute(server.url, 'POST /auth/magic-link', { body })).rejects.toThrow(
    /unavailable/,
  );
  await expect(callRoute(server.url, 'POST /auth/recovery', { body })).rejects.toThrow(
    /npm start -- recover/,
  );
});
