import type { LogLine, LogSource } from '@pomona/protocol';
import type { ApiError } from '@/services/api';
import { emit, listen } from '@/services/socket';
import { useConnection } from '@/stores/connection';
import { isFrom } from './tail';

interface Watcher {
  onLines: (lines: LogLine[]) => void;
  /** The stored lines have arrived, or the server has refused. Called again after a reconnect. */
  onSubscribed: (error: ApiError | null) => void;
}

/** The server holds one subscription per source, which two screens share during a transition. */
const watcherCounts = new Map<string, number>();

export function watchLogs(source: LogSource, { onLines, onSubscribed }: Watcher): () => void {
  const key = JSON.stringify(source);
  let watching = true;

  function subscribe() {
    emit('logs:subscribe', source).then(
      () => watching && onSubscribed(null),
      (error: ApiError) => watching && onSubscribed(error),
    );
  }

  const stopListening = listen({
    connect: subscribe,
    'log:line': (lines) => onLines(lines.filter((line) => isFrom(source, line))),
  });
  watcherCounts.set(key, (watcherCounts.get(key) ?? 0) + 1);
  if (useConnection.getState().status === 'live') subscribe();

  return () => {
    watching = false;
    stopListening();
    const others = (watcherCounts.get(key) ?? 1) - 1;
    if (others > 0) return void watcherCounts.set(key, others);
    watcherCounts.delete(key);
    // This fails only with the connection, which takes its subscriptions with it.
    emit('logs:unsubscribe', source).catch(() => undefined);
  };
}
