import { LIMITS, MINUTE, SECOND } from '@pomona/protocol';
import { expect } from 'vitest';
import { openChat, says, test } from './support';

test('a thread takes its title from the first question, and its Mac from the latest', async ({
  server,
  model,
  owner,
  mac,
  chat,
}) => {
  const mini = await server.addMac(owner, { name: 'Mini' });
  const untouched = await openChat(owner, mac);
  await server.advance(SECOND);
  model.play(says('**api** is `fine`.'));
  await chat.ask('  why is api\r\ndown? ');
  await chat.ask('And here?', { machineId: mini.machineId });

  expect(model.requests[1].messages[0].content).toContain('"name":"Mini"');
  expect(await owner.call('GET /threads')).toMatchObject([
    { title: 'Why is api down?', machineId: mini.machineId, lastMessage: 'api is fine.' },
    { title: 'New chat', lastMessage: null },
  ]);
  expect(await owner.call('GET /threads', { query: { before: chat.threadId } })).toEqual([
    await untouched.thread(),
  ]);

  const messages = await chat.messages();
  expect(messages).toEqual(owner.heard('chat:message').reverse());
  expect(await chat.messages({ before: messages[1].id, limit: 1 })).toEqual([messages[2]]);

  await owner.call('DELETE /threads/:id', { id: chat.threadId });
  await expect(chat.messages()).rejects.toMatchObject({ status: 404 });
});

test('a thread is private, even from the Mac’s owner, and ends with access to the Mac', async ({
  server,
  model,
  owner,
  mac,
}) => {
  const member = await server.addMember(owner);
  const chat = await openChat(member, mac);
  model.play(says('Fine.'));
  await chat.ask('Status?');

  const { threadId } = chat;
  expect(
    await owner.emit('chat:ask', { threadId, machineId: mac.machineId, text: 'Hi' }),
  ).toMatchObject({ error: { code: 'not_found' } });
  await expect(owner.call('GET /threads/:id/messages', { id: threadId })).rejects.toMatchObject({
    status: 404,
  });
  expect([...(await owner.call('GET /threads')), ...owner.heard('chat:message')]).toEqual([]);

  await owner.call('DELETE /team/members/:id', { id: member.user.id });
  expect(await member.call('GET /threads')).toEqual([]);
});

test('a question can’t be aimed at someone else’s Mac', async ({ server, chat }) => {
  const { machineId } = await server.addMac(await server.signUp());
  expect(await chat.send('Status?', { machineId })).toMatchObject({ error: { code: 'not_found' } });
  expect(await chat.messages()).toEqual([]);
});

test('a user has a limited number of questions waiting', async ({
  server,
  model,
  owner,
  mac,
  chat,
}) => {
  model.play(() => {});
  for (let count = 0; count < LIMITS.waitingQuestions; count++)
    await (await openChat(owner, mac)).send('Status?');
  expect(await chat.send('One more')).toMatchObject({ error: { code: 'too_many' } });

  await server.advance(2 * MINUTE);
  model.play(says('Fine.'));
  expect(await chat.ask('One more')).toMatchObject({ text: 'Fine.' });
});

test('a shutdown doesn’t wait for the model, and leaves the question ready to retry', async ({
  server,
  model,
  chat,
}) => {
  model.play(() => {});
  await chat.send('Status?');
  await server.stop();
  await server.start();
  await expect
    .poll(() => chat.messages())
    .toMatchObject([
      { failed: true, text: expect.stringContaining('interrupted') },
      { text: 'Status?' },
    ]);
});
