import { cutText, LIMITS, type LogEntry, type LogLevel } from '@pomona/protocol';
import { levelOf } from './levels';
import { createMasker } from './masking';
import { terminalText } from './terminalText';

/** Turns one program's printed lines, in order, into log entries. */
export function createLineReader(secrets: string[] = []) {
  const mask = createMasker(secrets);
  let level: LogLevel = 'info';

  return (line: string, ts: string): LogEntry => {
    // Masked before it is cut, because half a secret no longer looks like one.
    const text = cutText(mask(terminalText(line)), LIMITS.logLine);
    level = levelOf(text, level);
    return { ts, level, text };
  };
}
