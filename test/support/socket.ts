import type { Ack } from '@pomona/protocol';
import { io, type Socket } from 'socket.io-client';

const PATIENCE = 20_000;

type Listeners<Events> = Record<keyof Events, (...args: never[]) => void>;

/** A Socket.IO client that keeps what it hears, and connects only when told to. */
export class RecordingSocket<Events extends Listeners<Events>> {
  readonly socket: Socket;
  readonly #heard: { event: keyof Events; payload: unknown }[] = [];

  constructor(url: string, auth: object) {
    const manual = { autoConnect: false, reconnection: false, forceNew: true };
    this.socket = io(url, { auth, transports: ['websocket'], ...manual });
    this.socket.onAny((event: keyof Events, payload: unknown) =>
      this.#heard.push({ event, payload }),
    );
  }

  /** Rejects with an error whose `data` is the server's refusal. */
  async connect(): Promise<void> {
    if (this.socket.connected) return;
    await new Promise<void>((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', reject).connect();
    });
  }

  disconnect(): void {
    this.socket.disconnect();
  }

  emit(event: string, payload?: unknown): Promise<Ack> {
    return this.socket.timeout(PATIENCE).emitWithAck(event, payload) as Promise<Ack>;
  }

  /** Resolves once all that the server has sent so far has arrived. */
  async caughtUp(): Promise<void> {
    await this.emit('no such event');
  }

  /** The payloads of one event so far, oldest first. */
  heard<Event extends keyof Events>(event: Event): Parameters<Events[Event]>[0][] {
    return this.#heard
      .filter((entry) => entry.event === event)
      .map(({ payload }) => payload as Parameters<Events[Event]>[0]);
  }

  /** The first matching payload, whether it has arrived or is still to come. */
  waitFor<Event extends keyof Events>(
    event: Event,
    matches: (payload: Parameters<Events[Event]>[0]) => boolean = () => true,
  ): Promise<Parameters<Events[Event]>[0]> {
    const timeout = new Error(`No ${String(event)} arrived that matches ${String(matches)}`);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(timeout), PATIENCE);
      const check = () => {
        const found = this.heard(event).filter(matches);
        if (found.length === 0) return;
        clearTimeout(timer);
        this.socket.offAny(check);
        resolve(found[0] as Parameters<Events[Event]>[0]);
      };
      this.socket.onAny(check);
      check();
    });
  }

  forget(): void {
    this.#heard.length = 0;
  }
}
