import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { gatewayPushSender, type Push } from '@pomona/server/notifications/pushSender';

type Mood = 'accept' | 'fail' | 'drop' | 'hang';

/** A real HTTP gateway on loopback, and the production sender pointed at it. */
export async function startGateway() {
  const requests: { push: Push; mood: Mood; url?: string; authorization?: string }[] = [];
  const state = { mood: 'accept' as Mood, requests };
  const http = createServer((request, response) => {
    void json(request).then((push) => {
      const { mood } = state;
      requests.push({
        push: push as Push,
        mood,
        url: request.url,
        authorization: request.headers.authorization,
      });
      if (mood === 'drop') response.destroy();
      else if (mood !== 'hang') response.writeHead(mood === 'accept' ? 200 : 503).end();
    });
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const { port } = http.address() as AddressInfo;

  return Object.assign(state, {
    pushSender: gatewayPushSender(`http://:tk_secret@127.0.0.1:${port}/pomona?title={{.title}}`),
    accepted: () => requests.filter(({ mood }) => mood === 'accept').map(({ push }) => push),
    hangUp: () => http.closeAllConnections(),
    close: () => http.close().closeAllConnections(),
  });
}
