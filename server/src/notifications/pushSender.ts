import querystring from 'node:querystring';
import { SECOND, type PushMessage } from '@pomona/protocol';

export interface Push extends PushMessage {
  token: string;
  platform: string;
}

export interface PushSender {
  /** Resolves once the gateway has accepted the notification. */
  send(push: Push, signal: AbortSignal): Promise<void>;
}

const PATIENCE = 10 * SECOND;

export function gatewayPushSender(gatewayUrl: string): PushSender {
  // `fetch` refuses an address with a user and password, so they move to a header.
  const url = new URL(gatewayUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (url.username || url.password) {
    const credentials = querystring.unescape(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = url.password = '';
  }
  return {
    async send(push, signal) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(push),
        redirect: 'manual',
        signal: AbortSignal.any([signal, AbortSignal.timeout(PATIENCE)]),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push gateway answered ${response.status}.`);
    },
  };
}
