import { spawn } from 'node:child_process';
import { userInfo } from 'node:os';
import { delimiter, dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { UTF8_LOCALE } from './readOutput';
import { sendSignal } from './terminate';

type Environment = NodeJS.ProcessEnv;

const TIMEOUT_MS = 15_000;
const LAST_OUTPUT_MS = 500;
const MARK = 'pomona-environment:';

/** What a new Terminal window starts from. Nothing else of the agent's reaches a project. */
const INHERITED = [
  'HOME',
  'USER',
  'LOGNAME',
  'SHELL',
  'PATH',
  'LANG',
  'TMPDIR',
  'SSH_AUTH_SOCK',
  'ZDOTDIR',
];
const SHELL_BOOKKEEPING = ['_', 'PWD', 'OLDPWD', 'SHLVL'];

function select(environment: Environment, keep: (name: string) => boolean): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([name]) => keep(name)));
}

function baseEnvironment(): Environment {
  // launchd sets few of these for a job that starts at boot.
  const { homedir, username, shell } = userInfo();
  return {
    HOME: homedir,
    USER: username,
    LOGNAME: username,
    SHELL: shell ?? undefined,
    LANG: UTF8_LOCALE,
    ...select(process.env, (name) => INHERITED.includes(name)),
  };
}

function askShell(base: Environment): Promise<Environment> {
  const print = `"${process.execPath}" -p '"${MARK}" + JSON.stringify(process.env)'`;
  // Interactive as well as login, because nvm and the like are set up in .zshrc. Detached, because
  // an interactive shell would take over the agent's terminal.
  const shell = spawn(base.SHELL ?? '/bin/sh', ['-i', '-l', '-c', print], {
    env: base,
    detached: true,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      if (shell.pid) sendSignal(-shell.pid, 'SIGKILL');
      reject(new Error(`it took longer than ${TIMEOUT_MS / 1000} s`));
    }, TIMEOUT_MS).unref();
    createInterface(shell.stdout).on('line', (line) => {
      const json = line.split(`${MARK}{`)[1];
      if (json?.endsWith('}')) resolve(JSON.parse(`{${json}`) as Environment);
    });
    shell.on('error', reject);
    // Not 'close': something that the profile started may hold the pipe open for good.
    shell.on('exit', (code) => {
      clearTimeout(timer);
      setTimeout(reject, LAST_OUTPUT_MS, new Error(`it exited with code ${code}`));
    });
  });
}

/** The environment that the user's commands would get in a new Terminal window. */
export function createLoginEnvironment(warn: (message: string) => void) {
  let cached: Promise<Environment> | undefined;

  async function load(): Promise<Environment> {
    const base = baseEnvironment();
    const login = await askShell(base).catch((error: Error) => {
      warn(`Could not read the environment of ${base.SHELL}: ${error.message}. Using a plain one.`);
      return base;
    });
    const folders = [login.PATH, base.PATH, dirname(process.execPath)].flatMap(
      (path) => path?.split(delimiter) ?? [],
    );
    return {
      ...select(login, (name) => !SHELL_BOOKKEEPING.includes(name)),
      PATH: [...new Set(folders)].join(delimiter),
    };
  }

  return {
    read: () => (cached ??= load()),
    /** The next read asks the shell again, which finds a tool installed since. */
    forget() {
      cached = undefined;
    },
  };
}

export type LoginEnvironment = ReturnType<typeof createLoginEnvironment>;
