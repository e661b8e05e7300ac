import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync, watch, writeFileSync } from 'node:fs';
import { constants } from 'node:os';
import { join } from 'node:path';
import { carriesMark } from '../processes/processList';
import { sendSignal } from '../processes/terminate';

export interface RunIdentity {
  /** In the wrapper's arguments and its children's environment, so no reused pid can pass for it. */
  id: string;
  /** The wrapper's, which is also the process group's id. */
  pid: number;
  startedAt: string;
}

/** One execution of a command. It holds no pipe to the agent, so it outlives it. */
export interface Run extends RunIdentity {
  /** The exit code, or null if the wrapper was killed before it could record one. */
  exited: Promise<number | null>;
  /** Set while the user ends one of its processes: an exit that they asked for is no crash. */
  exitWanted?: boolean;
  /** Stops watching for the exit. */
  release(): void;
}

interface Launch {
  folder: string;
  command: string;
  cwd: string;
  environment: NodeJS.ProcessEnv;
  /** The file for standard input. */
  input: string;
}

/** Outlives signals sent to its group, to record how the command ended. Values arrive as arguments. */
const WRAPPER = [
  'trap : HUP INT TERM USR1 USR2',
  '(exec 2>&1 <>"$3"; cd "$2" && exec /bin/sh -c "$1")',
  'code=$?',
  'echo $code >"$4"',
  'exit $code',
].join('; ');

const SHELL_SIGNAL_BASE = 128;
const WRAPPER_CHECK_MS = 2000;

export const outputFile = (folder: string) => join(folder, 'output.log');
const exitFile = (folder: string) => join(folder, 'exit-code');

export function recordedExitCode(folder: string): number | null {
  const text = existsSync(exitFile(folder)) ? readFileSync(exitFile(folder), 'utf8') : '';
  return /^\d+\n$/.test(text) ? Number(text) : null;
}

export async function launch({ folder, command, cwd, environment, input }: Launch): Promise<Run> {
  const id = randomUUID();
  const startedAt = new Date().toISOString();
  writeFileSync(exitFile(folder), '');
  const output = openSync(outputFile(folder), 'a', 0o600);
  try {
    const wrapper = spawn(
      '/bin/sh',
      ['-c', WRAPPER, 'pomona', command, cwd, input, exitFile(folder), id],
      {
        // Python holds back what it prints to a file until several kilobytes have gathered.
        env: { PYTHONUNBUFFERED: '1', ...environment, SUPERVISED_RUN_ID: id },
        detached: true,
        stdio: ['ignore', output, 'ignore'],
      },
    );
    const exited = new Promise<number | null>((resolve) => {
      wrapper.on('exit', (code, signal) =>
        resolve(signal ? SHELL_SIGNAL_BASE + constants.signals[signal] : code),
      );
    });
    if (wrapper.pid === undefined) throw (await once(wrapper, 'error'))[0];
    const release = () => wrapper.removeAllListeners('exit').unref();
    return { id, pid: wrapper.pid, startedAt, exited, release };
  } finally {
    closeSync(output);
  }
}

/** Takes over a run that an earlier agent launched. Undefined if it is over. */
export async function adopt(folder: string, identity: RunIdentity): Promise<Run | undefined> {
  if (!sendSignal(identity.pid, 0) || !(await carriesMark(identity.pid, identity.id)))
    return undefined;

  writeFileSync(exitFile(folder), '', { flag: 'a' });
  const watching = new AbortController();
  const exited = new Promise<number | null>((resolve) => {
    function check() {
      const alive = sendSignal(identity.pid, 0);
      const code = recordedExitCode(folder);
      if (code !== null || !alive) resolve(code);
    }
    watch(exitFile(folder), { signal: watching.signal }, check).on('error', check);
    const timer = setInterval(check, WRAPPER_CHECK_MS);
    watching.signal.addEventListener('abort', () => clearInterval(timer));
    check();
  });
  return { ...identity, exited, release: () => watching.abort() };
}
