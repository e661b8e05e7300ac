import { LIMITS, MINUTE } from '@pomona/protocol';
import { openAiChatModel } from '@pomona/server/chat/openAiChatModel';
import { expect, vi } from 'vitest';
import { calls, says, sends, test } from './support';

const hangs = () => {};

test('a question sends the Mac’s summary and the thread’s last 20 messages', async ({
  model,
  chat,
}) => {
  model.play(says('Noted.'));
  for (let number = 1; number <= 12; number++) await chat.ask(`Question ${number}`);

  const {
    path,
    headers,
    messages: [system, ...history],
    ...body
  } = model.requests.at(-1);
  expect(path).toBe('/v1/chat/completions');
  expect(headers.authorization).toBeUndefined();
  expect(Object.keys(body)).toEqual(['model', 'tools']);
  expect(system.content).toMatch(
    /"name":"Studio","state":"online".*"name":"api","state":"running"/,
  );
  expect(history).toHaveLength(LIMITS.chatHistory);
  expect(history.at(-1)).toEqual({ role: 'user', content: 'Question 12' });
});

test('a model that insists on strict turns is asked again in that form', async ({
  model,
  signal,
}) => {
  const message = 'Conversation roles must alternate user/assistant/user/assistant/...';
  model.play(sends(400, { error: { message } }), says('It is full.'));
  const turns = ['system', 'assistant', 'user', 'user'].map((role, at) => ({
    role,
    text: `${at}`,
  }));

  const reply = await openAiChatModel({ url: model.url, model: 'small' }).reply(turns, [], signal);
  expect(reply.text).toBe('It is full.');
  expect(model.requests[1].messages).toMatchObject([
    { role: 'system', content: '0' },
    { role: 'user' },
    { role: 'assistant', content: '1' },
    { role: 'user', content: '2' },
    { role: 'assistant' },
    { role: 'user', content: '3' },
  ]);
});

test('only the owner’s own key is ever sent', async ({ model, signal }) => {
  model.play(says('Hello.'));
  for (const name of ['OPENAI_API_KEY', 'OPENAI_ORG_ID', 'OPENAI_PROJECT_ID'])
    vi.stubEnv(name, 'from-environment');
  const clients = ['own', undefined].map((apiKey) =>
    openAiChatModel({ url: model.url, model: 'small', apiKey }),
  );
  vi.unstubAllEnvs();
  for (const client of clients) await client.reply([], [], signal);
  expect(model.requests[0].headers.authorization).toBe('Bearer own');
  expect(JSON.stringify(model.requests)).not.toContain('from-environment');
});

test('calls work without ids and with any form of arguments, or go back as errors', async ({
  model,
  chat,
}) => {
  model.play(
    calls(
      ['project_status', '{"project":"API "}'],
      ['project_status', { project: 'web' }],
      ['project_status', { project: null }],
      ['alerts', ''],
    ),
    calls(
      ['read_logs', '{"project": '],
      ['rm_rf', {}],
      ['read_logs', { project: 7 }],
      ['read_logs', { project: 'nope' }],
    ),
    says('<think>All fine.</think>Both are running.'),
  );
  expect(await chat.ask('Status?')).toMatchObject({ text: 'Both are running.', failed: false });
  expect(model.toolOutputs()).toMatchObject([
    { items: [{ name: 'api', ports: [3000] }] },
    { items: [{ name: 'web' }] },
    { items: [{ name: 'api' }, { name: 'web' }] },
    { items: [] },
    { error: 'The arguments must be a JSON object.' },
    { error: 'There is no such tool.' },
    { error: expect.stringContaining('project') },
    { error: 'Studio has no project named “nope”.' },
  ]);

  const { messages } = model.requests.at(-1);
  const replayed = messages.flatMap((message) => message.tool_calls ?? []);
  expect(replayed.map(({ id }) => id)).toEqual(
    messages.flatMap((message) => message.tool_call_id ?? []),
  );
  expect(replayed[4].function.arguments).toBe('{}');
});

test.for([
  ['429', sends(429, {}), 'The model is busy'],
  ['500', sends(500, { error: { message: 'out of memory' } }), 'failed: 500 out of memory'],
  ['401', sends(401, {}), 'CHAT_API_KEY'],
  ['404', sends(404, {}), 'CHAT_MODEL'],
  ['broken JSON', sends(200, '{"choices": ['), 'couldn’t be read'],
  ['some other JSON', sends(200, { status: 'ok' }), 'other than a chat reply'],
  ['a dropped connection', (response) => response.destroy(), 'can’t be reached'],
  ['an empty answer', says(' '), 'empty answer'],
  ['an endless tool loop', calls(['alerts', {}]), 'kept looking'],
])(
  '%s gives a clear message, and Retry asks the kept question',
  async ([, step, words], { model, chat }) => {
    model.play(step);
    expect(await chat.ask('Status?')).toMatchObject({
      failed: true,
      text: expect.stringContaining(words),
    });
    expect(model.requests.length).toBeLessThanOrEqual(6);

    model.play(says('All good.'));
    expect(await chat.retry()).toEqual({ ok: true });
    expect(await chat.nextAnswer()).toMatchObject({ failed: false, text: 'All good.' });
    expect(model.requests[0].messages.slice(1)).toEqual([{ role: 'user', content: 'Status?' }]);
    expect(await chat.retry()).toMatchObject({ error: { code: 'not_possible' } });
  },
);

test.for([
  ['before it replies', hangs],
  [
    'in the middle of its reply',
    (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{'),
  ],
])(
  'a model that hangs %s is given up on after 2 minutes',
  async ([, step], { server, model, chat }) => {
    model.play(step);
    expect(await chat.send('Status?')).toEqual({ ok: true });
    await expect.poll(() => model.requests).toHaveLength(1);
    expect(await chat.thread()).toMatchObject({ answering: true });
    expect(await chat.send('Hello?')).toMatchObject({ error: { code: 'not_possible' } });

    await server.advance(2 * MINUTE);
    expect(await chat.messages()).toMatchObject([
      { failed: true, text: 'The model didn’t answer within 2 minutes.' },
      { role: 'user', text: 'Status?' },
    ]);
    expect(await chat.thread()).toMatchObject({ answering: false });
  },
);

test('messages stay within 4,000 characters, and a long thread is thinned for the model', async ({
  model,
  chat,
}) => {
  model.play(says(`\0${'😀'.repeat(3000)}`));
  expect(await chat.send('x'.repeat(LIMITS.chatMessage + 1))).toMatchObject({
    error: { code: 'malformed' },
  });
  for (let round = 0; round < 3; round++) {
    const { text } = await chat.ask('x'.repeat(LIMITS.chatMessage));
    expect(text.length).toBeLessThanOrEqual(LIMITS.chatMessage);
    expect(text.endsWith('😀…')).toBe(true);
  }
  const lengths = model.requests
    .at(-1)
    .messages.slice(1)
    .map(({ content }) => content.length);
  expect(lengths.pop()).toBe(LIMITS.chatMessage);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(160);
});
