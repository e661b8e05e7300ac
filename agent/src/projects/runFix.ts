import { MINUTE, RUN_TIME } from '@pomona/protocol';
import { rmSync } from 'node:fs';
import type { FixConfig } from '../config/config';
import { followOutput } from '../logs/followOutput';
import { terminateTree } from '../processes/terminate';
import { messageOf } from '../system/errors';
import { explainExit } from './explainExit';
import type { ProjectServices } from './project';
import { launch, outputFile } from './run';
import { saveState } from './savedState';

/** Ends before the server's deadline, so that the user learns the reason. */
const TIME_LIMIT_MS = RUN_TIME.apply_fix - MINUTE;

/** Runs a fix to its end, with its output in the Mac's own log. */
export async function runFix(
  { name, command, cwd }: FixConfig,
  folder: string,
  services: ProjectServices,
): Promise<string> {
  const { bootId, logs, login, clock, stopGraceMs } = services;
  const environment = await login.read();
  // Nobody can answer a question, so one must fail at once rather than wait.
  const run = await launch({ folder, command, cwd, environment, input: '/dev/null' });
  try {
    saveState(folder, { bootId, state: 'running', run });
  } catch (error) {
    // A full disk may be the very thing that this fix is for.
    logs.note('warn', `${name}: ${messageOf(error)}`);
  }
  const output = followOutput(outputFile(folder), logs, null);
  output.begin(environment);

  const outcome = await new Promise<number | null | 'overdue'>((resolve) => {
    const cancel = clock.after(TIME_LIMIT_MS, () => resolve('overdue'));
    void run.exited.then(resolve).then(cancel);
  });
  const lines = output.finish();
  output.close();
  rmSync(folder, { recursive: true, force: true });

  if (outcome === 0) return `${name} finished.`;
  if (outcome === 'overdue') {
    await terminateTree(run.pid, stopGraceMs);
    throw new Error(`${name} was stopped after ${TIME_LIMIT_MS / MINUTE} minutes.`);
  }
  login.forget();
  throw new Error(explainExit(name, outcome, lines));
}
