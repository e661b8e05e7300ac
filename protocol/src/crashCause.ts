export type CrashCause =
  | { kind: 'port_taken'; port: number | null }
  | { kind: 'command_not_found'; command: string | null }
  | { kind: 'out_of_memory' }
  | { kind: 'missing_folder' };

const PORT_TAKEN = /EADDRINUSE|address already in use|port \d+ (?:is|was) (?:already )?in use/i;
const PORT = /(?:port |[\w\]:*]:| :)(\d{2,5})\b(?![:.]\d)/gi;
const TIME_OF_DAY = /\d\d:\d\d:\d\d\S*/g;
const OUT_OF_MEMORY = /out of memory|OutOfMemory|MemoryError|cannot allocate memory|ENOMEM/i;
const MISSING_FOLDER = /\bcd: |folder .+ does not exist|ENOENT.+\b(?:uv_cwd|chdir)\b/i;
const NOT_FOUND = [/command not found: (\S+)/, /(?:^|\s)([^\s:]+): command not found/];
// Programs print these words for other reasons, so they count only with the shell's exit code.
const TERSE_NOT_FOUND = /(?:^|\s)([^\s:]+): (?:not found|No such file or directory)/;
const SHELL_NOT_FOUND = 127;

/** Several lines may tell of one taken port, and only some of them give its number. */
function takenPort(lines: readonly string[]): number | null {
  const port = lines
    .filter((line) => PORT_TAKEN.test(line))
    .flatMap((line) => [...line.replace(TIME_OF_DAY, '').matchAll(PORT)])
    .at(-1)?.[1];
  return port ? Number(port) : null;
}

function causeInLine(line: string, exitCode: number | null): CrashCause | null {
  if (OUT_OF_MEMORY.test(line)) return { kind: 'out_of_memory' };
  if (MISSING_FOLDER.test(line)) return { kind: 'missing_folder' };
  const patterns = exitCode === SHELL_NOT_FOUND ? [...NOT_FOUND, TERSE_NOT_FOUND] : NOT_FOUND;
  const command = patterns.map((pattern) => pattern.exec(line)?.[1]).find(Boolean);
  return command ? { kind: 'command_not_found', command } : null;
}

/** Names a common cause from a run's last lines, oldest first. The latest clue wins. */
export function crashCause(exitCode: number | null, lines: readonly string[]): CrashCause | null {
  for (const line of [...lines].reverse()) {
    if (PORT_TAKEN.test(line)) return { kind: 'port_taken', port: takenPort(lines) };
    const cause = causeInLine(line, exitCode);
    if (cause) return cause;
  }
  return exitCode === SHELL_NOT_FOUND ? { kind: 'command_not_found', command: null } : null;
}
