import type { DeviceToken, PushMessage } from '@pomona/protocol';

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** Anyone who holds the device's address can send anything, so a payload is checked before use. */
export type PushHandler = (payload: unknown) => void;

/** The system's notifications. None has a button: all that one can do is to be opened. */
export interface PushChannel {
  /**
   * Resolves to the address that the server hands to its push gateway. Where the platform issues no
   * token, that is `token`, which names this installation: a gateway such as ntfy needs no more.
   */
  register(token: string): Promise<Pick<DeviceToken, 'token' | 'platform'>>;
  /** A notification arrived while the app is on screen, and the system left it to the app. */
  onReceive(handler: PushHandler): () => void;
  /** A notification was tapped. This includes the one that launched the app. */
  onOpen(handler: PushHandler): () => void;
  /** Posts a notification from this device itself. */
  show(message: PushMessage): Promise<void>;
  permission(): Promise<PushPermission>;
  /** Asks the user or, where the system won't ask again, opens its settings. */
  requestPermission(): Promise<void>;
}
