import { crashCause, cutText, type LogEntry } from '@pomona/protocol';

const QUOTE_LENGTH = 500;

/** Stack frames and npm's closing words are errors too, but say least about the cause. */
const AFTERMATH = /^(?:\s|\}|npm (?:error|ERR!) (?:A complete log|To see|\s|$))/;

export const textsOf = (lines: LogEntry[]) => lines.map(({ text }) => text);

/** The last error line, or else the last line. */
function tellingLine(lines: LogEntry[]): string | undefined {
  const printed = lines.filter(({ text }) => text !== '');
  const errors = printed.filter(({ level }) => level === 'error');
  const line = errors.findLast(({ text }) => !AFTERMATH.test(text)) ?? errors[0] ?? printed.at(-1);
  return line && cutText(line.text.trim(), QUOTE_LENGTH);
}

/** Says how a project or fix ended, in its own last words. */
export function explainExit(name: string, code: number | null, lines: LogEntry[]): string {
  const ending = code === null ? `${name} was killed` : `${name} exited with code ${code}`;
  const cause = crashCause(code, textsOf(lines));
  const missing = cause?.kind === 'command_not_found' && cause.command;
  const hint =
    missing && !missing.includes('/')
      ? ` because ${missing} is not on your login shell's PATH`
      : '';
  const quote = tellingLine(lines);
  return `${ending}${hint}${quote ? `: ${quote}` : '.'}`;
}
