import { LIMITS, type LogEntry } from '@pomona/protocol';

const namesFailure = ({ level, text }: LogEntry) =>
  level === 'error' && !/^\s/.test(text) && /error|exception|panic|fatal/i.test(text);

/** The end of a crashed run, moved back if a stack trace has pushed the error's own line out. */
export function crashExcerpt(lines: LogEntry[], count: number): LogEntry[] {
  const ending = lines.slice(-LIMITS.crashLines);
  const failure = ending.map(namesFailure).lastIndexOf(true);
  return (failure < 0 ? ending : ending.slice(0, failure + count)).slice(-count);
}
