import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { openAiChatModel } from '@pomona/server/chat/openAiChatModel';
import { expect } from 'vitest';
import { test as base } from '../../support/fixtures';
import { startTestServer } from '../../support/server';

export const sends = (status, body) => (response) =>
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(typeof body === 'string' ? body : JSON.stringify(body));

export const says = (content) =>
  sends(200, { choices: [{ message: { role: 'assistant', content } }] });

/** Each call is a tool's name and its arguments, sent as they are and without an id. */
export function calls(...list) {
  const toolCalls = list.map(([name, input]) => ({ function: { name, arguments: input } }));
  return sends(200, { choices: [{ message: { content: null, tool_calls: toolCalls } }] });
}

/** An OpenAI-compatible server on loopback. It plays its steps in order, and repeats the last. */
async function startModelServer() {
  let steps = [];
  const requests = [];
  const http = createServer(async (request, response) => {
    requests.push({ ...(await json(request)), path: request.url, headers: request.headers });
    (steps[requests.length - 1] ?? steps.at(-1))(response);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${http.address().port}/v1`,
    requests,
    play(...next) {
      steps = next;
      requests.length = 0;
    },
    toolOutputs: () =>
      requests
        .at(-1)
        .messages.filter(({ role }) => role === 'tool')
        .map(({ content }) => JSON.parse(content)),
    close: () => http.close().closeAllConnections(),
  };
}

export const test = base.extend({
  model: [
    async ({}, use) => {
      const model = await startModelServer();
      await use(model);
      model.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ model }, use) => {
      const server = await startTestServer({
        chatModel: openAiChatModel({ url: model.url, model: 'small' }),
      });
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  chat: async ({ owner, mac }, use) => use(await openChat(owner, mac)),
});

export async function openChat(phone, { machineId }) {
  const { id: threadId } = await phone.call('POST /threads', { body: { machineId } });
  let lastSeq = 0;

  const send = (text, more = {}) => phone.emit('chat:ask', { threadId, machineId, text, ...more });
  async function nextAnswer() {
    const answer = await phone.waitFor(
      'chat:message',
      (message) =>
        message.threadId === threadId && message.role === 'assistant' && message.seq > lastSeq,
    );
    lastSeq = answer.seq;
    return answer;
  }
  return {
    threadId,
    send,
    nextAnswer,
    async ask(text, more) {
      expect(await send(text, more)).toEqual({ ok: true });
      return nextAnswer();
    },
    retry: () => phone.emit('chat:retry', { threadId }),
    thread: () => phone.call('GET /threads/:id', { id: threadId }),
    messages: (query) => phone.call('GET /threads/:id/messages', { id: threadId, query }),
  };
}
