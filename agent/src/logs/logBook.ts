import { LIMITS, type LogEntry, type LogLevel } from '@pomona/protocol';
import { createLineReader } from './lineReader';
import { LogStream, type SendLogs } from './logStream';

interface LogSearch {
  project: string | null;
  limit: number;
  /** Plain text, in any letter case. */
  text?: string;
}

/** Every log of this Mac. Lines go out at once while someone watches, and otherwise on `flush`. */
export function createLogBook(send: SendLogs) {
  const streams = new Map<string | null, LogStream>();
  let watched = false;

  function stream(project: string | null): LogStream {
    const found = streams.get(project) ?? new LogStream(project, send, () => watched);
    streams.set(project, found);
    return found;
  }

  async function flush() {
    await Promise.all([...streams.values()].map((each) => each.flush()));
  }

  return {
    stream,
    flush,

    forget(project: string) {
      streams.delete(project);
    },

    /** Records one of the agent's events in the Mac's own log. */
    note(level: LogLevel, text: string) {
      const entry = createLineReader()(text.replaceAll('\n', ' '), new Date().toISOString());
      stream(null).append([{ ...entry, level }]);
    },

    setWatched(watching: boolean) {
      watched = watching;
      if (watching) void flush();
    },

    /** The newest matching lines, oldest first. Only masked text is searched. */
    search({ project, limit, text = '' }: LogSearch): LogEntry[] {
      const wanted = text.trim().toLowerCase();
      const recent = streams.get(project)?.recent ?? [];
      const found = recent.filter((entry) => entry.text.toLowerCase().includes(wanted));
      return found.slice(-Math.min(Math.max(limit, 1), LIMITS.logTail));
    },
  };
}

export type LogBook = ReturnType<typeof createLogBook>;
