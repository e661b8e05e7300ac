import { LIMITS, type LogEntry } from '@pomona/protocol';
import { createLineReader } from './lineReader';
import type { LogBook } from './logBook';
import { skippedEntry } from './logStream';
import { secretsIn } from './masking';
import { tailFile } from './tailFile';

/** Feeds what programs append to a file into a project's log, or the Mac's own. */
export function followOutput(path: string, logs: LogBook, project: string | null) {
  const stream = logs.stream(project);
  let readLine = createLineReader();
  let lastLines: LogEntry[] = [];

  const tail = tailFile(path, {
    maxLines: LIMITS.logTail,
    onLines(lines, skipped) {
      const ts = new Date().toISOString();
      const entries = lines.map((line) => readLine(line, ts));
      lastLines = lastLines.concat(entries).slice(-LIMITS.crashLines);
      stream.append(skipped > 0 ? [skippedEntry(skipped, ts), ...entries] : entries);
    },
    onError: ({ message }) => logs.note('warn', `Could not read ${path}: ${message}`),
  });
  stream.onDelivered = tail.bookmark;

  return {
    /** What follows is printed by a run with this environment. */
    begin(environment: NodeJS.ProcessEnv) {
      readLine = createLineReader(secretsIn(environment));
      lastLines = [];
      tail.catchUp();
    },

    /** Reads to the end, and gives the run's last lines. */
    finish(): LogEntry[] {
      tail.drain();
      return lastLines;
    },

    send: () => stream.flush(),
    close: tail.close,
  };
}

export type Output = ReturnType<typeof followOutput>;
