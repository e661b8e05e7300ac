import type { LogLevel } from '@pomona/protocol';

/** Formats put the level near the start. Further on, the same words are the message's own. */
const HEAD_LENGTH = 120;

const WORDS: Record<LogLevel, string[]> = {
  error: ['error', 'erro', 'err', 'fatal', 'panic', 'critical', 'crit', 'severe', 'emerg', 'fail'],
  warn: ['warning', 'warn', 'wrn'],
  info: ['info', 'inf', 'notice', 'debug', 'dbg', 'trace'],
};
const LEVEL_OF_WORD = new Map(
  Object.entries(WORDS).flatMap(([level, words]) => words.map((word) => [word, level as LogLevel])),
);
const WORD = `(${[...LEVEL_OF_WORD.keys()].join('|')})`;

/** JSON and logfmt: `"level":"warn"`, `"level":50`, `level=error`. */
const FIELD = /\b(?:level|lvl|severity|levelname)(?:": ?"?|="?)(\w+)/;

const LABELS = [
  // ERROR, npm WARN, INFO:root:
  new RegExp(String.raw`(?<![\w/=-])${WORD.toUpperCase()}(?![\w/=.-])`),
  // [error], <Warning>
  new RegExp(String.raw`[[<] ?${WORD} ?[\]>]`, 'i'),
  // error: \u2026, main.c:3:1: warning: \u2026, error[E0308], error TS2322
  new RegExp(
    String.raw`(?:^|\s)${WORD}(?::(?! ?(?:null|undefined|false|none|0)\b)|\[|\t| TS\d)`,
    'i',
  ),
  // npm error \u2026, yarn's "warning \u2026"
  new RegExp(String.raw`^(?:npm )?${WORD} `, 'i'),
];

// The escapes are the cross marks and the warning sign that build tools start a line with.
const FAILURE =
  /[a-z](?:Error|Exception)(?::| \[|$)|^(?:Traceback \(|Exception in thread|Uncaught |Unhandled |Segmentation fault)|panicked at|: (?:command )?not found$|^\s*[\u2716\u2717\u2718\u2a2f]/;
const CAUTION = /[a-z]Warning:|^\s*\u26a0/;
const CONTINUATION = /^(?:\s|Caused by|\}$)/;

/** pino and bunyan number their levels from 10 to 60. */
function levelNamed(name: string): LogLevel | undefined {
  if (!/^[1-6]0$/.test(name)) return LEVEL_OF_WORD.get(name.toLowerCase());
  if (name === '40') return 'warn';
  return Number(name) > 40 ? 'error' : 'info';
}

function statedLevel(text: string): LogLevel | undefined {
  const field = FIELD.exec(text)?.[1];
  const fromField = field && levelNamed(field);
  if (fromField) return fromField;

  const head = text.slice(0, HEAD_LENGTH);
  let first: RegExpExecArray | undefined;
  for (const label of LABELS) {
    const match = label.exec(head);
    if (match && (!first || match.index < first.index)) first = match;
  }
  if (first?.[1]) return levelNamed(first[1]);
  if (FAILURE.test(head)) return 'error';
  return CAUTION.test(head) ? 'warn' : undefined;
}

/** An indented line keeps the level of the one above, so that a filter shows a whole stack trace. */
export function levelOf(text: string, previous: LogLevel = 'info'): LogLevel {
  return statedLevel(text) ?? (CONTINUATION.test(text) ? previous : 'info');
}
