import {
  SECOND,
  type Ack,
  type ErrorBody,
  type PhoneToServer,
  type ServerToPhone,
} from '@pomona/protocol';
import { io, type Socket } from 'socket.io-client';
import { useConnection, type ConnectionStatus } from '@/stores/connection';
import { expireSession } from '@/stores/session';
import { ApiError } from './api';

/** A mesh that is switched off swallows packets, so an attempt is doubted long before it fails. */
const BENEFIT_OF_DOUBT = 3 * SECOND;
const TIMEOUT = 10 * SECOND;
const LONGEST_BACKOFF = 5 * SECOND;

export type ServerHandlers = Partial<ServerToPhone & { connect: () => void }>;

const listeners = new Set<ServerHandlers>();
let socket: Socket | undefined;
let doubt: ReturnType<typeof setTimeout> | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Handlers stay in place across reconnects, until the returned function is called. */
export function listen(handlers: ServerHandlers): () => void {
  listeners.add(handlers);
  return () => void listeners.delete(handlers);
}

function dispatch(event: keyof ServerHandlers, payload?: unknown) {
  for (const handlers of [...listeners]) handlers[event]?.(payload as never);
}

/** Resolves once the server has acted. Nothing is buffered while the connection is down. */
export async function emit<Event extends keyof PhoneToServer>(
  event: Event,
  payload: Parameters<PhoneToServer[Event]>[0],
): Promise<void> {
  if (!socket?.connected) throw new ApiError();
  const ack: Ack | undefined = await socket
    .timeout(TIMEOUT)
    .emitWithAck<string>(event, payload)
    .catch(() => undefined);
  if (!ack?.ok) throw new ApiError(ack?.error);
}

function settle(status: ConnectionStatus) {
  clearTimeout(doubt);
  clearTimeout(retry);
  useConnection.setState({ status });
}

/** Starts over at once. A socket that slept with the phone can look connected and be dead. */
export function reconnect() {
  if (!socket) return;
  if (useConnection.getState().status !== 'offline') {
    settle('connecting');
    doubt = setTimeout(() => settle('offline'), BENEFIT_OF_DOUBT);
  }
  socket.disconnect().connect();
}

export function openSocket(serverUrl: string, token: string): () => void {
  const opened = io(serverUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    // Some mesh proxies refuse WebSockets.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: TIMEOUT,
    reconnectionDelay: SECOND / 2,
    reconnectionDelayMax: LONGEST_BACKOFF,
  });
  opened.onAny(dispatch);
  opened.on('connect', () => {
    settle('live');
    dispatch('connect');
  });
  opened.on('disconnect', (reason) => {
    // The server hangs up when a sign-in ends. Knocking again finds out whether that is why.
    if (reason === 'io server disconnect') reconnect();
    else if (reason !== 'io client disconnect') settle('offline');
  });
  opened.on('connect_error', ({ data }: Error & { data?: ErrorBody }) => {
    if (data?.code === 'unauthenticated') return expireSession();
    settle('offline');
    // Socket.IO retries a failed link by itself, but not a refusal, such as during a database outage.
    if (!opened.active) retry = setTimeout(reconnect, LONGEST_BACKOFF);
  });

  socket = opened;
  reconnect();
  return () => {
    socket = undefined;
    opened.disconnect();
    settle('connecting');
  };
}
