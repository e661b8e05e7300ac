import {
  ERROR_STATUS,
  routes,
  type PhoneToServer,
  type RouteName,
  type RouteSpec,
  type ServerToPhone,
} from '@pomona/protocol';
import express from 'express';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import { createAccount } from './account';
import { createHandlers, Refusal, TOKEN } from './handlers';

/** An in-memory server on a loopback port, with the real server's routes and events. */
export async function startStandInServer() {
  const app = express().use(express.json());
  const http = createServer(app);
  const io = new Server<PhoneToServer, ServerToPhone>(http, { serveClient: false });
  const account = createAccount(io);

  for (const [name, handle] of Object.entries(createHandlers(account))) {
    const spec: RouteSpec = routes[name as RouteName];
    const [method, path] = name.toLowerCase().split(' ') as ['get' | 'post', string];
    app[method](path, (request, response) => {
      try {
        if (spec.auth === 'user' && request.get('authorization') !== `Bearer ${TOKEN}`) {
          throw new Refusal({ code: 'unauthenticated', message: 'Sign in again.' });
        }
        const body = spec.body?.parse(request.body);
        const query = spec.query?.parse({ ...request.query });
        response
          .status(spec.status ?? 200)
          .json(handle({ ...request.params, body, query } as never));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        response.status(ERROR_STATUS[error.body.code]).json({ error: error.body });
      }
    });
  }

  io.on('connection', (socket) => {
    socket.emit('server:time', new Date().toISOString());
    socket.on('chat:ask', (question, reply) => {
      account.ask(question);
      reply({ ok: true });
    });
    socket.on('logs:subscribe', (_source, reply) => reply({ ok: true }));
    socket.on('logs:unsubscribe', (_source, reply) => reply({ ok: true }));
  });

  await new Promise<void>((listening) => http.listen(0, '127.0.0.1', listening));
  return {
    ...account,
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    close: () => io.close(),
  };
}

export type StandInServer = Awaited<ReturnType<typeof startStandInServer>>;
