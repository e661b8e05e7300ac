import { existsSync, readdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import type { ProjectConfig } from '../config/config';
import { terminateTree } from '../processes/terminate';
import { privateFolder } from './folders';
import { Project, type ProjectServices } from './project';
import { adopt } from './run';
import { readSavedState } from './savedState';

/** A system that shuts down may signal a project before the agent, which records a crash. */
const SIGTERM_EXIT_CODE = 143;

/** Nobody waits on these, and a failure shows in the project's state and the Mac's log. */
const unattended = (work: Promise<unknown>) => void work.catch(() => undefined);

/** Opens a project as the last agent left it: adopted, found ended, or due to be started. */
export async function restoreProject(
  root: string,
  config: ProjectConfig,
  services: ProjectServices,
) {
  const folder = privateFolder(root, config.name);
  const saved = readSavedState(folder);
  // Before the first line is read, because it holds the secrets to mask.
  const environment = saved?.run ? await services.login.read() : {};
  const run = saved?.run && (await adopt(folder, saved.run));

  const project = new Project(config, folder, services);
  project.status.lastExit = saved?.lastExit;
  if (saved?.state === 'crashed') project.status.state = 'crashed';
  const shouldRun = saved?.run !== undefined && saved.state !== 'stopping';

  if (run) {
    await project.inherit(run, environment);
    if (!shouldRun) unattended(project.stop());
  } else if (saved?.bootId !== services.bootId) {
    const endedByShutdown =
      saved?.state === 'crashed' && saved.lastExit?.code === SIGTERM_EXIT_CODE;
    if (shouldRun || endedByShutdown || config.autostart) unattended(project.start());
  } else if (shouldRun) {
    await project.inherit(undefined, environment);
  }
  return project;
}

/** Stops and clears what an earlier agent left: an interrupted fix, or a project no longer declared. */
export async function clearAbandoned(root: string, foldersInUse: string[], graceMs: number) {
  const folders = existsSync(root) ? readdirSync(root).map((name) => resolve(root, name)) : [];
  for (const folder of folders.filter((each) => !foldersInUse.includes(each))) {
    const saved = readSavedState(folder);
    // Anything else here was put there by the user.
    if (!saved) continue;
    const run = saved.run && (await adopt(folder, saved.run));
    run?.release();
    if (run) await terminateTree(run.pid, graceMs);
    rmSync(folder, { recursive: true, force: true });
  }
}
