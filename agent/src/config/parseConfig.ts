import { isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, type ErrorCode } from 'yaml';
import type { Config } from './config';
import { configSchema } from './schema';

const QUOTE_IT =
  'Check the indentation, and put text that has ": " or starts with a quote in quotes';

/** For the errors whose own wording takes a knowledge of YAML's grammar. */
const PLAIN_WORDS: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: QUOTE_IT,
  UNEXPECTED_TOKEN: QUOTE_IT,
  MULTILINE_IMPLICIT_KEY: 'A key needs a colon and a space after it',
  DUPLICATE_KEY: 'This key appears twice',
  TAB_AS_INDENT: 'Indent with spaces, not tabs',
  MULTIPLE_DOCS: 'Remove this "---": the file is one document',
};

/** Where the deepest part of the path that is in the file starts. */
function offsetOf(node: unknown, [step, ...rest]: PropertyKey[], offset = 0): number {
  if (isMap(node)) {
    const pair = node.items.find(({ key }) => isScalar(key) && key.value === step);
    if (pair && isNode(pair.key)) return offsetOf(pair.value, rest, pair.key.range?.[0]);
  }
  const item: unknown = isSeq(node) && node.items[Number(step)];
  return isNode(item) ? offsetOf(item, rest, item.range?.[0]) : offset;
}

/** Throws for the first mistake, with its line and key. */
export function parseConfig(fileText: string): Config {
  // Text pasted from a page or a chat brings no-break spaces and code fences along.
  const text = fileText
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(/^```\w*$/gm, '');
  const lineCounter = new LineCounter();
  // The failsafe schema leaves every value as typed: `~` is not null, and 1.10 is not 1.1.
  const document = parseDocument(text, {
    schema: 'failsafe',
    merge: true,
    prettyErrors: false,
    logLevel: 'error',
    lineCounter,
  });

  const [syntaxError] = document.errors;
  if (syntaxError) {
    const { line } = lineCounter.linePos(syntaxError.pos[0]);
    const key = /^[\s-]*([\w.-]+) *:/.exec(text.split('\n')[line - 1] ?? '')?.[1];
    const reason = PLAIN_WORDS[syntaxError.code] ?? syntaxError.message;
    throw new Error(`line ${line}${key ? `, at ${key}` : ''}: ${reason}.`);
  }

  const result = configSchema.safeParse(document.toJS() || {});
  if (result.success) return result.data;

  // A misspelt key also makes the right one missing, and the misspelling is the one to name.
  const { issues } = result.error;
  const unknownKey = issues.find((issue) => issue.code === 'unrecognized_keys');
  const issue = unknownKey ?? issues[0];
  const path = [...(issue?.path ?? []), ...(unknownKey?.keys.slice(0, 1) ?? [])];
  const { line } = lineCounter.linePos(offsetOf(document.contents, path));
  const key = path.filter((step) => typeof step === 'string').join('.') || 'the file';
  throw new Error(`line ${line}: ${key} ${issue?.message}.`);
}
