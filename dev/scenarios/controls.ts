import { once } from 'node:events';
import type { PushMessage } from '@pomona/protocol';
import express from 'express';
import { WebSocketServer } from 'ws';
import { PORTS } from '../ports';
import type { SampleFleet } from '../server/sampleFleet';
import { playScenario } from './scenarios';

/** Takes the words of `npm run scenario`, and feeds notifications to the app's scripted channel. */
export async function startControls() {
  const app = express().use(express.json());
  const http = app.listen(PORTS.scenarios, '127.0.0.1');
  await once(http, 'listening');
  const feed = new WebSocketServer({ server: http });

  function notify({ title, body, route }: PushMessage, token?: string) {
    feed.clients.forEach((client) => client.send(JSON.stringify({ title, body, route, token })));
  }

  return {
    notify,
    direct(fleet: SampleFleet) {
      app.post('/', (request, response) =>
        playScenario({ fleet, notify }, request.body as string[]).then(
          () => response.send('Done.'),
          ({ message }: Error) => response.status(400).type('text').send(message),
        ),
      );
    },
  };
}
