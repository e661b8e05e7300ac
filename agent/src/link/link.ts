import { EventEmitter, once } from 'node:events';
import {
  AGENT_NAMESPACE,
  type Ack,
  type AgentToServer,
  type ErrorBody,
  type ErrorCode,
  type ServerToAgent,
} from '@pomona/protocol';
import { io, type Socket } from 'socket.io-client';
import { pause, type Clock } from '../clock';
import type { Note } from '../context';
import { messageOf } from '../system/errors';
import { redialDelay } from './backoff';
import { COPIED_FOLDER, HOW_TO_PAIR, UNPAIRED, type Credentials } from './credentials';

const ANSWER_MS = 10_000;
const RETRY_MS = 1_000;
/** A connection that lasted this long was a good one, and the backoff starts over. */
const STEADY_MS = 30_000;

const PASSING_TROUBLE: ErrorCode[] = ['unavailable', 'internal', 'too_many'];
const DISMISSALS: Partial<Record<ErrorCode, string>> = {
  unpaired: UNPAIRED,
  wrong_hardware: COPIED_FOLDER,
};

type Emit = <Name extends keyof AgentToServer>(
  event: Name,
  payload: Parameters<AgentToServer[Name]>[0],
) => Promise<Ack | undefined>;

interface LinkOptions {
  /** Asked before each dial, so that pairing again needs no restart. */
  credentials(): Credentials;
  clock: Clock;
  note: Note;
  /** Tells the server the Mac's state on each connection. Repeated until it returns true. */
  greet(): Promise<boolean>;
  onConnect(): void;
  onDisconnect(): void;
  handlers: Omit<ServerToAgent, 'unpaired'>;
}

export interface Link {
  /** Drops any connection and makes a new one at once. */
  dial(): void;
  /** One try. Undefined unless the server gave a prompt and final answer. Nothing is buffered. */
  send: Emit;
  /** Tries, always after a greeting, until the server answers. Undefined once the link is closed. */
  deliver: Emit;
  close(): void;
}

/**
 * The agent's connection to its server. It redials by itself because Socket.IO's own reconnection
 * gives up when a server refuses or ends a connection, as ours does while its database is away.
 */
export function createLink(options: LinkOptions): Link {
  const { clock, note } = options;
  const closed = new AbortController();
  const greetings = new EventEmitter().setMaxListeners(0);
  let socket: Socket | undefined;
  let greeted = false;
  let failures = 0;
  let lastTrouble = '';
  let dismissedToken: string | undefined;
  let cancelRedial: (() => void) | undefined;

  function hangUp() {
    cancelRedial?.();
    socket?.removeAllListeners().disconnect();
    socket = undefined;
    greeted = false;
    options.onDisconnect();
  }

  function redialLater(trouble: string) {
    hangUp();
    if (trouble !== lastTrouble) note('warn', `${trouble} Trying again.`);
    lastTrouble = trouble;
    cancelRedial = clock.after(redialDelay(failures++), dial);
  }

  async function greet(current: Socket) {
    while (current.connected && !(await options.greet()))
      await pause(clock, RETRY_MS, closed.signal);
    if (!current.connected) return;
    greeted = true;
    greetings.emit('greeted');
  }

  function connect({ serverUrl, token, hardwareId }: Credentials) {
    const dialledAt = clock.now();
    const current = io(new URL(AGENT_NAMESPACE, serverUrl).href, {
      auth: { token, hardwareId },
      forceNew: true,
      reconnection: false,
      timeout: ANSWER_MS,
      // Some proxies break WebSockets.
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    });
    const dismiss = (reason: string) => {
      dismissedToken = token;
      hangUp();
      note('error', `${reason} Its projects keep running. ${HOW_TO_PAIR}`);
    };
    for (const [event, handler] of Object.entries(options.handlers)) current.on(event, handler);
    current.on('unpaired', () => dismiss(UNPAIRED));
    current.on('connect', () => {
      lastTrouble = '';
      note('info', `Connected to ${serverUrl}.`);
      options.onConnect();
      void greet(current);
    });
    current.on('connect_error', ({ message, data }: Error & { data?: ErrorBody }) => {
      const dismissal = data && DISMISSALS[data.code];
      if (dismissal) dismiss(dismissal);
      else redialLater(data ? `${serverUrl} refused: ${message}` : `Could not reach ${serverUrl}.`);
    });
    current.on('disconnect', (reason) => {
      if (clock.now() - dialledAt > STEADY_MS) failures = 0;
      redialLater(`Lost the server (${reason}).`);
    });
    return current;
  }

  function dial() {
    if (closed.signal.aborted) return;
    hangUp();
    try {
      const credentials = options.credentials();
      if (credentials.token !== dismissedToken) socket = connect(credentials);
    } catch (error) {
      redialLater(messageOf(error));
    }
  }

  const send: Emit = async (event, payload) => {
    if (!socket?.connected) return undefined;
    const sentAt = clock.now();
    const ack: Ack | undefined = await socket
      .timeout(ANSWER_MS)
      .emitWithAck<string>(event, payload)
      .catch(() => undefined);
    // An answer that waited in a buffer while the Mac slept says nothing about the present.
    if (!ack || clock.now() - sentAt > ANSWER_MS) return undefined;
    return ack.ok || !PASSING_TROUBLE.includes(ack.error.code) ? ack : undefined;
  };

  const deliver: Emit = async (event, payload) => {
    const { signal } = closed;
    while (!signal.aborted) {
      if (!greeted) await once(greetings, 'greeted', { signal }).catch(() => undefined);
      const ack = await send(event, payload);
      if (ack) return ack;
      if (greeted) await pause(clock, RETRY_MS, signal);
    }
    return undefined;
  };

  return {
    dial() {
      failures = 0;
      dial();
    },
    send,
    deliver,
    close() {
      closed.abort();
      hangUp();
    },
  };
}
