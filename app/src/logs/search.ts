import type { LogEntry, LogLevel } from '@pomona/protocol';
import { escapeRegExp } from '@/lib/escapeRegExp';

export type LevelFilter = LogLevel | 'all';

/** Matches what was typed, to the letter but in any case. Null when nothing was. */
export function searchPattern(typed: string): RegExp | null {
  const text = typed.trim();
  if (text === '') return null;
  const literal = escapeRegExp(text)
    // Phone keyboards curl quotes and join hyphens, which programs print as typed.
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]')
    .replace(/—/g, '(?:—|--)');
  return new RegExp(`(${literal})`, 'i');
}

/** The lines to show, and how many of those that match the search have each level. */
export function filterLines<T extends LogEntry>(
  lines: T[],
  level: LevelFilter,
  pattern: RegExp | null,
): { shown: T[]; counts: Record<LogLevel, number> } {
  const found = pattern ? lines.filter(({ text }) => pattern.test(text)) : lines;
  const counts = { info: 0, warn: 0, error: 0 };
  for (const line of found) counts[line.level] += 1;
  return { shown: level === 'all' ? found : found.filter((line) => line.level === level), counts };
}

export function splitMatches(text: string, pattern: RegExp): { text: string; match: boolean }[] {
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, match: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}
