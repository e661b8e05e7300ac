import type { PushChannel, PushHandler } from './pushChannel';

/** Nothing reaches a closed tab: Web Push would send every alert through the browser's vendor. */
export function createBrowserPush(): PushChannel {
  const openHandlers = new Set<PushHandler>();

  return {
    register: async (token) => ({ token, platform: 'web' }),

    onReceive: () => () => undefined,

    onOpen(handler) {
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },

    async show(message) {
      // The tag makes several open tabs share one notification.
      const shown = new Notification(message.title, { body: message.body, tag: message.route });
      shown.onclick = () => {
        window.focus();
        shown.close();
        openHandlers.forEach((handler) => handler(message));
      };
    },

    async permission() {
      if (!('Notification' in window)) return 'unsupported';
      return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
    },

    async requestPermission() {
      await Notification.requestPermission();
    },
  };
}
