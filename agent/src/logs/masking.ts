const MASK = '[masked]';

/** Shorter values, such as "true" or "3000", would blank out ordinary words. */
const SHORTEST_KNOWN_SECRET = 8;

const SECRET_WORD = String.raw`(?:pass(?:word|wd|phrase)|[_-]pass|secret|token|credentials?|(?:api|access|secret|private|signing|encryption|master)[_-]?key(?:_base)?)`;
const SECRET_NAME = new RegExp(`(?:${SECRET_WORD}|_key)$`, 'i');
const QUOTED = String.raw`"(?:[^"\\]|\\.)*"?|'[^']*'?|\\"[^"]*"?`;

/** "Unexpected token: }" is an error to read, so after a colon a bare value must look like a key. */
const ASSIGNMENT = new RegExp(
  String.raw`(${SECRET_WORD}\\?["']? ?(?:=>|[=:]) {0,16})(${QUOTED}|(?<!token: *)[^\s"',;&=:][^\s"',;&]*|(?=\S{0,40}\d|\S{16})[\w.~+/=-]{6,})`,
  'gi',
);

/** The first group of each is kept, and the rest is the secret. */
const PATTERNS = [
  /((?:authorization|cookie)["']?: ?["']?(?:(?:bearer|basic|token) )?)[^"']+/gi,
  /(\bbearer )(?=\S{0,40}\d|\S{16})[\w.~+/=-]{8,}/gi,
  /(--(?:password|token|secret|api-key) )[^\s-]\S*/g,
  /(:\/\/[^\s/:@]{0,256}:)[^\s/]{1,256}(?=@)/g,
  /()\b(?:gh[pousr]_|github_pat_|glpat-|npm_(?=[A-Za-z\d]{36})|xox[abeprs]-|[sr]k_(?:live|test)_|whsec_|sk-|tskey-|AIza|A[KS]IA)[\w-]{16,}/g,
  /()(?<![\w-])eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
];

const KEY_START = /-----BEGIN [A-Z ]*PRIVATE KEY[A-Z ]*-----/;
const KEY_BODY = /^\s*(?:[A-Za-z\d+/=]+|(?:Proc-Type|DEK-Info): .*)$/;

function maskAssignment(_match: string, name: string, value: string): string {
  const quote = /^\\?["']/.exec(value)?.[0] ?? '';
  return name + quote + MASK + quote;
}

/** The values to hide wherever they appear, longest first so that none is left half hidden. */
export function secretsIn(environment: NodeJS.ProcessEnv): string[] {
  return Object.entries(environment)
    .flatMap(([name, value = '']) => (SECRET_NAME.test(name) ? value.split('\n') : []))
    .filter((value) => value.length >= SHORTEST_KNOWN_SECRET)
    .sort((a, b) => b.length - a.length);
}

/** Masks the lines of one stream, in order: a private key spans many. */
export function createMasker(secrets: string[] = []): (line: string) => string {
  let insideKey = false;

  return (line) => {
    if (insideKey && KEY_BODY.test(line)) return MASK;
    const keyStart = KEY_START.exec(line);
    insideKey = keyStart !== null;

    let text = keyStart ? `${line.slice(0, keyStart.index)}${keyStart[0]} ${MASK}` : line;
    for (const secret of secrets) text = text.replaceAll(secret, MASK);
    for (const pattern of PATTERNS) text = text.replace(pattern, `$1${MASK}`);
    return text.replace(ASSIGNMENT, maskAssignment);
  };
}
