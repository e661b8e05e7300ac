import * as z from 'zod/mini';
import type { Credentials } from './credentials';
import { request } from './request';

/** How the server sees this Mac. Asked over HTTP: a second socket would displace the running agent's. */
export const askStanding = ({ serverUrl, token }: Credentials) =>
  request({
    url: new URL('/agent/me', serverUrl),
    token,
    reply: z.object({ name: z.string(), connected: z.boolean() }),
  });
