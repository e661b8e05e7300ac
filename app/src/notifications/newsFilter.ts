import { MINUTE, type Alert, type PushMessage } from '@pomona/protocol';

/** How long after the socket a slow push gateway may still deliver the same alert. */
const ECHO_WINDOW = 10 * MINUTE;

export type Source = 'socket' | 'push';

/** Decides what is worth a notification, so that each alert gets exactly one. */
export function createNewsFilter() {
  const lastRaised = new Map<string, number>();
  const awaitingEcho = new Map<string, { source: Source; at: number }>();

  return {
    /** The socket also carries every update to an alert, even to one raised before `since`. */
    isNewlyRaised(alert: Pick<Alert, 'id' | 'status' | 'raisedAt'>, since: number): boolean {
      const raised = Date.parse(alert.raisedAt);
      if (raised <= (lastRaised.get(alert.id) ?? -Infinity)) return false;
      lastRaised.set(alert.id, raised);
      return alert.status === 'open' && raised >= since;
    },

    /** An alert comes by socket and by push, in either order. Whichever is second is its echo. */
    isEcho({ route, body }: PushMessage, source: Source, now: number): boolean {
      const key = `${route} ${body}`;
      const first = awaitingEcho.get(key);
      const echo = first !== undefined && first.source !== source && now - first.at < ECHO_WINDOW;
      if (echo) awaitingEcho.delete(key);
      else awaitingEcho.set(key, { source, at: now });
      return echo;
    },
  };
}
