import type { PushChannel, PushHandler } from '@/notifications/pushChannel';

declare global {
  /** Plays a notification arriving, or being tapped, from the debugger's console. */
  var pomonaPush: { receive: PushHandler; open: PushHandler };
}

const FEED_RETRY_MS = 2000;

function createRelay() {
  let listener: PushHandler | undefined;
  return {
    deliver: (payload: unknown) => listener?.(payload),
    listen(handler: PushHandler) {
      listener = handler;
      return () => (listener = undefined);
    },
  };
}

function followFeed(url: string, deliver: (message: { token?: string }) => void) {
  const feed = new WebSocket(url);
  feed.onmessage = ({ data }) => deliver(JSON.parse(String(data)));
  feed.onclose = () => setTimeout(() => followFeed(url, deliver), FEED_RETRY_MS);
}

/** A `PushChannel` played from the global above, and from JSON messages on a WebSocket. */
export function createScriptedPush(feedUrl: string | undefined): PushChannel {
  const received = createRelay();
  const opened = createRelay();
  let ownToken: string | undefined;

  globalThis.pomonaPush = { receive: received.deliver, open: opened.deliver };
  if (feedUrl) {
    // The server's pushes name a device; a scenario's go to every open app.
    followFeed(feedUrl, (message) => {
      if (!message.token || message.token === ownToken) received.deliver(message);
    });
  }

  return {
    async register(token) {
      ownToken = token;
      return { token, platform: 'scripted' };
    },
    onReceive: received.listen,
    onOpen: opened.listen,
    show: async (message) => received.deliver(message),
    permission: async () => 'granted',
    requestPermission: async () => undefined,
  };
}
