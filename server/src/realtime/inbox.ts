import { LIMITS, type Ack } from '@pomona/protocol';
import type { ExtendedError, Socket } from 'socket.io';
import type * as z from 'zod/mini';
import { inBackground, type Context } from '../context';
import { checked } from '../http/input';
import { explainFailure, Refusal } from '../http/refusal';

/** Weighing a payload costs about as much as parsing it, so a short backlog isn't weighed. */
const UNWEIGHED_EVENTS = 4;

/** Runs one connection's work in the order of its arrival. */
export class Inbox {
  #last: Promise<unknown> | undefined;
  #count = 0;
  #bytes = 0;

  /** Refuses the event of a client that sends faster than it can be served. */
  addEvent(payload: unknown, work: () => unknown): Promise<unknown> {
    if (this.#count >= LIMITS.waitingEvents || this.#bytes >= LIMITS.waitingEventBytes) {
      throw new Refusal('too_many', 'Too many events at once. Wait for their acknowledgements.');
    }
    return this.add(work, this.#count < UNWEIGHED_EVENTS ? 0 : JSON.stringify(payload).length);
  }

  add(work: () => unknown, bytes = 0): Promise<unknown> {
    const leave = () => {
      this.#bytes -= bytes;
      if (--this.#count === 0) this.#last = undefined;
    };
    this.#count++;
    this.#bytes += bytes;
    const result = Promise.resolve(this.#last).then(work);
    this.#last = result.then(leave, leave);
    return result;
  }
}

export type Payloads<Schemas> = { [Name in keyof Schemas]: z.output<Schemas[Name]> };

/** Checks each event of a socket against its schema, and acknowledges it once it is handled. */
export function receiveEvents<Schemas extends Record<string, z.ZodMiniType>>(
  ctx: Context,
  socket: Pick<Socket, 'onAny'>,
  schemas: Schemas,
  handle: (name: keyof Schemas, payload: Payloads<Schemas>[keyof Schemas]) => Promise<unknown>,
): void {
  socket.onAny((event: string | number, ...args: unknown[]) =>
    inBackground(ctx, async () => {
      const name = String(event);
      const reply = typeof args.at(-1) === 'function' ? (args.pop() as (ack: Ack) => void) : null;
      try {
        const schema = Object.hasOwn(schemas, name) ? schemas[name] : undefined;
        if (!schema) throw new Refusal('malformed', 'There is no such event.');
        await handle(name, checked(schema, args[0] ?? {}) as Payloads<Schemas>[keyof Schemas]);
        reply?.({ ok: true });
      } catch (thrown) {
        const error = explainFailure(ctx, thrown, name);
        reply?.({ ok: false, error });
      }
    }),
  );
}

/** Makes a Socket.IO middleware of a check that throws. The client gets the error as `data`. */
export const admitting =
  <Client>(ctx: Context, check: (ctx: Context, socket: Client) => Promise<void>) =>
  (socket: Client, next: (error?: ExtendedError) => void): void =>
    inBackground(ctx, () =>
      check(ctx, socket).then(
        () => next(),
        (thrown: unknown) => {
          const data = explainFailure(ctx, thrown, 'connecting');
          next(Object.assign(new Error(data.message), { data }));
        },
      ),
    );
