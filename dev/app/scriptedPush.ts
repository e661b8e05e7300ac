import type { PushChannel, PushHandler, PushPermission } from '@/notifications/pushChannel';

declare global {
  /** Plays a notification arriving, or being tapped. */
  var pomonaPush: { receive: PushHandler; open: PushHandler };
  /** Set before the app loads, to play a launch from a tapped notification. */
  var pomonaLaunchNotification: unknown;
  /** Set before the app loads, to play a user who has not allowed notifications. */
  var pomonaPushPermission: PushPermission | undefined;
}

const FEED_RETRY_MS = 2000;

/** Keeps payloads until the app listens, as a phone does while the app starts. */
function createMailbox() {
  const waiting: unknown[] = [];
  let listener: PushHandler | undefined;
  return {
    deliver: (payload: unknown) => (listener ? listener(payload) : void waiting.push(payload)),
    listen(handler: PushHandler) {
      listener = handler;
      waiting.splice(0).forEach((payload) => handler(payload));
      return () => (listener = undefined);
    },
  };
}

function followFeed(url: string, deliver: (message: { token?: string }) => void) {
  const feed = new WebSocket(url);
  feed.onmessage = ({ data }) => deliver(JSON.parse(String(data)));
  feed.onclose = () => setTimeout(() => followFeed(url, deliver), FEED_RETRY_MS);
}

/** A `PushChannel` played from the globals above, and from JSON messages on a WebSocket. */
export function createScriptedPush(feedUrl: string | undefined): PushChannel {
  const received = createMailbox();
  const opened = createMailbox();
  let permission = globalThis.pomonaPushPermission ?? 'granted';
  let ownToken: string | undefined;

  globalThis.pomonaPush = { receive: received.deliver, open: opened.deliver };
  if (globalThis.pomonaLaunchNotification) opened.deliver(globalThis.pomonaLaunchNotification);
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
    permission: async () => permission,
    requestPermission: async () => void (permission = 'granted'),
  };
}
