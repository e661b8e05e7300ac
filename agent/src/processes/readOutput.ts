import { execFile } from 'node:child_process';

const TIMEOUT_MS = 15_000;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

export const UTF8_LOCALE = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';

/** The system's own tools, printing dates and decimals the same way for every user. */
const TOOL_ENVIRONMENT = {
  PATH: '/usr/bin:/bin:/usr/sbin:/sbin',
  TZ: 'UTC',
  LC_CTYPE: UTF8_LOCALE,
};

/** Runs a system tool. ps and lsof say "nothing matched" with a silent exit code 1: no failure. */
export function readOutput(tool: string, args: string[]): Promise<string> {
  const options = { env: TOOL_ENVIRONMENT, timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES };
  return new Promise((resolve, reject) => {
    execFile(tool, args, options, (error, stdout, stderr) => {
      if (!error || (error.code === 1 && !stderr)) resolve(stdout);
      else if (error.code === 'ENOENT') reject(new Error(`${tool} is not installed.`));
      else reject(new Error(`${tool} failed: ${stderr.trim() || error.message}`));
    });
  });
}
